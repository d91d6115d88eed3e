import { randomBytes } from 'node:crypto'

import { and, eq, gt, sql } from 'drizzle-orm'

import { NOW, secondsFromNow } from '../db/clock'
import type { Queries } from '../db/database'
import { sessions } from '../db/schema'
import { LIMITS } from '../limits'
import { hashOf } from './hash'

/** Returns the token, of which only the hash is kept. */
export async function startSession(
  db: Queries,
  accountId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url')
  await db.insert(sessions).values({
    tokenHash: hashOf(token),
    accountId,
    expiresAt: secondsFromNow(LIMITS.tokenLifeSeconds),
  })
  return token
}

export async function endSession(db: Queries, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)))
}

/** Finds a live token's account id. Prepared once, since most requests begin with it. */
export function prepareTokenLookup(
  db: Queries,
): (token: string) => Promise<string | undefined> {
  const query = db
    .select({ accountId: sessions.accountId })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, NOW),
      ),
    )
    .prepare('find_session')
  return async (token) => {
    const [session] = await query.execute({ tokenHash: hashOf(token) })
    return session?.accountId
  }
}
