import { z } from 'zod'

import { idSchema, instantSchema } from './common'
import type { Limits } from './limits'

/** Slot 255 means "unknown user". */
export const SLOT_LIMITS = {
  slot: { min: 0, max: 254 },
  code: { min: 0, max: 9999 },
} satisfies Record<string, Limits>

export const scaleSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'standard_ws',
    'standard_bcs',
    'chipsea',
    'xiaomi',
    'qn',
    'eufy',
    'other',
    'demo',
  ]),
  /** The id of the protocol family that reads it. The demo scale has none. */
  family: z.string().optional(),
  deviceId: z.string(),
  name: z.string(),
  lastSeenAt: instantSchema,
  /** The user slots that this scale handed out, one per profile. */
  slots: z.array(
    z.object({ profileId: idSchema, slot: z.number(), code: z.number() }),
  ),
  updatedAt: instantSchema,
})

export type Scale = z.infer<typeof scaleSchema>
export type UserSlot = Scale['slots'][number]
