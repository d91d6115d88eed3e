import type { Body } from '@/lib/validators'

import { isAdult, isAthlete, yearsOver50 } from './basics'

type Coefficients = readonly [number, number, number, number, number, number]

// Constant, then per height²/impedance, kg, cm, year of age, and year over 50.
const FAT_FREE = {
  adult: {
    male: [-12.49, 0.2921, 0.3462, 0.15, -0.0322, -0.073],
    female: [-11.73, 0.3353, 0.2621, 0.1353, -0.0281, -0.027],
  },
  youth: {
    male: [-15.8, 0.3918, 0.2794, 0.1014, 0.5296, 0],
    female: [-15.09, 0.3289, 0.2743, 0.1384, 0.1323, 0],
  },
  athlete: {
    male: [-3.72, 0.215, 0.526, 0.0681, -0.0713, -0.073],
    female: [-3.23, 0.3977, 0.2638, 0.0688, -0.0272, -0.027],
  },
} as const

// For ln(impedance): constant, then per ln(cm), ln(kg) and year of age.
const TYPICAL_IMPEDANCE = {
  adult: {
    male: [4.436, 0.7612, -0.5006, -0.0004],
    female: [4.4192, 0.755, -0.4392, -0.0011],
  },
  youth: {
    male: [6.6708, 0.2743, -0.3885, -0.0135],
    female: [5.1272, 0.5826, -0.4311, 0.0065],
  },
} as const

// The survey behind the fit measured nobody older.
const OLDEST_MEASURED_AGE = 49

export function fatFreeMassKg(
  body: Body,
  weightKg: number,
  impedanceOhm: number,
): number {
  const regress = (set: Coefficients): number =>
    set[0] +
    (set[1] * body.heightCm ** 2) / impedanceOhm +
    set[2] * weightKg +
    set[3] * body.heightCm +
    set[4] * body.age +
    set[5] * yearsOver50(body)

  const standard = regress(
    FAT_FREE[isAdult(body) ? 'adult' : 'youth'][body.sex],
  )
  return isAthlete(body)
    ? Math.max(standard, regress(FAT_FREE.athlete[body.sex]))
    : standard
}

/** Stands in when a scale sends a constant in place of a measurement. */
export function typicalImpedanceOhm(body: Body, weightKg: number): number {
  const [constant, perHeight, perWeight, perYear] =
    TYPICAL_IMPEDANCE[isAdult(body) ? 'adult' : 'youth'][body.sex]
  return Math.exp(
    constant +
      perHeight * Math.log(body.heightCm) +
      perWeight * Math.log(weightKg) +
      perYear * Math.min(body.age, OLDEST_MEASURED_AGE),
  )
}
