import type { Range } from '@/lib/bodyComposition/referenceTable'
import { t } from '@/lib/i18n'
import { DAY_MS, dayOf } from '@/lib/time/days'
import { formatDay } from '@/lib/time/format'
import { formatBare } from '@/lib/units/format'
import type { Quantity } from '@/lib/units/quantities'
import { BODY_TYPES } from '@/lib/validators'

export interface Axis {
  domain: [number, number]
  ticks: number[]
  label: (tick: number) => string
}

const MOST_STEPS = 4
const STEPS = [0.1, 1, 10, 100, 1000].flatMap((size) => [
  size,
  2 * size,
  5 * size,
])
const STONE_STEPS = [1, 2, 7, 14, 28, 70, 140]

/** Round numbers in the user's own unit, over stored values. */
export function valueAxis([low, high]: Range, quantity: Quantity): Axis {
  const { factor, decimals, larger } = quantity
  const needed = Math.max(
    (high - low) / factor / MOST_STEPS,
    1 / 10 ** decimals,
  )
  const step =
    (larger ? STONE_STEPS : STEPS).find((size) => size >= needed) ?? needed
  const size = step * factor
  // The nudge keeps a dot off the edges, and gives a flat line room.
  const first = Math.floor(low / size - 0.15)
  const last = Math.ceil(high / size + 0.15)
  const labelled = { ...quantity, decimals: step < 1 ? 1 : 0 }
  return {
    domain: [first * size, last * size],
    ticks: Array.from(
      { length: last - first + 1 },
      (_, i) => (first + i) * size,
    ),
    label: (tick) => formatBare(tick, labelled),
  }
}

export function bodyTypeAxis([low, high]: Range): Axis {
  return {
    domain: [low - 0.5, high + 0.5],
    ticks: Array.from({ length: high - low + 1 }, (_, index) => low + index),
    label: (tick) => t(`metrics.bodyTypes.${BODY_TYPES[tick] ?? 'balanced'}`),
  }
}

/** In days since 1970, with three dates clear of the edges. */
export function timeAxis([from, to]: Range): Axis {
  const pattern = to - from > 366 ? 'shortMonth' : 'short'
  return {
    domain: [from, to],
    ticks: [1, 3, 5].map(
      (sixth) => Math.floor(from + ((to - from) * sixth) / 6) + 0.5,
    ),
    label: (tick) => formatDay(dayOf(tick * DAY_MS, 0), pattern),
  }
}
