import { randomBytes } from 'node:crypto'

import { Client, type QueryResultRow } from 'pg'

import { devDatabaseUrl } from './defaults'

export interface ScratchDatabase {
  url: string
  query: (text: string, values?: unknown[]) => Promise<QueryResultRow[]>
  drop: () => Promise<void>
}

async function queryAt(
  url: string,
  text: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  })
  try {
    await client.connect()
    return (await client.query(text, values)).rows
  } finally {
    await client.end()
  }
}

function explainUnreachable(cause: NodeJS.ErrnoException): never {
  const error = new Error(
    `Cannot make a database in PostgreSQL (${cause.message || cause.code}): start it, or set DATABASE_URL to a login that may create databases.`,
  )
  // A stack trace would only bury the advice.
  error.stack = error.message
  throw error
}

/** An empty database of its own for a test or a benchmark, beside the one at DATABASE_URL. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const adminUrl = devDatabaseUrl()
  const name = `kinweigh_test_${randomBytes(8).toString('hex')}`
  await queryAt(adminUrl, `create database ${name}`).catch(explainUnreachable)

  const url = new URL(adminUrl)
  url.pathname = name
  return {
    url: url.href,
    query: (text, values) => queryAt(url.href, text, values),
    drop: async () =>
      void (await queryAt(
        adminUrl,
        `drop database if exists ${name} with (force)`,
      )),
  }
}
