import { t } from '@/lib/i18n'
import { LB_PER_STONE } from '@/lib/units/convert'

import { type Amount, readAmount, unitNamed } from './amounts'
import type { WrittenDay } from './calendar'
import { excerpt, isBlank, isYes } from './cells'
import { cellOf, type Column, type Layout, readLabel } from './layout'
import type { Line } from './lines'
import { readOffset, type Stamp } from './stamps'
import type { MassUnit } from './types'

/** A row as far as it can be read without the user's answers. */
export interface WrittenRow extends Stamp {
  line: number
  day: WrittenDay
  dateText: string
  /** The offset where the weigh-in was taken, if the file tells. */
  homeOffsetMin: number | null
  weights: number[]
  unit: MassUnit | undefined
  weightText: string
  /** With no unit, a mass in the weight's. */
  fat: Amount | 'unclear' | null
  fatText: string
  nameText: string
  heightCm: number | null
}

/** An unquoted decimal comma, or a comma in a note, pushes values into the wrong columns. */
function isShifted(cells: readonly string[], layout: Layout): boolean {
  if (cells.length <= layout.width) return false
  if (cells.slice(layout.width).some((cell) => readAmount(cell))) return true
  const { weight, fat, fatMass } = layout.columns
  const last = Math.max(weight?.index ?? 0, (fat ?? fatMass)?.index ?? 0)
  return cells.some(
    (cell, index) =>
      index <= last &&
      /^\s*\d+$/.test(cell) &&
      /^\d+[^\d.]*$/.test(cells[index + 1] ?? ''),
  )
}

/** Pounds beside stone are either the remainder or the whole weight again. */
function weightTextOf(cells: readonly string[], { columns }: Layout): string {
  const weight = cellOf(cells, columns.weight)
  if (!columns.pounds) return weight
  if ((columns.weight?.unit ?? readAmount(weight)?.unit) !== 'st') return weight
  const pounds = cellOf(cells, columns.pounds)
  if (isBlank(pounds)) return weight
  const value = readAmount(pounds)?.values[0] ?? 0
  if (value > LB_PER_STONE) return `${value} lb`
  return `${readAmount(weight)?.values[0] ?? weight} st ${pounds.trim()}`
}

function fatOf(
  text: string,
  column: Column | undefined,
  layout: Layout,
): WrittenRow['fat'] {
  const fat = readAmount(text, column?.unit)
  if (!fat || fat.unit || column === layout.columns.fatMass) return fat
  const isUnclear = layout.fatIsUnclear && fat.values.some((value) => value > 1)
  return isUnclear ? 'unclear' : { values: fat.values, unit: 'percent' }
}

function homeOffsetOf(
  cells: readonly string[],
  layout: Layout,
  { offsetMin }: Stamp,
): number | null {
  if (layout.utcWithOffset)
    return readOffset(cellOf(cells, layout.columns.offset))
  // Apps write UTC wherever the user was, so it says nothing about the local day.
  return offsetMin === 0 && !layout.trueOffsets ? null : offsetMin
}

/** The row, or the reason why it is skipped. */
export function readRow(
  { line, cells }: Line,
  layout: Layout,
  stamp: Stamp | null,
): WrittenRow | string {
  const { columns } = layout
  if (isShifted(cells, layout)) return t('csv.skipped.shifted')
  if (isYes(cellOf(cells, columns.deleted))) return t('csv.skipped.deleted')
  const kind = cellOf(cells, columns.kind)
  const kindLabel = columns.kind && readLabel(kind)
  if (columns.kind && kindLabel?.role !== 'weight') {
    return t('csv.skipped.otherKind', { value: excerpt(kind) })
  }

  const dateText = `${cellOf(cells, columns.date)} ${cellOf(cells, columns.time)}`
  if (!stamp?.day) {
    return isBlank(dateText)
      ? t('csv.skipped.noDate')
      : t('csv.skipped.badDate', { value: excerpt(dateText) })
  }

  const weightText = weightTextOf(cells, layout)
  const weight = readAmount(
    weightText,
    unitNamed(cellOf(cells, columns.unit)) ??
      kindLabel?.unit ??
      columns.weight?.unit ??
      layout.unit,
  )
  if (!weight || weight.unit === 'percent') {
    return isBlank(weightText)
      ? t('csv.skipped.noWeight')
      : t('csv.skipped.badWeight', { value: excerpt(weightText) })
  }

  const fatColumn = isBlank(cellOf(cells, columns.fat))
    ? columns.fatMass
    : columns.fat
  const fatText = cellOf(cells, fatColumn)
  const height = layout.peopleByHeight
    ? readAmount(cellOf(cells, columns.height))
    : null
  return {
    line,
    day: stamp.day,
    clockMs: stamp.clockMs,
    offsetMin: stamp.offsetMin ?? (layout.timesAreUtc ? 0 : null),
    homeOffsetMin: homeOffsetOf(cells, layout, stamp),
    dateText,
    weights: weight.values,
    unit: weight.unit,
    weightText,
    fat: fatOf(fatText, fatColumn, layout),
    fatText,
    nameText: cellOf(cells, columns.person),
    heightCm: height?.values[0] || null,
  }
}
