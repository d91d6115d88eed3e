import { ShownError } from '@/lib/errors'
import type { PickedFile } from '@/lib/files/types'
import { t } from '@/lib/i18n'
import { createPacer, type OnProgress } from '@/utils/pacer'

import { createCalendar, type WrittenDay } from './calendar'
import { isBlank } from './cells'
import { textOf } from './fileText'
import { findHeader } from './findHeader'
import { cellOf, holdsWeighIns } from './layout'
import type { Line } from './lines'
import { readRow, type WrittenRow } from './readRow'
import { layoutAfter } from './sections'
import { readStamp } from './stamps'
import type { DateOrder, SkippedRow } from './types'

/** A file as far as it can be read without the user's answers. */
export interface Sheet {
  rows: WrittenRow[]
  skipped: SkippedRow[]
  /** The orders that fit every date: none when the dates disagree. */
  orders: readonly DateOrder[]
}

export async function readSheet(
  file: PickedFile,
  onProgress?: OnProgress,
): Promise<Sheet> {
  const table = await findHeader(await textOf(file))
  const calendar = createCalendar()
  const rows: WrittenRow[] = []
  const skipped = new Map<number, string>()
  let { layout } = table
  /** A date on a line of its own, for the times under it. */
  let heading: { day: WrittenDay; line: number } | null = null

  function take(source: Line): void {
    const { line, cells } = source
    const { date, time, weight } = layout.columns
    const stamp = holdsWeighIns(layout)
      ? readStamp(calendar, cellOf(cells, date), cellOf(cells, time))
      : null

    if (heading && stamp && !stamp.day && stamp.clockMs !== null) {
      stamp.day = heading.day
      skipped.delete(heading.line)
    } else {
      // Any other row ends a heading: it may be the next one, misspelt.
      const isAlone = stamp?.clockMs === null && isBlank(cellOf(cells, weight))
      heading = stamp?.day && isAlone ? { day: stamp.day, line } : null
    }

    const next = stamp?.day ? null : layoutAfter(cells, layout)
    if (next) layout = next
    if (next || !holdsWeighIns(layout)) return
    const row = readRow(source, layout, stamp)
    if (typeof row === 'string') skipped.set(line, row)
    else rows.push(row)
  }

  const pause = createPacer()
  for (const source of table.lines) {
    if (source.runsOn) {
      throw new ShownError(t('csv.refused.openQuote', { line: source.line }))
    }
    if (!source.cells.every(isBlank)) take(source)
    const paused = pause()
    if (!paused) continue
    onProgress?.(source.fraction)
    await paused
  }
  const orders = calendar.orders()
  const stated = orders.filter((order) => order === table.layout.dateOrder)
  return {
    rows,
    skipped: Array.from(skipped, ([line, reason]) => ({ line, reason })),
    orders: stated.length > 0 ? stated : orders,
  }
}
