import { z } from 'zod'

/** Ids become part of storage keys, so they may hold no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/)

const LAST_INSTANT = Date.UTC(9999, 0)

/** Milliseconds since 1970, UTC. */
export const instantSchema = z.number().min(Date.UTC(1900, 0)).max(LAST_INSTANT)

/** What a deleted record leaves behind, so that a restore can tell deleted from missing. */
export const tombstoneSchema = z.object({
  id: idSchema,
  deletedAt: instantSchema,
})

export type Tombstone = z.infer<typeof tombstoneSchema>
