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
  names: (startingWith: string) => string[]
  read: (name: string) => Promise<string | null>
  commit: (writes: Writes, onProgress?: OnProgress) => Promise<void>
  erase: () => Promise<void>
}

type Step = () => Promise<void>

/** For work that may fail without harm, because the next commit or launch does it again. */
async function orLater(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined)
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

  /** Undoes committing writes that reported failure, and so may or may not have landed. */
  const rollbacks: Step[] = []

  function names(startingWith: string): string[] {
    const prefix = keyOf(startingWith)
    const nameStart = keyOf('').length
    const found = new Set(
      keys
        .list()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(nameStart)),
    )
    found.delete(JOURNAL)
    for (const [name, value] of journal) {
      if (value === null) found.delete(name)
      else if (name.startsWith(startingWith)) found.add(name)
    }
    return [...found]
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

  const keepRoot: Step = () => writeRoot(keys, { generation })
  // Emptied, not removed: iOS rewrites its whole key list when a key comes or goes.
  const emptyJournal: Step = () => keys.write(keyOf(JOURNAL), '[]')

  /** Makes the disk hold exactly what was acknowledged. Nothing else is written until it does. */
  async function settle(): Promise<void> {
    for (const rollBack of rollbacks) await rollBack()
    rollbacks.length = 0
    if (journal.size === 0) return
    await inBatches([...journal], ([name, value]) =>
      keys.write(keyOf(name), value),
    )
    await emptyJournal()
    journal = new Map()
  }

  function sweepOtherGenerations(): Promise<void> {
    const live = keyOf('')
    const stale = keys
      .list()
      .filter((key) => !key.startsWith(live) && GENERATION_KEY.test(key))
    return inBatches(stale, (key) => keys.write(key, null))
  }

  const tidy: Step = () => orLater(settle().then(sweepOtherGenerations))

  /** The one write that makes a change count. */
  async function commitWith(write: Step, rollBack: Step): Promise<void> {
    try {
      await write()
    } catch (error) {
      rollbacks.push(rollBack)
      await orLater(settle())
      throw error
    }
  }

  async function commitOneKey(
    key: string,
    value: string | null,
  ): Promise<void> {
    const before = await keys.read(key)
    await commitWith(
      () => keys.write(key, value),
      () => keys.write(key, before),
    )
  }

  async function commitThroughJournal(writes: Writes): Promise<void> {
    const text = JSON.stringify([...writes])
    await commitWith(() => keys.write(keyOf(JOURNAL), text), emptyJournal)
    journal = writes
    await orLater(settle())
  }

  async function commitAsNewGeneration(
    writes: Writes,
    onProgress?: OnProgress,
  ): Promise<void> {
    await sweepOtherGenerations()
    const next = generation + 1
    const kept = [...new Set([...names(''), ...writes.keys()])].filter(
      (name) => writes.get(name) !== null,
    )
    try {
      await inBatches(
        kept,
        async (name) =>
          keys.write(keyOf(name, next), writes.get(name) ?? (await read(name))),
        onProgress,
      )
      await commitWith(() => writeRoot(keys, { generation: next }), keepRoot)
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
      await settle()
      if (!root) {
        await keepRoot()
        root = { generation }
      }
      if (writes.size === 1) return commitOneKey(keyOf(first[0]), first[1])
      return lengthOf(writes) <= JOURNAL_MAX_CHARS
        ? commitThroughJournal(writes)
        : commitAsNewGeneration(writes, onProgress)
    },

    async erase() {
      const erasing = { generation, erasing: true }
      await commitWith(() => writeRoot(keys, erasing), keepRoot)
      await orLater(finishErasing())
    },
  }
}
