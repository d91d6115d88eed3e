import { format } from 'date-fns/format'

import { t } from '@/lib/i18n'
import type { en } from '@/locales/en'

import { type Day, dayOf, daysBetween, localDate, timeOf } from './days'

type Pattern = keyof typeof en.dates.patterns

/** An instant with the offset of the clock that it was read from. */
export interface Moment {
  at: number
  utcOffsetMin: number
}

export function formatDay(day: Day, pattern: Pattern = 'full'): string {
  return format(localDate(day), t(`dates.patterns.${pattern}`))
}

/** Leaves the year out when it is this one. */
export function formatNearDay(
  day: Day,
  today: Day,
  pattern: Pattern = 'short',
): string {
  return formatDay(
    day,
    day.slice(0, 4) === today.slice(0, 4) ? pattern : 'full',
  )
}

/** "Today", "Yesterday" or the date. */
export function nameDay(day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today)
  if (daysAgo === 0) return t('dates.today')
  if (daysAgo === 1) return t('dates.yesterday')
  return formatNearDay(day, today, 'weekday')
}

export function nameMoment(
  instant: number,
  utcOffsetMin: number,
  today: Day,
): string {
  return t('dates.dayAndTime', {
    day: nameDay(dayOf(instant, utcOffsetMin), today),
    time: timeOf(instant, utcOffsetMin),
  })
}

/** "−0.4 kg since yesterday". */
export function changeSince(change: string, day: Day, today: Day): string {
  const daysAgo = daysBetween(day, today)
  if (daysAgo === 0) return t('dates.sinceToday', { change })
  if (daysAgo === 1) return t('dates.sinceYesterday', { change })
  return t('dates.since', { change, day: formatNearDay(day, today) })
}
