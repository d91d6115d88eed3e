import { inBatches } from '@/utils/batches'
import { createPacer } from '@/utils/pacer'

import { changedAt, isLive, nextChangeAt, tombstoneOf } from './entries'
import { type MonthDraft, openMonthDraft } from './monthDraft'
import { entriesOf, monthNameOf, toRows } from './pages'
import type { Table } from './table'
import type { Entry, StoredRecord, Writes } from './types'

/** Changes to one table, which nobody sees until they are committed. */
export interface Draft<T extends StoredRecord> {
  /** The stored version of a record, looked up where this copy says it is. */
  find: (record: T) => Promise<T | undefined>
  /** Whether the record's tombstone is still where this copy was. */
  isRemoved: (record: T) => Promise<boolean>
  /** Stores a new or changed record with a fresh `updatedAt`. `previous` says where it was filed. */
  save: (record: T, previous?: T) => Promise<T>
  /** Leaves a tombstone in the record's place. */
  remove: (record: T) => Promise<void>
  /** Removes all of a profile's months, with no tombstones. Returns when they last changed. */
  dropProfile: (profileId: string) => Promise<number>
  /** Stores entries exactly as given. */
  file: (monthName: string, entries: readonly Entry<T>[]) => Promise<void>
  /** Takes an entry out of a month, because it is being filed under another. */
  unfile: (monthName: string, id: string) => Promise<void>
}

export interface OpenDraft<T extends StoredRecord> extends Draft<T> {
  addWrites: (writes: Writes) => Promise<void>
  publish: () => void
}

export function openDraft<T extends StoredRecord>(
  table: Table<T>,
): OpenDraft<T> {
  const { format } = table
  const months = new Map<string, MonthDraft<T>>()

  async function open(monthName: string): Promise<MonthDraft<T>> {
    const opened = months.get(monthName)
    if (opened) return opened
    const stored = await table.loadMonth(monthName)
    const month = months.get(monthName) ?? openMonthDraft(monthName, stored)
    months.set(monthName, month)
    return month
  }

  const monthOf = (record: T): Promise<MonthDraft<T>> =>
    open(monthNameOf(format, record))

  return {
    async find(record) {
      const entry = (await monthOf(record)).get(record.id)
      return entry && isLive(entry) ? entry : undefined
    },

    async isRemoved(record) {
      const entry = (await monthOf(record)).get(record.id)
      return entry !== undefined && !isLive(entry)
    },

    async save(record, previous = record) {
      const from = await monthOf(previous)
      const to = previous === record ? from : await monthOf(record)
      const saved = { ...record, updatedAt: nextChangeAt(from.get(record.id)) }
      // One row that cannot be read back would hide its whole page.
      format.schema.parse(saved)
      if (from !== to) from.take(record.id)
      to.put(saved)
      return saved
    },

    async remove(record) {
      const month = await monthOf(record)
      const stored = month.get(record.id)
      if (stored && isLive(stored)) month.put(tombstoneOf(stored))
    },

    async dropProfile(profileId) {
      let lastChangeAt = 0
      await inBatches(table.monthsOf(profileId), async (monthName) => {
        const { month, clear } = await open(monthName)
        for (const entry of entriesOf(month)) {
          lastChangeAt = Math.max(lastChangeAt, changedAt(entry))
        }
        clear()
      })
      return lastChangeAt
    },

    async file(monthName, entries) {
      entries.forEach((await open(monthName)).put)
    },

    async unfile(monthName, id) {
      const month = await open(monthName)
      month.take(id)
    },

    async addWrites(writes) {
      const pause = createPacer()
      for (const { changed } of months.values()) {
        for (const [name, page] of changed) {
          const rows = toRows(format, page.values())
          writes.set(name, rows.length > 0 ? JSON.stringify(rows) : null)
          await pause()
        }
      }
    },

    publish() {
      for (const [name, { month, changed }] of months) {
        if (changed.size > 0) table.accept(name, month)
      }
    },
  }
}
