import { z } from 'zod'

import { t } from '@/lib/i18n'
import {
  type Day,
  dayOf,
  localDate,
  timeOf,
  today,
  utcOffsetAt,
} from '@/lib/time/days'
import type { Moment } from '@/lib/time/format'

export interface MomentText {
  day: Day
  time: string
}

export function daySchema(): z.ZodType<Day, string> {
  return z.iso.date({ error: t('forms.dateRequired'), abort: true })
}

export function momentText({ at, utcOffsetMin }: Moment): MomentText {
  return { day: dayOf(at, utcOffsetMin), time: timeOf(at, utcOffsetMin) }
}

/** Left as it was shown, `original` keeps its seconds and the zone that it was taken in. */
export function momentSchema(
  original: Moment,
  birthDate: Day,
): z.ZodType<Moment, MomentText> {
  const shown = momentText(original)

  function problemWith({ day, time }: MomentText): string | undefined {
    if (!daySchema().safeParse(day).success) return t('forms.dateRequired')
    if (day > today()) return t('forms.futureDate')
    if (day < birthDate) return t('forms.beforeBirth')
    if (time === '') return t('forms.timeRequired')
    if (localDate(day, time) > new Date()) return t('forms.futureTime')
    return undefined
  }

  return z
    .object({ day: z.string(), time: z.string() })
    .transform((text, context) => {
      if (text.day === shown.day && text.time === shown.time) return original
      const problem = problemWith(text)
      if (problem) context.addIssue(problem)
      const at = localDate(text.day, text.time).getTime()
      return { at, utcOffsetMin: utcOffsetAt(at) }
    })
}
