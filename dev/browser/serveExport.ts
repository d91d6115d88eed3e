import { serve } from '@hono/node-server'
import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'

export interface Site {
  url: string
  stop: () => void
}

/** Serves a web export on a free loopback port. */
export function serveExport(root = 'dev/dist'): Promise<Site> {
  const { fetch } = new Hono().use(serveStatic({ root }))
  return new Promise((resolve) => {
    const server = serve(
      { fetch, hostname: '127.0.0.1', port: 0 },
      ({ port }) =>
        resolve({
          url: `http://127.0.0.1:${port}/`,
          stop: () => server.close(),
        }),
    )
  })
}
