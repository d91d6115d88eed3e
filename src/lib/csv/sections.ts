import { readAmount, type Unit, unitNamed } from './amounts'
import { isBlank } from './cells'
import {
  cellOf,
  type Column,
  holdsWeighIns,
  type Layout,
  layoutOf,
  readLabel,
} from './layout'

const isFilled = (cell: string): boolean => !isBlank(cell)
const isWords = (cell: string): boolean => isFilled(cell) && !/\d/.test(cell)

/** A header decides the fate of every row below it, so a note in or beside the table must not pass for one. */
function nextHeader(cells: readonly string[], layout: Layout): Layout | null {
  const next = layoutOf(cells)
  const { date, weight } = layout.columns
  const isBeside =
    holdsWeighIns(layout) &&
    [{ index: 0 }, date, weight].every((at) => isBlank(cellOf(cells, at)))
  if (!next.columns.date || isBeside) return null
  // "Date,10k steps" heads a section like this one; "Start date,1 Mar" does not.
  const isName = next.dateWord === layout.dateWord ? isFilled : isWords
  const isNote =
    cells.filter(isName).length < 2 || cells.some((cell) => readAmount(cell))
  return holdsWeighIns(next) || !isNote ? next : null
}

/** A row of units completes the header above it. */
function withUnits(cells: readonly string[], layout: Layout): Layout | null {
  const unitUnder = (column?: Column): Unit | undefined =>
    unitNamed(cellOf(cells, column).replace(/[()[\]]/g, ''))
  const { weight, fat, fatMass } = layout.columns
  const named = [weight, fat, fatMass].filter(unitUnder)
  for (const column of named) if (column) column.unit ??= unitUnder(column)
  // One merged "Weight" may stand over both "st" and "lb".
  const beside = weight?.unit === 'st' ? { index: weight.index + 1 } : undefined
  if (unitUnder(beside) === 'lb') layout.columns.pounds = beside
  return named.length > 0 ? layout : null
}

function isTitle(cells: readonly string[]): boolean {
  const filled = cells.filter(isFilled)
  return filled.length <= 1 && filled.every(isWords)
}

/** The layout below a row that is not data (another header, units, a title), or null if it is data. */
export function layoutAfter(
  cells: readonly string[],
  layout: Layout,
): Layout | null {
  const hasFigures = cells.some((cell) => /^\W*\d/.test(cell))
  if (hasFigures && !readLabel(cellOf(cells, layout.columns.date))) return null
  return (
    nextHeader(cells, layout) ??
    withUnits(cells, layout) ??
    (isTitle(cells) ? layout : null)
  )
}
