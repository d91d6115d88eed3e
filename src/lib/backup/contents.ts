import type { Database, Transaction } from '@/lib/storage/database'
import type { Draft } from '@/lib/storage/draft'
import { profileOfMonth } from '@/lib/storage/pages'
import type { Filed } from '@/lib/storage/table'
import type { StoredRecord } from '@/lib/storage/types'
import type { HealthLog, Household, Measurement } from '@/lib/validators'
import { createPacer, type OnProgress } from '@/utils/pacer'

/** All that a backup carries, tombstones included. */
export interface Contents {
  household: Household
  measurements: Filed<Measurement>
  logs: Filed<HealthLog>
}

export function withoutOrphans(contents: Contents): Contents {
  const { household, measurements, logs } = contents
  const ids = new Set(household.profiles.map(({ id }) => id))
  const owned = <T>(filed: Filed<T>): Filed<T> =>
    new Map([...filed].filter(([month]) => ids.has(profileOfMonth(month))))
  return { household, measurements: owned(measurements), logs: owned(logs) }
}

/** Call it inside a change, so that no record moves between months meanwhile. */
export async function contentsOf(database: Database): Promise<Contents> {
  const { profiles, scales, goals, tombstones, units } = database.core()
  return {
    household: { profiles, scales, goals, tombstones, units },
    measurements: await database.measurements.loadAll(),
    logs: await database.logs.loadAll(),
  }
}

/** Everything on this phone at one moment. */
export async function readContents(
  database: Database,
  onProgress?: OnProgress,
): Promise<Contents> {
  // The slow reading comes first, so that no weigh-in has to wait for it.
  await database.measurements.loadAll(onProgress)
  await database.logs.loadAll()
  return database.write(() => contentsOf(database))
}

async function stageTable<T extends StoredRecord>(
  draft: Draft<T>,
  before: Filed<T>,
  after: Filed<T>,
): Promise<void> {
  const pause = createPacer()
  for (const month of new Set([...before.keys(), ...after.keys()])) {
    const gone = new Set(before.get(month))
    const fresh = (after.get(month) ?? []).filter(
      (entry) => !gone.delete(entry),
    )
    for (const { id } of gone) await draft.unfile(month, id)
    if (fresh.length > 0) await draft.file(month, fresh)
    await pause()
  }
}

/** Stages only what differs. Entries go in as they are, so the health store is owed nothing. */
export async function stageContents(
  transaction: Transaction,
  before: Contents,
  after: Contents,
): Promise<void> {
  if (JSON.stringify(before.household) !== JSON.stringify(after.household)) {
    transaction.setCore(after.household)
  }
  const { measurements, logs } = transaction
  await stageTable(measurements, before.measurements, after.measurements)
  await stageTable(logs, before.logs, after.logs)
}
