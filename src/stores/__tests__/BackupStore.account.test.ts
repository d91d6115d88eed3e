import { everything } from '@/lib/storage/__tests__/helpers'

import { breakDisk } from '../../../dev/standIns/diskFaults'
import { createMemoryKeyValue } from '../../../dev/standIns/memoryKeyValue'
import { addMeasurement, addProfile, launch } from '../../../test/builders'
import { backupStore } from '../BackupStore'
import { aServer, backup, backUp, restore } from './backupPhones'

const loaded = (app) =>
  new Promise((resolve) => backupStore(app).subscribe(resolve))

let server, phone, records
beforeEach(async () => {
  server = aServer()
  phone = await server.newPhone()
  await addMeasurement(phone, await addProfile(phone))
  await backUp(phone)
  records = await everything(phone)
})

describe('signing in', () => {
  it('takes an address and then a code, as people type them', async () => {
    const app = await launch({ backupApi: server.api })
    expect(await loaded(app)).toMatchObject({
      status: 'signedOut',
      email: null,
    })

    await backup(app).sendCode(' Tom@Example.com ')
    expect(backup(app)).toMatchObject({
      status: 'codeSent',
      email: 'tom@example.com',
    })

    await backup(app).signIn(
      server.codes.get('tom@example.com').replace(/^.../, '$& '),
    )
    expect(backup(app)).toMatchObject({
      status: 'signedIn',
      lastBackupAt: null,
    })
  })

  it('stays on the code after a wrong one, and can go back to the address', async () => {
    const app = await launch({ backupApi: server.api })
    await backup(app).sendCode('tom@example.com')
    const wrong =
      server.codes.get('tom@example.com') === '000000' ? '111111' : '000000'

    expect(await backup(app).signIn(wrong)).toBe(false)
    expect(backup(app)).toMatchObject({
      status: 'codeSent',
      failure: { task: 'signIn' },
    })

    backup(app).changeEmail()
    expect(backup(app)).toMatchObject({ status: 'signedOut', failure: null })
  })

  it('needs no second code when the session could not be stored', async () => {
    const app = await launch({ backupApi: server.api })
    await backup(app).sendCode('tom@example.com')
    const mend = breakDisk(app.services.keyValue, 'full', 0)
    expect(await backup(app).signIn(server.codes.get('tom@example.com'))).toBe(
      false,
    )

    mend()
    await backup(app).retry()
    expect(backup(app).status).toBe('signedIn')
  })

  it('lasts through a restart, with the token kept out of the records', async () => {
    expect(await loaded(await launch(phone.services))).toMatchObject({
      status: 'signedIn',
      email: 'maya@example.com',
      lastBackupAt: expect.any(Number),
    })
    const { keyValue, secrets } = phone.services
    expect([...keyValue.data.values()].join()).not.toContain(
      await secrets.readToken(),
    )
  })

  it('does not last through a reinstall, though iOS keeps the token', async () => {
    const app = await launch({
      ...phone.services,
      keyValue: createMemoryKeyValue(),
    })
    expect(await loaded(app)).toMatchObject({
      status: 'signedOut',
      email: null,
    })
    expect(await app.services.secrets.readToken()).toBeNull()
  })

  it('is unavailable in a build with no server', async () => {
    expect(await loaded(await launch())).toMatchObject({
      status: 'unavailable',
    })
  })
})

it('keeps one account from another’s backup', async () => {
  const stranger = await server.newPhone('stranger@example.com')
  await backup(stranger).previewBackup()
  expect(backup(stranger).failure.message).toBe(
    'This account has no backup yet.',
  )

  await backUp(stranger)
  const next = await server.newPhone()
  await restore(next)
  expect(await everything(next)).toEqual(records)
})

it.each(['backUp', 'previewBackup', 'deleteAccount'])(
  'signs out when %s meets an expired token',
  async (task) => {
    server.api.expireTokens()
    await backup(phone)[task]()

    expect(backup(phone)).toMatchObject({
      status: 'signedOut',
      email: 'maya@example.com',
      failure: { task, message: expect.stringContaining('Sign in again') },
    })
    expect(await phone.services.secrets.readToken()).toBeNull()
    expect(await everything(phone)).toEqual(records)
  },
)

it.each(['backUp', 'previewBackup', 'deleteAccount'])(
  'changes nothing when %s is offline, and can retry',
  async (task) => {
    const disk = new Map(phone.services.keyValue.data)
    server.api.setOffline(true)

    expect(await backup(phone)[task]()).toBe(false)
    expect(backup(phone)).toMatchObject({
      status: 'signedIn',
      busy: null,
      failure: { task, message: 'No connection' },
    })
    expect(phone.services.keyValue.data).toEqual(disk)

    server.api.setOffline(false)
    expect(await backup(phone).retry()).toBe(true)
    expect(backup(phone).failure).toBeNull()
  },
)

it.each([false, true])(
  'signs out and keeps the records (offline: %s)',
  async (offline) => {
    const token = await phone.services.secrets.readToken()
    const signOut = jest.spyOn(server.api, 'signOut')
    server.api.setOffline(offline)
    await backup(phone).signOut()

    expect(backup(phone)).toMatchObject({
      status: 'signedOut',
      email: null,
      lastBackupAt: null,
      failure: null,
    })
    expect(signOut).toHaveBeenCalledWith(token)
    expect(await phone.services.secrets.readToken()).toBeNull()
    expect(await everything(phone)).toEqual(records)
  },
)

it('deletes the account with its backup, and keeps this phone’s records', async () => {
  await backup(phone).deleteAccount()

  expect(backup(phone)).toMatchObject({ status: 'signedOut', email: null })
  expect(await backup(await server.newPhone()).previewBackup()).toBe(false)
  expect(await everything(phone)).toEqual(records)
})

describe('deleting all data', () => {
  it('signs out and leaves no tombstone, so the backup still restores', async () => {
    await backup(phone).saveFile()
    expect(await backup(phone).deleteAllData()).toBe(true)

    const { keyValue, secrets, files } = phone.services
    expect([
      keyValue.data.size,
      await secrets.readToken(),
      files.shared,
    ]).toEqual([0, null, []])

    const next = await server.signIn(await launch(phone.services))
    await backUp(next)
    expect(await everything(next)).toEqual(records)
  })

  it('erases nothing until the server’s copy has gone too, if asked', async () => {
    server.api.expireTokens()
    expect(await backup(phone).deleteAllData({ serverCopy: true })).toBe(false)
    expect(await backup(phone).retry()).toBe(false)
    expect(await everything(await launch(phone.services))).toEqual(records)
  })

  it('can be retried when only the server’s copy went', async () => {
    const mend = breakDisk(phone.services.keyValue, 'glitch', 0)
    expect(await backup(phone).deleteAllData({ serverCopy: true })).toBe(false)
    mend()

    expect(await backup(phone).retry()).toBe(true)
    expect(phone.services.keyValue.data.size).toBe(0)
    expect(await backup(await server.newPhone()).previewBackup()).toBe(false)
  })
})
