import {
  addGoal,
  addHistory,
  addWater,
  everything,
  JUNE,
  launchCopy,
} from '@/lib/storage/__tests__/helpers'
import { DAY_MS } from '@/lib/time/days'

import { breakDisk, DISK_FAULTS } from '../../../dev/standIns/diskFaults'
import { createMemoryHealthSink } from '../../../dev/standIns/memoryHealthSink'
import {
  addMeasurement,
  addProfile,
  historyOf,
  launch,
} from '../../../test/builders'
import { healthSyncStore } from '../HealthSyncStore'
import { measurementStore } from '../MeasurementStore'
import { profileStore } from '../ProfileStore'
import { settingsStore } from '../SettingsStore'
import { aServer, backup, backUp, NONE, restore } from './backupPhones'

let server, phone, maya, first

beforeEach(async () => {
  server = aServer()
  phone = await server.newPhone()
  maya = await addProfile(phone)
  first = await addMeasurement(phone, maya, { takenAt: JUNE })
  await addWater(phone, maya)
  await addGoal(phone, maya)
  await settingsStore(phone).getState().setUnits({ weight: 'st' })
  await backUp(phone)
})

const ALL = { ...NONE, profiles: 1, measurements: 1, logs: 1, goals: 1 }

it('shows counts first, then returns everything to a new phone', async () => {
  const next = await server.newPhone()
  await backup(next).previewBackup()
  expect(backup(next).preview).toMatchObject({
    inBackup: ALL,
    added: ALL,
    updated: NONE,
    removed: NONE,
    deletedHere: NONE,
  })
  expect(next.database.core().profiles).toEqual([])

  await backup(next).restore()
  expect(await everything(await launchCopy(next))).toEqual(
    await everything(phone),
  )
  expect(measurementStore(next).getState().histories[maya.id].records).toEqual([
    first,
  ])
  expect(backup(next)).toMatchObject({
    preview: null,
    lastBackupAt: expect.any(Number),
  })
})

it('changes nothing the second time', async () => {
  const next = await server.newPhone()
  await restore(next)
  const disk = new Map(next.services.keyValue.data)

  expect(await restore(next)).toMatchObject({
    added: NONE,
    updated: NONE,
    removed: NONE,
  })
  expect(next.services.keyValue.data).toEqual(disk)
})

it('keeps what changed while the counts were on screen', async () => {
  await backup(phone).previewBackup()
  const edited = await measurementStore(phone)
    .getState()
    .edit(first, { ...first, weightKg: 69 })
  const added = await addMeasurement(phone, maya)
  await backup(phone).restore()

  expect(await historyOf(await launchCopy(phone), maya)).toEqual([
    edited,
    added,
  ])
})

it('owes the health store nothing', async () => {
  const healthSink = createMemoryHealthSink()
  const next = await server.signIn(
    await launch({ backupApi: server.api, healthSink }),
  )
  await restore(next)
  await healthSyncStore(next).getState().turnOn(maya.id)
  await addMeasurement(phone, maya)
  await backUp(phone)
  const write = jest.spyOn(healthSink, 'write')

  expect((await restore(next)).added.measurements).toBe(1)
  await healthSyncStore(next).getState().resume()
  expect(healthSyncStore(next).getState()).toMatchObject({
    ownerId: maya.id,
    waiting: 0,
  })
  expect(write).not.toHaveBeenCalled()
})

describe.each([
  [
    'a weigh-in',
    () => measurementStore(phone).getState().remove(first),
    { ...NONE, measurements: 1 },
  ],
  ['a profile', () => profileStore(phone).getState().remove(maya.id), ALL],
])('%s deleted on this phone', (_name, remove, deletedHere) => {
  it('is offered back, and stays deleted unless that is taken up', async () => {
    await remove()
    expect(await restore(phone)).toMatchObject({ deletedHere, added: NONE })
    expect(await historyOf(phone, maya)).toEqual([])

    await restore(phone, { bringBack: true })
    expect(await historyOf(phone, maya)).toMatchObject([
      { id: first.id, weightKg: 70 },
    ])
    expect(await restore(phone)).toMatchObject({
      deletedHere: NONE,
      added: NONE,
    })
  })

  it('stays back, even though the deletion had reached the backup', async () => {
    await backup(phone).saveFile()
    await remove()
    await backUp(phone)
    const { files } = phone.services
    files.offer('earlier.json.gz', files.shared[0].content)
    await backup(phone).previewFile()
    await backup(phone).restore({ bringBack: true })

    expect(await restore(phone)).toMatchObject({ removed: NONE })
    expect(await historyOf(phone, maya)).toHaveLength(1)
  })
})

describe('a file', () => {
  it('carries everything with no account or server', async () => {
    await backup(phone).signOut()
    await backup(phone).saveFile()
    const [{ name, content }] = phone.services.files.shared
    expect(name).toMatch(/^kinweigh-backup-\d{4}-\d\d-\d\d\.json\.gz$/)

    const next = await launch()
    next.services.files.offer(name, content)
    await backup(next).previewFile()
    await backup(next).restore()
    expect(await everything(next)).toEqual(await everything(phone))
  })

  it('is no failure when the picker is cancelled', async () => {
    expect(await backup(phone).previewFile()).toBe(false)
    expect(backup(phone)).toMatchObject({
      failure: null,
      preview: null,
      busy: null,
    })
  })

  it('is refused by name when it is something else', async () => {
    phone.services.files.offer('weights.csv', 'date,weight\n2025-01-01,70')
    await backup(phone).previewFile()
    expect(backup(phone).failure.message).toBe(
      'This file is not a Kinweigh backup.',
    )
    expect(await backup(phone).restore()).toBe(false)
  })

  it('is refused unread when it is too large', async () => {
    const read = jest.fn()
    phone.services.files.pick = async () => ({
      name: 'film.mp4',
      sizeBytes: 2 ** 30,
      read,
    })
    await backup(phone).previewFile()
    expect(backup(phone).failure.message).toContain('too large')
    expect(read).not.toHaveBeenCalled()
  })
})

it.each([...DISK_FAULTS.map((fault) => [100, fault]), [1300, 'killed']])(
  'leaves all the old data or all the new when restoring %i weigh-ins is interrupted at each write: %s',
  async (count, fault) => {
    const old = await server.newPhone()
    await restore(old)
    await addMeasurement(old, maya, { takenAt: JUNE + DAY_MS })
    await measurementStore(phone).getState().remove(first)
    await addHistory(phone, await addProfile(phone, { name: 'Tom' }), count)
    await backUp(phone)

    const asText = async (app) =>
      JSON.stringify(await everything(await launchCopy(app)))
    const whole = await launchCopy(old)
    await restore(whole)
    const [before, after] = [await asText(old), await asText(whole)]

    const outcomes = new Set()
    for (let write = 0; ; write++) {
      const app = await launchCopy(old)
      await backup(app).previewBackup()
      const mend = breakDisk(app.services.keyValue, fault, write)
      const acknowledged = await backup(app).restore()
      if (!mend()) break
      outcomes.add(acknowledged)
      expect(acknowledged ? [after] : [before, after]).toContain(
        await asText(app),
      )
      if (acknowledged) continue
      await backup(app).retry()
      expect(await asText(app)).toBe(after)
    }
    expect(outcomes).toEqual(new Set([false, true]))
  },
)
