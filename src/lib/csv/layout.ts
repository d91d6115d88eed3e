import { type Unit, unitNamed } from './amounts'
import { DATE_ORDERS } from './calendar'
import { dictionary, fold, squash } from './cells'
import { STATED_ORDERS } from './dateSpellings'
import {
  FALSE_FRIENDS,
  type Habits,
  HEADER_PREFIX,
  HEADER_WORDS,
  KNOWN_HEADERS,
  type Role,
} from './headerWords'
import type { DateOrder } from './types'

const LONGEST_LABEL = 60
/** Puts a loose match behind every listed word. */
const LOOSE_RANK = 1000

const headerWords = dictionary(HEADER_WORDS)

interface Label {
  role: Role
  rank: number
  unit?: Unit
}

export interface Column {
  index: number
  unit?: Unit
}

/** What a header row says about the rows below it. */
export interface Layout extends Habits {
  /** `pounds` stands beside a weight that is, or may be, in stone. */
  columns: Partial<Record<Role | 'pounds', Column>>
  width: number
  timesAreUtc: boolean
  /** The date column's name, squashed. */
  dateWord: string
  dateOrder?: DateOrder
  /** Two columns have an equal claim, as "Weight (Maya)" and "Weight (Tom)" do. */
  hasRivalWeights: boolean
}

export function cellOf(cells: readonly string[], column?: Column): string {
  return column ? (cells[column.index] ?? '') : ''
}

const wordOf = (text: string): string => squash(text).replace(HEADER_PREFIX, '')

/** A listed word, alone or followed by a unit as in `weightinkg`. */
function readWord(word: string): Label | undefined {
  for (let end = word.length; end > 0; end--) {
    const meaning = headerWords(word.slice(0, end))
    if (!meaning) continue
    const unit = unitNamed(word.slice(end).replace(/^(in|en|em)/, ''))
    if (unit || end === word.length) {
      return { role: meaning.key, rank: meaning.rank, unit }
    }
  }
  const unit = unitNamed(word)
  return unit && unit !== 'percent'
    ? { role: 'weight', rank: LOOSE_RANK, unit }
    : undefined
}

export function readLabel(cell: string): Label | undefined {
  if (cell.length > LONGEST_LABEL) return undefined
  const text = fold(cell).replace(/[ _]utc$/, '')
  const exact = readWord(wordOf(text))
  const label = exact ?? readWord(wordOf(text.replace(/[([].*?[)\]]/, '')))
  if (!label) return undefined
  if (!exact) label.rank += LOOSE_RANK
  if (text.includes('%')) label.unit = 'percent'
  return label.role === 'weight' && label.unit === 'percent' ? undefined : label
}

export function layoutOf(cells: readonly string[]): Layout {
  const words = cells.map(wordOf)
  const misleading = FALSE_FRIENDS.filter(({ beside }) =>
    words.some((word) => beside.test(word)),
  )
  const labels = cells
    .flatMap((cell, index) => {
      const label = readLabel(cell)
      const misleads = misleading.some(({ word }) => word.test(wordOf(cell)))
      return label && !misleads ? [{ ...label, index }] : []
    })
    .sort((a, b) => a.rank - b.rank)
  const find = (role: Role, unit: Unit): Column | undefined =>
    labels.find((label) => label.role === role && label.unit === unit)

  const columns: Layout['columns'] = {}
  for (const label of labels) columns[label.role] ??= label
  if (!columns.date) {
    const [date, time] = labels.filter(({ role }) => role === 'time')
    Object.assign(columns, { date, time })
  }
  columns.fat = find('fat', 'percent') ?? columns.fat

  const [stone, pounds] = [find('weight', 'st'), find('weight', 'lb')]
  // Behind a column in kilograms, stone and pounds are a rounded copy.
  if (stone && pounds && columns.weight?.unit !== 'kg') {
    Object.assign(columns, { weight: stone, pounds })
  } else if (columns.weight && !columns.weight.unit) columns.pounds = pounds
  if (columns.weight) columns.kind = undefined
  else if (columns.kind) columns.weight = columns.value

  const habits: Habits | undefined = KNOWN_HEADERS.find((known) =>
    known.words.every((word) => words.includes(word)),
  )
  const saysUtc = [columns.date, columns.time].some((column) =>
    /(utc|gmt)$/.test(cellOf(words, column)),
  )
  const timesAreUtc = saysUtc || habits?.utcWithOffset === true
  const dateWord = cellOf(words, columns.date)
  const [best, next] = labels.filter(({ role }) => role === 'weight')
  const hasRivalWeights =
    !!next && next.rank === best?.rank && next.unit === best.unit
  return {
    ...habits,
    columns,
    width: cells.length,
    timesAreUtc,
    dateWord,
    dateOrder: DATE_ORDERS.find((order) => STATED_ORDERS[order].test(dateWord)),
    hasRivalWeights,
  }
}

export function holdsWeighIns({ columns }: Layout): boolean {
  return columns.date !== undefined && columns.weight !== undefined
}
