import type { ZodType } from 'zod'

import type { Tombstone } from '@/lib/validators'

/** The part of AsyncStorage that the app uses. Only a write of one key is taken to be atomic. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
  getAllKeys: () => Promise<readonly string[]>
}

export interface StoredRecord {
  id: string
  updatedAt: number
}

export type Entry<T> = T | Tombstone

/** How one kind of dated record is filed, and packed into a positional row. */
export interface RowFormat<T extends StoredRecord> {
  /** The first segment of this kind's keys. */
  prefix: string
  schema: ZodType<T>
  /** The list that a record belongs to. It starts with the profile's id. */
  seriesOf: (record: T) => string
  timeOf: (record: T) => number
  toRow: (record: T) => unknown[]
  /** Throws when the row is not a valid record. */
  fromRow: (row: unknown[], series: string) => T
}

/** The newest records of a series, oldest first. */
export interface Series<T> {
  records: readonly T[]
  /** False while older months are still on disk only. */
  complete: boolean
}

/** Values to store by name; null removes one. */
export type Writes = Map<string, string | null>
