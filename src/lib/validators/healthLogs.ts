import { z } from 'zod'

import { idSchema, instantSchema } from './common'

export const LOG_TYPES = [
  'water',
  'measurement',
  'bp',
  'spo2',
  'meal',
  'exercise',
] as const

const amount = z.number().optional()

export const healthLogSchema = z.object({
  id: idSchema,
  profileId: z.string(),
  type: z.enum(LOG_TYPES),
  at: instantSchema,
  utcOffsetMin: z.number(),
  /** Each type uses the few fields that its description in `lib/healthLogs` lists. */
  values: z.object({
    name: z.string().optional(),
    ml: amount,
    waistCm: amount,
    hipCm: amount,
    chestCm: amount,
    armCm: amount,
    thighCm: amount,
    systolic: amount,
    diastolic: amount,
    pulse: amount,
    pct: amount,
    kcal: amount,
    minutes: amount,
  }),
  updatedAt: instantSchema,
})

export type HealthLog = z.infer<typeof healthLogSchema>
export type HealthLogInput = Omit<HealthLog, 'id' | 'updatedAt'>
export type LogType = HealthLog['type']
export type LogValues = HealthLog['values']
