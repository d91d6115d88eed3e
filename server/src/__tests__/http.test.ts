import { startTestServer } from '../../../dev/server/testServer'
import { call, post } from '../../../test/server/calls'
import { MESSAGES } from '../messages'

let server
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server?.stop())

it('reports its health', async () => {
  expect(await call(server, 'GET', '/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  })
})

it.each([
  ['malformed JSON', '/auth/code', '{"email":', 400, MESSAGES.badJson],
  ['no body', '/auth/signin', '', 400, MESSAGES.badJson],
  ['JSON that is no object', '/auth/signin', 'null', 400, MESSAGES.badJson],
  [
    'a large body',
    '/auth/code',
    ' '.repeat(5000),
    413,
    MESSAGES.requestTooLarge,
  ],
  ['an unknown route', '/nowhere', '{}', 404, MESSAGES.unknownRoute],
  ['the wrong method', '/backup', '{}', 404, MESSAGES.unknownRoute],
])(
  'answers %s with a message that any origin can read',
  async (_, path, body, status, message) => {
    expect(await post(server, path, body)).toMatchObject({
      status,
      body: { message },
      headers: {
        'cache-control': 'no-store',
        'access-control-allow-origin': '*',
        'access-control-expose-headers': 'ETag,Retry-After',
      },
    })
  },
)

it("passes a browser's preflight for an upload", async () => {
  const reply = await call(server, 'OPTIONS', '/backup', {
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'PUT',
    },
  })
  expect(reply).toMatchObject({
    status: 204,
    headers: {
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'GET,POST,PUT,DELETE',
      'access-control-allow-headers': 'Authorization,Content-Type,If-Match',
    },
  })
})
