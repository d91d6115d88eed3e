import { nextQuestion } from '../questions'
import { readSheet } from '../readSheet'
import { resolveSheet } from '../resolveSheet'

/** A file's contents, or `{ question }` while one is open. */
export async function read(content, answers = {}) {
  const bytes = Buffer.from(content)
  const sheet = await readSheet({
    name: 'weight.csv',
    sizeBytes: bytes.length,
    read: async () => bytes,
  })
  const question = nextQuestion(sheet, answers)
  return question ? { question } : resolveSheet(sheet, answers)
}

export const lines = (...each) => each.join('\n')

/** Local, unless the text names a zone. */
export const at = (text) => new Date(text).getTime()

export const figuresOf = ({ rows }) =>
  rows.map((row) => [row.takenAt, row.weightKg, row.reportedFatPct])
