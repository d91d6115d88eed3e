import Papa from 'papaparse'

import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import type { Table } from '@/lib/storage/table'
import { MINUTE_MS } from '@/lib/time/days'
import {
  COMPUTED_METRICS,
  type Measurement,
  type Profile,
} from '@/lib/validators'
import type { OnProgress } from '@/utils/pacer'

import { FORMULA, namesInFile } from './names'
import { forEachPaced } from './paced'

/** Tells Excel that the text is UTF-8. */
const BOM = '\ufeff'
const LINE_END = '\r\n'

const twoDigits = (value: number): string =>
  String(Math.floor(value)).padStart(2, '0')

/** ISO 8601 on the clock where the weigh-in was taken. */
function isoTime({ takenAt, utcOffsetMin }: Measurement): string {
  const offset = Math.round(utcOffsetMin)
  const iso = new Date(takenAt + offset * MINUTE_MS).toISOString()
  const clock = iso.slice(0, takenAt % 1000 === 0 ? 19 : 23)
  const size = Math.abs(offset)
  return `${clock}${offset < 0 ? '-' : '+'}${twoDigits(size / 60)}:${twoDigits(size % 60)}`
}

function textCells(cells: string[]): string {
  return Papa.unparse([cells], {
    escapeFormulae: FORMULA,
    // A spreadsheet may be set to split on these too.
    quotes: (cell: string) => /[;\t]/.test(cell),
  })
}

/** Every profile's weigh-ins, oldest first. */
export async function writeCsv(
  profiles: readonly Profile[],
  measurements: Table<Measurement>,
  onProgress: OnProgress,
): Promise<string> {
  const lines = [
    textCells(['date', 'profile', 'weight_kg', ...COMPUTED_METRICS]),
  ]
  let done = 0
  await forEachPaced(namesInFile(profiles), async ({ profile, name }) => {
    // The name is a row's only free text, so it is escaped once and not per row.
    const nameCell = textCells([name])
    await forEachPaced(await measurements.load(profile.id), (each) => {
      const metrics = COMPUTED_METRICS.map((key) => each.metrics[key])
      lines.push([isoTime(each), nameCell, each.weightKg, ...metrics].join(','))
    })
    onProgress(++done / profiles.length)
  })
  if (lines.length === 1) throw new ShownError(t('csv.nothingToExport'))
  return BOM + lines.join(LINE_END) + LINE_END
}
