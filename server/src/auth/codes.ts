import { randomInt } from 'node:crypto'

import { and, eq, gt, lt, sql } from 'drizzle-orm'

import { NOW, secondsFromNow } from '../db/clock'
import type { Queries } from '../db/database'
import { signInCodes } from '../db/schema'
import { LIMITS } from '../limits'
import { hashOf } from './hash'

export function newCode(): string {
  return String(randomInt(10 ** LIMITS.codeDigits)).padStart(
    LIMITS.codeDigits,
    '0',
  )
}

/** Replaces the address's earlier code. */
export async function saveCode(
  db: Queries,
  email: string,
  code: string,
): Promise<void> {
  const fresh = {
    codeHash: hashOf(email, code),
    tries: 0,
    expiresAt: secondsFromNow(LIMITS.codeLifeSeconds),
  }
  await db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh })
}

export async function deleteCode(db: Queries, email: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.email, email))
}

/** Spends a try, and the code too if the guess is right. Counting locks the row, so concurrent guesses take turns. */
export async function redeemCode(
  transaction: Queries,
  email: string,
  guess: string,
): Promise<boolean> {
  const [pending] = await transaction
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.tries, LIMITS.codeTries),
        gt(signInCodes.expiresAt, NOW),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash })
  if (pending?.codeHash !== hashOf(email, guess)) return false
  await deleteCode(transaction, email)
  return true
}
