import { z } from 'zod'
import { shallow } from 'zustand/vanilla/shallow'

import {
  profileIn,
  removeMeasurement,
  saveMeasurement,
} from '@/lib/measurements/changes'
import { composeMeasurement } from '@/lib/measurements/compose'
import type { Database, Note, Transaction } from '@/lib/storage/database'
import { measurementRows } from '@/lib/storage/measurementRows'
import { monthNameOf } from '@/lib/storage/pages'
import { idSchema, type Measurement, measurementSchema } from '@/lib/validators'

import { isDatedId } from './readings'
import type { HeldReading } from './types'

// More than any scale keeps in its memory.
const MAX_DISCARDED = 250

/** Locked readings, on disk from the lock until they are saved or discarded. */
export const HELD: Note<HeldReading[]> = {
  name: 'heldReadings',
  schema: z.array(
    z.object({
      id: idSchema,
      ownerId: idSchema.nullable(),
      reading: measurementSchema.pick({
        takenAt: true,
        utcOffsetMin: true,
        source: true,
        weightKg: true,
        impedanceOhm: true,
        placeholderImpedance: true,
        reportedFatPct: true,
      }),
    }),
  ),
  initial: [],
}

/** Guests' readings that the scale may send again. */
const DISCARDED: Note<string[]> = {
  name: 'discardedReadings',
  schema: z.array(idSchema),
  initial: [],
}

export async function keepHeld(
  { updateNote }: Transaction,
  { id, reading, ownerId }: HeldReading,
): Promise<void> {
  const held = { id, reading, ownerId }
  await updateNote(HELD, (all) =>
    all.some((each) => shallow(each, held))
      ? all
      : [...all.filter((each) => each.id !== id), held],
  )
}

async function release({ updateNote }: Transaction, id: string): Promise<void> {
  await updateNote(HELD, (all) => {
    const rest = all.filter((each) => each.id !== id)
    return rest.length < all.length ? rest : all
  })
}

/** The record as each person would have it, since it may have been moved to any of them. */
function placesOf({ core }: Transaction, held: HeldReading): Measurement[] {
  return core().profiles.map((profile) =>
    composeMeasurement(held.id, profile, held.reading),
  )
}

export async function findSaved(
  transaction: Transaction,
  held: HeldReading,
): Promise<Measurement | undefined> {
  const { find } = transaction.measurements
  return (await Promise.all(placesOf(transaction, held).map(find))).find(
    Boolean,
  )
}

/** Replaces any earlier save of the same reading, whoever that was for. */
export async function saveHeld(
  transaction: Transaction,
  held: HeldReading,
): Promise<Measurement> {
  const owner = profileIn(transaction, held.ownerId ?? '')
  // A note that cannot be read must not stop people from weighing in.
  await release(transaction, held.id).catch(() => undefined)
  const measurement = composeMeasurement(held.id, owner, held.reading)
  return saveMeasurement(
    transaction,
    measurement,
    await findSaved(transaction, held),
  )
}

/** Applies the scale's last word to a saved record. What the user deleted stays deleted, and what they moved stays moved. */
export async function reviseSaved(
  transaction: Transaction,
  held: HeldReading,
  savedFor: string,
): Promise<Measurement | undefined> {
  const stored = await findSaved(transaction, held)
  if (!stored) return undefined
  const wasMoved = stored.profileId !== savedFor
  const ownerId = wasMoved ? stored.profileId : held.ownerId
  return saveHeld(transaction, { ...held, ownerId })
}

/** Takes back a record that turned out to be someone else's. It leaves no tombstone, since its id may be saved again. */
export async function withdrawSaved(
  transaction: Transaction,
  held: HeldReading,
): Promise<void> {
  const stored = await findSaved(transaction, held)
  if (!stored) return
  await removeMeasurement(transaction, stored)
  const monthName = monthNameOf(measurementRows, stored)
  await transaction.measurements.unfile(monthName, stored.id)
}

export async function discardHeld(
  transaction: Transaction,
  held: HeldReading,
): Promise<void> {
  await withdrawSaved(transaction, held)
  await release(transaction, held.id)
  if (!isDatedId(held.id)) return
  await transaction.updateNote(DISCARDED, (all) =>
    [...all, held.id].slice(-MAX_DISCARDED),
  )
}

/** Whether this reading was ever held, saved, deleted or discarded. */
export function wasHeardBefore(
  database: Database,
  held: HeldReading,
): Promise<boolean> {
  const hasId = ({ id }: { id: string }): boolean => id === held.id
  // As a change, so that it comes after every write that is under way.
  return database.write(async (transaction) => {
    const { find, isRemoved } = transaction.measurements
    for (const place of placesOf(transaction, held)) {
      // An edit may have moved it to another month.
      const { records } = database.measurements.series(place.profileId)
      if (records.some(hasId)) return true
      if ((await find(place)) || (await isRemoved(place))) return true
    }
    return (
      (await database.readNote(HELD)).some(hasId) ||
      (await database.readNote(DISCARDED)).includes(held.id)
    )
  })
}
