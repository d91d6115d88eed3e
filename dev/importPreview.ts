import { readFile, stat } from 'node:fs/promises'
import { basename } from 'node:path'
import { parseArgs } from 'node:util'

import { z } from 'zod'

import { MASS_UNITS } from '@/lib/csv/amounts'
import { DATE_ORDERS } from '@/lib/csv/calendar'
import { nextQuestion } from '@/lib/csv/questions'
import { readSheet } from '@/lib/csv/readSheet'
import { resolveSheet } from '@/lib/csv/resolveSheet'
import type { Question } from '@/lib/csv/types'

const FLAGS = { unit: '--unit', dateOrder: '--date-order' }
const USAGE = `Usage: npm run -s import:preview -- FILE [--unit ${MASS_UNITS.join('|')}] [--date-order ${DATE_ORDERS.join('|')}]`

const answersSchema = z.object({
  unit: z.enum(MASS_UNITS).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
})

function wordsOf({ kind, title, detail, choices }: Question): string {
  const options = choices.map(
    ({ answer, label, example }) =>
      `  ${FLAGS[kind]} ${answer[kind]}  ${label}: ${example}`,
  )
  return [`${title} ${detail}`, ...options].join('\n')
}

async function preview(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, 'date-order': { type: 'string' } },
  })
  const [path, extra] = positionals
  const { data: answers } = answersSchema.safeParse({
    unit: values.unit,
    dateOrder: values['date-order'],
  })
  if (!path || extra || !answers) throw new Error(USAGE)

  const sheet = await readSheet({
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    read: () => readFile(path),
  })
  const question = nextQuestion(sheet, answers)
  if (question) throw new Error(wordsOf(question))

  const { rows, skipped, withoutFat } = await resolveSheet(sheet, answers)
  return JSON.stringify({
    rows: rows.map((row) => ({
      takenAt: new Date(row.takenAt),
      weightKg: row.weightKg,
      bodyFatPct: row.reportedFatPct,
    })),
    skipped,
    ...(withoutFat.length > 0 && { withoutFat }),
  })
}

preview().then(console.log, (error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
