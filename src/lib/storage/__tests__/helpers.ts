import { composeMeasurement } from '@/lib/measurements/compose'
import { DAY_MS } from '@/lib/time/days'

import { createMemoryKeyValue } from '../../../../dev/standIns/memoryKeyValue'
import { aReading, launch } from '../../../../test/builders'

export const JUNE = Date.UTC(2025, 5, 15)

/** Weigh-ins going back from `until`, saved as one change. */
export const addHistory = (
  app,
  profile,
  count,
  { everyMs = DAY_MS, until = JUNE } = {},
) =>
  app.database.write(async ({ measurements }) => {
    for (let index = 0; index < count; index++) {
      const reading = aReading({
        takenAt: until - index * everyMs,
        weightKg: 70.45,
      })
      await measurements.save(
        composeMeasurement(app.services.newId(), profile, reading),
      )
    }
  })

export const addWater = (app, profile, ml = 250) =>
  app.database.write(({ logs }) =>
    logs.save({
      id: app.services.newId(),
      profileId: profile.id,
      type: 'water',
      at: JUNE,
      utcOffsetMin: 0,
      values: { ml },
    }),
  )

export const addGoal = (app, profile) =>
  app.database.write(({ core, setCore }) => {
    const goal = {
      id: app.services.newId(),
      profileId: profile.id,
      startWeightKg: 72,
      targetWeightKg: 68,
      targetDate: '2030-01-01',
      activityLevel: 'light',
      createdAt: Date.now(),
      updatedAt: Date.now(),
    }
    setCore({ goals: [...core().goals, goal] })
    return goal
  })

/** A launch on a copy of the disk as it is now. */
export const launchCopy = ({ services }) =>
  launch({
    ...services,
    keyValue: createMemoryKeyValue(services.keyValue.data),
  })

const byId = (entries) => [...entries].sort((a, b) => (a.id < b.id ? -1 : 1))

/** Every record and tombstone, in an order that does not depend on how they arrived. */
export async function everything({ database }) {
  const { profiles, scales, goals, tombstones, units } = database.core()
  const entriesIn = async (table) =>
    byId([...(await table.loadAll()).values()].flat())
  return {
    units,
    profiles: byId(profiles),
    scales: byId(scales),
    goals: byId(goals),
    tombstones: byId(tombstones),
    measurements: await entriesIn(database.measurements),
    logs: await entriesIn(database.logs),
  }
}

export const pageKeys = ({ services }) =>
  [...services.keyValue.data.keys()]
    .filter((key) => /^g\d+\/[ml]\//.test(key))
    .sort()
