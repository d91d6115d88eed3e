import { isLive } from '@/lib/storage/entries'
import { profileOfMonth } from '@/lib/storage/pages'
import type { Filed } from '@/lib/storage/table'
import type { Entry, StoredRecord } from '@/lib/storage/types'
import type { Household, Profile, Tombstone } from '@/lib/validators'

import type { Contents } from '../contents'
import type { Counts } from '../state'
import { beats } from './beats'
import {
  append,
  type MergedEntries,
  mergeEntries,
  type Outcome,
} from './mergeEntries'

/** The place of entries that belong to no profile. */
const SHARED = ''

interface Merged {
  contents: Contents
  counts: Record<Outcome, Counts>
}

function hasRecordSince(side: Contents, id: string, since: number): boolean {
  const isRecent = (entry: Entry<StoredRecord>): boolean =>
    isLive(entry) && entry.updatedAt >= since
  return (
    side.household.goals.some(
      (goal) => goal.profileId === id && isRecent(goal),
    ) ||
    [...side.measurements, ...side.logs].some(
      ([month, entries]) =>
        profileOfMonth(month) === id && entries.some(isRecent),
    )
  )
}

/** A side's profiles. One that it went on using outlives its deletion on the other side. */
function profilesOf(side: Contents, other: Contents): Profile[] {
  const deletions = new Map(
    other.household.tombstones.map(({ id, deletedAt }) => [id, deletedAt]),
  )
  return side.household.profiles.map((profile) => {
    const deletedAt = deletions.get(profile.id) ?? -Infinity
    const outlives =
      deletedAt > profile.updatedAt &&
      hasRecordSince(side, profile.id, deletedAt)
    return outlives ? { ...profile, updatedAt: deletedAt + 1 } : profile
  })
}

/** A household's tombstones do not say their kind, so each list is merged with all of them. */
function asFiled<T>(
  records: readonly T[],
  { tombstones }: Household,
  placeOf: (record: T) => string = () => SHARED,
): Filed<T> {
  const filed: Filed<T> = new Map([[SHARED, [...tombstones]]])
  for (const record of records) append(filed, placeOf(record), record)
  return filed
}

function entriesIn<T>({ filed }: MergedEntries<T>): Entry<T>[] {
  return [...filed.values()].flatMap((entries) => entries)
}

/** The tombstones that no list's record has beaten. */
function tombstonesLeft(lists: MergedEntries<StoredRecord>[]): Tombstone[] {
  const entries = lists.flatMap(entriesIn)
  const left = new Map<string, Tombstone>()
  for (const entry of entries) if (!isLive(entry)) left.set(entry.id, entry)
  for (const entry of entries) if (isLive(entry)) left.delete(entry.id)
  return [...left.values()]
}

/** The union of this phone's contents and a backup's, with what that does to this phone. */
export async function mergeContents(
  local: Contents,
  incoming: Contents,
  bringBack = false,
): Promise<Merged> {
  const [here, there] = [local.household, incoming.household]
  const anywhere = { bringBack, keepsPlace: () => true }
  const profiles = await mergeEntries(
    asFiled(profilesOf(local, incoming), here),
    asFiled(profilesOf(incoming, local), there),
    anywhere,
  )
  const scales = await mergeEntries(
    asFiled(here.scales, here),
    asFiled(there.scales, there),
    anywhere,
  )

  const liveProfiles = entriesIn(profiles).filter(isLive)
  const owners = new Set(liveProfiles.map(({ id }) => id))
  const goals = await mergeEntries(
    asFiled(here.goals, here, (goal) => goal.profileId),
    asFiled(there.goals, there, (goal) => goal.profileId),
    { bringBack, keepsPlace: (place) => place === SHARED || owners.has(place) },
  )
  const owned = {
    bringBack,
    keepsPlace: (month: string) => owners.has(profileOfMonth(month)),
  }
  const measurements = await mergeEntries(
    local.measurements,
    incoming.measurements,
    owned,
  )
  const logs = await mergeEntries(local.logs, incoming.logs, owned)

  const unitsOf = ({ units }: Household): StoredRecord => ({
    id: 'units',
    ...units,
  })
  const household: Household = {
    profiles: liveProfiles,
    scales: entriesIn(scales).filter(isLive),
    goals: entriesIn(goals).filter(isLive),
    tombstones: tombstonesLeft([profiles, scales, goals]),
    units: (beats(unitsOf(there), unitsOf(here)) ? there : here).units,
  }
  const count = (outcome: Outcome): Counts => ({
    profiles: profiles.tally[outcome],
    measurements: measurements.tally[outcome],
    logs: logs.tally[outcome],
    goals: goals.tally[outcome],
    scales: scales.tally[outcome],
  })
  return {
    contents: { household, measurements: measurements.filed, logs: logs.filed },
    counts: {
      inBackup: count('inBackup'),
      added: count('added'),
      updated: count('updated'),
      removed: count('removed'),
      deletedHere: count('deletedHere'),
    },
  }
}
