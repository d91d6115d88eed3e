import { startTestServer } from '../../../dev/server/testServer'
import {
  age,
  askForCode,
  countOf,
  newEmail,
  post,
  signIn,
  times,
} from '../../../test/server/calls'

let server, proxied
beforeAll(async () => {
  server = await startTestServer()
  proxied = await startTestServer({ TRUSTED_PROXIES: '1' })
})
beforeEach(() =>
  Promise.all(
    [server, proxied].map((each) => age(each, 'rate_limits', '2 days')),
  ),
)
afterAll(() => Promise.all([server?.stop(), proxied?.stop()]))

const ask = (email) => post(server, '/auth/code', { email })
const askFrom = (target, forwardedFor) =>
  post(
    target,
    '/auth/code',
    { email: newEmail() },
    { 'X-Forwarded-For': forwardedFor },
  )
const useUpAll = (target) =>
  target.database.query('update rate_limits set requests = 100000')

describe('per email address', () => {
  it('sends five codes in a quarter of an hour, and says how long to wait', async () => {
    const email = newEmail()
    const replies = await times(12, (index) =>
      ask(index % 2 ? email : email.toUpperCase()),
    )
    expect([countOf(replies, 204), countOf(replies, 429)]).toEqual([5, 7])
    expect((await ask(newEmail())).status).toBe(204)

    await age(server, 'rate_limits', '5 minutes')
    const { headers, body } = await ask(email)
    expect(Math.ceil(headers['retry-after'] / 60)).toBe(10)
    expect(body.message).toBe('Too many attempts. Try again in 10 minutes.')

    await age(server, 'rate_limits', '10 minutes')
    expect((await ask(email)).status).toBe(204)
  })

  it('sends twenty in a day', async () => {
    const email = newEmail()
    for (let quarter = 0; quarter < 4; quarter++) {
      expect(countOf(await times(6, () => ask(email)), 204)).toBe(5)
      await age(server, 'rate_limits', '15 minutes')
    }
    expect((await ask(email)).body.message).toBe(
      'Too many attempts. Try again in 23 hours.',
    )
  })

  it('keeps the last code good, and starts again after a sign-in', async () => {
    const email = newEmail()
    await times(4, () => ask(email))
    const last = await askForCode(server, email)
    expect((await ask(email)).status).toBe(429)
    expect((await post(server, '/auth/signin', last)).status).toBe(200)
    expect((await ask(email)).status).toBe(204)
  })
})

describe('per client', () => {
  it('lets an office of a hundred sign in together', async () => {
    const sessions = await times(100, () => signIn(server))
    expect(sessions.filter(({ token }) => token)).toHaveLength(100)
  })

  it('stops at 300 codes, whatever the client claims to be', async () => {
    const replies = []
    for (let batch = 0; batch < 10; batch++)
      replies.push(
        ...(await times(31, (index) => askFrom(server, `192.0.2.${index}`))),
      )
    expect([countOf(replies, 204), countOf(replies, 429)]).toEqual([300, 10])
  })

  it('limits guesses across addresses', async () => {
    const guess = () =>
      post(server, '/auth/signin', { email: newEmail(), code: '123456' })
    expect((await guess()).status).toBe(401)
    await useUpAll(server)
    expect((await guess()).status).toBe(429)
  })

  it.each([
    ['192.0.2.1', '192.0.2.2', 204],
    ['192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['192.0.2.1', '::ffff:192.0.2.1', 429],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 204],
    ['2001:db8:0:1::1', '2001:db8:0:1:abcd::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 204],
    ['fe80::1%eth0', 'fe80::2%eth0', 429],
    ['nonsense', 'other nonsense', 429],
  ])(
    'behind a proxy, once %s is at its limit, answers %s with %i',
    async (first, second, status) => {
      expect((await askFrom(proxied, first)).status).toBe(204)
      await useUpAll(proxied)
      expect((await askFrom(proxied, second)).status).toBe(status)
    },
  )
})
