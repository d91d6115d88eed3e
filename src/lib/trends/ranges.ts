export const RANGE_DAYS = {
  '7d': 7,
  '30d': 30,
  '90d': 90,
  '1y': 365,
  all: Infinity,
}

export type RangeKey = keyof typeof RANGE_DAYS

export const RANGE_KEYS = Object.keys(RANGE_DAYS) as RangeKey[]
