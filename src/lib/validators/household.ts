import { z } from 'zod'

import { instantSchema, tombstoneSchema } from './common'
import { goalSchema } from './goals'
import { profileSchema } from './profiles'
import { scaleSchema } from './scales'

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const
export const HEIGHT_UNITS = ['cm', 'ftIn'] as const
export const THEMES = ['system', 'light', 'dark'] as const

/** The small records, which a backup carries beside the measurements and logs. */
export const householdSchema = z.object({
  profiles: z.array(profileSchema),
  scales: z.array(scaleSchema),
  goals: z.array(goalSchema),
  /** Deleted profiles, scales and goals. */
  tombstones: z.array(tombstoneSchema),
  units: z.object({
    weight: z.enum(WEIGHT_UNITS),
    height: z.enum(HEIGHT_UNITS),
    updatedAt: instantSchema,
  }),
})

/** The household, plus the choices that belong to this phone alone. */
export const coreSchema = householdSchema.extend({
  theme: z.enum(THEMES),
  activeProfileId: z.string().nullable(),
})

export type Household = z.infer<typeof householdSchema>
export type Core = z.infer<typeof coreSchema>
export type Units = Omit<Household['units'], 'updatedAt'>
export type WeightUnit = Units['weight']
export type ThemeChoice = Core['theme']
