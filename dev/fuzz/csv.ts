import assert from 'node:assert/strict'

import { format } from 'date-fns/format'
import fc from 'fast-check'
import Papa from 'papaparse'

import { nextQuestion } from '@/lib/csv/questions'
import { readSheet } from '@/lib/csv/readSheet'
import { resolveSheet } from '@/lib/csv/resolveSheet'
import type { Answers, FileContents } from '@/lib/csv/types'
import { ShownError } from '@/lib/errors'
import { KG_PER_LB, LB_PER_STONE } from '@/lib/units/convert'
import { isWithin, LIMITS } from '@/lib/validators'

const DAYS = [
  { pattern: 'yyyy-MM-dd' },
  { pattern: 'yyyy.M.d' },
  { pattern: 'EEE, d MMM yyyy' },
  { pattern: 'MMMM do, yyyy' },
  { pattern: 'dd-MMM-yy' },
  { pattern: 'dd/MM/yyyy', dateOrder: 'dayFirst' },
  { pattern: 'd.M.yy', dateOrder: 'dayFirst' },
  { pattern: 'M/d/yyyy', dateOrder: 'monthFirst' },
  { pattern: 'MM-dd-yy', dateOrder: 'monthFirst' },
  { pattern: 'yy/MM/dd', dateOrder: 'yearFirst' },
] as const
const CLOCKS = [
  'HH:mm:ss',
  'H:mm',
  'h:mm a',
  'hh:mm:ss aaaa',
  'HH:mm:ss.SSSxxx',
]
const WEIGHTS = {
  kg: (kg: number) => kg.toFixed(3),
  lb: (kg: number) => (kg / KG_PER_LB).toFixed(1),
  g: (kg: number) => (kg * 1000).toFixed(0),
  jin: (kg: number) => (kg * 2).toFixed(2),
  st: (kg: number) =>
    `${Math.floor(kg / KG_PER_LB / LB_PER_STONE)} st ${((kg / KG_PER_LB) % LB_PER_STONE).toFixed(1)}`,
}
// prettier-ignore
const SPLINTERS = ['"', ',', ';', '\t', '\n', '\r', '\0', '\ufeff', '-', '+99', ':', '/', '.', '0', '9999', 'e999', '%', ' pm', 'Z', 'st', 'Date', 'Weight', '__proto__', '{{value}}']

const weighIns = fc.array(
  fc.record({
    day: fc.nat(9000),
    // From 04:00, clear of the hours that a change of clocks drops or repeats.
    minute: fc.integer({ min: 240, max: 1439 }),
    weightKg: fc.integer({ min: 600, max: 24_900 }).map((n) => n / 100),
    fatPct: fc.option(fc.integer({ min: 20, max: 750 }).map((n) => n / 10)),
  }),
  { minLength: 1, maxLength: 8 },
)

const styles = fc.record({
  day: fc.constantFrom<{ pattern: string } & Answers>(...DAYS),
  clock: fc.constantFrom(...CLOCKS),
  clockPlace: fc.constantFrom('after', 'before', 'apart'),
  unit: fc.constantFrom('kg', 'lb', 'g', 'jin', 'st'),
  unitPlace: fc.constantFrom('header', 'cells', 'nowhere'),
  decimalMark: fc.constantFrom('.', ','),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  top: fc.constantFrom('', '\ufeff', 'My weight, 2024\n\n', 'sep=;\n'),
  blank: fc.constantFrom('', '--', 'null', '0'),
  quotes: fc.boolean(),
  upperCase: fc.boolean(),
  reversed: fc.boolean(),
})

const damages = fc.array(
  fc.record({
    at: fc.nat(),
    cut: fc.nat(4),
    insert: fc.oneof(
      fc.constantFrom(...SPLINTERS),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
  }),
  { minLength: 1, maxLength: 6 },
)

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never
type WeighIn = ValueOf<typeof weighIns>[number]

const dateOf = ({ day, minute }: WeighIn): Date =>
  new Date(2000, 0, 1 + day, 0, minute)

function write(history: WeighIn[], style: ValueOf<typeof styles>): string {
  const { unit, unitPlace, clockPlace } = style
  const suffix = unitPlace === 'cells' ? ` ${unit === 'st' ? 'lb' : unit}` : ''
  const header = [
    'Date',
    'Time',
    unitPlace === 'header' ? `Weight (${unit})` : 'Weight',
    'Body fat',
  ]
  const rows = history.map((weighIn) => {
    const day = format(dateOf(weighIn), style.day.pattern)
    const clock = format(dateOf(weighIn), style.clock)
    const moment = {
      after: [`${day} ${clock}`, ''],
      before: [`${clock} ${day}`, ''],
      apart: [day, clock],
    }[clockPlace]
    const figures = [
      WEIGHTS[unit](weighIn.weightKg) + suffix,
      String(weighIn.fatPct ?? style.blank),
    ]
    return [
      ...moment,
      ...figures.map((text) => text.replace('.', style.decimalMark)),
    ]
  })
  const table = [header, ...rows].map((row) =>
    style.reversed ? row.reverse() : row,
  )
  const { delimiter, newline, quotes } = style
  const text = style.top + Papa.unparse(table, { delimiter, newline, quotes })
  return style.upperCase ? text.toUpperCase() : text
}

/** Answers as a user would: only what is asked, with the true choice if it is offered. */
async function read(text: string, truth: Answers): Promise<FileContents> {
  const bytes = Buffer.from(text)
  const sheet = await readSheet({
    name: 'fuzz.csv',
    sizeBytes: bytes.length,
    read: async () => bytes,
  })
  const answers: Answers = {}
  for (let open; (open = nextQuestion(sheet, answers));) {
    const { kind, choices } = open
    const choice =
      choices.find(({ answer }) => answer[kind] === truth[kind]) ?? choices[0]
    assert(choice, 'a question has no choices')
    Object.assign(answers, choice.answer)
  }
  return resolveSheet(sheet, answers)
}

function assertSound({ rows, skipped }: FileContents): void {
  for (const row of rows) {
    assert(row.takenAt <= Date.now() && Number.isFinite(row.utcOffsetMin))
    assert(isWithin(row.weightKg, LIMITS.weightKg))
    assert(
      row.reportedFatPct === null ||
        isWithin(row.reportedFatPct, LIMITS.bodyFatPct),
    )
  }
  const lines = [...rows, ...skipped].map(({ line }) => line)
  assert.equal(new Set(lines).size, lines.length)
}

/** Any spelling of a history reads back as it was. Damaged, it gives valid rows or a message. */
export const property = fc.asyncProperty(
  weighIns,
  styles,
  damages,
  async (history, style, damage) => {
    const text = write(history, style)
    const truth = { unit: style.unit, dateOrder: style.day.dateOrder }
    const { rows, skipped } = await read(text, truth)
    assert.deepEqual(skipped, [])
    assert.equal(rows.length, history.length)
    history.forEach((weighIn, index) => {
      const row = rows[index]
      assert.equal(row?.takenAt, dateOf(weighIn).getTime())
      assert(Math.abs(row.weightKg - weighIn.weightKg) < 0.025)
      assert.equal(row.reportedFatPct, weighIn.fatPct)
    })

    const damaged = damage.reduce((whole, { at, cut, insert }) => {
      const index = at % whole.length
      return whole.slice(0, index) + insert + whole.slice(index + cut)
    }, text)
    await read(damaged, truth).then(assertSound, (error: unknown) => {
      if (!(error instanceof ShownError)) throw error
    })
  },
)
