import { z } from 'zod'

import { idSchema, instantSchema } from './common'

export const SEXES = ['female', 'male'] as const
export const MODES = ['normal', 'athlete', 'pregnancy'] as const

export const profileSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  sex: z.enum(SEXES),
  birthDate: z.iso.date(),
  heightCm: z.number().positive(),
  mode: z.enum(MODES),
  avatarColor: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})

export type Profile = z.infer<typeof profileSchema>
export type ProfileInput = Omit<Profile, 'id' | 'createdAt' | 'updatedAt'>
export type Sex = Profile['sex']
export type Mode = Profile['mode']
