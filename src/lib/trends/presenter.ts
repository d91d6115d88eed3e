import {
  healthyRanges,
  type MetricKey,
} from '@/lib/bodyComposition/healthyRanges'
import type { Range } from '@/lib/bodyComposition/referenceTable'
import { t } from '@/lib/i18n'
import { isEstimated, METRICS, valueOf, valueParts } from '@/lib/metrics/table'
import { type Day, DAY_MS, dayOf, localDate, MINUTE_MS } from '@/lib/time/days'
import { formatDay } from '@/lib/time/format'
import {
  formatAmount,
  formatBare,
  formatChange,
  formatGap,
  joinParts,
} from '@/lib/units/format'
import type { Quantities } from '@/lib/units/quantities'
import type { Measurement } from '@/lib/validators'
import type { Stat } from '@/types/display'
import { extent, sum } from '@/utils/numbers'

import { type Axis, bodyTypeAxis, timeAxis, valueAxis } from './axes'
import { RANGE_DAYS, type RangeKey } from './ranges'
import { thin } from './thin'
import { trendWeights, weeklyRateKg } from './trendWeight'

// About one for each point of a phone-wide plot.
const MOST_POINTS = 240
const STEADY_KG_PER_WEEK = 0.05

interface ChartPoint {
  /** Days since 1970 on the clock where it was taken, so that it stays on its own day. */
  day: number
  value: number
  trend: number | null
  estimated: boolean
  measurement: Measurement
}

export interface ChartView {
  points: readonly ChartPoint[]
  x: Axis
  y: Axis
  stepped: boolean
  hasTrend: boolean
  band: { limits: Range; label: string } | undefined
  goal: { value: number; label: string } | undefined
}

export interface TrendView {
  chart: ChartView
  latest: ChartPoint
  stats: Stat[]
  /** The chart in a sentence, for screen readers. */
  summary: string
  /** The trend weight and its weekly rate in words. */
  trend: string | undefined
}

export interface TrendQuery {
  /** Oldest first. Those before the range only run the trend up. */
  records: readonly Measurement[]
  metric: MetricKey
  range: RangeKey
  goalKg: number | undefined
  quantities: Quantities
  today: Day
}

function pointsFrom(
  { records, metric }: TrendQuery,
  firstDay: number,
): ChartPoint[] {
  const trend = metric === 'weightKg' ? trendWeights(records) : []
  const points: ChartPoint[] = []
  records.forEach((measurement, index) => {
    const day =
      (measurement.takenAt + measurement.utcOffsetMin * MINUTE_MS) / DAY_MS
    const value = valueOf(measurement, metric)
    if (day < firstDay || value === null) return
    const estimated = isEstimated(measurement, metric)
    points.push({
      day,
      value,
      estimated,
      measurement,
      trend: trend[index] ?? null,
    })
  })
  return points
}

function describeTrend(query: TrendQuery, trendKg: number): string {
  const { weight } = query.quantities
  const rateKg = weeklyRateKg(query.records, localDate(query.today).getTime())
  const trend = formatAmount(trendKg, weight)
  if (rateKg === null) return t('trends.rate.unknown', { trend })
  if (Math.abs(rateKg) < STEADY_KG_PER_WEEK)
    return t('trends.rate.steady', { trend })
  const rate = formatGap(rateKg, weight)
  return t(rateKg < 0 ? 'trends.rate.down' : 'trends.rate.up', { trend, rate })
}

export function explainEmptyRange({
  records,
  metric,
}: TrendQuery): string | undefined {
  const last = records.at(-1)
  if (!last) return undefined
  const day = formatDay(dayOf(last.takenAt, last.utcOffsetMin))
  return t(
    valueOf(last, metric) === null ? 'trends.notInLatest' : 'trends.lastWas',
    { day },
  )
}

/** Null when the range holds no value of the metric. */
export function presentTrend(query: TrendQuery): TrendView | null {
  const { metric, range, quantities, today } = query
  const endOfToday = Date.parse(today) / DAY_MS + 1
  const firstDay = endOfToday - RANGE_DAYS[range]
  const points = pointsFrom(query, firstDay)
  const [first, latest] = [points[0], points.at(-1)]
  if (!first || !latest) return null

  const quantity = quantities[METRICS[metric].quantity]
  const values = points.map((point) => point.value)
  const [min, max] = extent(values)
  const stepped = metric === 'bodyType'
  const figures = {
    min: formatBare(min, quantity),
    max: formatBare(max, quantity),
    average: formatBare(sum(values) / values.length, quantity),
    change: formatChange(first.value, latest.value, quantity),
  }
  const stats = (['min', 'max', 'average', 'change'] as const).map((stat) => ({
    label: t(`trends.stats.${stat}`),
    value: figures[stat],
  }))

  const drawn = thin(points, MOST_POINTS, (point) => point.value)
  const goalKg = metric === 'weightKg' ? query.goalKg : undefined
  const reach = extent([
    min,
    max,
    goalKg ?? min,
    ...drawn.map((point) => point.trend ?? min),
  ])
  const limits = healthyRanges(latest.measurement, latest.measurement.basis)[
    metric
  ]
  const fromDay =
    range === 'all' ? Math.min(Math.floor(first.day), endOfToday - 7) : firstDay

  return {
    latest,
    stats: stepped ? [] : stats,
    trend:
      latest.trend === null ? undefined : describeTrend(query, latest.trend),
    summary: t('trends.summary', {
      count: points.length,
      metric: t(`metrics.names.${metric}`),
      range: t(`trends.periods.${range}`),
      latest: joinParts(valueParts(metric, latest.value, quantities)),
      figures: stepped ? '' : t('trends.summaryFigures', figures),
    }).trim(),
    chart: {
      points: drawn,
      stepped,
      x: timeAxis([fromDay, Math.max(endOfToday, latest.day)]),
      y: stepped ? bodyTypeAxis(reach) : valueAxis(reach, quantity),
      hasTrend:
        latest.trend !== null && Math.floor(first.day) < Math.floor(latest.day),
      band: limits && {
        limits,
        label: t('trends.legend.band', {
          low: formatBare(limits[0], quantity),
          high: formatBare(limits[1], quantity),
        }),
      },
      goal:
        goalKg === undefined
          ? undefined
          : {
              value: goalKg,
              label: t('trends.goal', {
                weight: formatAmount(goalKg, quantity),
              }),
            },
    },
  }
}
