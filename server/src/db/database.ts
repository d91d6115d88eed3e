import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import { type ClientConfig, Pool } from 'pg'

import { logFailure } from '../log'

export type Database = NodePgDatabase & { $client: Pool }
/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>

export function connectionTo(url: string): ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  }
}

export function openDatabase(url: string): Database {
  const pool = new Pool({ ...connectionTo(url), query_timeout: 30_000 })
  // An unheard 'error' ends the process. The pool listens to a connection only while it is idle, and then repeats its error.
  pool.on('connect', (client) =>
    client.on('error', (error) =>
      logFailure('database connection lost', error),
    ),
  )
  pool.on('error', () => undefined)
  return drizzle(pool)
}

/** Drizzle's own keeps the pool's connection for good when BEGIN fails, as it does during a restart. */
export async function inTransaction<T>(
  db: Database,
  work: (transaction: Queries) => Promise<T>,
): Promise<T> {
  const client = await db.$client.connect()
  try {
    const result = await drizzle(client).transaction(work)
    client.release()
    return result
  } catch (error) {
    client.release(true)
    throw error
  }
}
