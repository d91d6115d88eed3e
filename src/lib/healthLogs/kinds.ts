import type { ColorToken } from '@/constants/Palette'
import type { QuantityKind } from '@/lib/units/quantities'
import type { Limits, LogType, LogValues } from '@/lib/validators'
import type { IconName } from '@/types/display'

export type AmountKey = Exclude<keyof LogValues, 'name'>

interface LogField extends Limits {
  key: AmountKey
  quantity: QuantityKind
  optional?: boolean
}

interface LogKind {
  icon: IconName
  color: ColorToken
  /** Entries have a name as well as amounts. */
  named?: boolean
  fields: [LogField, ...LogField[]]
  /** Values of the first field that one tap adds. */
  quickAdds?: number[]
  /** A rule across fields, shown under the first. */
  problem?: (values: LogValues) => 'systolicTooLow' | 'noneGiven' | false
}

const pulse: LogField = {
  key: 'pulse',
  quantity: 'pulse',
  min: 25,
  max: 250,
  optional: true,
}

function girth(key: AmountKey, min: number, max: number): LogField {
  return { key, quantity: 'length', min, max, optional: true }
}

/** Each kind of log, described once for the form, the list and the summary. */
// prettier-ignore
export const LOG_KINDS: Record<LogType, LogKind> = {
  water: {
    icon: 'water',
    color: 'water',
    fields: [{ key: 'ml', quantity: 'volume', min: 1, max: 5000 }],
    quickAdds: [150, 250, 500],
  },
  measurement: {
    icon: 'resize',
    color: 'fat',
    fields: [
      girth('waistCm', 30, 250),
      girth('hipCm', 40, 250),
      girth('chestCm', 40, 250),
      girth('armCm', 10, 100),
      girth('thighCm', 20, 150),
    ],
    problem: (values) => Object.keys(values).length === 0 && 'noneGiven',
  },
  bp: {
    icon: 'heart',
    color: 'muscle',
    fields: [
      { key: 'systolic', quantity: 'pressure', min: 70, max: 250 },
      { key: 'diastolic', quantity: 'pressure', min: 40, max: 150 },
      pulse,
    ],
    problem: ({ systolic = 0, diastolic = 0 }) => systolic <= diastolic && 'systolicTooLow',
  },
  spo2: {
    icon: 'pulse',
    color: 'low',
    fields: [{ key: 'pct', quantity: 'wholePercent', min: 70, max: 100 }, pulse],
  },
  meal: {
    icon: 'restaurant',
    color: 'energy',
    named: true,
    fields: [{ key: 'kcal', quantity: 'kcal', min: 0, max: 5000 }],
  },
  exercise: {
    icon: 'bicycle',
    color: 'brand',
    named: true,
    fields: [
      { key: 'minutes', quantity: 'minutes', min: 1, max: 1440 },
      { key: 'kcal', quantity: 'kcal', min: 0, max: 10_000, optional: true },
    ],
  },
}
