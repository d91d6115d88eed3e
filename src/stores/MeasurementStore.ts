import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import {
  profileIn,
  removeMeasurement,
  saveMeasurement,
} from '@/lib/measurements/changes'
import {
  composeMeasurement,
  type ManualEntry,
} from '@/lib/measurements/compose'
import { isDemo } from '@/lib/measurements/demo'
import type { Transaction } from '@/lib/storage/database'
import type { Table } from '@/lib/storage/table'
import type { Series } from '@/lib/storage/types'
import { dayOf } from '@/lib/time/days'
import type { Measurement, Reading } from '@/lib/validators'
import { createPacer } from '@/utils/pacer'

import { defineStore, followDatabase } from './defineStore'

// Matching ranks people by their last three real weights.
const RECENT_COUNT = 3

interface MeasurementState {
  /** By profile id. Each holds at least the last three weigh-ins that are not demo ones. */
  histories: Record<string, Series<Measurement>>
  load: Table<Measurement>['load']
  loadRecent: () => Promise<void>
  add: (profileId: string, reading: Reading) => Promise<Measurement>
  /** Recomputes with the height, age and mode that the measurement was taken with. */
  edit: (measurement: Measurement, entry: ManualEntry) => Promise<Measurement>
  /** Recomputes for the new owner. */
  move: (measurement: Measurement, profileId: string) => Promise<Measurement>
  remove: (measurement: Measurement) => Promise<void>
  undoRemove: (measurement: Measurement) => Promise<Measurement>
  findDemoReadings: () => Promise<Measurement[]>
  removeAll: (measurements: readonly Measurement[]) => Promise<void>
}

function hasRecent(records: readonly Measurement[]): boolean {
  let found = 0
  return records.some((record) => !isDemo(record) && ++found === RECENT_COUNT)
}

export const measurementStore = defineStore<MeasurementState>((app, set) => {
  const { database, services } = app
  const table = database.measurements
  const profileIds = (): string[] =>
    database.core().profiles.map((profile) => profile.id)

  async function loadRecent(): Promise<void> {
    await Promise.all(profileIds().map((id) => table.load(id, hasRecent)))
  }

  /** A change can empty the months in memory, and the last weight may lie in an older one. */
  async function write<T>(
    change: (transaction: Transaction) => Promise<T>,
  ): Promise<T> {
    const result = await database.write(change)
    await loadRecent()
    return result
  }

  function revise(
    measurement: Measurement,
    next: (stored: Measurement, transaction: Transaction) => Measurement,
  ): Promise<Measurement> {
    return write(async (transaction) => {
      const stored = await transaction.measurements.find(measurement)
      if (!stored) throw new ShownError(t('storage.measurementGone'))
      return saveMeasurement(transaction, next(stored, transaction), stored)
    })
  }

  function removeAll(measurements: readonly Measurement[]): Promise<void> {
    return write(async (transaction) => {
      const pause = createPacer()
      for (const each of measurements) {
        await removeMeasurement(transaction, each)
        await pause()
      }
    })
  }

  return {
    histories: followDatabase(
      app,
      (histories) => set({ histories }),
      () =>
        Object.fromEntries(profileIds().map((id) => [id, table.series(id)])),
    ),
    load: table.load,
    loadRecent,
    removeAll,
    remove: (measurement) => removeAll([measurement]),

    add: (profileId, reading) =>
      write((transaction) => {
        const owner = profileIn(transaction, profileId)
        const measurement = composeMeasurement(services.newId(), owner, reading)
        return saveMeasurement(transaction, measurement)
      }),

    edit: (measurement, entry) =>
      revise(measurement, (stored, transaction) => {
        const owner = profileIn(transaction, stored.profileId)
        const reading = { ...stored, ...entry }
        return composeMeasurement(stored.id, owner, reading, stored)
      }),

    move: (measurement, profileId) =>
      revise(measurement, (stored, transaction) => {
        const owner = profileIn(transaction, profileId)
        if (dayOf(stored.takenAt, stored.utcOffsetMin) < owner.birthDate) {
          throw new ShownError(t('forms.beforeBirth'))
        }
        return composeMeasurement(stored.id, owner, stored)
      }),

    undoRemove: (measurement) =>
      write(async (transaction) => {
        const owner = profileIn(transaction, measurement.profileId)
        // A second tap or a restore has brought it back already, perhaps in another month.
        if (!(await transaction.measurements.isRemoved(measurement))) {
          return measurement
        }
        return saveMeasurement(
          transaction,
          composeMeasurement(measurement.id, owner, measurement, measurement),
        )
      }),

    async findDemoReadings() {
      const all = await Promise.all(profileIds().map((id) => table.load(id)))
      return all.flatMap((records) => records.filter(isDemo))
    },
  }
})
