import { z } from 'zod'

import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import { DAY_MS, MINUTE_MS, utcOffsetAt } from '@/lib/time/days'
import { instantSchema, isWithin, LIMITS } from '@/lib/validators'
import { round } from '@/utils/numbers'
import type { OnProgress } from '@/utils/pacer'

import { toKg } from './amounts'
import { excerpt, isBlank } from './cells'
import { forEachPaced } from './paced'
import { createRoll } from './people'
import type { WrittenRow } from './readRow'
import type { Sheet } from './readSheet'
import type {
  Answers,
  FileContents,
  FileRow,
  MassUnit,
  SkippedRow,
} from './types'

const MOST_PEOPLE = 100
const WIDEST_OFFSET_MIN = 14 * 60
const LOOKS_LIKE_POUNDS = /[.,]1[1-3]/
const CANNOT_BE_POUNDS = /[.,](1[4-9]|[2-9][1-9]|\d{3})/

const entrySchema = z.object({
  takenAt: instantSchema,
  utcOffsetMin: z.number().min(-WIDEST_OFFSET_MIN).max(WIDEST_OFFSET_MIN),
  weightKg: z.number(),
})

export const byLine = (a: SkippedRow, b: SkippedRow): number => a.line - b.line

function instantOf(day: Date, { clockMs, offsetMin }: WrittenRow): number {
  const year = day.getFullYear()
  const month = day.getMonth()
  const date = day.getDate()
  if (clockMs !== null && offsetMin !== null) {
    return Date.UTC(year, month, date) + clockMs - offsetMin * MINUTE_MS
  }
  const local = new Date(
    year,
    month,
    date,
    0,
    0,
    0,
    clockMs ?? DAY_MS / 2,
  ).getTime()
  // A day with no time stands at noon, unless its noon is still to come.
  return clockMs === null && local > Date.now() ? day.getTime() : local
}

/** The percentage, null if it was not measured, or the reason why it is left out. */
function fatPctOf(
  { fat, fatText }: WrittenRow,
  weightKg: number,
  unit: MassUnit,
): number | null | string {
  const leftOut = (why: 'unclear' | 'impossible'): string =>
    t(`csv.withoutFat.${why}`, { value: excerpt(fatText) })
  if (fat === 'unclear') return leftOut('unclear')
  if (!fat) return isBlank(fatText) ? null : leftOut('impossible')
  for (const value of fat.values) {
    // Nobody has under 1 % of fat, so 0.239 is how a spreadsheet stores 23.9 %.
    const pct =
      fat.unit === 'percent'
        ? value * (value < 1 ? 100 : 1)
        : (100 * toKg(value, fat.unit ?? unit)) / weightKg
    if (isWithin(pct, LIMITS.bodyFatPct)) return round(pct, 2)
  }
  return fat.values.some((value) => value > 0) ? leftOut('impossible') : null
}

function outOfRange(row: WrittenRow, unit: MassUnit): string {
  const tenthsPerKg = 10_000 / toKg(1000, unit)
  const amount = (tenths: number): string =>
    t(`csv.amount.${unit}`, { value: tenths / 10 })
  return t('csv.skipped.weightOutOfRange', {
    value: excerpt(row.weightText),
    min: amount(Math.ceil(LIMITS.weightKg.min * tenthsPerKg)),
    max: amount(Math.floor(LIMITS.weightKg.max * tenthsPerKg)),
  })
}

/** When and how heavy, or the reason why the row is skipped. */
function entryOf(
  row: WrittenRow,
  day: Date | null,
  unit: MassUnit,
): z.infer<typeof entrySchema> | string {
  // `Date` would read the year 26 as 1926.
  const takenAt = day && day.getFullYear() > 1900 ? instantOf(day, row) : NaN
  if (takenAt > Date.now()) {
    return t('csv.skipped.future', { value: excerpt(row.dateText) })
  }
  const { data, error } = entrySchema.safeParse({
    takenAt,
    utcOffsetMin: row.homeOffsetMin ?? utcOffsetAt(takenAt),
    weightKg: row.weights
      .map((value) => toKg(value, unit))
      .find((kg) => isWithin(kg, LIMITS.weightKg)),
  })
  if (data) return data
  return error.issues[0]?.path[0] === 'weightKg'
    ? outOfRange(row, unit)
    : t('csv.skipped.badDate', { value: excerpt(row.dateText) })
}

/** People type 11.9, 11.10 … 11.13, 12.0 for stone and pounds. True decimals would not keep to those. */
function refuseDottedStone({ rows }: Sheet, answers: Answers): void {
  const inStone = rows.filter((row) => (row.unit ?? answers.unit) === 'st')
  const written = (pattern: RegExp): WrittenRow | undefined =>
    inStone.find((row) => pattern.test(row.weightText))
  if (written(CANNOT_BE_POUNDS)) return
  const row = inStone.length > 2 && written(LOOKS_LIKE_POUNDS)
  if (!row) return
  const place = { line: row.line, value: excerpt(row.weightText) }
  throw new ShownError(t('csv.refused.dottedStone', place))
}

/** A sheet's weigh-ins, once `nextQuestion` has nothing left to ask. */
export async function resolveSheet(
  sheet: Sheet,
  answers: Answers,
  onProgress?: OnProgress,
): Promise<FileContents> {
  refuseDottedStone(sheet, answers)
  // With no question open, a missing answer is one that makes no difference.
  const asked = sheet.orders.length === 1 ? undefined : answers.dateOrder
  const order = asked ?? sheet.orders[0] ?? 'dayFirst'
  const rows: FileRow[] = []
  const skipped = [...sheet.skipped]
  const withoutFat: SkippedRow[] = []
  const roll = createRoll()

  function resolve(row: WrittenRow): void {
    const { line } = row
    const unit = row.unit ?? answers.unit ?? 'kg'
    const entry = entryOf(row, row.day(order), unit)
    if (typeof entry === 'string') {
      skipped.push({ line, reason: entry })
      return
    }
    const { takenAt, utcOffsetMin, weightKg } = entry
    const fat = fatPctOf(row, weightKg, unit)
    if (typeof fat === 'string') withoutFat.push({ line, reason: fat })
    rows.push({
      line,
      takenAt,
      utcOffsetMin,
      hasTime: row.clockMs !== null,
      weightKg,
      reportedFatPct: typeof fat === 'string' ? null : fat,
      person: roll.count(row, entry),
    })
  }

  await forEachPaced(sheet.rows, resolve, onProgress)
  const [first] = skipped.sort(byLine)
  if (rows.length === 0) {
    throw new ShownError(
      first
        ? t('csv.refused.allSkipped', { ...first })
        : t('csv.refused.noRows'),
    )
  }
  const people = roll.people()
  if (people.length > MOST_PEOPLE) {
    throw new ShownError(t('csv.refused.tooManyPeople', { max: MOST_PEOPLE }))
  }
  return { rows, skipped, withoutFat, people }
}
