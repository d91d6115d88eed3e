import assert from 'node:assert'

import { eq, inArray, lte, sql } from 'drizzle-orm'

import { NOW, secondsFromNow } from '../db/clock'
import type { Queries } from '../db/database'
import { rateLimits } from '../db/schema'
import { Refusal } from '../http/Refusal'
import { RATES } from '../limits'
import { tooManyRequests } from '../messages'
import { hashOf } from './hash'

type Rate = keyof typeof RATES

export const EMAIL_RATES: Rate[] = ['codesPerEmail', 'dailyCodesPerEmail']

const { keyHash, requests, expiresAt } = rateLimits

/** Counts a request against each rate in turn, and refuses it at the first that is used up. */
export async function countRequest(
  db: Queries,
  rates: Rate[],
  subject: string,
): Promise<void> {
  const isOver = lte(expiresAt, NOW)
  for (const rate of rates) {
    const windowEnd = secondsFromNow(RATES[rate].windowSeconds)
    const [counted] = await db
      .insert(rateLimits)
      .values({
        keyHash: hashOf(rate, subject),
        requests: 1,
        expiresAt: windowEnd,
      })
      .onConflictDoUpdate({
        target: keyHash,
        set: {
          requests: sql`case when ${isOver} then 1 else ${requests} + 1 end`,
          expiresAt: sql`case when ${isOver} then ${windowEnd} else ${expiresAt} end`,
        },
      })
      .returning({
        requests,
        waitSeconds: sql<number>`ceil(extract(epoch from ${expiresAt} - ${NOW}))::int`,
      })
    assert(counted)
    if (counted.requests > RATES[rate].requests)
      throw new Refusal(429, tooManyRequests(counted.waitSeconds), {
        'Retry-After': String(counted.waitSeconds),
      })
  }
}

/** Takes back one request that was allowed but came to nothing. */
export async function uncountRequest(
  db: Queries,
  rates: Rate[],
  subject: string,
): Promise<void> {
  for (const rate of rates)
    await db
      .update(rateLimits)
      .set({
        requests: sql`greatest(least(${requests}, ${RATES[rate].requests}) - 1, 0)`,
      })
      .where(eq(keyHash, hashOf(rate, subject)))
}

export async function resetRates(
  db: Queries,
  rates: Rate[],
  subject: string,
): Promise<void> {
  const keys = rates.map((rate) => hashOf(rate, subject))
  await db.delete(rateLimits).where(inArray(keyHash, keys))
}
