import { t } from '@/lib/i18n'
import { valueOf, valueParts } from '@/lib/metrics/table'
import { type Day, dayOf } from '@/lib/time/days'
import { nameDay } from '@/lib/time/format'
import { formatGap, joinParts } from '@/lib/units/format'
import type { Quantities } from '@/lib/units/quantities'
import type { Measurement } from '@/lib/validators'
import type { Stat } from '@/types/display'

const GLANCED = ['weightKg', 'bodyFatPct', 'bmi'] as const

/** The last weigh-in in three figures. With a goal, what is left of it is the last. */
export function presentGlance(
  measurement: Measurement,
  toGoalKg: number | undefined,
  quantities: Quantities,
  today: Day,
): { title: string; stats: Stat[] } {
  const stats = GLANCED.flatMap((key): Stat[] => {
    const value = valueOf(measurement, key)
    if (value === null) return []
    return [
      {
        label: t(`metrics.names.${key}`),
        value: joinParts(valueParts(key, value, quantities)),
      },
    ]
  })
  if (toGoalKg !== undefined) {
    const value =
      toGoalKg > 0
        ? formatGap(toGoalKg, quantities.weight)
        : t('measure.reached')
    stats.splice(2, 1, { label: t('measure.toGoal'), value })
  }
  const day = nameDay(
    dayOf(measurement.takenAt, measurement.utcOffsetMin),
    today,
  )
  const demo = measurement.source === 'demo'
  return {
    title: t(demo ? 'measure.lastDemo' : 'measure.last', { day }),
    stats,
  }
}
