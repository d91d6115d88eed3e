import { fileURLToPath, URL } from 'node:url'

import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { Client } from 'pg'

import { connectionTo } from './database'

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
)

export async function applyMigrations(url: string): Promise<void> {
  const client = new Client(connectionTo(url))
  // The query that was running reports a lost connection too.
  client.on('error', () => undefined)
  await client.connect()
  try {
    const db = drizzle(client)
    // Processes that start together take turns. The lock ends with the connection.
    await db.execute(
      sql`select pg_advisory_lock(hashtext('kinweigh migrations'))`,
    )
    await migrate(db, { migrationsFolder })
  } finally {
    await client.end()
  }
}
