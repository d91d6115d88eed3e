import type { ColorToken } from '@/constants/Palette'
import type { Band, MetricKey } from '@/lib/bodyComposition/healthyRanges'
import { t } from '@/lib/i18n'
import { type AmountPart, amountParts } from '@/lib/units/format'
import type { Quantities, QuantityKind } from '@/lib/units/quantities'
import { BODY_TYPES, type Measurement } from '@/lib/validators'
import type { IconName } from '@/types/display'

export const METRIC_GROUPS = [
  'size',
  'fat',
  'lean',
  'energy',
  'overall',
] as const

export type MetricGroup = (typeof METRIC_GROUPS)[number]

interface Metric {
  group: MetricGroup
  quantity: QuantityKind
  icon: IconName
  color: ColorToken
  /** More than is typical is nothing to worry about. */
  highIsFine?: boolean
  /** The band that no value can fall in. */
  never?: Band
}

/** The 16 metrics, in the Report's order. Their words are under `metrics` in the locale. */
// prettier-ignore
export const METRICS: Record<MetricKey, Metric> = {
  weightKg: { group: 'size', quantity: 'weight', icon: 'scale', color: 'brand' },
  bmi: { group: 'size', quantity: 'index', icon: 'body', color: 'brand' },
  idealWeightKg: { group: 'size', quantity: 'weight', icon: 'locate', color: 'brand' },
  bodyFatPct: { group: 'fat', quantity: 'percent', icon: 'pie-chart', color: 'fat' },
  subcutFatPct: { group: 'fat', quantity: 'percent', icon: 'layers', color: 'fat' },
  visceralFat: { group: 'fat', quantity: 'count', icon: 'radio-button-on', color: 'fat', never: 'low' },
  muscleKg: { group: 'lean', quantity: 'mass', icon: 'barbell', color: 'muscle', highIsFine: true },
  skeletalMusclePct: { group: 'lean', quantity: 'percent', icon: 'walk', color: 'muscle', highIsFine: true },
  boneKg: { group: 'lean', quantity: 'mass', icon: 'accessibility', color: 'muscle', highIsFine: true },
  proteinPct: { group: 'lean', quantity: 'percent', icon: 'egg', color: 'muscle', highIsFine: true },
  fatFreeKg: { group: 'lean', quantity: 'mass', icon: 'fitness', color: 'muscle', highIsFine: true },
  waterPct: { group: 'energy', quantity: 'percent', icon: 'water', color: 'water', highIsFine: true },
  bmrKcal: { group: 'energy', quantity: 'kcal', icon: 'flame', color: 'energy', highIsFine: true },
  metabolicAge: { group: 'energy', quantity: 'years', icon: 'hourglass', color: 'energy', never: 'low' },
  bodyScore: { group: 'overall', quantity: 'count', icon: 'ribbon', color: 'brand', never: 'high' },
  bodyType: { group: 'overall', quantity: 'count', icon: 'apps', color: 'brand' },
}

export const METRIC_KEYS = Object.keys(METRICS) as MetricKey[]

const FROM_WEIGHT: MetricKey[] = ['weightKg', 'bmi', 'idealWeightKg', 'bmrKcal']

/** The other twelve need an impedance or a body-fat figure. */
export function needsOnlyWeight(key: MetricKey): boolean {
  return FROM_WEIGHT.includes(key)
}

export function isEstimated(measurement: Measurement, key: MetricKey): boolean {
  return measurement.basis === 'estimated' && !needsOnlyWeight(key)
}

/** Null when not computed. Body type counts as its place in the grid. */
export function valueOf(
  measurement: Measurement,
  key: MetricKey,
): number | null {
  if (key === 'weightKg') return measurement.weightKg
  const value = measurement.metrics[key]
  return typeof value === 'string' ? BODY_TYPES.indexOf(value) : value
}

export function valueParts(
  key: MetricKey,
  value: number,
  quantities: Quantities,
): AmountPart[] {
  const type = key === 'bodyType' && BODY_TYPES[value]
  return type
    ? [{ value: t(`metrics.bodyTypes.${type}`), unit: '' }]
    : amountParts(value, quantities[METRICS[key].quantity])
}
