import { type SQL, sql } from 'drizzle-orm'

// Every process reads the database's clock, so that they agree on what has expired.
export const NOW = sql`now()`

export function secondsFromNow(seconds: number): SQL {
  return sql`now() + make_interval(secs => ${seconds})`
}
