import { createMemoryBackup } from '../../../dev/standIns/memoryBackup'
import { launch } from '../../../test/builders'
import { backupStore } from '../BackupStore'

export const backup = (app) => backupStore(app).getState()

export const NONE = {
  profiles: 0,
  measurements: 0,
  logs: 0,
  goals: 0,
  scales: 0,
}

/** A backup server, and phones that use it. */
export function aServer() {
  const codes = new Map()
  const api = createMemoryBackup({
    onCode: (code, email) => codes.set(email, code),
  })
  async function signIn(app, email = 'maya@example.com') {
    await backup(app).sendCode(email)
    expect(await backup(app).signIn(codes.get(email))).toBe(true)
    return app
  }
  const newPhone = async (email) =>
    signIn(await launch({ backupApi: api }), email)
  return { api, codes, signIn, newPhone }
}

export async function backUp(app) {
  await backup(app).backUp()
  expect(backup(app).failure).toBeNull()
}

/** Both steps. Returns the counts that were shown between them. */
export async function restore(app, options) {
  await backup(app).previewBackup()
  const { preview } = backup(app)
  expect(await backup(app).restore(options)).toBe(true)
  return preview
}
