import { inBatches } from '@/utils/batches'
import type { OnProgress } from '@/utils/pacer'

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
  loadAll: (onProgress?: OnProgress) => Promise<Filed<T>>
  loadMonth: (monthName: string) => Promise<Month<T>>
  monthsOf: (profileId: string) => string[]
  hasUnreadablePages: () => boolean
  /** Takes in a month that has just been committed. */
  accept: (monthName: string, month: Month<T>) => void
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
  const slots = new Map<string, MonthSlot<T>>()
  const monthsBySeries = new Map<string, string[]>()
  const views = new Map<string, Series<T>>()
  const unreadable = new Set<string>()

  function slotOf(monthName: string): MonthSlot<T> {
    const known = slots.get(monthName)
    if (known) return known
    const slot: MonthSlot<T> = { pageNames: [] }
    const series = seriesOfMonth(monthName)
    const monthNames = monthsBySeries.get(series) ?? []
    monthNames.push(monthName)
    monthsBySeries.set(series, monthNames)
    slots.set(monthName, slot)
    return slot
  }

  for (const name of disk.names(`${format.prefix}/`)) {
    slotOf(monthOfPage(name)).pageNames.push(name)
  }

  function newestFirst(series: string): string[] {
    return [...(monthsBySeries.get(series)?.sort() ?? [])].reverse()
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
    // A new month is known at once: left unread, it would hide every older one.
    if (slot.pageNames.length === 0) slot.month ??= new Map()
    if (slot.month) return slot.month
    slot.loading ??= Promise.all(slot.pageNames.map(readPage)).then((pages) =>
      keep(monthName, new Map(pages)),
    )
    return slot.loading
  }

  function buildView(name: string): Series<T> {
    const monthNames = newestFirst(name)
    const months: T[][] = []
    for (const monthName of monthNames) {
      const slot = slotOf(monthName)
      if (!slot.month) break
      slot.records ??= entriesOf(slot.month)
        .filter(isLive)
        .sort((a, b) => format.timeOf(a) - format.timeOf(b))
      months.push(slot.records)
    }
    const complete = months.length === monthNames.length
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
      // Doubling keeps a short look short, and a long one to a few rounds.
      for (let count = isEnough ? 1 : Infinity; ; count *= 2) {
        const { records, complete } = series(name)
        if (complete || isEnough?.(records)) break
        const unread = newestFirst(name).filter((each) => !slotOf(each).month)
        await inBatches(unread.slice(0, count), loadMonth)
      }
      onLoad()
      return series(name).records
    },

    async loadAll(onProgress) {
      const filed: Filed<T> = new Map()
      const add = async (name: string): Promise<void> => {
        const entries = entriesOf(await loadMonth(name))
        if (entries.length > 0) filed.set(name, entries)
      }
      await inBatches([...slots.keys()], add, onProgress)
      onLoad()
      return filed
    },

    monthsOf: (profileId) =>
      [...slots.keys()].filter((name) =>
        name.startsWith(`${format.prefix}/${profileId}/`),
      ),

    hasUnreadablePages: () => unreadable.size > 0,
    accept: keep,
  }
}
