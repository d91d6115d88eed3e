import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'

export const newEmail = () => `${randomUUID()}@example.com`

export const wrongCodeFor = (code) => (code === '000000' ? '000001' : '000000')

export const times = (length, work) =>
  Promise.all(Array.from({ length }, (_, index) => work(index)))

export const countOf = (replies, status) =>
  replies.filter((reply) => reply.status === status).length

export async function until(condition) {
  const deadline = Date.now() + 20_000
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Never true: ${condition}`)
    await sleep(10)
  }
}

export async function call(
  server,
  method,
  path,
  { token, headers, ...init } = {},
) {
  const response = await fetch(server.url + path, {
    method,
    headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    ...init,
  })
  const bytes = Buffer.from(await response.arrayBuffer())
  const isJson = response.headers.get('Content-Type') === 'application/json'
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(bytes.toString()) : bytes,
  }
}

export function post(server, path, body, headers = {}) {
  return call(server, 'POST', path, {
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  })
}

export async function askForCode(server, email = newEmail()) {
  await post(server, '/auth/code', { email })
  return { email, code: server.codeFor(email) }
}

export async function signIn(server, email = newEmail()) {
  const asked = await askForCode(server, email)
  return { ...asked, ...(await post(server, '/auth/signin', asked)).body }
}

export function upload(server, token, body, etag) {
  return call(server, 'PUT', '/backup', {
    token,
    body,
    duplex: 'half',
    headers: {
      'Content-Type': 'application/gzip',
      ...(etag && { 'If-Match': etag }),
    },
  })
}

export const download = (server, token) =>
  call(server, 'GET', '/backup', { token })

/** An upload whose headers the server has read. The test writes the body. */
export async function beginUpload(server, token, headers) {
  const stream = request(`${server.url}/backup`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      Expect: '100-continue',
      ...headers,
    },
  })
  const reply = new Promise((resolve) => {
    stream.on('error', resolve)
    stream.on('response', async (response) =>
      resolve({ status: response.statusCode, body: await json(response) }),
    )
  })
  await once(stream, 'continue')
  return { stream, reply }
}

/** Brings a table's expiry times nearer, as if that much time had passed. */
export function age(server, table, interval) {
  return server.database.query(
    `update ${table} set expires_at = expires_at - $1::interval`,
    [interval],
  )
}
