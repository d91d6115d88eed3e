import { Hono } from 'hono'

import { requireSession } from '../auth/requireSession'
import { limitBody } from '../http/bodies'
import { Refusal } from '../http/Refusal'
import { LIMITS } from '../limits'
import { MESSAGES } from '../messages'
import type { ServerParts } from '../types'
import { openBackupTable } from './backupTable'
import { requireGzip } from './requireGzip'

export function backupRoutes({ db }: ServerParts): Hono {
  const routes = new Hono()
  const table = openBackupTable(db)
  const signedIn = requireSession(db)
  const withinLimit = limitBody(LIMITS.backupBytes, MESSAGES.backupTooLarge)

  routes.put('/backup', signedIn, withinLimit, async (c) => {
    const accountId = c.get('accountId')
    const bytes = Buffer.from(await c.req.arrayBuffer())
    await requireGzip(bytes)
    const saved = await table.save(accountId, bytes, c.req.header('If-Match'))
    if (!saved) throw new Refusal(412, MESSAGES.staleBackup)

    c.header('ETag', saved.etag)
    return c.json({
      // Repeated here because a proxy that compresses JSON rewrites the header.
      etag: saved.etag,
      objectPath: `backups/${accountId}.json.gz`,
      lastBackupAt: saved.savedAt,
    })
  })

  routes.get('/backup', signedIn, async (c) => {
    const backup = await table.read(c.get('accountId'))
    if (!backup) throw new Refusal(404, MESSAGES.noBackup)
    return c.body(backup.bytes, 200, {
      'Content-Type': 'application/gzip',
      'Content-Length': String(backup.bytes.length),
      ETag: backup.etag,
    })
  })

  return routes
}
