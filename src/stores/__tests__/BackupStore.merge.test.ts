import {
  addGoal,
  addWater,
  everything,
  JUNE,
  launchCopy,
  pageKeys,
} from '@/lib/storage/__tests__/helpers'
import { tombstoneOf } from '@/lib/storage/entries'
import { DAY_MS } from '@/lib/time/days'

import { addMeasurement, addProfile, aProfile } from '../../../test/builders'
import { measurementStore } from '../MeasurementStore'
import { profileStore } from '../ProfileStore'
import { settingsStore } from '../SettingsStore'
import { aServer, backUp, NONE, restore } from './backupPhones'

let one, two, maya, tom, first

const later = () => jest.setSystemTime(Date.now() + 60_000)
const weighIns = (app) => measurementStore(app).getState()
const people = (app) => profileStore(app).getState()
const edit = (app, fields) => weighIns(app).edit(first, { ...first, ...fields })

beforeEach(async () => {
  jest.useFakeTimers({ now: JUNE })
  const server = aServer()
  one = await server.newPhone()
  two = await server.newPhone()
  maya = await addProfile(one)
  tom = await addProfile(one, { name: 'Tom' })
  first = await addMeasurement(one, maya)
  await backUp(one)
  await restore(two)
  later()
})
afterEach(() => jest.useRealTimers())

describe.each(['one', 'two'])(
  'two phones, with phone %s backing up first',
  (leader) => {
    /** What both phones hold once each has seen the other's changes. */
    async function agreed() {
      const order = leader === 'one' ? [one, two, one] : [two, one, two]
      for (const app of order) await backUp(app)
      const records = await everything(await launchCopy(one))
      expect(await everything(await launchCopy(two))).toEqual(records)
      return records
    }

    it('end with the union of their records, deletions included', async () => {
      const mine = await addMeasurement(one, maya)
      const theirs = await addMeasurement(two, tom)
      const water = await addWater(two, tom)
      await weighIns(two).remove(first)

      const { measurements, logs } = await agreed()
      expect(new Set(measurements)).toEqual(
        new Set([mine, theirs, { id: first.id, deletedAt: Date.now() }]),
      )
      expect(logs).toEqual([water])
    })

    it('keep one copy of a weigh-in given to another person here and another month there', async () => {
      await weighIns(one).move(first, tom.id)
      later()
      const redated = await edit(two, { takenAt: JUNE - 60 * DAY_MS })
      expect((await agreed()).measurements).toEqual([redated])
    })

    it('keep an edit made after the deletion', async () => {
      await weighIns(one).remove(first)
      later()
      const edited = await edit(two, { weightKg: 71 })
      expect((await agreed()).measurements).toEqual([edited])
    })

    it('keep an edit made at the very moment of the deletion', async () => {
      await weighIns(one).remove(first)
      const edited = await edit(two, { weightKg: 71 })
      expect((await agreed()).measurements).toEqual([edited])
    })

    it('settle changes made at the same moment alike', async () => {
      for (const [app, weightKg, name, weight] of [
        [one, 71, 'May', 'lb'],
        [two, 72, 'Mia', 'st'],
      ]) {
        await edit(app, { weightKg })
        await people(app).update(maya.id, aProfile({ name }))
        await settingsStore(app).getState().setUnits({ weight })
      }
      const { measurements, profiles, units } = await agreed()
      expect(measurements).toMatchObject([{ weightKg: 72 }])
      expect(profiles.find(({ id }) => id === maya.id).name).toBe('Mia')
      expect(units.weight).toBe('st')
    })

    it('keep an edit made on a phone whose clock was set back', async () => {
      jest.setSystemTime(JUNE - DAY_MS)
      const edited = await edit(two, { weightKg: 69 })
      expect((await agreed()).measurements).toEqual([edited])
    })

    it('take the units chosen last, and keep their own themes', async () => {
      await settingsStore(one).getState().setUnits({ weight: 'st' })
      later()
      await settingsStore(two).getState().setUnits({ weight: 'lb' })
      await settingsStore(two).getState().setTheme('dark')

      expect((await agreed()).units.weight).toBe('lb')
      expect([one, two].map((app) => app.database.core().theme)).toEqual([
        'system',
        'dark',
      ])
    })

    it('drop a deleted goal', async () => {
      const goal = await addGoal(one, maya)
      expect((await agreed()).goals).toEqual([goal])
      await two.database.write(({ setCore }) =>
        setCore({ goals: [], tombstones: [tombstoneOf(goal)] }),
      )
      expect(await agreed()).toMatchObject({
        goals: [],
        tombstones: [{ id: goal.id }],
      })
    })

    it('drop a deleted profile with all its older records, leaving no orphan', async () => {
      await addWater(two, maya)
      await addGoal(two, maya)
      later()
      await people(one).remove(maya.id)

      expect(await agreed()).toMatchObject({
        profiles: [tom],
        goals: [],
        tombstones: [{ id: maya.id }],
      })
      expect([...pageKeys(one), ...pageKeys(two)]).toEqual([])
    })

    it('drop a profile deleted on a phone whose clock was set back', async () => {
      await addMeasurement(two, maya)
      await agreed()
      jest.setSystemTime(JUNE - DAY_MS)
      await people(one).remove(maya.id)
      expect((await agreed()).profiles).toEqual([tom])
    })

    it.each([
      ['measurements', addMeasurement],
      ['logs', addWater],
      ['goals', addGoal],
    ])(
      'keep a deleted profile, and its history, for newer %s on the other',
      async (kind, add) => {
        await people(one).remove(maya.id)
        later()
        const newer = await add(two, maya)

        const records = await agreed()
        expect(records[kind]).toContainEqual(newer)
        expect(records.measurements).toContainEqual(first)
        expect(records.profiles).toHaveLength(2)
        expect(records.tombstones).toEqual([])
      },
    )
  },
)

it('counts what a restore would add, change and remove', async () => {
  await addMeasurement(two, tom)
  later()
  await edit(one, { weightKg: 71 })
  await addWater(one, maya)
  await people(one).remove(tom.id)
  await backUp(one)

  expect(await restore(two)).toEqual({
    createdAt: Date.now(),
    inBackup: { ...NONE, profiles: 1, measurements: 1, logs: 1 },
    added: { ...NONE, logs: 1 },
    updated: { ...NONE, measurements: 1 },
    removed: { ...NONE, profiles: 1, measurements: 1 },
    deletedHere: NONE,
  })
})
