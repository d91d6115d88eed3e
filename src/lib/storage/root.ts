import { z } from 'zod'

import type { Keys } from './keys'
import { orFail, StorageError } from './StorageError'
import { READ_ONCE } from './storedSchema'

const FORMAT = 1

export const ROOT_KEY = 'root'

const rootSchema = z.object({
  generation: z.int(),
  /** Set while "Delete all data" is under way, so that the next launch finishes it. */
  erasing: z.boolean().optional(),
})

type Root = z.infer<typeof rootSchema>

/** Null on a fresh install. */
export function readRoot(keys: Keys): Promise<Root | null> {
  return orFail('unreadable', async () => {
    const text = await keys.read(ROOT_KEY)
    if (text === null) return null
    const stored = z
      .looseObject({ format: z.int() })
      .parse(JSON.parse(text), READ_ONCE)
    if (stored.format > FORMAT) throw new StorageError('newerFormat')
    return rootSchema.parse(stored, READ_ONCE)
  })
}

export function writeRoot(keys: Keys, root: Root): Promise<void> {
  return keys.writeShort(ROOT_KEY, JSON.stringify({ format: FORMAT, ...root }))
}
