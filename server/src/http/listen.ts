import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { getRequestListener } from '@hono/node-server'
import type { Hono } from 'hono'

const GRACE_MS = 10_000

interface Listener {
  port: number
  /** Takes no more requests, and gives those under way a while to finish. */
  close: () => Promise<void>
}

export async function listen(
  app: Hono,
  port: number,
  host?: string,
): Promise<Listener> {
  const server = createServer(getRequestListener(app.fetch))
  await once(server.listen(port, host), 'listening')
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A kept-alive connection would otherwise stay open after its last answer.
      const idle = setInterval(() => server.closeIdleConnections(), 50)
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS)
      await once(server.close(), 'close')
      clearInterval(idle)
      clearTimeout(deadline)
    },
  }
}
