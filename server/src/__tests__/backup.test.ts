import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { deflateSync, gzipSync } from 'node:zlib'

import { startTestServer } from '../../../dev/server/testServer'
import {
  beginUpload,
  countOf,
  download,
  signIn,
  times,
  until,
  upload,
} from '../../../test/server/calls'
import { MESSAGES } from '../messages'

const MEGABYTE = 1024 * 1024
const OLD = gzipSync(randomBytes(2000))
const NEW = gzipSync(randomBytes(3000))

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server?.stop())

async function accountWithBackup() {
  const { token } = await signIn(server)
  return { token, etag: (await upload(server, token, OLD)).headers.etag }
}

async function expectUnchanged({ token, etag }) {
  const reply = await download(server, token)
  expect([reply.headers.etag, reply.body]).toEqual([etag, OLD])
}

it('has no backup at first, then gives back the same bytes and ETag', async () => {
  const { token, accountId } = await signIn(server)
  expect(await download(server, token)).toMatchObject({
    status: 404,
    body: { message: MESSAGES.noBackup },
  })

  const { headers, body } = await upload(server, token, OLD)
  expect(headers.etag).toMatch(/^".+"$/)
  expect(body).toMatchObject({
    etag: headers.etag,
    objectPath: `backups/${accountId}.json.gz`,
  })
  expect(Math.abs(Date.parse(body.lastBackupAt) - Date.now())).toBeLessThan(
    60_000,
  )

  const reply = await download(server, token)
  expect(reply.body).toEqual(OLD)
  expect(reply.headers).toMatchObject({
    etag: headers.etag,
    'content-type': 'application/gzip',
    'content-length': String(OLD.length),
    'cache-control': 'no-store',
  })
  expect(reply.headers['content-encoding']).toBeUndefined()
})

it("keeps one account from another's backup, even with its ETag", async () => {
  const theirs = await accountWithBackup()
  const { token } = await signIn(server)
  expect((await download(server, token)).status).toBe(404)
  expect((await upload(server, token, NEW, theirs.etag)).status).toBe(412)
  expect((await upload(server, token, NEW)).status).toBe(200)
  await expectUnchanged(theirs)
})

describe('replacing', () => {
  it('takes the current ETag, once', async () => {
    const { token, etag } = await accountWithBackup()
    expect((await upload(server, token, NEW, etag)).status).toBe(200)
    expect((await upload(server, token, OLD, etag)).status).toBe(412)
    expect((await download(server, token)).body).toEqual(NEW)
  })

  it.each([undefined, '"other"', '*'])(
    'is refused with If-Match %s',
    async (etag) => {
      const account = await accountWithBackup()
      expect(await upload(server, account.token, NEW, etag)).toMatchObject({
        status: 412,
        body: { message: MESSAGES.staleBackup },
      })
      await expectUnchanged(account)
    },
  )

  it.each([
    ['first uploads', () => signIn(server)],
    ['replacements', accountWithBackup],
  ])('lets one of many concurrent %s win', async (_, prepare) => {
    const { token, etag } = await prepare()
    const replies = await times(12, (phone) =>
      upload(server, token, gzipSync(`phone ${phone}`), etag),
    )
    expect([countOf(replies, 200), countOf(replies, 412)]).toEqual([1, 11])
    const winner = replies.findIndex(({ status }) => status === 200)
    expect((await download(server, token)).body).toEqual(
      gzipSync(`phone ${winner}`),
    )
  })
})

describe('a bad upload leaves the old backup:', () => {
  it.each([
    ['nothing', Buffer.alloc(0)],
    ['one byte of gzip', NEW.subarray(0, 1)],
    ['zeros', Buffer.alloc(100)],
    ['plain JSON', Buffer.from('{"version":1,"profiles":[]}')],
    ['zlib', deflateSync('{}')],
    ['truncated gzip', NEW.subarray(0, -1)],
    ['a flipped bit', NEW.map((byte, at) => (at === 500 ? byte ^ 1 : byte))],
  ])('%s', async (_, bytes) => {
    const account = await accountWithBackup()
    expect(
      await upload(server, account.token, bytes, account.etag),
    ).toMatchObject({
      status: 400,
      body: { message: MESSAGES.notGzip },
    })
    await expectUnchanged(account)
  })

  it.each([
    ['a declared length', { 'Content-Length': NEW.length + 100 }],
    ['chunks', {}],
  ])('cut off, with %s', async (_, headers) => {
    const account = await accountWithBackup()
    const logged = server.output().length
    const { stream } = await beginUpload(server, account.token, {
      'If-Match': account.etag,
      ...headers,
    })
    // What does arrive is a whole gzip file, so only the missing end can tell.
    stream.write(NEW, () => stream.destroy())

    await until(() => server.output().includes('"PUT"', logged))
    await expectUnchanged(account)
    expect(server.output().slice(logged)).toContain('"status":400')
  })

  it('over 32 MB, refused before any of it is sent', async () => {
    const account = await accountWithBackup()
    const { stream, reply } = await beginUpload(server, account.token, {
      'If-Match': account.etag,
      'Content-Length': 32 * MEGABYTE + 1,
    })
    expect(await reply).toEqual({
      status: 413,
      body: { message: expect.stringContaining('32 MB') },
    })
    stream.destroy()
    await expectUnchanged(account)
  })

  it('over 32 MB in chunks, refused without waiting for the end', async () => {
    const account = await accountWithBackup()
    const { stream, reply } = await beginUpload(server, account.token, {
      'If-Match': account.etag,
    })
    stream.write(Buffer.alloc(32 * MEGABYTE + 1))
    const [{ headers }] = await once(stream, 'response')
    expect(headers.connection).toBe('close')
    expect((await reply).status).toBe(413)
    stream.destroy()
    await expectUnchanged(account)
  })

  it('a small file that inflates without end', async () => {
    const account = await accountWithBackup()
    const bytes = Buffer.concat(
      Array(4000).fill(gzipSync(Buffer.alloc(MEGABYTE))),
    )
    expect(
      await upload(server, account.token, bytes, account.etag),
    ).toMatchObject({
      status: 413,
      body: { message: MESSAGES.inflatesTooFar },
    })
    await expectUnchanged(account)
  })
})

it('keeps a backup of exactly 32 MB', async () => {
  const { token } = await signIn(server)
  const bytes = Buffer.alloc(32 * MEGABYTE)
  gzipSync(randomBytes(31 * MEGABYTE), { level: 0 }).copy(bytes)
  expect((await upload(server, token, bytes)).status).toBe(200)
  expect((await download(server, token)).body.equals(bytes)).toBe(true)
})

it('keeps an upload that comes in chunks', async () => {
  const { token } = await signIn(server)
  await upload(server, token, new Blob([NEW]).stream())
  expect((await download(server, token)).body).toEqual(NEW)
})

it('lets a slow upload finish before saying that its token has ended', async () => {
  const { stream, reply } = await beginUpload(server, 'ended', {
    'Content-Length': NEW.length,
  })
  expect(await Promise.race([reply, sleep(200, 'waiting')])).toBe('waiting')
  stream.end(NEW)
  expect((await reply).status).toBe(401)
})
