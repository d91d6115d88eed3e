import { type Body, isWithin, LIMITS, type Reading } from '@/lib/validators'

import { heightSquaredM2 } from './basics'
import { fatFreeMassKg, typicalImpedanceOhm } from './fatFreeMass'

/** Outside these the regression gives nonsense, so the app says less rather than clamping. */
const TRUSTED = {
  impedanceOhm: { min: 250, max: 1200 },
  heightCm: { min: 120, max: 220 },
  weightKg: { min: 20, max: 200 },
  bmi: { min: 12, max: 60 },
  conductorPerKg: { min: 0.3, max: 1.4 },
  fatPct: { male: { min: 4, max: 60 }, female: { min: 10, max: 60 } },
}

type WeightOnlyReason =
  | 'pregnancy'
  | 'noImpedance'
  | 'impedanceOutOfRange'
  | 'bodyOutOfRange'
  | 'impedanceDoesNotFitBody'
  | 'fatOutOfRange'

export type Signals = Pick<
  Reading,
  'weightKg' | 'impedanceOhm' | 'placeholderImpedance' | 'reportedFatPct'
>

export type Basis =
  | { kind: 'impedance' | 'estimated'; fatFreeKg: number; ohm: number }
  | { kind: 'reportedFat'; fatFreeKg: number; ohm: null }
  | { kind: 'weightOnly'; reason: WeightOnlyReason }

const weightOnly = (reason: WeightOnlyReason): Basis => ({
  kind: 'weightOnly',
  reason,
})

function fromImpedance(
  kind: 'impedance' | 'estimated',
  body: Body,
  weightKg: number,
  ohm: number,
): Basis {
  if (!isWithin(ohm, TRUSTED.impedanceOhm)) {
    return weightOnly(
      kind === 'impedance' ? 'impedanceOutOfRange' : 'bodyOutOfRange',
    )
  }
  if (
    body.age < LIMITS.age.min ||
    !isWithin(body.heightCm, TRUSTED.heightCm) ||
    !isWithin(weightKg, TRUSTED.weightKg) ||
    !isWithin(weightKg / heightSquaredM2(body), TRUSTED.bmi)
  ) {
    return weightOnly('bodyOutOfRange')
  }
  if (!isWithin(body.heightCm ** 2 / ohm / weightKg, TRUSTED.conductorPerKg)) {
    return weightOnly('impedanceDoesNotFitBody')
  }
  const fatFreeKg = fatFreeMassKg(body, weightKg, ohm)
  const fatPct = (100 * (weightKg - fatFreeKg)) / weightKg
  return isWithin(fatPct, TRUSTED.fatPct[body.sex])
    ? { kind, fatFreeKg, ohm }
    : weightOnly('fatOutOfRange')
}

/** The best evidence of fat-free mass that a reading holds. */
export function chooseBasis(body: Body, signals: Signals): Basis {
  const { weightKg, impedanceOhm, reportedFatPct } = signals
  if (body.mode === 'pregnancy') return weightOnly('pregnancy')

  const measured =
    impedanceOhm === null
      ? weightOnly('noImpedance')
      : fromImpedance('impedance', body, weightKg, impedanceOhm)
  if (measured.kind !== 'weightOnly') return measured

  if (reportedFatPct !== null) {
    const fatFreeKg = weightKg * (1 - reportedFatPct / 100)
    return { kind: 'reportedFat', fatFreeKg, ohm: null }
  }
  if (!signals.placeholderImpedance) return measured
  const typical = typicalImpedanceOhm(body, weightKg)
  return fromImpedance('estimated', body, weightKg, typical)
}
