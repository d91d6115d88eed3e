import {
  type Body,
  LIMITS,
  type Measurement,
  type Metrics,
} from '@/lib/validators'
import { round } from '@/utils/numbers'

import {
  ADULT_AGE,
  basalKcal,
  heightSquaredM2,
  isAdult,
  isAthlete,
} from './basics'
import { type Range, referenceFor } from './referenceTable'
import { sharesFor } from './shares'

export const BANDS = ['low', 'healthy', 'high'] as const

export type Band = (typeof BANDS)[number]
export type MetricKey = 'weightKg' | keyof Metrics
export type HealthyRanges = Partial<Record<MetricKey, Range>>

export function bandOf(value: number, [low, high]: Range): Band {
  if (value < low) return 'low'
  return value > high ? 'high' : 'healthy'
}

function scaled(range: Range, factor: number): Range {
  return [round(range[0] * factor, 1), round(range[1] * factor, 1)]
}

export function fatRange(body: Body, basis: Measurement['basis']): Range {
  const { fatPct, publishedFatLow } = referenceFor(body)
  return isAthlete(body) || basis === 'reportedFat'
    ? [publishedFatLow ?? fatPct[0], fatPct[1]]
    : fatPct
}

export function muscleRange(body: Body): Range {
  const factor = heightSquaredM2(body) * (1 - sharesFor(body).bone)
  return scaled(referenceFor(body).fatFreeIndex, factor)
}

export function visceralRange({ sex }: Body): Range {
  return [1, sex === 'male' ? 13 : 9]
}

/** A metric with no range gets no verdict. */
export function healthyRanges(
  body: Body,
  basis: Measurement['basis'],
): HealthyRanges {
  // Imported history can reach back to before the youngest age that has ranges.
  if (body.mode === 'pregnancy' || body.age < LIMITS.age.min) return {}

  const { bmi, fatFreeIndex, skeletalPct } = referenceFor(body)
  const m2 = heightSquaredM2(body)
  const bySize: HealthyRanges = {
    weightKg: scaled(bmi, m2),
    bmi,
    bmrKcal: [
      round(basalKcal(body, bmi[0] * m2)),
      round(basalKcal(body, bmi[1] * m2)),
    ],
  }
  if (basis === 'weightOnly') return bySize

  const shares = sharesFor(body)
  const fatPct = fatRange(body, basis)
  const leanPct: Range = [100 - fatPct[1], 100 - fatPct[0]]
  return {
    ...bySize,
    bodyFatPct: fatPct,
    subcutFatPct: scaled(fatPct, shares.subcutaneous),
    waterPct: scaled(leanPct, shares.water),
    proteinPct: scaled(leanPct, shares.protein),
    fatFreeKg: scaled(fatFreeIndex, m2),
    muscleKg: muscleRange(body),
    boneKg: scaled(fatFreeIndex, m2 * shares.bone),
    skeletalMusclePct: skeletalPct ?? scaled(leanPct, shares.youthSkeletal),
    bodyScore: [90, 100],
    ...(isAdult(body) && {
      visceralFat: visceralRange(body),
      metabolicAge: [ADULT_AGE, body.age],
    }),
  }
}
