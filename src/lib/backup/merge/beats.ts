import { changedAt, isLive } from '@/lib/storage/entries'
import type { Entry, StoredRecord } from '@/lib/storage/types'

function sortKeys(_key: string, value: unknown): unknown {
  if (!value || typeof value !== 'object' || Array.isArray(value)) return value
  return Object.fromEntries(
    Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
  )
}

/**
 * Whether one version of a record beats another. A tie goes to the live one,
 * then by content, so that two phones always choose alike.
 */
export function beats<T extends StoredRecord>(
  one: Entry<T>,
  other: Entry<T>,
): boolean {
  const lead = changedAt(one) - changedAt(other)
  if (lead !== 0) return lead > 0
  if (isLive(one) !== isLive(other)) return isLive(one)
  // Nearly every tie is between equal copies, and needs no sorting.
  if (JSON.stringify(one) === JSON.stringify(other)) return false
  return JSON.stringify(one, sortKeys) > JSON.stringify(other, sortKeys)
}
