import { profileIn, saveMeasurement } from '@/lib/measurements/changes'
import { composeMeasurement } from '@/lib/measurements/compose'
import type { Database } from '@/lib/storage/database'

import { findSaved, HELD, keepHeld, saveHeld } from './held'
import type { HeldReading } from './types'

const succeeds = (write: Promise<unknown>): Promise<boolean> =>
  write.then(
    () => true,
    () => false,
  )

/** Saves a reading that nobody is watching. False when it is held instead, for the user to claim. */
export async function fileUnseen(
  { write }: Database,
  held: HeldReading,
): Promise<boolean> {
  const isSaved =
    held.ownerId !== null &&
    (await succeeds(write((transaction) => saveHeld(transaction, held))))
  if (!isSaved)
    await succeeds(write((transaction) => keepHeld(transaction, held)))
  return isSaved
}

/** Adds the body composition that followed a filed reading, wherever that reading is by now. */
export async function completeUnseen(
  { write }: Database,
  held: HeldReading,
): Promise<void> {
  const { id, reading } = held
  const { impedanceOhm, reportedFatPct } = reading
  if (impedanceOhm === null && reportedFatPct === null) return
  await succeeds(
    write<unknown>(async (transaction) => {
      const stored = await findSaved(transaction, held)
      if (!stored) {
        return transaction.updateNote(HELD, (all) =>
          all.map((each) => (each.id === id ? { ...each, reading } : each)),
        )
      }
      const owner = profileIn(transaction, stored.profileId)
      const whole = { ...stored, impedanceOhm, reportedFatPct }
      return saveMeasurement(
        transaction,
        composeMeasurement(id, owner, whole),
        stored,
      )
    }),
  )
}
