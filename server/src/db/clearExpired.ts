import { lte } from 'drizzle-orm'

import { logFailure } from '../log'
import { NOW } from './clock'
import type { Queries } from './database'
import { rateLimits, sessions, signInCodes } from './schema'

/** Only tidies, since every read checks the expiry itself, so a failure can wait for the next round. */
export async function clearExpired(db: Queries): Promise<void> {
  try {
    for (const table of [signInCodes, sessions, rateLimits])
      await db.delete(table).where(lte(table.expiresAt, NOW))
  } catch (error) {
    logFailure('clearing expired rows failed', error)
  }
}
