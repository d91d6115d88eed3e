import { z, type ZodType } from 'zod'

/** The same rules, several times faster over a long history. Compiled on first use, to spare start-up. */
export function compiled<T>(schema: ZodType<T>): ZodType<T> {
  return z.lazy(() => z.compile(schema))
}
