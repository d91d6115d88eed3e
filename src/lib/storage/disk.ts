import { z } from 'zod'

import { inBatches } from '@/utils/batches'
import type { OnProgress } from '@/utils/pacer'

import type { Keys } from './keys'
import { readRoot, ROOT_KEY, writeRoot } from './root'
import { orFail, StorageError } from './StorageError'
import type { Writes } from './types'

const JOURNAL = 'pending'
const JOURNAL_MAX_CHARS = 200_000
const GENERATION_KEY = /^g\d+\//

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]))

/** Named values, changed all or nothing. Commits must not overlap. */
export interface Disk {
  names: () => string[]
  read: (name: string) => Promise<string | null>
  commit: (writes: Writes, onProgress?: OnProgress) => Promise<void>
  erase: () => Promise<void>
}

function lengthOf(writes: Writes): number {
  let length = 0
  for (const [name, value] of writes) {
    length += name.length + (value?.length ?? 0)
  }
  return length
}

export async function openDisk(keys: Keys): Promise<Disk> {
  const dataKeys = (): string[] =>
    keys.list().filter((key) => GENERATION_KEY.test(key))

  async function finishErasing(): Promise<null> {
    await inBatches(dataKeys(), (key) => keys.write(key, null))
    await keys.write(ROOT_KEY, null)
    return null
  }

  let root = await readRoot(keys)
  if (root?.erasing) root = await finishErasing()
  // Records without a root are a damaged store, not an empty one.
  if (!root && dataKeys().length > 0) throw new StorageError('unreadable')

  let generation = root?.generation ?? 1
  const keyOf = (name: string, of = generation): string => `g${of}/${name}`

  /** A committed change whose keys may not all have been written yet. */
  let journal: Writes = await orFail('unreadable', async () => {
    const text = await keys.read(keyOf(JOURNAL))
    return new Map(journalSchema.parse(JSON.parse(text ?? '[]')))
  })

  function names(): string[] {
    const prefix = keyOf('')
    const stored = keys
      .list()
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
    return [...new Set([...stored, ...journal.keys()])].filter(
      (name) => name !== JOURNAL && journal.get(name) !== null,
    )
  }

  async function read(name: string): Promise<string | null> {
    const unsettled = journal.get(name)
    if (unsettled !== undefined) return unsettled
    const key = keyOf(name)
    try {
      return await keys.read(key)
    } catch (error) {
      // The generation was switched, and the old one swept, during the read.
      if (key !== keyOf(name)) return read(name)
      throw error
    }
  }

  async function settleJournal(): Promise<void> {
    if (journal.size === 0) return
    await inBatches([...journal], ([name, value]) =>
      keys.write(keyOf(name), value),
    )
    await keys.write(keyOf(JOURNAL), null)
    journal = new Map()
  }

  function sweepOtherGenerations(): Promise<void> {
    const stale = dataKeys().filter((key) => !key.startsWith(keyOf('')))
    return inBatches(stale, (key) => keys.write(key, null))
  }

  /** What is left after the committing write may fail: the next commit or launch does it again. */
  async function tidy(): Promise<void> {
    await Promise.allSettled([settleJournal(), sweepOtherGenerations()])
  }

  async function commitThroughJournal(writes: Writes): Promise<void> {
    await keys.write(keyOf(JOURNAL), JSON.stringify([...writes]))
    journal = writes
    await tidy()
  }

  async function commitAsNewGeneration(
    writes: Writes,
    onProgress?: OnProgress,
  ): Promise<void> {
    await sweepOtherGenerations()
    const next = generation + 1
    const kept = [...new Set([...names(), ...writes.keys()])].filter(
      (name) => writes.get(name) !== null,
    )
    try {
      await inBatches(
        kept,
        async (name) =>
          keys.write(keyOf(name, next), writes.get(name) ?? (await read(name))),
        onProgress,
      )
      await writeRoot(keys, { generation: next })
      generation = next
    } finally {
      await tidy()
    }
  }

  await tidy()

  return {
    names,
    read,

    async commit(writes, onProgress) {
      const [first] = writes
      if (!first) return
      if (!root) {
        await writeRoot(keys, { generation })
        root = { generation }
      }
      // Replayed later, an unsettled journal would undo this change.
      await settleJournal()
      if (writes.size === 1) return keys.write(keyOf(first[0]), first[1])
      return lengthOf(writes) <= JOURNAL_MAX_CHARS
        ? commitThroughJournal(writes)
        : commitAsNewGeneration(writes, onProgress)
    },

    async erase() {
      await writeRoot(keys, { generation, erasing: true })
      await Promise.allSettled([finishErasing()])
    },
  }
}
