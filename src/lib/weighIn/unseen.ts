import { profileIn, saveMeasurement } from '@/lib/measurements/changes'
import { composeMeasurement } from '@/lib/measurements/compose'
import type { Database, Transaction } from '@/lib/storage/database'
import type { Reading } from '@/lib/validators'
import { createPacer } from '@/utils/pacer'

import { discardHeld, findSaved, HELD, keepHeld, saveHeld } from './held'
import type { HeldReading } from './types'

const succeeds = (write: Promise<unknown>): Promise<boolean> =>
  write.then(
    () => true,
    () => false,
  )

async function changeEach(
  { write }: Database,
  all: HeldReading[],
  change: (transaction: Transaction, held: HeldReading) => Promise<void>,
): Promise<boolean> {
  const pause = createPacer()
  return (
    all.length === 0 ||
    succeeds(
      write(async (transaction) => {
        for (const held of all) {
          await change(transaction, held)
          await pause()
        }
      }),
    )
  )
}

/** Writes nothing for readings that are on disk already. */
export function holdAll(
  database: Database,
  all: HeldReading[],
): Promise<boolean> {
  return changeEach(database, all, keepHeld)
}

export function discardAll(
  database: Database,
  all: HeldReading[],
): Promise<boolean> {
  return changeEach(database, all, discardHeld)
}

/** Saves a reading that nobody is watching. False when it is held instead, for the user to claim. */
export async function fileUnseen(
  database: Database,
  held: HeldReading,
): Promise<boolean> {
  const isSaved =
    held.ownerId !== null &&
    (await succeeds(database.write((change) => saveHeld(change, held))))
  if (!isSaved) await holdAll(database, [held])
  return isSaved
}

function addsTo(kept: Reading, heard: Reading): boolean {
  if (kept.impedanceOhm !== null) return false
  const addsFat = kept.reportedFatPct === null && heard.reportedFatPct !== null
  return heard.impedanceOhm !== null || addsFat
}

/** Adds the body composition that followed a filed reading, wherever that reading is by now. */
export function completeUnseen(
  database: Database,
  held: HeldReading,
): Promise<boolean> {
  const { id, reading } = held
  return changeEach(database, [held], async (transaction) => {
    const waiting = (await database.readNote(HELD)).find(
      (each) => each.id === id,
    )
    if (waiting && addsTo(waiting.reading, reading)) {
      await keepHeld(transaction, { ...waiting, reading })
    }
    const stored = await findSaved(transaction, held)
    if (!stored || !addsTo(stored, reading)) return
    const { impedanceOhm, reportedFatPct } = reading
    const whole = { ...stored, impedanceOhm, reportedFatPct }
    const owner = profileIn(transaction, stored.profileId)
    await saveMeasurement(
      transaction,
      composeMeasurement(id, owner, whole, stored),
    )
  })
}
