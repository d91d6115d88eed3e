import type { Tombstone } from '@/lib/validators'

import type { Entry, StoredRecord } from './types'

export function isLive<T extends StoredRecord>(entry: Entry<T>): entry is T {
  return !('deletedAt' in entry)
}

export function changedAt(entry: Entry<StoredRecord>): number {
  return isLive(entry) ? entry.updatedAt : entry.deletedAt
}

/** Now, but later than the entry's last change even if the phone's clock was set back. */
export function nextChangeAt(previous?: Entry<StoredRecord>): number {
  return Math.max(Date.now(), previous ? changedAt(previous) + 1 : 0)
}

export function tombstoneOf(record: StoredRecord): Tombstone {
  return { id: record.id, deletedAt: nextChangeAt(record) }
}

/** The list with that record's fields changed, and its `updatedAt` moved on. */
export function withChange<T extends StoredRecord>(
  records: readonly T[],
  id: string,
  change: Partial<NoInfer<T>>,
): T[] {
  return records.map((record) =>
    record.id === id
      ? { ...record, ...change, updatedAt: nextChangeAt(record) }
      : record,
  )
}
