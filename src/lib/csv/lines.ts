import Papa from 'papaparse'

const CHUNK_LENGTH = 32_768

export interface Line {
  /** Where the row starts, counted as a text editor would. */
  line: number
  cells: string[]
  /** A stray quotation mark has pulled the following lines into this row. */
  runsOn: boolean
  /** How much of the text has been read, from 0 to 1. */
  fraction: number
}

/** Evens out mixed line ends, and a space typed before an opening quotation mark. */
function tidy(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\ufeff]/g, '')
    .replace(/([,;\t]) +"(?!")/g, '$1"')
}

function countLineEnds(text: string, from: number, to: number): number {
  let count = 0
  let at = text.indexOf('\n', from)
  for (; at >= 0 && at < to; at = text.indexOf('\n', at + 1)) count++
  return count
}

/** Just past the first line end after a chunk's worth of text, if there is one in reach. */
function chunkEnd(text: string, start: number): number {
  const from = start + CHUNK_LENGTH
  const lineEnd = /\r\n?|\n/.exec(text.slice(from, from + CHUNK_LENGTH))
  return lineEnd
    ? from + lineEnd.index + lineEnd[0].length
    : Math.min(text.length, from + CHUNK_LENGTH)
}

/** A spreadsheet that expected another delimiter saves a whole row as one quoted cell. */
function unwrap(cells: string[], delimiter: string): string[] {
  const only = cells.length === 1 ? cells[0] : undefined
  if (!only?.includes('"')) return cells
  const { data } = Papa.parse<string[]>(only, { delimiter })
  return (data.length === 1 && data[0]) || cells
}

/** The rows of a text, parsed a chunk at a time so that the caller can pause between them. */
export function* linesOf(text: string, delimiter: string): Generator<Line> {
  let line = 1
  let unfinished = ''
  for (let start = 0; start < text.length;) {
    const end = chunkEnd(text, start)
    const chunk = unfinished + tidy(text.slice(start, end))
    const rows: Papa.ParseStepResult<string[]>[] = []
    Papa.parse<string[]>(chunk, {
      delimiter,
      newline: '\n',
      step: (row) => rows.push(row),
    })
    // The last row may go on in the next chunk, unless it has already filled one.
    if (end < text.length && unfinished.length < CHUNK_LENGTH) rows.pop()

    let cursor = 0
    for (const { data: cells, errors, meta } of rows) {
      const runsOn =
        errors.length > 0 && cells.some((cell) => cell.trim().includes('\n'))
      const fraction = end / text.length
      yield { line, cells: unwrap(cells, delimiter), runsOn, fraction }
      line += countLineEnds(chunk, cursor, meta.cursor)
      cursor = meta.cursor
    }
    unfinished = chunk.slice(cursor)
    start = end
  }
}
