import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import { createPacer } from '@/utils/pacer'

import { type Unit, unitNamed } from './amounts'
import { excerpt, fold } from './cells'
import { holdsWeighIns, type Layout, layoutOf } from './layout'
import { type Line, linesOf } from './lines'

const DELIMITERS = [',', ';', '\t', '|']
const SEARCHED_ROWS = 200
const MOST_COLUMNS = 500
const UNIT_LINE = /^\W*(?:weight )?units?[\s:=,;]+([^,;]+)/

interface Table {
  layout: Layout
  /** The rows below the header. */
  lines: Iterable<Line>
}

/** The first row that names a date and a weight, with whichever delimiter makes it do so. */
export async function findHeader(text: string): Promise<Table> {
  const firstLine = /[^\s,;"].{0,80}/.exec(text)?.[0]
  if (!firstLine) throw new ShownError(t('csv.refused.empty'))

  const pause = createPacer()
  const readings = DELIMITERS.map((delimiter) => linesOf(text, delimiter))
  let statedUnit: Unit | undefined
  let weightLine: number | undefined

  for (let row = 0; row < SEARCHED_ROWS; row++) {
    for (const lines of readings) {
      const next = lines.next()
      if (next.done || next.value.cells.length > MOST_COLUMNS) continue
      const { cells, line } = next.value
      const layout = layoutOf(cells)
      const { weight } = layout.columns
      if (weight && holdsWeighIns(layout)) {
        if (layout.hasRivalWeights) {
          throw new ShownError(t('csv.refused.rivalWeights', { line }))
        }
        weight.unit ??= statedUnit
        return { layout, lines }
      }
      const unitText = UNIT_LINE.exec(fold(cells.join(' ')))?.[1]
      if (unitText) statedUnit ??= unitNamed(unitText)
      else if (weight) weightLine ??= line
      await pause()
    }
  }
  throw new ShownError(
    weightLine
      ? t('csv.refused.noDateColumn', { line: weightLine })
      : t('csv.refused.noWeightColumn', { start: excerpt(firstLine) }),
  )
}
