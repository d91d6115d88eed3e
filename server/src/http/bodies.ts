import { zValidator } from '@hono/zod-validator'
import type { Context, Env, MiddlewareHandler } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import type { z } from 'zod'

import { LIMITS } from '../limits'
import { MESSAGES } from '../messages'
import { Refusal } from './Refusal'

/** NaN when the request declares none. Node holds a request to the length that it declares. */
function declaredBytes(c: Context): number {
  return Number(c.req.header('Content-Length'))
}

/** Refuses by the declared length before reading anything. Only a body without one is counted through a stream, which is slower. */
export function limitBody(maxSize: number, message: string): MiddlewareHandler {
  function refuse(headers?: Record<string, string>): never {
    throw new Refusal(413, message, headers)
  }
  const countBody = bodyLimit({
    maxSize,
    // The rest of a half-read body blocks its connection, so no other request may use it.
    onError: () => refuse({ Connection: 'close' }),
  })
  return (c, next) => {
    const bytes = declaredBytes(c)
    if (Number.isNaN(bytes)) return countBody(c, next)
    return bytes > maxSize ? refuse() : next()
  }
}

/** Lets an upload of an acceptable size finish, and keeps none of it. */
export async function discardBody(c: Context): Promise<void> {
  if (declaredBytes(c) <= LIMITS.backupBytes)
    await c.req.raw.body?.pipeTo(new WritableStream())
}

export function jsonBody<Body>(
  schema: z.ZodType<Body>,
): MiddlewareHandler<Env, string, { out: { json: Body } }> {
  return zValidator('json', schema, (result) => {
    if (!result.success)
      throw new Refusal(
        400,
        result.error.issues[0]?.message ?? MESSAGES.badJson,
      )
  })
}
