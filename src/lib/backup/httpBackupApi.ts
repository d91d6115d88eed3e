import { z } from 'zod'

import { t } from '@/lib/i18n'

import { BackupApiError } from './BackupApiError'
import type { BackupApi } from './types'

const TIMEOUT_MS = 15_000
// A body earns more time, at the pace of a poor mobile connection.
const SLOWEST_BYTES_PER_MS = 25

const errorSchema = z.object({ message: z.string().min(1) })
const sessionSchema = z.object({
  token: z.string().min(1),
  accountId: z.string().min(1),
})
const receiptSchema = z.object({
  etag: z.string().min(1),
  objectPath: z.string().min(1),
  lastBackupAt: z.iso.datetime().transform((text) => Date.parse(text)),
})

interface Call {
  method: string
  headers: Record<string, string>
  body?: string | Uint8Array
}

interface Reply {
  status: number
  headers: Headers
  bytes: Uint8Array
}

type Problems = Record<number, BackupApiError['problem']>

// Only for calls that carry a token: at sign-in, a 401 is a wrong code.
const SESSION_PROBLEMS: Problems = { 401: 'signedOut', 412: 'stale' }

function noConnection(): BackupApiError {
  return new BackupApiError('offline', t('common.offline'))
}

/** A phone's fetch has no timeout of its own, so the timer runs until the whole body is in. */
async function send(url: string, call: Call): Promise<Reply> {
  const controller = new AbortController()
  const { signal } = controller
  const allowTimeFor = (bytes: number) =>
    setTimeout(
      () => controller.abort(),
      TIMEOUT_MS + bytes / SLOWEST_BYTES_PER_MS,
    )

  let timer = allowTimeFor(call.body?.length ?? 0)
  try {
    const response = await fetch(url, { ...(call as RequestInit), signal })
    const { status, headers } = response
    clearTimeout(timer)
    timer = allowTimeFor(Number(headers.get('Content-Length')) || 0)
    const body = await new Promise<ArrayBuffer>((resolve, reject) => {
      // On Android, reading a body that broke off or was aborted never settles.
      signal.addEventListener('abort', reject)
      response.arrayBuffer().then(resolve, reject)
    })
    return { status, headers, bytes: new Uint8Array(body) }
  } catch {
    throw noConnection()
  } finally {
    clearTimeout(timer)
  }
}

/** A reply in any other shape came from something in between, such as a captive portal. */
function readJson<T>(reply: Reply, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(reply.bytes)))
  } catch {
    throw noConnection()
  }
}

function requireStatus(
  reply: Reply,
  status: number,
  problems: Problems = {},
): void {
  if (reply.status === status) return
  if (reply.status < 400) throw noConnection()
  const { message } = readJson(reply, errorSchema)
  throw new BackupApiError(problems[reply.status] ?? 'refused', message)
}

function postJson(body: object): Call {
  return {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  }
}

function withToken(method: string, token: string): Call {
  return { method, headers: { Authorization: `Bearer ${token}` } }
}

export function createHttpBackupApi(baseUrl: string): BackupApi {
  const root = baseUrl.replace(/\/+$/, '')
  return {
    async requestCode(email) {
      requireStatus(await send(`${root}/auth/code`, postJson({ email })), 204)
    },

    async signIn(email, code) {
      const reply = await send(`${root}/auth/signin`, postJson({ email, code }))
      requireStatus(reply, 200)
      return readJson(reply, sessionSchema)
    },

    async download(token) {
      const reply = await send(`${root}/backup`, withToken('GET', token))
      if (reply.status === 404) {
        // Only the server's own 404 means that there is no backup.
        readJson(reply, errorSchema)
        return null
      }
      requireStatus(reply, 200, SESSION_PROBLEMS)
      const etag = reply.headers.get('ETag')
      if (!etag || reply.headers.get('Content-Type') !== 'application/gzip')
        throw noConnection()
      return { bytes: reply.bytes, etag }
    },

    async upload(token, bytes, replaces) {
      const call = { ...withToken('PUT', token), body: bytes }
      call.headers['Content-Type'] = 'application/gzip'
      if (replaces) call.headers['If-Match'] = replaces
      const reply = await send(`${root}/backup`, call)
      requireStatus(reply, 200, SESSION_PROBLEMS)
      return readJson(reply, receiptSchema)
    },

    async signOut(token) {
      const reply = await send(`${root}/auth/signout`, withToken('POST', token))
      requireStatus(reply, 204, SESSION_PROBLEMS)
    },

    async deleteAccount(token) {
      const reply = await send(`${root}/account`, withToken('DELETE', token))
      requireStatus(reply, 204, SESSION_PROBLEMS)
    },
  }
}
