import type { MiddlewareHandler } from 'hono'

import type { Queries } from '../db/database'
import { discardBody } from '../http/bodies'
import { Refusal } from '../http/Refusal'
import { MESSAGES } from '../messages'
import { prepareTokenLookup } from './sessions'

interface WithSession {
  Variables: { token: string; accountId: string }
}

export function requireSession(db: Queries): MiddlewareHandler<WithSession> {
  const findAccountId = prepareTokenLookup(db)
  return async (c, next) => {
    const token = c.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1]
    const accountId = token && (await findAccountId(token))
    if (!accountId) {
      // A phone that is cut off mid-upload sees no answer, and would never learn to sign in again.
      if (token) await discardBody(c)
      throw new Refusal(401, MESSAGES.signedOut, {
        'WWW-Authenticate': 'Bearer',
      })
    }
    c.set('token', token)
    c.set('accountId', accountId)
    await next()
  }
}
