import { round } from '@/utils/numbers'

export const KG_PER_LB = 0.45359237
export const LB_PER_STONE = 14
export const CM_PER_INCH = 2.54
export const INCHES_PER_FOOT = 12

/** Rounds first, so that the remainder never reads as a whole larger unit ("9 st 14 lb"). */
function split(total: number, per: number, decimals: number): [number, number] {
  const rounded = round(total, decimals)
  const whole = Math.floor(rounded / per)
  return [whole, round(rounded - whole * per, decimals)]
}

export function toStonePounds(kg: number): [number, number] {
  return split(kg / KG_PER_LB, LB_PER_STONE, 1)
}

export function toFeetInches(cm: number): [number, number] {
  return split(cm / CM_PER_INCH, INCHES_PER_FOOT, 0)
}
