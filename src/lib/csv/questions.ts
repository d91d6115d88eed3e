import { t } from '@/lib/i18n'
import { dayOf } from '@/lib/time/days'
import { formatDay } from '@/lib/time/format'
import { isWithin, LIMITS } from '@/lib/validators'
import { round } from '@/utils/numbers'

import { MASS_UNITS, toKg } from './amounts'
import { DATE_ORDERS } from './calendar'
import { excerpt } from './cells'
import type { WrittenRow } from './readRow'
import type { Sheet } from './readSheet'
import type { Answers, MassUnit, Question } from './types'

/** The unit question shows the median of this many rows, so that a typo does not rule a unit out. */
const SAMPLE_SIZE = 25

function valueIn(row: WrittenRow, unit: MassUnit): number | undefined {
  return row.weights.find((value) =>
    isWithin(toKg(value, unit), LIMITS.weightKg),
  )
}

function askUnit({ rows }: Sheet): Question | null {
  const sample: WrittenRow[] = []
  for (const row of rows) {
    if (row.unit || !MASS_UNITS.some((unit) => valueIn(row, unit))) continue
    if (sample.push(row) === SAMPLE_SIZE) break
  }
  sample.sort((a, b) => (a.weights[0] ?? 0) - (b.weights[0] ?? 0))
  const row = sample[Math.floor((sample.length - 1) / 2)]
  if (!row) return null

  const place = { line: row.line, value: excerpt(row.weightText) }
  return {
    kind: 'unit',
    title: t('csv.ask.unit'),
    detail: t('csv.ask.unitDetail', place),
    choices: MASS_UNITS.flatMap((unit) => {
      const value = valueIn(row, unit)
      if (value === undefined) return []
      const example = t(`csv.amount.${unit}`, { value: round(value, 2) })
      return [{ label: t(`csv.unit.${unit}`), example, answer: { unit } }]
    }),
  }
}

function askDateOrder({ rows, orders }: Sheet): Question | null {
  if (orders.length === 1) return null
  const disagree = orders.length === 0
  const open = disagree ? DATE_ORDERS : orders
  const [first = 'dayFirst'] = open
  const unsettled = rows.filter(({ day }) =>
    open.some((order) => day(order)?.getTime() !== day(first)?.getTime()),
  )
  const row =
    unsettled.find(({ day }) => open.filter(day).length > 1) ?? unsettled[0]
  if (!row) return null

  const place = { line: row.line, value: excerpt(row.dateText) }
  return {
    kind: 'dateOrder',
    title: t('csv.ask.dateOrder'),
    detail: t(disagree ? 'csv.ask.mixedOrders' : 'csv.ask.dateDetail', place),
    choices: open
      .filter((order) => unsettled.some(({ day }) => day(order)))
      .map((dateOrder) => {
        const day = row.day(dateOrder)
        return {
          label: t(`csv.dateOrder.${dateOrder}`),
          example: day
            ? formatDay(dayOf(day.getTime()))
            : t('csv.ask.wouldSkip'),
          answer: { dateOrder },
        }
      }),
  }
}

/** The next thing that neither the file nor the user has settled. */
export function nextQuestion(sheet: Sheet, answers: Answers): Question | null {
  return (
    (answers.unit ? null : askUnit(sheet)) ??
    (answers.dateOrder ? null : askDateOrder(sheet))
  )
}
