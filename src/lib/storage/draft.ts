import { inBatches } from '@/utils/batches'
import { createPacer } from '@/utils/pacer'

import { isLive, nextChangeAt, tombstoneOf } from './entries'
import {
  type Month,
  monthNameOf,
  type Page,
  toRows,
  unusedPageName,
} from './pages'
import type { Table } from './table'
import type { Entry, StoredRecord, Writes } from './types'

// A month of daily weigh-ins fits one page, and no save rewrites more than about 7 KB.
const PAGE_ENTRIES = 36

/** Changes to one table, which nobody sees until they are committed. */
export interface Draft<T extends StoredRecord> {
  /** The stored version of a record, looked up where this copy says it is. */
  find: (record: T) => Promise<T | undefined>
  /** Stores a new or changed record with a fresh `updatedAt`. `previous` says where it was filed. */
  save: (record: T, previous?: T) => Promise<T>
  /** Leaves a tombstone in the record's place. */
  remove: (record: T) => Promise<void>
  /** Removes all of a profile's months, with no tombstones. */
  dropProfile: (profileId: string) => Promise<void>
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
  const months = new Map<string, Month<T>>()
  const changed = new Map<string, Page<T>>()

  async function open(monthName: string): Promise<Month<T>> {
    const stored = await table.loadMonth(monthName)
    const month = months.get(monthName) ?? new Map(stored)
    months.set(monthName, month)
    return month
  }

  /** The draft's own copy of a page. */
  function edit(month: Month<T>, pageName: string): Page<T> {
    const page = changed.get(pageName) ?? new Map(month.get(pageName))
    changed.set(pageName, page)
    month.set(pageName, page)
    return page
  }

  /** Passes over unreadable pages, so they are never overwritten. */
  function findPage(
    month: Month<T>,
    fits: (page: Page<T>) => boolean,
  ): string | undefined {
    for (const [name, page] of month) if (page && fits(page)) return name
    return undefined
  }

  async function entryOf(record: T): Promise<Entry<T> | undefined> {
    const month = await open(monthNameOf(format, record))
    const pageName = findPage(month, (page) => page.has(record.id))
    return pageName ? month.get(pageName)?.get(record.id) : undefined
  }

  const draft: OpenDraft<T> = {
    async find(record) {
      const entry = await entryOf(record)
      return entry && isLive(entry) ? entry : undefined
    },

    async save(record, previous = record) {
      const updatedAt = nextChangeAt(await entryOf(previous))
      const saved = { ...record, updatedAt }
      const from = monthNameOf(format, previous)
      const to = monthNameOf(format, saved)
      if (from !== to) await draft.unfile(from, record.id)
      await draft.file(to, [saved])
      return saved
    },

    async remove(record) {
      const stored = await draft.find(record)
      if (!stored) return
      await draft.file(monthNameOf(format, stored), [tombstoneOf(stored)])
    },

    dropProfile: (profileId) =>
      inBatches(table.monthsOf(profileId), async (monthName) => {
        const month = await open(monthName)
        for (const pageName of month.keys()) edit(month, pageName).clear()
      }),

    async file(monthName, entries) {
      const month = await open(monthName)
      for (const entry of entries) {
        const pageName =
          findPage(month, (page) => page.has(entry.id)) ??
          findPage(month, (page) => page.size < PAGE_ENTRIES) ??
          unusedPageName(monthName, month)
        edit(month, pageName).set(entry.id, entry)
      }
    },

    async unfile(monthName, id) {
      const month = await open(monthName)
      const pageName = findPage(month, (page) => page.has(id))
      if (pageName) edit(month, pageName).delete(id)
    },

    async addWrites(writes) {
      const pause = createPacer()
      for (const [name, page] of changed) {
        const rows = toRows(format, page.values())
        writes.set(name, rows.length > 0 ? JSON.stringify(rows) : null)
        await pause()
      }
    },

    publish() {
      if (changed.size > 0) table.accept(months)
    },
  }
  return draft
}
