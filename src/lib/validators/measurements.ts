import { z } from 'zod'

import { idSchema, instantSchema } from './common'
import { MODES, SEXES } from './profiles'

/** The 3×3 grid, row by row: fat low to high, and muscle low to high within a row. */
export const BODY_TYPES = [
  'slight',
  'lean',
  'leanMuscular',
  'lightBuild',
  'balanced',
  'muscular',
  'softBuild',
  'fullBuild',
  'solidBuild',
] as const

/** Null means not computed. */
const figure = z.number().nullable()

const metricsSchema = z.object({
  bmi: figure,
  bodyFatPct: figure,
  muscleKg: figure,
  skeletalMusclePct: figure,
  boneKg: figure,
  proteinPct: figure,
  waterPct: figure,
  subcutFatPct: figure,
  visceralFat: figure,
  bmrKcal: figure,
  metabolicAge: figure,
  fatFreeKg: figure,
  idealWeightKg: figure,
  bodyScore: figure,
  bodyType: z.enum(BODY_TYPES).nullable(),
})

export const measurementSchema = z.object({
  id: idSchema,
  profileId: z.string(),
  takenAt: instantSchema,
  /** Minutes ahead of UTC where the reading was taken. */
  utcOffsetMin: z.number(),
  source: z.enum(['scale', 'manual', 'demo']),
  weightKg: z.number().positive(),
  impedanceOhm: figure,
  /** The scale sent a constant in place of an impedance. */
  placeholderImpedance: z.boolean(),
  /** Body fat as typed in, imported, or worked out by the scale itself. */
  reportedFatPct: figure,
  /** What the body-composition metrics rest on. */
  basis: z.enum(['impedance', 'estimated', 'reportedFat', 'weightOnly']),
  sex: z.enum(SEXES),
  heightCm: z.number().positive(),
  age: z.number(),
  mode: z.enum(MODES),
  metrics: metricsSchema,
  syncedToHealth: z.boolean(),
  updatedAt: instantSchema,
})

export type Measurement = z.infer<typeof measurementSchema>
export type Metrics = Measurement['metrics']
export type BodyType = (typeof BODY_TYPES)[number]

/** The person, as they were when a measurement was computed. */
export type Body = Pick<Measurement, 'sex' | 'heightCm' | 'age' | 'mode'>

/** What a scale, a form or a file supplies; the rest of a measurement is computed. */
export type Reading = Pick<
  Measurement,
  | 'takenAt'
  | 'utcOffsetMin'
  | 'source'
  | 'weightKg'
  | 'impedanceOhm'
  | 'placeholderImpedance'
  | 'reportedFatPct'
>

/** The 15 computed metrics, in the order of the CSV's columns. */
export const COMPUTED_METRICS = metricsSchema.keyof().options
