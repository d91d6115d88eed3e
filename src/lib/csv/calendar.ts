import { isFuture } from 'date-fns/isFuture'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'

import { DATE_SPELLINGS, MONTH_NAMES, type Spelling } from './dateSpellings'
import type { DateOrder } from './types'

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const

/** A date as a file wrote it: gives its local midnight in an order, or null if there is no such day. */
export type WrittenDay = (order: DateOrder) => Date | null

/** Reads one file's dates, each spelling once, and learns their order as it goes. */
export interface Calendar {
  /** Takes folded text. Null when it is a date in no order. */
  read: (text: string) => WrittenDay | null
  /** The orders that fit every date so far. */
  orders: () => readonly DateOrder[]
}

function monthNamed(word: string): number | undefined {
  const later = ` ${word}`
  const [month, other] = MONTH_NAMES.filter(
    (names) => names.startsWith(word) || names.includes(later),
  )
  return month && !other ? MONTH_NAMES.indexOf(month) + 1 : undefined
}

/** Numbers and month names. Weekdays and words such as "of" fall away. */
function partsOf(text: string): { shape: string; digits: string }[] {
  const parts = (text.match(/\d+|[a-zа-я]{3,}/g) ?? []).flatMap((part) => {
    if (part.length < 3) return [{ shape: 'N', digits: part }]
    if (/^\d/.test(part)) {
      return [{ shape: part.length === 4 ? 'Y' : '?', digits: part }]
    }
    const month = monthNamed(part)
    return month ? [{ shape: 'M', digits: String(month) }] : []
  })
  // "mar" is also Tuesday in French, Spanish and Italian.
  return parts.length > 3 && /^mar\b/.test(text) ? parts.slice(1) : parts
}

/** Through ISO text, which date-fns reads many times faster than a format of ours. */
function dayFrom(numbers: readonly string[], fields: string): Date | null {
  const field = (name: string): string =>
    (numbers[fields.indexOf(name)] ?? '').padStart(2, '0')
  const year = field('y')
  const century = year.length > 2 ? '' : year < '70' ? '20' : '19'
  const day = parseISO(`${century}${year}-${field('m')}-${field('d')}`)
  // Nearly any 30/12/25 could be year first, but for landing in the future.
  const isFarFetched = century && fields === 'ymd' && isFuture(day)
  return isValid(day) && !isFarFetched ? day : null
}

function writtenDay(
  numbers: readonly string[],
  spelling: Spelling,
): WrittenDay {
  const days: Record<string, Date | null> = {}
  return (order) => {
    const fields = typeof spelling === 'string' ? spelling : spelling[order]
    if (!fields) return null
    if (days[fields] === undefined) days[fields] = dayFrom(numbers, fields)
    return days[fields]
  }
}

export function createCalendar(): Calendar {
  const seen = new Map<string, WrittenDay | null>()
  let orders: readonly DateOrder[] = DATE_ORDERS

  function learn(text: string): WrittenDay | null {
    const parts = partsOf(text)
    const spelling = DATE_SPELLINGS[parts.map(({ shape }) => shape).join('')]
    if (!spelling) return null
    const day = writtenDay(
      parts.map(({ digits }) => digits),
      spelling,
    )
    const fitting = orders.filter(day)
    if (fitting.length === 0 && !DATE_ORDERS.some(day)) return null
    orders = fitting
    return day
  }

  return {
    orders: () => orders,
    read(text) {
      if (!seen.has(text)) seen.set(text, learn(text))
      return seen.get(text) ?? null
    },
  }
}
