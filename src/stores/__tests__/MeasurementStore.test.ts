import { JUNE, launchCopy } from '@/lib/storage/__tests__/helpers'
import { DAY_MS } from '@/lib/time/days'

import { breakDisk } from '../../../dev/standIns/diskFaults'
import {
  addMeasurement,
  addProfile,
  aProfile,
  historyOf,
  launch,
} from '../../../test/builders'
import { measurementStore } from '../MeasurementStore'
import { profileStore } from '../ProfileStore'

let app, maya
const store = (of = app) => measurementStore(of).getState()
const lastWeightKg = (profile, of = app) =>
  store(of).histories[profile.id].records.at(-1)?.weightKg
const stored = async (profile) => historyOf(await launchCopy(app), profile)
const monthsBack = (count) => JUNE - count * 31 * DAY_MS
const anEntry = (fields) => ({
  takenAt: JUNE,
  utcOffsetMin: 0,
  weightKg: 70,
  reportedFatPct: null,
  ...fields,
})

beforeEach(async () => {
  app = await launch()
  maya = await addProfile(app)
})

describe('add', () => {
  it('computes the metrics for the person as they were that day', async () => {
    const added = await addMeasurement(app, maya, { takenAt: JUNE })

    expect(added).toMatchObject({
      age: 35,
      heightCm: 170,
      metrics: { bmi: 24.2 },
    })
    expect(await stored(maya)).toEqual([added])
  })

  it('takes the last weight from the newest date, not the latest save', async () => {
    await addMeasurement(app, maya, { takenAt: JUNE, weightKg: 70 })
    await addMeasurement(app, maya, { takenAt: JUNE - DAY_MS, weightKg: 75 })
    expect(lastWeightKg(maya)).toBe(70)
  })

  it('shows nothing of a failed save, and saves once on a retry', async () => {
    const mend = breakDisk(app.services.keyValue, 'full', 0)
    await expect(addMeasurement(app, maya)).rejects.toThrow('free space')
    expect(lastWeightKg(maya)).toBeUndefined()

    mend()
    const added = await addMeasurement(app, maya)
    expect(await stored(maya)).toEqual([added])
  })

  it('leaves other people’s histories as the same objects', async () => {
    const tom = await addProfile(app, { name: 'Tom' })
    await addMeasurement(app, tom)
    const before = store().histories[tom.id]
    await addMeasurement(app, maya)
    expect(store().histories[tom.id]).toBe(before)
  })
})

describe('edit', () => {
  it('recomputes with the stored height and mode, not today’s', async () => {
    const added = await addMeasurement(app, maya, { takenAt: JUNE })
    await profileStore(app)
      .getState()
      .update(maya.id, aProfile({ heightCm: 190, mode: 'athlete' }))
    const edited = await store().edit(added, anEntry({ weightKg: 80 }))

    expect(edited).toMatchObject({
      id: added.id,
      heightCm: 170,
      mode: 'normal',
      metrics: { bmi: 27.7 },
    })
    expect(edited.updatedAt).toBeGreaterThan(added.updatedAt)
  })

  it('keeps one copy when the date moves to another month', async () => {
    const may = await addMeasurement(app, maya, {
      takenAt: monthsBack(1),
      weightKg: 72,
    })
    const june = await addMeasurement(app, maya, { takenAt: JUNE })
    const edited = await store().edit(june, anEntry({ takenAt: monthsBack(2) }))

    expect(await stored(maya)).toEqual([edited, may])
    expect(lastWeightKg(maya)).toBe(72)
  })

  it('does not bring a deleted weigh-in back', async () => {
    const added = await addMeasurement(app, maya)
    await store().remove(added)
    await expect(store().edit(added, anEntry())).rejects.toThrow(
      'This weigh-in was deleted',
    )
  })
})

describe('move', () => {
  it('recomputes for the new owner', async () => {
    const tom = await addProfile(app, {
      sex: 'male',
      heightCm: 190,
      birthDate: '1980-01-01',
    })
    const moved = await store().move(
      await addMeasurement(app, maya, { takenAt: JUNE }),
      tom.id,
    )

    expect(moved).toMatchObject({
      sex: 'male',
      age: 45,
      metrics: { bmi: 19.4 },
    })
    expect([await stored(maya), await stored(tom)]).toEqual([[], [moved]])
    expect([lastWeightKg(maya), lastWeightKg(tom)]).toEqual([undefined, 70])
  })

  it('leaves the weigh-in where it is if the new owner has been deleted', async () => {
    const added = await addMeasurement(app, maya)
    await expect(store().move(added, 'nobody')).rejects.toThrow(
      'This profile was deleted',
    )
    expect(await stored(maya)).toEqual([added])
  })
})

describe('remove', () => {
  it('leaves an id and a time on disk, and no values', async () => {
    const added = await addMeasurement(app, maya, { takenAt: JUNE })
    await store().remove(added)
    const page = app.services.keyValue.data.get(`g1/m/${maya.id}/2025-06`)
    expect(JSON.parse(page)).toEqual([[added.id, expect.any(Number)]])
  })

  it('finds the last weight in a month that had not been read', async () => {
    for (let count = 0; count < 12; count++) {
      await addMeasurement(app, maya, {
        takenAt: monthsBack(count),
        weightKg: 70 + count,
      })
    }
    const next = await launchCopy(app)
    const { records, complete } = store(next).histories[maya.id]
    await store(next).removeAll(records)

    expect(complete).toBe(false)
    expect(lastWeightKg(maya, next)).toBe(70 + records.length)
  })

  it('can be undone', async () => {
    const added = await addMeasurement(app, maya)
    await store().remove(added)
    await store().undoRemove(added)
    expect(await stored(maya)).toEqual([
      { ...added, updatedAt: expect.any(Number) },
    ])
  })

  it('is not undone twice when the weigh-in has moved on since', async () => {
    const added = await addMeasurement(app, maya, { takenAt: JUNE })
    await store().remove(added)
    const edited = await store().edit(
      await store().undoRemove(added),
      anEntry({ takenAt: monthsBack(1) }),
    )
    await store().undoRemove(added)
    expect(await stored(maya)).toEqual([edited])
  })
})

it('reads past demo readings at start-up, and can find them all', async () => {
  const real = await addMeasurement(app, maya, { takenAt: monthsBack(9) })
  for (let count = 0; count < 5; count++) {
    await addMeasurement(app, maya, {
      takenAt: monthsBack(count),
      source: 'demo',
    })
  }
  const next = await launchCopy(app)
  expect(store(next).histories[maya.id].records).toContainEqual(real)

  await store(next).removeAll(await store(next).findDemoReadings())
  expect(await historyOf(next, maya)).toEqual([real])
})
