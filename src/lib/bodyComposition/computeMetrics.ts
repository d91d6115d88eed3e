import type { Body, Measurement, Metrics } from '@/lib/validators'
import { clamp, round } from '@/utils/numbers'

import { basalKcal, heightSquaredM2, isAdult } from './basics'
import { type Basis, chooseBasis, type Signals } from './basis'
import { referenceFor } from './referenceTable'
import { sharesFor } from './shares'
import { verdictsFor } from './verdicts'

// Mifflin-St Jeor turns absurd for tiny weights.
const LOWEST_BMR_KCAL = 500

function skeletalMuscleKg(
  body: Body,
  { fatFreeKg, ohm }: Exclude<Basis, { kind: 'weightOnly' }>,
): number | null {
  if (!isAdult(body)) return sharesFor(body).youthSkeletal * fatFreeKg
  if (ohm === null) return null
  // Janssen 2000.
  const massKg =
    (0.401 * body.heightCm ** 2) / ohm -
    0.071 * body.age +
    5.102 +
    (body.sex === 'male' ? 3.825 : 0)
  return clamp(massKg, 0.35 * fatFreeKg, 0.65 * fatFreeKg)
}

export function computeMetrics(
  body: Body,
  signals: Signals,
): Pick<Measurement, 'basis' | 'metrics'> {
  const { weightKg } = signals
  const m2 = heightSquaredM2(body)
  const bmi = round(weightKg / m2, 1)
  const bmrKcal = round(basalKcal(body, weightKg))
  const idealKg = round(referenceFor(body).referenceBmi * m2, 1)
  const metrics: Metrics = {
    bmi,
    bodyFatPct: null,
    muscleKg: null,
    skeletalMusclePct: null,
    boneKg: null,
    proteinPct: null,
    waterPct: null,
    subcutFatPct: null,
    visceralFat: null,
    bmrKcal: bmrKcal < LOWEST_BMR_KCAL ? null : bmrKcal,
    metabolicAge: null,
    fatFreeKg: null,
    idealWeightKg: body.mode === 'pregnancy' ? null : idealKg,
    bodyScore: null,
    bodyType: null,
  }
  const basis = chooseBasis(body, signals)
  if (basis.kind === 'weightOnly') return { basis: basis.kind, metrics }

  const { fatFreeKg } = basis
  const fatKg = weightKg - fatFreeKg
  const shares = sharesFor(body)
  const percent = (massKg: number): number =>
    round((100 * massKg) / weightKg, 1)
  const skeletalKg = skeletalMuscleKg(body, basis)
  const judged = {
    bodyFatPct: percent(fatKg),
    muscleKg: round(fatFreeKg * (1 - shares.bone), 1),
    visceralFat: isAdult(body)
      ? round(clamp((shares.visceralFactor * fatKg) / m2 / 10, 1, 30))
      : null,
  }
  const parts = {
    fatFreeKg: round(fatFreeKg, 1),
    boneKg: round(fatFreeKg * shares.bone, 1),
    waterPct: percent(fatFreeKg * shares.water),
    proteinPct: percent(fatFreeKg * shares.protein),
    subcutFatPct: percent(fatKg * shares.subcutaneous),
    skeletalMusclePct: skeletalKg === null ? null : percent(skeletalKg),
  }
  const figures = { ...judged, weightKg, fatKg, bmi }
  const verdicts = verdictsFor(body, basis.kind, figures)
  return {
    basis: basis.kind,
    metrics: Object.assign(metrics, judged, parts, verdicts),
  }
}
