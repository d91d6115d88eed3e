import { Hono } from 'hono'

import { jsonBody, limitBody } from '../http/bodies'
import { clientOf } from '../http/clientOf'
import { Refusal } from '../http/Refusal'
import { LIMITS } from '../limits'
import { logFailure } from '../log'
import { MESSAGES } from '../messages'
import type { ServerParts } from '../types'
import { deleteAccount, signIn } from './accounts'
import { newCode, saveCode } from './codes'
import { countRequest, EMAIL_RATES, uncountRequest } from './rateLimits'
import { codeRequestSchema, signInRequestSchema } from './requests'
import { requireSession } from './requireSession'
import { endSession } from './sessions'

export function authRoutes({ db, mailer, trustedProxies }: ServerParts): Hono {
  const routes = new Hono()
  const signedIn = requireSession(db)
  const small = limitBody(LIMITS.jsonBytes, MESSAGES.requestTooLarge)

  routes.post('/auth/code', small, jsonBody(codeRequestSchema), async (c) => {
    const { email } = c.req.valid('json')
    await countRequest(db, ['codesPerClient'], clientOf(c, trustedProxies))
    await countRequest(db, EMAIL_RATES, email)

    // Mailed before it is saved, so that a mail outage neither ends the earlier code nor locks the address out.
    const code = newCode()
    try {
      await mailer.sendCode(email, code)
    } catch (error) {
      logFailure('mail failed', error)
      await uncountRequest(db, EMAIL_RATES, email)
      throw new Refusal(503, MESSAGES.mailFailed)
    }
    await saveCode(db, email, code)
    return c.body(null, 204)
  })

  routes.post(
    '/auth/signin',
    small,
    jsonBody(signInRequestSchema),
    async (c) => {
      const { email, code } = c.req.valid('json')
      await countRequest(db, ['signInsPerClient'], clientOf(c, trustedProxies))
      const session = await signIn(db, email, code)
      if (!session) throw new Refusal(401, MESSAGES.wrongCode)
      return c.json(session)
    },
  )

  routes.post('/auth/signout', signedIn, async (c) => {
    await endSession(db, c.get('token'))
    return c.body(null, 204)
  })

  routes.delete('/account', signedIn, async (c) => {
    await deleteAccount(db, c.get('accountId'))
    return c.body(null, 204)
  })

  return routes
}
