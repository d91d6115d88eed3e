import { gzipSync } from 'node:zlib'

import { BackupApiError } from '@/lib/backup/BackupApiError'
import {
  addHistory,
  everything,
  JUNE,
  launchCopy,
  pageKeys,
} from '@/lib/storage/__tests__/helpers'

import { breakDisk } from '../../../dev/standIns/diskFaults'
import {
  addMeasurement,
  addProfile,
  historyOf,
  launch,
} from '../../../test/builders'
import { backupStore } from '../BackupStore'
import { measurementStore } from '../MeasurementStore'
import { aServer, backup, backUp, restore } from './backupPhones'

let server, phone, other, maya, first

const weightsOn = async (app) =>
  (await historyOf(app, maya)).map(({ weightKg }) => weightKg).sort()

async function weightsInBackup() {
  const app = await server.newPhone()
  await restore(app)
  return weightsOn(app)
}

beforeEach(async () => {
  server = aServer()
  phone = await server.newPhone()
  other = await server.newPhone()
  maya = await addProfile(phone)
  first = await addMeasurement(phone, maya, { takenAt: JUNE, weightKg: 70 })
  await backUp(phone)
})

it('does not let a new, empty phone wipe the backup', async () => {
  await backUp(other)
  expect(await weightsInBackup()).toEqual([70])
  expect(measurementStore(other).getState().histories[maya.id].records).toEqual(
    [first],
  )
})

it('downloads nothing when the backup is the one it made or restored', async () => {
  await restore(other)
  const download = jest.spyOn(server.api, 'download')
  await backUp(other)
  await backUp(other)
  expect(download).not.toHaveBeenCalled()
})

it('does not count a backup as seen after only a look at its counts', async () => {
  await backup(other).previewBackup()
  backup(other).dismiss()
  await backUp(other)
  expect(await weightsInBackup()).toEqual([70])
})

it('merges again when another phone uploads between its download and its upload', async () => {
  await restore(other)
  await backUp(other)
  await addMeasurement(phone, maya, { weightKg: 71 })
  const { download } = server.api
  jest.spyOn(server.api, 'download').mockImplementationOnce(async (token) => {
    const stored = await download(token)
    await addMeasurement(other, maya, { weightKg: 72 })
    await backUp(other)
    return stored
  })
  await backUp(phone)

  expect(await weightsInBackup()).toEqual([70, 71, 72])
  expect(await weightsOn(phone)).toEqual([70, 71, 72])
})

it.each(['offline', 'stale'])(
  'leaves the phone as it was when every upload is %s',
  async (problem) => {
    jest
      .spyOn(server.api, 'upload')
      .mockRejectedValue(new BackupApiError(problem, 'Not now'))
    const disk = new Map(other.services.keyValue.data)
    await backup(other).backUp()

    expect(backup(other).failure).toEqual({
      task: 'backUp',
      message: 'Not now',
    })
    expect(other.services.keyValue.data).toEqual(disk)
  },
)

it('keeps a weigh-in made during the upload', async () => {
  await backUp(other)
  const { upload } = server.api
  jest.spyOn(server.api, 'upload').mockImplementation(async (...request) => {
    const receipt = await upload(...request)
    await addMeasurement(phone, maya, { weightKg: 71 })
    return receipt
  })
  await backUp(phone)
  expect(await weightsOn(await launchCopy(phone))).toEqual([70, 71])
})

it('merges again if a full disk kept it from taking in what it uploaded', async () => {
  const mend = breakDisk(other.services.keyValue, 'full', 0)
  expect(await backup(other).backUp()).toBe(false)
  mend()
  await backUp(other)
  expect(await weightsInBackup()).toEqual([70])
})

it('never replaces a backup that a newer version made', async () => {
  const token = await phone.services.secrets.readToken()
  const { etag } = await server.api.download(token)
  const newer = await server.api.upload(
    token,
    gzipSync('{"kinweighBackup":2,\n"more":1}'),
    etag,
  )
  await backup(phone).backUp()

  expect(backup(phone).failure.message).toContain('newer version')
  expect(await server.api.download(token)).toMatchObject({ etag: newer.etag })
})

it('reports rising progress, and ignores a second tap', async () => {
  await addHistory(phone, maya, 400)
  const shown = []
  backupStore(phone).subscribe(
    ({ progress }) => progress !== null && shown.push(progress),
  )

  expect(
    await Promise.all([backup(phone).backUp(), backup(phone).backUp()]),
  ).toEqual([true, false])
  expect(shown.length).toBeGreaterThan(5)
  expect(shown).toEqual([...shown].sort((a, b) => a - b))
  expect(backup(phone)).toMatchObject({
    busy: null,
    progress: null,
    notice: null,
  })
})

describe('with a page that cannot be read', () => {
  let damaged
  beforeEach(async () => {
    const [page] = pageKeys(phone)
    phone.services.keyValue.beforeRead = (key) => {
      if (key === page) throw new Error('I/O error')
    }
    damaged = await launch(phone.services)
  })

  it('keeps that page’s records in the backup, and gets them back', async () => {
    await addMeasurement(damaged, maya, { weightKg: 71 })
    await backUp(damaged)

    expect(await weightsInBackup()).toEqual([70, 71])
    expect(await weightsOn(damaged)).toEqual([70, 71])
  })

  it.each(['backUp', 'saveFile'])(
    'says that %s may be incomplete',
    async (task) => {
      await backup(damaged)[task]()
      expect(backup(damaged).notice).toContain('cannot be read')
    },
  )

  it('doubles nothing when the page can be read again', async () => {
    await restore(damaged)
    await measurementStore(damaged)
      .getState()
      .edit(first, { ...first, weightKg: 69 })
    const healed = await launchCopy(damaged)
    expect(await weightsOn(healed)).toEqual([69])

    const tom = await addProfile(healed, { name: 'Tom' })
    const moved = await measurementStore(healed).getState().move(first, tom.id)
    expect(moved.weightKg).toBe(69)
    expect((await everything(await launchCopy(healed))).measurements).toEqual([
      moved,
    ])
  })
})
