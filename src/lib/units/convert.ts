export const KG_PER_LB = 0.45359237
export const LB_PER_STONE = 14
export const CM_PER_INCH = 2.54
export const INCHES_PER_FOOT = 12
