import { sql } from 'drizzle-orm'
import { Hono } from 'hono'
import { cors } from 'hono/cors'

import { authRoutes } from './auth/routes'
import { backupRoutes } from './backups/routes'
import { answerError } from './http/answerError'
import { logRequests } from './http/logRequests'
import { MESSAGES } from './messages'
import type { ServerParts } from './types'

export function createApp(parts: ServerParts): Hono {
  const app = new Hono()

  app.use(logRequests)
  // Any origin may call: there are no cookies, so a page gains nothing without a token.
  app.use(
    cors({
      allowMethods: ['GET', 'POST', 'PUT', 'DELETE'],
      allowHeaders: ['Authorization', 'Content-Type', 'If-Match'],
      exposeHeaders: ['ETag', 'Retry-After'],
      maxAge: 7200,
    }),
  )
  app.use((c, next) => {
    c.header('Cache-Control', 'no-store')
    return next()
  })

  app.route('/', authRoutes(parts))
  app.route('/', backupRoutes(parts))
  app.get('/health', async (c) => {
    await parts.db.execute(sql`select 1`)
    return c.json({ status: 'ok' })
  })

  app.notFound((c) => c.json({ message: MESSAGES.unknownRoute }, 404))
  app.onError(answerError)
  return app
}
