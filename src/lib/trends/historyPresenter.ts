import type { MetricKey } from '@/lib/bodyComposition/healthyRanges'
import { t } from '@/lib/i18n'
import { mayCompare } from '@/lib/measurements/demo'
import { isEstimated, METRICS, valueOf, valueParts } from '@/lib/metrics/table'
import { type Day, dayOf, timeOf } from '@/lib/time/days'
import { nameDay } from '@/lib/time/format'
import { formatChange, joinParts } from '@/lib/units/format'
import type { Quantities } from '@/lib/units/quantities'
import type { Measurement } from '@/lib/validators'
import type { RecordRowView } from '@/types/display'

const SOURCE_ICONS = {
  scale: 'bluetooth',
  manual: 'create-outline',
  demo: 'flask-outline',
} as const

interface HistoryContext {
  metric: MetricKey
  quantities: Quantities
  today: Day
}

export function presentHistoryRow(
  measurement: Measurement,
  previous: Measurement | undefined,
  { metric, quantities, today }: HistoryContext,
): RecordRowView {
  const { takenAt, utcOffsetMin, source } = measurement
  const value = valueOf(measurement, metric)
  const comparable =
    previous && metric !== 'bodyType' && mayCompare(measurement, previous)
  const before = comparable ? valueOf(previous, metric) : null
  const row = {
    icon: SOURCE_ICONS[source],
    title: nameDay(dayOf(takenAt, utcOffsetMin), today),
    detail: t('common.pair', {
      first: timeOf(takenAt, utcOffsetMin),
      second: isEstimated(measurement, metric)
        ? t('trends.legend.estimated')
        : t(`measurements.sources.${source}`),
    }),
  }
  if (value === null) return { ...row, note: t('metrics.notMeasured') }
  const quantity = quantities[METRICS[metric].quantity]
  return {
    ...row,
    value: joinParts(valueParts(metric, value, quantities)),
    note: before === null ? undefined : formatChange(before, value, quantity),
  }
}
