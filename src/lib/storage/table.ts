import { inBatches } from '@/utils/batches'

import type { Disk } from './disk'
import { isLive } from './entries'
import {
  entriesOf,
  fromRows,
  type Month,
  monthOfPage,
  type Page,
  seriesOfMonth,
} from './pages'
import type { Entry, RowFormat, Series, StoredRecord } from './types'

/** Entries by month name. */
export type Filed<T> = Map<string, Entry<T>[]>

/** One kind of dated record, read from disk a month at a time and then kept in memory. */
export interface Table<T extends StoredRecord> {
  format: RowFormat<T>
  /** What is in memory. The object stays the same until the series changes. */
  series: (series: string) => Series<T>
  /** Reads back from the newest month until there is enough, or to the start. */
  load: (
    series: string,
    isEnough?: (records: readonly T[]) => boolean,
  ) => Promise<readonly T[]>
  /** Every entry of every series, tombstones included. */
  loadAll: () => Promise<Filed<T>>
  loadMonth: (monthName: string) => Promise<Month<T>>
  monthsOf: (profileId: string) => string[]
  hasUnreadablePages: () => boolean
  /** Takes in months that have just been committed. */
  accept: (months: Map<string, Month<T>>) => void
}

interface MonthSlot<T> {
  pageNames: string[]
  loading?: Promise<Month<T>>
  month?: Month<T>
  /** The month's live records, oldest first. */
  records?: T[]
}

export function openTable<T extends StoredRecord>(
  disk: Disk,
  format: RowFormat<T>,
  onLoad: () => void,
): Table<T> {
  const slotsBySeries = new Map<string, Map<string, MonthSlot<T>>>()
  const views = new Map<string, Series<T>>()
  const unreadable = new Set<string>()

  function slotOf(monthName: string): MonthSlot<T> {
    const series = seriesOfMonth(monthName)
    const slots = slotsBySeries.get(series) ?? new Map<string, MonthSlot<T>>()
    const slot = slots.get(monthName) ?? { pageNames: [] }
    slotsBySeries.set(series, slots.set(monthName, slot))
    return slot
  }

  for (const name of disk.names()) {
    if (name.startsWith(`${format.prefix}/`)) {
      slotOf(monthOfPage(name)).pageNames.push(name)
    }
  }

  function newestFirst(series: string): [string, MonthSlot<T>][] {
    const slots = [...(slotsBySeries.get(series) ?? [])]
    return slots.sort(([a], [b]) => (a < b ? 1 : -1))
  }

  function monthNames(): string[] {
    return [...slotsBySeries.values()].flatMap((slots) => [...slots.keys()])
  }

  function keep(monthName: string, month: Month<T>): Month<T> {
    Object.assign(slotOf(monthName), { month, records: undefined })
    views.delete(seriesOfMonth(monthName))
    if ([...month.values()].includes(null)) unreadable.add(monthName)
    else unreadable.delete(monthName)
    return month
  }

  async function readPage(name: string): Promise<[string, Page<T> | null]> {
    try {
      const rows: unknown = JSON.parse((await disk.read(name)) ?? '[]')
      const entries = fromRows(format, monthOfPage(name), rows)
      return [name, new Map(entries.map((entry) => [entry.id, entry]))]
    } catch {
      return [name, null]
    }
  }

  async function loadMonth(monthName: string): Promise<Month<T>> {
    const slot = slotOf(monthName)
    if (slot.month) return slot.month
    slot.loading ??= Promise.all(slot.pageNames.map(readPage)).then((pages) =>
      keep(monthName, new Map(pages)),
    )
    return slot.loading
  }

  function buildView(name: string): Series<T> {
    const slots = newestFirst(name)
    const months: T[][] = []
    for (const [, slot] of slots) {
      if (!slot.month) break
      slot.records ??= entriesOf(slot.month)
        .filter(isLive)
        .sort((a, b) => format.timeOf(a) - format.timeOf(b))
      months.push(slot.records)
    }
    const complete = months.length === slots.length
    return { records: ([] as T[]).concat(...months.reverse()), complete }
  }

  function series(name: string): Series<T> {
    const view = views.get(name) ?? buildView(name)
    views.set(name, view)
    return view
  }

  return {
    format,
    series,
    loadMonth,

    async load(name, isEnough) {
      const unread = newestFirst(name)
        .filter(([, slot]) => !slot.month)
        .map(([monthName]) => monthName)
      // Doubling keeps a short look short, and a long one to a few rounds.
      for (let count = isEnough ? 1 : Infinity; unread.length > 0; count *= 2) {
        if (isEnough?.(series(name).records)) break
        await inBatches(unread.splice(0, count), loadMonth)
      }
      onLoad()
      return series(name).records
    },

    async loadAll() {
      const filed: Filed<T> = new Map()
      await inBatches(monthNames(), async (name) =>
        filed.set(name, entriesOf(await loadMonth(name))),
      )
      onLoad()
      return filed
    },

    monthsOf: (profileId) =>
      monthNames().filter((name) =>
        name.startsWith(`${format.prefix}/${profileId}/`),
      ),

    hasUnreadablePages: () => unreadable.size > 0,

    accept(months) {
      for (const [name, month] of months) keep(name, month)
    },
  }
}
