import { once } from 'node:events'
import { createServer } from 'node:http'

import { gzipSync, strToU8 } from 'fflate'

import { startTestServer } from '../../../../dev/server/testServer'
import { createMemoryBackup } from '../../../../dev/standIns/memoryBackup'
import { MESSAGES } from '../../../../server/src/messages'
import { newEmail, times, wrongCodeFor } from '../../../../test/server/calls'
import { BackupApiError } from '../BackupApiError'
import { createHttpBackupApi } from '../httpBackupApi'

const OLD = gzipSync(strToU8('old'))
const NEW = gzipSync(strToU8('new'))
const OFFLINE = ['offline', 'No connection']

async function failureOf(call) {
  const error = await call.catch((thrown) => thrown)
  expect(error).toBeInstanceOf(BackupApiError)
  return [error.problem, error.message]
}

const callsWithToken = (api, token) => [
  api.download(token),
  api.upload(token, OLD, null),
  api.signOut(token),
  api.deleteAccount(token),
]

async function expectOffline(api) {
  const calls = [
    api.requestCode(newEmail()),
    api.signIn(newEmail(), '123456'),
    ...callsWithToken(api, 'token'),
  ]
  expect(await Promise.all(calls.map(failureOf))).toEqual(
    Array(6).fill(OFFLINE),
  )
}

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server?.stop())

function onTheServer() {
  return { api: createHttpBackupApi(`${server.url}/`), codeFor: server.codeFor }
}

function inMemory() {
  let lastCode
  const api = createMemoryBackup({ onCode: (code) => (lastCode = code) })
  return { api, codeFor: () => lastCode }
}

describe.each([
  ['the real server', onTheServer],
  ['the in-memory stand-in', inMemory],
])('with %s', (_, connect) => {
  let api, codeFor
  beforeEach(() => {
    ;({ api, codeFor } = connect())
  })

  async function signIn(email = newEmail()) {
    await api.requestCode(email)
    return api.signIn(email, codeFor(email))
  }

  it('carries a backup from one phone to another', async () => {
    const email = newEmail()
    const first = await signIn(email)
    expect(await api.download(first.token)).toBeNull()
    const receipt = await api.upload(first.token, OLD, null)
    expect(receipt.objectPath).toBe(`backups/${first.accountId}.json.gz`)
    expect(Math.abs(receipt.lastBackupAt - Date.now())).toBeLessThan(60_000)

    const second = await signIn(` ${email.toUpperCase()} `)
    expect(await api.download(second.token)).toEqual({
      bytes: OLD,
      etag: receipt.etag,
    })
  })

  it('replaces only the backup that it names', async () => {
    const { token } = await signIn()
    const stale = ['stale', MESSAGES.staleBackup]
    expect(await failureOf(api.upload(token, OLD, '"gone"'))).toEqual(stale)
    const { etag } = await api.upload(token, OLD, null)
    expect(await failureOf(api.upload(token, NEW, null))).toEqual(stale)
    await api.upload(token, NEW, etag)
    expect(await failureOf(api.upload(token, OLD, etag))).toEqual(stale)
    expect((await api.download(token)).bytes).toEqual(NEW)
  })

  it('is refused, not signed out, for a wrong code', async () => {
    const email = newEmail()
    await api.requestCode(email)
    const attempt = api.signIn(email, wrongCodeFor(codeFor(email)))
    expect(await failureOf(attempt)).toEqual(['refused', MESSAGES.wrongCode])
  })

  it.each([
    [MESSAGES.badEmail, () => api.requestCode('nobody')],
    [MESSAGES.badCode, () => api.signIn(newEmail(), '12')],
    [MESSAGES.notGzip, (token) => api.upload(token, strToU8('{}'), null)],
    [
      MESSAGES.backupTooLarge,
      (token) => api.upload(token, new Uint8Array(2 ** 25 + 1), null),
    ],
  ])('passes on "%s"', async (message, attempt) => {
    const { token } = await signIn()
    expect(await failureOf(attempt(token))).toEqual(['refused', message])
  })

  it.each(['signOut', 'deleteAccount'])(
    'is signed out after %s',
    async (end) => {
      const { token } = await signIn()
      await api[end](token)
      expect(
        await Promise.all(callsWithToken(api, token).map(failureOf)),
      ).toEqual(Array(4).fill(['signedOut', MESSAGES.signedOut]))
    },
  )
})

it("passes on the server's wait after too many codes", async () => {
  const { api } = onTheServer()
  const email = newEmail()
  await times(5, () => api.requestCode(email))
  expect(await failureOf(api.requestCode(email))).toEqual([
    'refused',
    'Too many attempts. Try again in 15 minutes.',
  ])
})

describe('has no connection', () => {
  let network
  async function through(answer) {
    network = createServer(answer)
    await once(network.listen(0, '127.0.0.1'), 'listening')
    return createHttpBackupApi(`http://127.0.0.1:${network.address().port}`)
  }
  afterEach(() => {
    jest.useRealTimers()
    jest.restoreAllMocks()
    network?.close().closeAllConnections()
  })

  it('when the connection drops', async () => {
    await expectOffline(await through((request) => request.socket.destroy()))
  })

  it.each([200, 401, 404, 412, 502, 511])(
    'when a captive portal or a proxy answers %i with a page',
    async (status) => {
      const headers = { 'Content-Type': 'text/html', ETag: '"page"' }
      await expectOffline(
        await through((_, reply) =>
          reply.writeHead(status, headers).end('<h1>Hotel Wi-Fi</h1>'),
        ),
      )
    },
  )

  it("when the reply is another service's JSON", async () => {
    await expectOffline(
      await through((_, reply) => reply.end('{"message":"Welcome","token":7}')),
    )
  })

  it('when a download breaks off', async () => {
    const api = await through((_, reply) => {
      reply.writeHead(200, {
        'Content-Type': 'application/gzip',
        'Content-Length': 1000,
        ETag: '"1"',
      })
      reply.write(OLD, () => reply.destroy())
    })
    expect(await failureOf(api.download('token'))).toEqual(OFFLINE)
  })

  it('when no answer comes in 15 seconds', async () => {
    const api = await through(() => jest.advanceTimersByTime(15_000))
    jest.useFakeTimers()
    expect(await failureOf(api.download('token'))).toEqual(OFFLINE)
  })

  it('when a body outlasts the time for its size, even if aborting leaves it pending as on Android', async () => {
    const api = await through(() => undefined)
    jest.useFakeTimers()
    const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({
      status: 200,
      headers: new Headers({ 'Content-Length': '500000' }),
      arrayBuffer: () => new Promise(() => undefined),
    })
    const failure = failureOf(api.download('token'))
    const { signal } = fetch.mock.calls[0][1]

    await jest.advanceTimersByTimeAsync(34_000)
    expect(signal.aborted).toBe(false)
    await jest.advanceTimersByTimeAsync(1000)
    expect(signal.aborted).toBe(true)
    expect(await failure).toEqual(OFFLINE)
  })
})
