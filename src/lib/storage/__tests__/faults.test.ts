import { z } from 'zod'

import { DAY_MS } from '@/lib/time/days'
import { measurementStore } from '@/stores/MeasurementStore'
import { profileStore } from '@/stores/ProfileStore'

import { breakDisk, DISK_FAULTS } from '../../../../dev/standIns/diskFaults'
import { addMeasurement, addProfile, launch } from '../../../../test/builders'
import { addWater, everything, JUNE, launchCopy } from './helpers'

const BULK = { name: 'bulk', schema: z.string(), initial: '' }

let household, maya, tom, june

beforeAll(async () => {
  household = await launch()
  maya = await addProfile(household)
  tom = await addProfile(household, { name: 'Tom' })
  june = await addMeasurement(household, maya, { takenAt: JUNE, weightKg: 61 })
  await addMeasurement(household, maya, {
    takenAt: JUNE - 40 * DAY_MS,
    weightKg: 62,
  })
  await addMeasurement(household, tom, { takenAt: JUNE, weightKg: 81 })
  await addWater(household, maya)
})

async function summaryOf(app) {
  const { profiles, measurements, logs } = await everything(app)
  const weights = measurements.map(
    ({ profileId, weightKg }) => `${profileId} ${weightKg}`,
  )
  return JSON.stringify([
    profiles.map(({ name }) => name),
    weights.sort(),
    logs.length,
  ])
}

const CHANGES = {
  'a change to one page': (app) => addMeasurement(app, tom, { takenAt: JUNE }),
  'a new month': (app) =>
    addMeasurement(app, tom, { takenAt: JUNE + 40 * DAY_MS }),
  'a move': (app) => measurementStore(app).getState().move(june, tom.id),
  'deleting a profile': (app) => profileStore(app).getState().remove(maya.id),
  'a change too large for the journal': (app) =>
    app.database.write(async ({ measurements, updateNote }) => {
      await measurements.save({ ...june, profileId: tom.id }, june)
      await updateNote(BULK, () => 'x'.repeat(250_000))
    }),
  erasing: (app) => app.database.erase(),
}

const laterWeighIn = (app) =>
  addMeasurement(app, tom, { takenAt: JUNE, weightKg: 99 })

/** Runs the change once for each of its writes, with the fault at that write. */
async function atEveryWrite(change, fault, check) {
  for (let write = 0; ; write++) {
    const app = await launchCopy(household)
    const mend = breakDisk(app.services.keyValue, fault, write)
    const error = await change(app).then(
      () => null,
      (cause) => cause,
    )
    if (!mend()) return expect(write).toBeGreaterThan(0)
    if (error) expect(error.problem).toBe('writeFailed')
    await check(app, !error)
  }
}

async function summaryAfter(...changes) {
  const app = await launchCopy(household)
  for (const change of changes) await change(app).catch(() => undefined)
  return summaryOf(await launchCopy(app))
}

describe.each(Object.entries(CHANGES))('%s', (_name, change) => {
  it.each(DISK_FAULTS)(
    'is whole or absent after a restart: %s',
    async (fault) => {
      const [before, after] = [await summaryAfter(), await summaryAfter(change)]
      expect(after).not.toBe(before)

      await atEveryWrite(change, fault, async (app, acknowledged) => {
        const unacknowledged =
          fault === 'falseAlarmThenDead' ? [before, after] : [before]
        expect(acknowledged ? [after] : unacknowledged).toContain(
          await summaryOf(await launchCopy(app)),
        )
      })
    },
  )

  it.each(DISK_FAULTS)('never costs the next weigh-in: %s', async (fault) => {
    const without = await summaryAfter(laterWeighIn)
    const both = await summaryAfter(change, laterWeighIn)

    await atEveryWrite(change, fault, async (app, acknowledged) => {
      await laterWeighIn(app).catch(() => undefined)
      expect(await summaryOf(await launchCopy(app))).toBe(
        acknowledged ? both : without,
      )
    })
  })

  it.each(DISK_FAULTS)(
    'can be retried, and leaves nothing that erasing misses: %s',
    async (fault) => {
      const after = await summaryAfter(change)

      await atEveryWrite(change, fault, async (app, acknowledged) => {
        if (!acknowledged) await change(app)
        expect(await summaryOf(await launchCopy(app))).toBe(after)

        await app.database.erase()
        expect(app.services.keyValue.data.size).toBe(0)
      })
    },
  )
})

it('opens with a half-written change whole while the disk is still full', async () => {
  const app = await launchCopy(household)
  breakDisk(app.services.keyValue, 'full', 1)
  await CHANGES['a move'](app)

  expect(await summaryOf(await launch(app.services))).toBe(
    await summaryAfter(CHANGES['a move']),
  )
})

it.each(DISK_FAULTS)(
  'still opens after a fault in the very first save: %s',
  async (fault) => {
    for (const write of [0, 1]) {
      const app = await launch()
      const mend = breakDisk(app.services.keyValue, fault, write)
      await expect(addProfile(app)).rejects.toThrow('Could not save')
      mend()

      const next = await launchCopy(app)
      const added = await addProfile(next, { name: 'Tom' })
      expect((await launchCopy(next)).database.core().profiles).toContainEqual(
        added,
      )
    }
  },
)
