import type { ColorToken } from '@/constants/Palette'
import { isAdult } from '@/lib/bodyComposition/basics'
import {
  type Band,
  bandOf,
  BANDS,
  healthyRanges,
  type MetricKey,
} from '@/lib/bodyComposition/healthyRanges'
import type { Range } from '@/lib/bodyComposition/referenceTable'
import { t } from '@/lib/i18n'
import { type Day, dayOf } from '@/lib/time/days'
import { changeSince } from '@/lib/time/format'
import {
  type AmountPart,
  formatAmount,
  formatBare,
  formatChange,
} from '@/lib/units/format'
import type { Quantities } from '@/lib/units/quantities'
import type { Measurement } from '@/lib/validators'
import { metrics as words } from '@/locales/en/metrics'
import type { Status } from '@/types/display'
import { clamp, round } from '@/utils/numbers'

import { METRICS, valueOf, valueParts } from './table'

export interface RangeBarView {
  /** From 0 to 1, with the healthy range as the middle third. */
  marker: number
  limits: [string, string]
  /** Low, healthy and high. */
  colors: ColorToken[]
}

export interface MetricCardView {
  key: MetricKey
  name: string
  explanation: string
  /** Null when there is no value; `absence` then says why. */
  parts: AmountPart[] | null
  absence?: string
  status?: Status
  change?: string
  bar?: RangeBarView
}

export interface ReportContext {
  measurement: Measurement
  /** The same person's weigh-ins before this one, oldest first. */
  earlier: readonly Measurement[]
  quantities: Quantities
  today: Day
}

const BAND_ICONS = {
  low: 'arrow-down',
  healthy: 'checkmark',
  high: 'arrow-up',
} as const

function has<Table extends object>(
  table: Table,
  key: string,
): key is keyof Table & string {
  return key in table
}

function statusOf(key: MetricKey, band: Band): Status {
  const harmless = band === 'high' && METRICS[key].highIsFine
  return {
    label: t(`metrics.bands.${band}`),
    icon: BAND_ICONS[band],
    tone: harmless ? 'neutral' : band,
  }
}

function barColor(key: MetricKey, band: Band): ColorToken {
  if (band === METRICS[key].never) return 'well'
  return statusOf(key, band).tone === 'neutral' ? 'outline' : `${band}Bar`
}

function markerFor(value: number, [low, high]: Range): number {
  const across = (value - (low + high) / 2) / Math.max(high - low, 0.5)
  return clamp(0.5 + across / 3, 0.02, 0.98)
}

function explain(key: MetricKey, context: ReportContext, band?: Band): string {
  const { measurement, quantities } = context
  const adult = isAdult(measurement)
  const sentences: string[] = [
    !adult && has(words.youth, key)
      ? t(`metrics.youth.${key}`)
      : t(`metrics.about.${key}`),
  ]
  const situation = `${key}_${band}`
  if (adult && has(words.advice, situation)) {
    sentences.push(t(`metrics.advice.${situation}`))
  }
  const { basis, reportedFatPct } = measurement
  if (
    key === 'bodyFatPct' &&
    basis === 'impedance' &&
    reportedFatPct !== null
  ) {
    const figure = formatAmount(reportedFatPct, quantities.percent)
    sentences.push(t('report.scaleSaid', { figure }))
  }
  return sentences.join(' ')
}

function changeOf(
  key: MetricKey,
  value: number,
  context: ReportContext,
): string | undefined {
  const { earlier, quantities, today } = context
  const previous = earlier.findLast((each) => valueOf(each, key) !== null)
  if (!previous || key === 'bodyType' || key === 'idealWeightKg')
    return undefined
  const from = valueOf(previous, key) ?? value
  return changeSince(
    formatChange(from, value, quantities[METRICS[key].quantity]),
    dayOf(previous.takenAt, previous.utcOffsetMin),
    today,
  )
}

export function presentCard(
  key: MetricKey,
  context: ReportContext,
): MetricCardView {
  const { measurement, quantities } = context
  const isIdeal = key === 'idealWeightKg'
  const adult = isAdult(measurement)
  const name =
    isIdeal && !adult ? t('metrics.typicalWeight') : t(`metrics.names.${key}`)
  const value = valueOf(measurement, key)
  if (value === null) {
    const absence = t(adult ? 'metrics.notMeasured' : 'metrics.adultsOnly')
    return {
      key,
      name,
      parts: null,
      absence,
      explanation: explain(key, context),
    }
  }

  const quantity = quantities[METRICS[key].quantity]
  // Ideal weight has no verdict of its own: it sits on the healthy-weight bar.
  const range = healthyRanges(measurement, measurement.basis)[
    isIdeal ? 'weightKg' : key
  ]
  const band = range && !isIdeal ? bandOf(round(value, 1), range) : undefined
  return {
    key,
    name,
    parts: valueParts(key, value, quantities),
    explanation: explain(key, context, band),
    status: band && statusOf(key, band),
    change: changeOf(key, value, context),
    bar: range && {
      marker: markerFor(value, range),
      limits: [formatBare(range[0], quantity), formatBare(range[1], quantity)],
      colors: BANDS.map((each) => barColor(key, each)),
    },
  }
}
