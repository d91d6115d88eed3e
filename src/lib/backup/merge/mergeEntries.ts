import { isLive, nextChangeAt } from '@/lib/storage/entries'
import type { Filed } from '@/lib/storage/table'
import type { Entry, StoredRecord } from '@/lib/storage/types'
import { createPacer } from '@/utils/pacer'

import type { RestorePreview } from '../state'
import { beats } from './beats'

export type Outcome = Exclude<keyof RestorePreview, 'createdAt'>

interface MergeRules {
  /** Entries in any other place take no part, so they cannot beat a copy filed elsewhere. */
  keepsPlace: (place: string) => boolean
  /** Revives what is deleted here but live in the incoming entries. */
  bringBack: boolean
}

export interface MergedEntries<T> {
  filed: Filed<T>
  tally: Record<Outcome, number>
}

export function append<T>(
  filed: Filed<T>,
  place: string,
  entry: Entry<T>,
): void {
  const entries = filed.get(place)
  if (entries) entries.push(entry)
  else filed.set(place, [entry])
}

/** Keeps one entry for each id, in the place where its winning version was filed. */
export async function mergeEntries<T extends StoredRecord>(
  local: Filed<T>,
  incoming: Filed<T>,
  { keepsPlace, bringBack }: MergeRules,
): Promise<MergedEntries<T>> {
  const pause = createPacer()
  const winners = new Map<string, Entry<T>>()
  const liveHere = new Map<string, Entry<T>>()
  const filed: Filed<T> = new Map()
  const tally = {
    inBackup: 0,
    added: 0,
    updated: 0,
    removed: 0,
    deletedHere: 0,
  }
  let liveCount = 0

  async function forEachEntry(
    side: Filed<T>,
    visit: (entry: Entry<T>, isKept: boolean, place: string) => void,
  ): Promise<void> {
    for (const [place, entries] of side) {
      const isKept = keepsPlace(place)
      entries.forEach((entry) => visit(entry, isKept, place))
      await pause()
    }
  }

  function compete(entry: Entry<T>): Entry<T> {
    const rival = winners.get(entry.id)
    if (rival && (rival === entry || !beats(entry, rival))) return rival
    winners.set(entry.id, entry)
    return entry
  }

  function fileIfWon(entry: Entry<T>, isKept: boolean, place: string): void {
    if (!isKept || winners.get(entry.id) !== entry) return
    winners.delete(entry.id)
    append(filed, place, entry)
    if (!isLive(entry)) return
    liveCount++
    const before = liveHere.get(entry.id)
    if (!before) tally.added++
    else if (before !== entry) tally.updated++
  }

  await forEachEntry(local, (entry, isKept) => {
    const winner = isKept ? compete(entry) : entry
    if (isLive(winner)) liveHere.set(entry.id, winner)
  })

  const revived: Filed<T> = new Map()
  await forEachEntry(incoming, (entry, isKept, place) => {
    const winner = isKept ? compete(entry) : winners.get(entry.id)
    if (!isLive(entry)) return
    tally.inBackup++
    if (winner && isLive(winner)) return
    tally.deletedHere++
    if (!bringBack || !isKept) return
    // As a new change, or the tombstone on another phone would delete it again.
    const again = compete({ ...entry, updatedAt: nextChangeAt(winner) })
    append(revived, place, again)
  })

  for (const side of [local, incoming, revived]) {
    await forEachEntry(side, fileIfWon)
  }
  tally.removed = liveHere.size + tally.added - liveCount
  return { filed, tally }
}
