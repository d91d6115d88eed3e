import { gzipSync } from 'node:zlib'

import { startTestServer } from '../../../dev/server/testServer'
import {
  age,
  askForCode,
  call,
  countOf,
  download,
  newEmail,
  post,
  signIn,
  times,
  upload,
  wrongCodeFor,
} from '../../../test/server/calls'
import { MESSAGES } from '../messages'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server?.stop())

const redeem = (asked) => post(server, '/auth/signin', asked)
const guessWrong = ({ email, code }) =>
  redeem({ email, code: wrongCodeFor(code) })

describe('codes', () => {
  it('are sent alike whether or not the account exists', async () => {
    const known = await signIn(server)
    for (const email of [known.email, newEmail()]) {
      const reply = await post(server, '/auth/code', { email })
      expect(reply).toMatchObject({ status: 204, body: Buffer.alloc(0) })
    }
  })

  it('are six random digits', async () => {
    const codes = await times(20, async () => (await askForCode(server)).code)
    for (const code of codes) expect(code).toMatch(/^\d{6}$/)
    expect(new Set(codes).size).toBeGreaterThan(17)
  })

  it('are good once, also when sent many times together', async () => {
    const asked = await askForCode(server)
    const replies = await times(20, () => redeem(asked))
    expect([countOf(replies, 200), countOf(replies, 401)]).toEqual([1, 19])
  })

  it.each([
    ['9 minutes', 200],
    ['10 minutes', 401],
  ])('after %s give %i', async (interval, status) => {
    const asked = await askForCode(server)
    await age(server, 'sign_in_codes', interval)
    expect((await redeem(asked)).status).toBe(status)
  })

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries give %i', async (tries, status) => {
    const asked = await askForCode(server)
    await times(tries, () => guessWrong(asked))
    expect((await redeem(asked)).status).toBe(status)
  })

  it('are compared with only five of many concurrent guesses', async () => {
    const asked = await askForCode(server)
    expect(countOf(await times(60, () => guessWrong(asked)), 401)).toBe(60)
    expect(
      await server.database.query(
        'select tries from sign_in_codes where email = $1',
        [asked.email],
      ),
    ).toEqual([{ tries: 5 }])
    expect((await redeem(asked)).body).toEqual({ message: MESSAGES.wrongCode })
  })

  it('are replaced by a newer one, which has its own tries', async () => {
    const first = await askForCode(server)
    await times(4, () => guessWrong(first))
    const second = await askForCode(server, first.email)
    expect((await redeem(first)).status).toBe(401)
    expect((await redeem(second)).status).toBe(200)
  })

  it('do not open another address', async () => {
    const [mine, theirs] = await times(2, () => askForCode(server))
    expect((await redeem({ ...theirs, code: mine.code })).status).toBe(401)
  })
})

describe('signing in', () => {
  it('ignores letter case and surrounding spaces', async () => {
    const { accountId } = await signIn(server, 'ada@example.com')
    const { code } = await askForCode(server, ' Ada@Example.COM\t')
    const reply = await redeem({
      email: 'ADA@example.com ',
      code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    })
    expect(reply.body).toEqual({ accountId, token: expect.any(String) })
  })

  it.each(
    [
      'nobody',
      '',
      'a@example.com, b@example.com',
      'a@example.com\r\nBcc: b@example.com',
      'a\u0000@example.com',
      `${'a'.repeat(250)}@example.com`,
      ['a@example.com'],
      undefined,
    ].map((email) => ({ email })),
  )('refuses the address in %j', async (body) => {
    expect(await post(server, '/auth/code', body)).toMatchObject({
      status: 400,
      body: { message: MESSAGES.badEmail },
    })
  })

  it('spends no try on text that is not a code', async () => {
    const asked = await askForCode(server)
    for (const code of ['', '12345', '1234567', '12345o', 123456, null])
      expect(await redeem({ ...asked, code })).toMatchObject({
        status: 400,
        body: { message: MESSAGES.badCode },
      })
    expect((await redeem(asked)).status).toBe(200)
  })

  it('stores neither the code nor the token', async () => {
    const { token, email, accountId } = await signIn(server)
    const { code } = await askForCode(server, email)
    const rows = await server.database.query(
      'select * from sessions, sign_in_codes where account_id = $1 and email = $2',
      [accountId, email],
    )
    expect(rows).toHaveLength(1)
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${code}`))
  })
})

describe('tokens', () => {
  it.each([
    ['GET', '/backup'],
    ['PUT', '/backup'],
    ['POST', '/auth/signout'],
    ['DELETE', '/account'],
  ])('are needed for %s %s', async (method, path) => {
    for (const token of [undefined, 'made-up'])
      expect(await call(server, method, path, { token })).toMatchObject({
        status: 401,
        body: { message: MESSAGES.signedOut },
      })
  })

  it('expire after 90 days', async () => {
    const { token } = await signIn(server)
    await age(server, 'sessions', '89 days')
    expect((await download(server, token)).status).toBe(404)
    await age(server, 'sessions', '2 days')
    expect((await download(server, token)).status).toBe(401)
  })

  it('end at sign-out, one phone at a time', async () => {
    const first = await signIn(server)
    const second = await signIn(server, first.email)
    const reply = await call(server, 'POST', '/auth/signout', {
      token: first.token,
    })
    expect(reply.status).toBe(204)
    expect((await download(server, first.token)).status).toBe(401)
    expect((await download(server, second.token)).status).toBe(404)
  })
})

it('erases an account with its backup, tokens and code, and no other', async () => {
  const [mine, theirs] = await times(2, () => signIn(server))
  const otherPhone = await signIn(server, mine.email)
  const pending = await askForCode(server, mine.email)
  for (const { token } of [mine, theirs])
    await upload(server, token, gzipSync('{}'))

  const reply = await call(server, 'DELETE', '/account', { token: mine.token })

  expect(reply.status).toBe(204)
  expect((await download(server, otherPhone.token)).status).toBe(401)
  expect((await redeem(pending)).status).toBe(401)
  expect(await server.database.query('select account_id from backups')).toEqual(
    [{ account_id: theirs.accountId }],
  )
  expect((await signIn(server, mine.email)).accountId).not.toBe(mine.accountId)
})
