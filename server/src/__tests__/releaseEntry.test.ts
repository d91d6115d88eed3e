import { gzipSync } from 'node:zlib'

import { createScratchDatabase } from '../../../dev/server/scratchDatabase'
import { startServerProcess } from '../../../dev/server/serverProcess'
import {
  askForCode,
  call,
  post,
  signIn,
  upload,
} from '../../../test/server/calls'
import { MESSAGES } from '../messages'
import { startInbox } from './inbox'

const ENTRY = 'server/src/index.ts'

let database, inbox, server
beforeAll(async () => {
  database = await createScratchDatabase()
  inbox = await startInbox()
  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Kinweigh <backup@example.com>',
  }
  server = {
    ...(await startServerProcess(settings, ENTRY)),
    codeFor: inbox.codeFor,
  }
})
afterAll(async () => {
  await server?.stop()
  await inbox?.stop()
  await database?.drop()
})

it('names every missing or invalid setting, without quoting one', async () => {
  const settings = {
    DATABASE_URL: '',
    SMTP_URL: 'user:secret@host',
    MAIL_FROM: ' ',
    PORT: '70000',
    TRUSTED_PROXIES: 'yes',
  }
  const { message } = await startServerProcess(settings, ENTRY).catch(
    (error) => error,
  )
  expect(message.match(/code \d+|^[A-Z_]+ is [a-z ]+/gm)).toEqual([
    'code 1',
    'DATABASE_URL is missing',
    'SMTP_URL is not valid',
    'MAIL_FROM is missing',
    'PORT is not valid',
    'TRUSTED_PROXIES is not valid',
  ])
  expect(message).not.toContain('secret')
})

it('mails a code over SMTP that signs in', async () => {
  const { email, token } = await signIn(server)
  expect(token).toEqual(expect.any(String))
  expect(inbox.mails.at(-1)).toEqual({
    to: [email],
    raw: expect.stringMatching(
      /From: Kinweigh <backup@example.com>.*10 minutes/s,
    ),
  })
})

it('reports a mail failure, which costs neither the earlier code nor the allowance', async () => {
  const earlier = await askForCode(server)
  inbox.refusing = true
  const replies = []
  for (let attempt = 0; attempt < 6; attempt++)
    replies.push(await post(server, '/auth/code', { email: earlier.email }))
  inbox.refusing = false

  for (const reply of replies)
    expect(reply).toMatchObject({
      status: 503,
      body: { message: MESSAGES.mailFailed },
    })
  const unsent = { ...earlier, code: inbox.codeFor(earlier.email) }
  expect((await post(server, '/auth/signin', unsent)).status).toBe(401)
  expect((await post(server, '/auth/signin', earlier)).status).toBe(200)
})

it('logs requests and failures without a code, token, address or backup', async () => {
  const { email, code, token } = await signIn(server)
  await call(server, 'GET', `/${token}?code=${code}`)
  await post(server, '/auth/signin', `{"email":"${email}","code":"${code}"`)
  inbox.refusing = true
  const unsent = await askForCode(server, email)
  inbox.refusing = false
  // Stored without compression, so that an error which quotes the query shows the weight.
  const backup = gzipSync('\n    at weightKg 83.45', { level: 0 })
  await database.query('alter table backups add check (false)')
  await upload(server, token, backup)

  const output = server.output()
  const lines = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  expect(lines).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ route: '/auth/signin', status: 200 }),
      expect.objectContaining({ event: 'mail failed', errors: ['EMESSAGE'] }),
      expect.objectContaining({ errors: ['DrizzleQueryError', '23514'] }),
    ]),
  )
  for (const secret of [email, code, unsent.code, token, 'weightKg', '1f8b08'])
    expect(output).not.toContain(secret)
})
