import { gzipSync } from 'node:zlib'

import { Client } from 'pg'

import { createScratchDatabase } from '../../../dev/server/scratchDatabase'
import { startServerProcess } from '../../../dev/server/serverProcess'
import {
  age,
  askForCode,
  beginUpload,
  call,
  countOf,
  download,
  newEmail,
  post,
  signIn,
  times,
  until,
  upload,
} from '../../../test/server/calls'
import { startDatabaseProxy } from '../../../test/server/databaseProxy'
import { MESSAGES } from '../messages'

const BACKUP = gzipSync('{"weightKg":70}')

let database
const cleanUps = []
beforeEach(async () => {
  database = await createScratchDatabase()
  cleanUps.push(database.drop)
})
afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()()
})

async function start(url = database.url) {
  const server = await startServerProcess({ DATABASE_URL: url })
  cleanUps.push(server.stop)
  return { ...server, database }
}

it('starts several processes at once on an empty database, which then act as one', async () => {
  const servers = await times(3, () => start())
  const [first, second, third] = servers
  expect(
    await database.query(
      'select distinct count(*)::int as runs from drizzle.__drizzle_migrations group by hash',
    ),
  ).toEqual([{ runs: 1 }])

  const asked = await askForCode(first)
  const { token } = (await post(second, '/auth/signin', asked)).body
  const uploads = await times(9, (index) =>
    upload(servers[index % 3], token, BACKUP),
  )
  expect(countOf(uploads, 200)).toBe(1)
  expect((await download(third, token)).body).toEqual(BACKUP)

  const codes = await times(9, (index) =>
    post(servers[index % 3], '/auth/code', { email: asked.email }),
  )
  expect(countOf(codes, 204)).toBe(5)
})

it('finishes an upload under way before it stops, and has it after a restart', async () => {
  const server = await start()
  const { token } = await signIn(server)
  const { stream, reply } = await beginUpload(server, token, {
    'Content-Length': BACKUP.length,
  })

  const exitCode = server.stop()
  await until(() => server.output().includes('stopping'))
  stream.end(BACKUP)

  expect((await reply).status).toBe(200)
  expect(await exitCode).toBe(0)
  expect((await download(await start(), token)).body).toEqual(BACKUP)
})

it('clears expired codes, tokens and rate limits, and nothing else', async () => {
  const server = await start()
  await upload(server, (await signIn(server)).token, BACKUP)
  await askForCode(server)
  const tables = ['sign_in_codes', 'sessions', 'rate_limits']
  for (const table of tables) await age(server, table, '1 year')
  await signIn(server)
  await askForCode(server)

  await start()

  for (const table of tables)
    expect(
      await database.query(
        `select distinct expires_at > now() as live from ${table}`,
      ),
    ).toEqual([{ live: true }])
  expect(await database.query('select bytes from backups')).toEqual([
    { bytes: BACKUP },
  ])
})

it('survives a database restart that catches it in a transaction', async () => {
  const proxy = await startDatabaseProxy(database.url)
  cleanUps.push(proxy.cut)
  const server = await start(proxy.url)
  const { token } = await signIn(server)
  const { etag } = (await upload(server, token, BACKUP)).headers
  const asked = await askForCode(server)
  await times(10, () => call(server, 'GET', '/health'))

  // A lock holds one sign-in open until PostgreSQL ends every connection, as it does to restart.
  const locker = new Client(database.url).on('error', () => undefined)
  await locker.connect()
  cleanUps.push(() => locker.end())
  await locker.query('begin; lock sessions')
  const interrupted = post(server, '/auth/signin', asked)
  const others =
    'from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()'
  await until(
    async () =>
      (await database.query(`select ${others} and wait_event_type = 'Lock'`))
        .length,
  )
  await locker.query(`select pg_terminate_backend(pid) ${others}`)
  await locker.query('rollback')
  await proxy.cut()

  for (const reply of [
    await interrupted,
    await call(server, 'GET', '/health'),
    await upload(server, token, gzipSync('{}'), etag),
    await post(server, '/auth/code', { email: newEmail() }),
  ])
    expect(reply).toMatchObject({
      status: 503,
      body: { message: MESSAGES.unavailable },
    })

  await proxy.restore()
  expect((await call(server, 'GET', '/health')).status).toBe(200)
  expect((await download(server, token)).body).toEqual(BACKUP)
  expect((await post(server, '/auth/signin', asked)).status).toBe(200)
})

it('says why it cannot start when the database is down', async () => {
  const proxy = await startDatabaseProxy(database.url)
  await proxy.cut()
  await expect(start(proxy.url)).rejects.toThrow(
    /code 1:.*DATABASE_URL.*ECONNREFUSED/s,
  )
})
