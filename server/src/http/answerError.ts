import { DrizzleQueryError } from 'drizzle-orm'
import type { Context } from 'hono'
import { HTTPException } from 'hono/http-exception'

import { logFailure } from '../log'
import { MESSAGES } from '../messages'
import { Refusal } from './Refusal'

function refusalFor(error: NodeJS.ErrnoException): Refusal {
  if (error instanceof Refusal) return error
  // Hono's validator throws this for a body that it cannot parse.
  if (error instanceof HTTPException)
    return new Refusal(error.status, MESSAGES.badJson)
  // Node's error for a client that left before the end of its body.
  if (error.code === 'ECONNRESET' && error.message === 'aborted')
    return new Refusal(400, MESSAGES.cutOff)

  logFailure('request failed', error)
  return error instanceof DrizzleQueryError
    ? new Refusal(503, MESSAGES.unavailable)
    : new Refusal(500, MESSAGES.unexpected)
}

export function answerError(error: Error, c: Context): Response {
  const { message, status, headers } = refusalFor(error)
  return c.json({ message }, status, headers)
}
