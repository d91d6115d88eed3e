import { MINUTE_MS } from '@/lib/time/days'

import type { ScaleResult } from './types'

const STORED_AFTER_MS = 5 * MINUTE_MS
const FIRST_YEAR = 2010

/** Year, month, day, hour, minute and second, as scales count them. */
type ClockFields = [year: number, ...rest: number[]]

export function clockFieldsOf(date: Date): ClockFields {
  return [
    date.getFullYear(),
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
    date.getSeconds(),
  ]
}

/** Undefined for an unknown or impossible date, and for a clock that was never set. */
export function readClock([year, ...rest]: ClockFields): string | undefined {
  const [month, day, ...time] = rest.map((n) => String(n).padStart(2, '0'))
  const text = `${year}-${month}-${day}T${time.join(':')}`
  // Parsing alone would take 31 February for 3 March.
  const exists = new Date(text).getMonth() + 1 === Number(month)
  return year >= FIRST_YEAR && exists ? text : undefined
}

/** An unknown or future date means now. */
export function takenAtOf({ clock }: ScaleResult): number {
  return Math.min(Date.now(), clock ? Date.parse(clock) : Infinity)
}

export function isStored(result: ScaleResult): boolean {
  return Date.now() - takenAtOf(result) > STORED_AFTER_MS
}
