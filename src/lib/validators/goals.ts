import { z } from 'zod'

import { idSchema, instantSchema } from './common'

export const ACTIVITY_LEVELS = [
  'sedentary',
  'light',
  'moderate',
  'active',
] as const

export const goalSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  startWeightKg: z.number().positive(),
  targetWeightKg: z.number().positive(),
  targetDate: z.iso.date(),
  activityLevel: z.enum(ACTIVITY_LEVELS),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})

export type Goal = z.infer<typeof goalSchema>
export type GoalInput = Omit<Goal, 'id' | 'createdAt' | 'updatedAt'>
export type ActivityLevel = Goal['activityLevel']
