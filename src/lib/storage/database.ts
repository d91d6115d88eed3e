import type { ZodType } from 'zod'

import {
  type Core,
  coreSchema,
  type HealthLog,
  type Measurement,
} from '@/lib/validators'
import type { OnProgress } from '@/utils/pacer'
import { createSerial } from '@/utils/serial'

import { openDisk } from './disk'
import { type Draft, openDraft } from './draft'
import { openKeys } from './keys'
import { logRows } from './logRows'
import { measurementRows } from './measurementRows'
import { orFail, StorageError } from './StorageError'
import { READ_ONCE } from './storedSchema'
import { openTable, type Table } from './table'
import type { KeyValueStore, Writes } from './types'

/** A small value under a key of its own. Apart from the core, none is in a backup. */
export interface Note<T> {
  name: string
  schema: ZodType<T>
  /** The value until one has been written. */
  initial: T
}

const CORE: Note<Core> = {
  name: 'core',
  schema: coreSchema,
  initial: {
    profiles: [],
    scales: [],
    goals: [],
    tombstones: [],
    units: { weight: 'kg', height: 'cm', updatedAt: 0 },
    theme: 'system',
    activeProfileId: null,
  },
}

export interface Transaction {
  core: () => Core
  setCore: (change: Partial<Core>) => void
  measurements: Draft<Measurement>
  logs: Draft<HealthLog>
  /** Rejects if the stored note cannot be read, so that it is never overwritten. */
  updateNote: <T>(note: Note<T>, change: (value: T) => T) => Promise<T>
}

export interface Database {
  core: () => Core
  measurements: Table<Measurement>
  logs: Table<HealthLog>
  readNote: <T>(note: Note<T>) => Promise<T>
  /**
   * Stores all of a change or none of it, and resolves once it is on disk.
   * Changes run one at a time, so one must never wait for another.
   */
  write: <T>(
    change: (transaction: Transaction) => T | Promise<T>,
    onProgress?: OnProgress,
  ) => Promise<T>
  /** Called after every write and load. Returns the way to stop. */
  subscribe: (listener: () => void) => () => void
  /** Deletes everything. The database takes no writes afterwards: open it again. */
  erase: () => Promise<void>
}

export async function openDatabase(store: KeyValueStore): Promise<Database> {
  const disk = await openDisk(await openKeys(store))
  const inTurn = createSerial()
  const listeners = new Set<() => void>()
  const announce = (): void => listeners.forEach((listener) => listener())
  const measurements = openTable(disk, measurementRows, announce)
  const logs = openTable(disk, logRows, announce)
  // Read once: after a failed write, iOS would hand back the value that it did not store.
  const notes = new Map<string, unknown>()
  let erased = false

  async function readNote<T>({ name, schema, initial }: Note<T>): Promise<T> {
    if (!notes.has(name)) {
      const value = await orFail('unreadable', async () => {
        const text = await disk.read(name)
        return text === null
          ? initial
          : schema.parse(JSON.parse(text), READ_ONCE)
      })
      if (!notes.has(name)) notes.set(name, value)
    }
    return notes.get(name) as T
  }

  await readNote(CORE)
  const core = (): Core => notes.get(CORE.name) as Core

  const write: Database['write'] = async (change, onProgress) => {
    if (erased) throw new StorageError('writeFailed')
    const staged = new Map<string, { schema: ZodType; value: unknown }>()
    const stage = <T>({ name, schema }: Note<T>, value: T): void =>
      void staged.set(name, { schema, value })
    const latest = <T>({ name }: Note<T>): T =>
      (staged.has(name) ? staged.get(name)?.value : notes.get(name)) as T
    const drafts = {
      measurements: openDraft(measurements),
      logs: openDraft(logs),
    }
    const transaction: Transaction = {
      ...drafts,
      core: () => latest(CORE),
      setCore: (fields) => stage(CORE, { ...latest(CORE), ...fields }),
      async updateNote(note, update) {
        if (!notes.has(note.name)) await readNote(note)
        const before = latest(note)
        const after = update(before)
        if (after !== before) stage(note, after)
        return after
      },
    }
    const result = await change(transaction)

    const writes: Writes = new Map()
    for (const [name, { schema, value }] of staged) {
      // What the next launch would refuse to read must not be written.
      schema.parse(value)
      writes.set(name, JSON.stringify(value))
    }
    for (const draft of Object.values(drafts)) await draft.addWrites(writes)
    await disk.commit(writes, onProgress)

    for (const [name, { value }] of staged) notes.set(name, value)
    for (const draft of Object.values(drafts)) draft.publish()
    announce()
    return result
  }

  return {
    core,
    measurements,
    logs,
    readNote,
    write: (change, onProgress) => inTurn(() => write(change, onProgress)),

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    erase: () =>
      inTurn(async () => {
        await disk.erase()
        erased = true
      }),
  }
}
