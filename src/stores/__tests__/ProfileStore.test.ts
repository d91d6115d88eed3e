import {
  addGoal,
  addHistory,
  addWater,
  everything,
  JUNE,
  launchCopy,
  pageKeys,
} from '@/lib/storage/__tests__/helpers'

import { breakDisk } from '../../../dev/standIns/diskFaults'
import {
  addMeasurement,
  addProfile,
  aProfile,
  historyOf,
  launch,
} from '../../../test/builders'
import { profileStore, selectActiveProfile } from '../ProfileStore'

let app, maya, tom
const store = (of = app) => profileStore(of).getState()

beforeEach(async () => {
  app = await launch()
  maya = await addProfile(app)
  tom = await addProfile(app, { name: 'Tom' })
})

describe('choose', () => {
  it('is remembered at the next launch', async () => {
    store().choose(tom.id)
    await app.database.write(() => undefined)
    expect(selectActiveProfile(store(await launchCopy(app)))).toEqual(tom)
  })

  it('works on a full disk', async () => {
    breakDisk(app.services.keyValue, 'full', 0)
    store().choose(tom.id)
    await app.database.write(() => undefined)
    expect(selectActiveProfile(store())).toEqual(tom)
  })
})

describe('update', () => {
  it('leaves past weigh-ins alone unless asked', async () => {
    const added = await addMeasurement(app, maya)
    await store().update(maya.id, aProfile({ heightCm: 180 }))

    expect(store().profiles[0]).toMatchObject({ id: maya.id, heightCm: 180 })
    expect(await historyOf(app, maya)).toEqual([added])
  })

  it('recomputes months that had not been read, and each keeps its mode', async () => {
    await addHistory(app, maya, 200)
    const next = await launchCopy(app)
    await store(next).update(
      maya.id,
      aProfile({ heightCm: 180, birthDate: '1980-05-17', mode: 'athlete' }),
      true,
    )

    const history = await historyOf(await launchCopy(next), maya)
    expect(history).toHaveLength(200)
    expect(history[0]).toMatchObject({
      age: 44,
      mode: 'normal',
      metrics: { bmi: 21.7 },
    })
    expect(history[199]).toMatchObject({ age: 45, takenAt: JUNE })
  })

  it('drops pregnancy mode from past weigh-ins when the sex is corrected to male', async () => {
    const sam = await addProfile(app, { mode: 'pregnancy' })
    await addMeasurement(app, sam)
    await store().update(sam.id, aProfile({ sex: 'male' }), true)

    expect(await historyOf(app, sam)).toMatchObject([
      { mode: 'normal', metrics: { bodyFatPct: expect.any(Number) } },
    ])
  })

  it('says so when the profile has been deleted', async () => {
    await store().remove(maya.id)
    await expect(store().update(maya.id, aProfile())).rejects.toThrow(
      'This profile was deleted',
    )
  })
})

describe('remove', () => {
  it('takes the person’s weigh-ins, logs and goal, and nobody else’s', async () => {
    await addHistory(app, maya, 100)
    await addWater(app, maya)
    await addGoal(app, maya)
    const kept = {
      measurements: [await addMeasurement(app, tom)],
      logs: [await addWater(app, tom)],
      goals: [await addGoal(app, tom)],
    }
    const next = await launchCopy(app)
    expect(await store(await launchCopy(app)).countRecords([maya.id])).toEqual({
      measurements: 100,
      logs: 1,
    })
    await store(next).remove(maya.id)

    expect(await everything(await launchCopy(next))).toMatchObject({
      ...kept,
      profiles: [tom],
      tombstones: [{ id: maya.id }],
    })
    expect(pageKeys(next).join()).not.toContain(maya.id)
  })

  it('passes the chip to someone else, and refuses a late weigh-in', async () => {
    store().choose(tom.id)
    await store().remove(tom.id)

    expect(selectActiveProfile(store())).toEqual(maya)
    await expect(addMeasurement(app, tom)).rejects.toThrow(
      'This profile was deleted',
    )
  })
})
