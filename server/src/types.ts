import type { Database } from './db/database'
import type { Mailer } from './mail/types'

/** What the routes are built from. */
export interface ServerParts {
  db: Database
  mailer: Mailer
  trustedProxies: number
}
