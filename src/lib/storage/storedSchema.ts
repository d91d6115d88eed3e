import { z, type ZodType } from 'zod'

const DAY_MINUTES = 24 * 60

/** For a value read once a launch, compiling its parser costs more than it saves. */
export const READ_ONCE = { jitless: true }

/**
 * A record's rules as storage applies them: with a UTC offset that gives it a real local day,
 * and compiled, which is several times faster. That waits for first use, to spare start-up.
 */
export function storedSchema<T extends { utcOffsetMin: number }>(
  schema: ZodType<T>,
): ZodType<T> {
  return z.lazy(() =>
    z.compile(
      schema.refine((record) => Math.abs(record.utcOffsetMin) <= DAY_MINUTES),
    ),
  )
}
