import { ShownError } from '@/lib/errors'
import { queueForHealth } from '@/lib/healthSink/queue'
import { t } from '@/lib/i18n'
import type { Transaction } from '@/lib/storage/database'
import type { Measurement, Profile } from '@/lib/validators'

export function profileIn(transaction: Transaction, id: string): Profile {
  const profile = transaction.core().profiles.find((each) => each.id === id)
  if (!profile) throw new ShownError(t('storage.profileGone'))
  return profile
}

/** Saves a new or changed measurement together with what the health store is owed for it. */
export async function saveMeasurement(
  transaction: Transaction,
  measurement: Measurement,
  previous: Measurement = measurement,
): Promise<Measurement> {
  const before = await transaction.measurements.find(previous)
  const saved = await transaction.measurements.save(measurement, previous)
  await queueForHealth(transaction, before, saved)
  return saved
}

export async function removeMeasurement(
  transaction: Transaction,
  measurement: Measurement,
): Promise<void> {
  const before = await transaction.measurements.find(measurement)
  await transaction.measurements.remove(measurement)
  await queueForHealth(transaction, before, undefined)
}
