import type { Units } from '@/lib/validators'
import type { en } from '@/locales/en'

import {
  CM_PER_INCH,
  INCHES_PER_FOOT,
  KG_PER_LB,
  LB_PER_STONE,
} from './convert'

type UnitKey = keyof typeof en.units

/** How a stored, metric value is shown and typed. */
export interface Quantity {
  unit?: UnitKey
  decimals: number
  /** Stored units in one shown unit. */
  factor: number
  /** Shown in front: stone before pounds, feet before inches. */
  larger?: { unit: UnitKey; size: number }
}

const kg: Quantity = { unit: 'kg', decimals: 1, factor: 1 }
const lb: Quantity = { unit: 'lb', decimals: 1, factor: KG_PER_LB }
const st: Quantity = { ...lb, larger: { unit: 'st', size: LB_PER_STONE } }
const cm: Quantity = { unit: 'cm', decimals: 1, factor: 1 }
const inch: Quantity = { unit: 'in', decimals: 1, factor: CM_PER_INCH }
const feet = { unit: 'ft', size: INCHES_PER_FOOT } as const

const whole = (unit?: UnitKey): Quantity => ({ unit, decimals: 0, factor: 1 })

const BY_WEIGHT_UNIT = {
  weight: { kg, lb, st },
  // Nobody gives their bones in stone.
  mass: { kg, lb, st: lb },
}

const BY_HEIGHT_UNIT = {
  height: { cm: whole('cm'), ftIn: { ...inch, decimals: 0, larger: feet } },
  length: { cm, ftIn: inch },
}

const FIXED = {
  index: { decimals: 1, factor: 1 },
  percent: { unit: 'percent', decimals: 1, factor: 1 },
  wholePercent: whole('percent'),
  count: whole(),
  kcal: whole('kcal'),
  years: whole('years'),
  minutes: whole('minutes'),
  volume: whole('ml'),
  pressure: whole('mmHg'),
  pulse: whole('bpm'),
} satisfies Record<string, Quantity>

export type QuantityKind =
  keyof typeof BY_WEIGHT_UNIT | keyof typeof BY_HEIGHT_UNIT | keyof typeof FIXED

export type Quantities = Record<QuantityKind, Quantity>

export function quantitiesFor(units: Units): Quantities {
  return {
    ...FIXED,
    weight: BY_WEIGHT_UNIT.weight[units.weight],
    mass: BY_WEIGHT_UNIT.mass[units.weight],
    height: BY_HEIGHT_UNIT.height[units.height],
    length: BY_HEIGHT_UNIT.length[units.height],
  }
}
