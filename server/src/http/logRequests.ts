import type { Context, Next } from 'hono'
import { routePath } from 'hono/route'

import { log } from '../log'

export async function logRequests(c: Context, next: Next): Promise<void> {
  const start = performance.now()
  await next()
  log('request', {
    method: c.req.method,
    // The matched route, never the URL, into which a client can put anything.
    route: routePath(c, -1),
    status: c.res.status,
    ms: Math.round(performance.now() - start),
  })
}
