import { z } from 'zod'

import { tombstoneSchema } from '@/lib/validators'

import { changedAt, isLive } from './entries'
import type { Entry, RowFormat, StoredRecord } from './types'

/** The entries stored under one key, by id. */
export type Page<T> = Map<string, Entry<T>>

/** One UTC month of one series: its pages by name. Null marks a page that could not be read. */
export type Month<T> = Map<string, Page<T> | null>

const rowsSchema = z.array(z.custom<unknown[]>(Array.isArray))

/** `<prefix>/<series>/<YYYY-MM>`, which also names the month's first page. */
export function monthNameOf<T extends StoredRecord>(
  format: RowFormat<T>,
  record: T,
): string {
  const month = new Date(format.timeOf(record)).toISOString().slice(0, 7)
  return `${format.prefix}/${format.seriesOf(record)}/${month}`
}

export function seriesOfMonth(monthName: string): string {
  return monthName.slice(monthName.indexOf('/') + 1, monthName.lastIndexOf('/'))
}

export function profileOfMonth(monthName: string): string {
  return monthName.split('/')[1] ?? ''
}

export function pageNameOf(monthName: string, number: number): string {
  return number === 0 ? monthName : `${monthName}.${number}`
}

export function monthOfPage(pageName: string): string {
  const dot = pageName.indexOf('.')
  return dot < 0 ? pageName : pageName.slice(0, dot)
}

/** A record restored while its page was unreadable is on two pages: the later change counts. */
export function entriesOf<T extends StoredRecord>(month: Month<T>): Entry<T>[] {
  const [first, ...others] = month.values()
  if (others.length === 0) return [...(first?.values() ?? [])]
  const entries: Page<T> = new Map(first)
  for (const page of others) {
    page?.forEach((entry, id) => {
      const twin = entries.get(id)
      if (!twin || changedAt(entry) > changedAt(twin)) entries.set(id, entry)
    })
  }
  return [...entries.values()]
}

/** A tombstone is the only row with two fields. */
export function toRows<T extends StoredRecord>(
  format: RowFormat<T>,
  entries: Iterable<Entry<T>>,
): unknown[][] {
  return Array.from(entries, (entry) =>
    isLive(entry) ? format.toRow(entry) : [entry.id, entry.deletedAt],
  )
}

export function fromRows<T extends StoredRecord>(
  format: RowFormat<T>,
  monthName: string,
  rows: unknown,
): Entry<T>[] {
  const series = seriesOfMonth(monthName)
  return rowsSchema
    .parse(rows)
    .map((row) =>
      row.length === 2
        ? tombstoneSchema.parse({ id: row[0], deletedAt: row[1] })
        : format.fromRow(row, series),
    )
}
