import { z } from 'zod'

import { idSchema, instantSchema } from './common'

export const scaleSchema = z.object({
  id: idSchema,
  kind: z.enum(['standard_ws', 'standard_bcs', 'chipsea', 'demo']),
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
