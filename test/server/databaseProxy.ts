import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

/** Stands between the server and PostgreSQL, so that a test can take a shared database away from one server alone. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port || 5432) }
  const sockets = new Set()
  const proxy = createServer((socket) => {
    const upstream = connect(target)
    sockets.add(socket).add(upstream)
    pipeline(socket, upstream, socket, () => undefined)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  const { port } = proxy.address()
  url.host = `127.0.0.1:${port}`

  return {
    url: url.href,
    async cut() {
      sockets.forEach((socket) => socket.destroy())
      await once(proxy.close(), 'close')
    },
    restore: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  }
}
