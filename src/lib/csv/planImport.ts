import { t } from '@/lib/i18n'
import type { Table } from '@/lib/storage/table'
import { dayOf } from '@/lib/time/days'
import { thin } from '@/lib/trends/thin'
import type { Measurement } from '@/lib/validators'
import { sum } from '@/utils/numbers'
import type { OnProgress } from '@/utils/pacer'

import { recogniser } from './duplicates'
import { forEachPaced } from './paced'
import { byLine } from './resolveSheet'
import type { FileContents, FileRow, ImportPreview, Owners } from './types'

const CHART_POINTS = 120

/** One profile's share of a file. */
interface Share {
  profileId: string
  /** The history that the rows were checked against. */
  stored: readonly Measurement[]
  /** The rows that it lacks, oldest first. */
  rows: FileRow[]
}

export interface ImportPlan {
  shares: Share[]
  preview: ImportPreview
}

function seriesOf({ profileId, rows }: Share): ImportPreview['series'][number] {
  const points = thin(rows, CHART_POINTS, (row) => row.weightKg).map(
    ({ takenAt, weightKg }) => ({ takenAt, weightKg }),
  )
  return { profileId, count: rows.length, points }
}

function spanOf(shares: readonly Share[]): ImportPreview['span'] {
  const days = shares
    .flatMap(({ rows }) => [...rows.slice(0, 1), ...rows.slice(-1)])
    .map((row) => dayOf(row.takenAt, row.utcOffsetMin))
    .sort()
  const [from, to] = [days[0], days.at(-1)]
  return from && to ? { from, to } : null
}

/** Without a time, two equal rows may well be two weigh-ins on one day. */
function repeats(row: FileRow, earlier: FileRow): boolean {
  return (
    row.hasTime &&
    row.takenAt === earlier.takenAt &&
    row.weightKg === earlier.weightKg &&
    row.reportedFatPct === earlier.reportedFatPct
  )
}

/** Works out what an import would add, and changes nothing. */
export async function planImport(
  contents: FileContents,
  owners: Owners,
  measurements: Table<Measurement>,
  onProgress: OnProgress,
): Promise<ImportPlan> {
  const offered = new Map<string, FileRow[]>()
  let leftOut = 0
  await forEachPaced(contents.rows, (row) => {
    const owner = owners[row.person]
    if (!owner) leftOut++
    else if (!offered.get(owner)?.push(row)) offered.set(owner, [row])
  })

  const shares: Share[] = []
  const skipped = [...contents.skipped]
  let alreadyThere = 0
  async function share([profileId, all]: [string, FileRow[]]): Promise<void> {
    const stored = await measurements.load(profileId)
    const isStored = await recogniser(stored)
    const rows: FileRow[] = []
    all.sort((a, b) => a.takenAt - b.takenAt || a.weightKg - b.weightKg)
    await forEachPaced(all, (row) => {
      const previous = rows.at(-1)
      if (isStored(row)) alreadyThere++
      else if (previous && repeats(row, previous)) {
        const reason = t('csv.skipped.repeated', { line: previous.line })
        skipped.push({ line: row.line, reason })
      } else rows.push(row)
    })
    if (rows.length > 0) shares.push({ profileId, stored, rows })
  }
  await forEachPaced([...offered], share, onProgress)

  const preview = {
    count: sum(shares.map(({ rows }) => rows.length)),
    alreadyThere,
    leftOut,
    span: spanOf(shares),
    series: shares.map(seriesOf),
    skipped: skipped.sort(byLine),
    withoutFat: contents.withoutFat,
  }
  return { shares, preview }
}
