import assert from 'node:assert'

import { eq } from 'drizzle-orm'

import { type Database, inTransaction } from '../db/database'
import { accounts } from '../db/schema'
import { deleteCode, redeemCode } from './codes'
import { EMAIL_RATES, resetRates } from './rateLimits'
import { startSession } from './sessions'

interface SignedIn {
  token: string
  accountId: string
}

/** Null for a code that is not good. The first sign-in makes the account. */
export function signIn(
  db: Database,
  email: string,
  code: string,
): Promise<SignedIn | null> {
  return inTransaction(db, async (transaction) => {
    if (!(await redeemCode(transaction, email, code))) return null
    // The mail was wanted, so every phone of a household can sign in, one after another.
    await resetRates(transaction, EMAIL_RATES, email)
    const [account] = await transaction
      .insert(accounts)
      .values({ email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning({ id: accounts.id })
    assert(account)
    const token = await startSession(transaction, account.id)
    return { token, accountId: account.id }
  })
}

/** Its tokens and backup go with it. */
export async function deleteAccount(
  db: Database,
  accountId: string,
): Promise<void> {
  const isThisAccount = eq(accounts.id, accountId)
  const [account] = await db.select().from(accounts).where(isThisAccount)
  // The account goes last, so that its token can retry after a failure.
  if (account) await deleteCode(db, account.email)
  await db.delete(accounts).where(isThisAccount)
}
