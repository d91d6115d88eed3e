import { createApp } from './app'
import { applyMigrations } from './db/applyMigrations'
import { clearExpired } from './db/clearExpired'
import { openDatabase } from './db/database'
import { listen } from './http/listen'
import { causesOf, log } from './log'
import type { Mailer } from './mail/types'
import { readSettings, type Settings } from './settings'

const CLEARING_INTERVAL_MS = 10 * 60_000

function reasonOf(error: unknown): string {
  const cause = causesOf(error).at(-1)
  // A refused connection to a name with several addresses has only a code.
  return cause?.message || cause?.code || String(error)
}

// The listeners stay, because a terminal and npm each send their own signal.
function untilSignalled(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve)
  })
}

async function serve(settings: Settings, mailer: Mailer): Promise<void> {
  await applyMigrations(settings.DATABASE_URL).catch((error: unknown) => {
    throw new Error(
      `The database at DATABASE_URL is not usable: ${reasonOf(error)}`,
    )
  })
  const db = openDatabase(settings.DATABASE_URL)
  try {
    await clearExpired(db)
    const app = createApp({
      db,
      mailer,
      trustedProxies: settings.TRUSTED_PROXIES,
    })
    const listener = await listen(app, settings.PORT, settings.HOST)
    const clearing = setInterval(() => clearExpired(db), CLEARING_INTERVAL_MS)
    const signalled = untilSignalled()
    log('listening', { port: listener.port })

    await signalled
    log('stopping')
    clearInterval(clearing)
    await listener.close()
  } finally {
    mailer.close?.()
    await db.$client.end()
  }
}

/** Serves until SIGINT or SIGTERM. The entry point chooses how codes are delivered. */
export async function runServer(
  env: Record<string, string | undefined>,
  createMailer: (settings: Settings) => Mailer,
): Promise<void> {
  try {
    const settings = readSettings(env)
    await serve(settings, createMailer(settings))
  } catch (error) {
    console.error(`The backup server cannot start.\n${reasonOf(error)}`)
    process.exitCode = 1
  }
}
