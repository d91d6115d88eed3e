import {
  type Body,
  BODY_TYPES,
  type BodyType,
  type Measurement,
  type Metrics,
} from '@/lib/validators'
import { clamp, round } from '@/utils/numbers'

import { ADULT_AGE, isAdult, isAthlete } from './basics'
import {
  bandOf,
  BANDS,
  fatRange,
  muscleRange,
  visceralRange,
} from './healthyRanges'
import { referenceFor } from './referenceTable'

const UNDERWEIGHT_SCORE_CAP = 89

/** Rounded as the Report shows them, apart from the two masses. */
interface Figures {
  weightKg: number
  fatKg: number
  bmi: number
  bodyFatPct: number
  muscleKg: number
  visceralFat: number | null
}

type Verdicts = Pick<Metrics, 'metabolicAge' | 'bodyScore' | 'bodyType'>

/** The three metrics that judge the others. All are heuristics: see docs/formulas.md. */
export function verdictsFor(
  body: Body,
  basis: Measurement['basis'],
  figures: Figures,
): Verdicts {
  const { weightKg, fatKg, bmi, bodyFatPct, muscleKg, visceralFat } = figures
  const [bmiLow, bmiHigh] = referenceFor(body).bmi
  const fat = fatRange(body, basis)
  const muscle = muscleRange(body)
  const underweight = bmi < bmiLow

  const surplusFatKg = fatKg - (weightKg * fat[1]) / 100
  // Being underweight earns no years.
  const ageOffset = clamp(2 * surplusFatKg, underweight ? 0 : -15, 20)

  const overBmi = isAthlete(body) ? 0 : bmi - bmiHigh
  const offFat = Math.max(2 * (bodyFatPct - fat[1]), 3 * (fat[0] - bodyFatPct))
  const penalty =
    clamp(offFat, 0, 35) +
    clamp(Math.max(overBmi, 10 * (bmiLow - bmi)), 0, 30) +
    clamp((150 * (muscle[0] - muscleKg)) / muscle[0], 0, 20) +
    clamp((visceralFat ?? 0) - visceralRange(body)[1], 0, 15)
  // Rounded down, so that 100 means nothing it counts is out of range.
  const score = Math.floor(round(100 - penalty, 6))

  const row = BANDS.indexOf(bandOf(bodyFatPct, fat))
  const column = BANDS.indexOf(bandOf(muscleKg, muscle))

  return {
    metabolicAge: isAdult(body)
      ? round(clamp(body.age + ageOffset, ADULT_AGE, 100))
      : null,
    bodyScore: underweight ? Math.min(score, UNDERWEIGHT_SCORE_CAP) : score,
    bodyType: BODY_TYPES[row * BANDS.length + column] as BodyType,
  }
}
