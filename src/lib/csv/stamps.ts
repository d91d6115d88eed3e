import { DAY_MS, MINUTE_MS } from '@/lib/time/days'
import { isWithin } from '@/lib/validators'

import { readAmount } from './amounts'
import type { Calendar, WrittenDay } from './calendar'
import { fold } from './cells'
import { AFTER_NOON, BEFORE_NOON, ZONE_HOURS } from './dateSpellings'

const HALF = `${BEFORE_NOON}|${AFTER_NOON}`
const ZONE = `(?: ?(${Object.keys(ZONE_HOURS).join('|')})\\b)?(?: ?([+-])(\\d\\d?)(?::?([0-5]\\d))?(?![\\d/.-]))?`
const CLOCK = new RegExp(
  `(?:(?<![a-z])(${HALF}) ?)?(?<!\\d)(\\d\\d?)[:h]([0-5]?\\d)(?!\\d)(?::([0-5]?\\d)(?:[.,](\\d+))?)? *(${HALF}|[ap]\\b)?${ZONE}`,
)
const ZONE_ALONE = new RegExp(`^${ZONE}$`)
const IS_AFTER_NOON = new RegExp(`^p|${AFTER_NOON}`)
const BARE_HOUR = new RegExp(`(^| )(\\d\\d?)(?= ?(?:${HALF})$)`)
const DOTTED_CLOCK = /( \d\d?)\.(\d\d)(?:\.(\d\d))?(?=\D*$)/
/** 0.30 is half past midnight, but a spreadsheet's 0.25 is a quarter of a day. */
const PAST_MIDNIGHT = /^(00\.\d\d|0\.[0-5][^5])$/
const EAST_ASIAN_CLOCK = /(\d\d?)[時时点시] ?(\d\d?)[分분](?: ?(\d\d?)[秒초])?/
const COMPACT =
  /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[t _]?(\d\d)(\d\d)(\d\d)?(z)?)?$/
const NUMBER = /^\d[\d,. ]*(e\+?\d+)?$/
/** A spreadsheet shows a Unix time as 1.77019E+12, which has lost the time of day. */
const ROUNDED_EXPONENT = /^.{1,8}e/
const LONGEST_STAMP = 80

/** 1 January 1970 as a spreadsheet counts days. */
const SERIAL_1970 = 25_569
const SERIAL_DAYS = { min: 20_000, max: 80_000 }
const UNIX_SECONDS = { min: 3e8, max: 1e10 }
const UNIX_MS = { min: 3e11, max: 1e13 }

/** What a row says of its moment. Null parts are the ones that it does not give. */
export interface Stamp {
  day: WrittenDay | null
  /** Since midnight. */
  clockMs: number | null
  offsetMin: number | null
}

function isoOf(instant: number): string {
  return new Date(instant).toISOString().toLowerCase()
}

function wholeSecondsMs(days: number): number {
  return Math.round((days * DAY_MS) / 1000) * 1000
}

function spellNumber(text: string): string | undefined {
  if (!NUMBER.test(text) || ROUNDED_EXPONENT.test(text)) return undefined
  if (PAST_MIDNIGHT.test(text)) return text.replace('.', ':')
  for (const value of readAmount(text)?.values ?? []) {
    if (isWithin(value, UNIX_MS)) return isoOf(value)
    if (isWithin(value, UNIX_SECONDS)) return isoOf(value * 1000)
    if (value < 1) return isoOf(wholeSecondsMs(value)).slice(11, 19)
    if (isWithin(value, SERIAL_DAYS)) {
      const iso = isoOf(wholeSecondsMs(value - SERIAL_1970))
      return iso.slice(0, Number.isInteger(value) ? 10 : 19)
    }
  }
  return undefined
}

function withColons(_: string, h: string, m: string, s = '00'): string {
  return `${h}:${m}:${s}`
}

/** Rewrites the spellings that have no colon: Unix and spreadsheet numbers, 20260204, 7.09, 7時09分 and 7 pm. */
function spellOut(text: string, isTimeColumn: boolean): string {
  if (text.includes(':')) return text
  const compact = COMPACT.exec(text)
  if (compact) {
    const [, year, month, day, hour, minute, second = '00', zone = ''] = compact
    const clock = hour ? ` ${hour}:${minute}:${second}${zone}` : ''
    return `${year}-${month}-${day}${clock}`
  }
  const spelled = spellNumber(text)
  if (spelled) return spelled
  // Three numbers with dots are a date, except in a column of times.
  if (text.match(/\d+/g)?.length === 3 && !isTimeColumn) return text
  return ` ${text}`
    .replace(DOTTED_CLOCK, withColons)
    .replace(EAST_ASIAN_CLOCK, withColons)
    .replace(BARE_HOUR, '$1$2:00')
    .trim()
}

function offsetOf([name, sign, hours, minutes]: string[]): number | null {
  if (!sign) return name ? 60 * (ZONE_HOURS[name] ?? 0) : null
  const size = Number(hours) * 60 + Number(minutes ?? 0)
  return sign === '-' ? 0 - size : size
}

/** Minutes ahead of UTC, from text such as `UTC+0100`. */
export function readOffset(cell: string): number | null {
  return offsetOf(ZONE_ALONE.exec(fold(cell))?.slice(1) ?? [])
}

function clockMsOf(clock: RegExpExecArray): number | null {
  const half = clock[6] ?? clock[1]
  let hour = Number(clock[2])
  if (half && hour <= 12)
    hour = (hour % 12) + (IS_AFTER_NOON.test(half) ? 12 : 0)
  if (hour > 23) return null
  const ms = clock[5] ? Number(clock[5].padEnd(3, '0').slice(0, 3)) : 0
  const minutes = hour * 60 + Number(clock[3])
  return minutes * MINUTE_MS + Number(clock[4] ?? 0) * 1000 + ms
}

function readCell(
  calendar: Calendar,
  cell: string,
  isTimeColumn: boolean,
): Stamp | null {
  if (cell.length > LONGEST_STAMP) return null
  const text = spellOut(fold(cell), isTimeColumn)
  const clock = CLOCK.exec(text)
  const clockMs = clock && clockMsOf(clock)
  if (clock && clockMs === null) return null
  const rest = clock
    ? `${text.slice(0, clock.index)} ${text.slice(clock.index + clock[0].length)}`
    : text
  const day = calendar.read(rest)
  if (!day && /\d/.test(rest)) return null
  return { day, clockMs, offsetMin: clock && offsetOf(clock.slice(7)) }
}

/** Either cell may hold a day, a time or both. Null when one has digits that are neither. */
export function readStamp(
  calendar: Calendar,
  dateCell: string,
  timeCell: string,
): Stamp | null {
  const date = readCell(calendar, dateCell, false)
  if (!date || timeCell === '' || date.offsetMin !== null) return date
  const time = readCell(calendar, timeCell, true)
  if (!time) return null
  // A zoned time brings its own day, which may not be the local one.
  if (time.day && time.offsetMin !== null) return time
  return { ...(time.clockMs === null ? date : time), day: date.day ?? time.day }
}
