import { isLive } from '@/lib/storage/entries'
import { logRows } from '@/lib/storage/logRows'
import { measurementRows } from '@/lib/storage/measurementRows'
import { fromRows, monthNameOf, monthOfPage } from '@/lib/storage/pages'
import type { Filed } from '@/lib/storage/table'
import type { RowFormat, StoredRecord } from '@/lib/storage/types'
import { householdSchema, instantSchema, LOG_TYPES } from '@/lib/validators'
import type { OnProgress } from '@/utils/pacer'

import { withoutOrphans } from '../contents'
import {
  closingLine,
  MAX_PACKED_BYTES,
  OPENING,
  refuseOver,
  type Snapshot,
  SnapshotError,
  VERSION,
} from './format'
import { readLines } from './lines'

// These names become storage keys.
const PAGE_NAME = new RegExp(
  `^(m/[\\w-]+|l/[\\w-]+/(${LOG_TYPES.join('|')}))/\\d{4}-\\d\\d(\\.\\d+)?$`,
)

function demand(condition: unknown): asserts condition {
  if (!condition) throw new SnapshotError('damaged')
}

function checkOpening(line: string): void {
  if (!line.startsWith(OPENING)) throw new SnapshotError('notABackup')
  const version = Number.parseInt(line.slice(OPENING.length), 10)
  if (version > VERSION) throw new SnapshotError('newerVersion')
  demand(line === `${OPENING}${VERSION},\n`)
}

function addPage<T extends StoredRecord>(
  format: RowFormat<T>,
  filed: Filed<T>,
  pageName: string,
  rows: unknown,
): void {
  demand(PAGE_NAME.test(pageName))
  const month = monthOfPage(pageName)
  const entries = fromRows(format, month, rows)
  // A record filed under the wrong month could never be edited or deleted.
  const byTime = entries
    .filter(isLive)
    .sort((a, b) => format.timeOf(a) - format.timeOf(b))
  for (const record of [byTime[0], byTime.at(-1)]) {
    demand(!record || monthNameOf(format, record) === month)
  }
  filed.set(month, filed.get(month)?.concat(entries) ?? entries)
}

/** Rejects with a `SnapshotError` unless the whole file is sound. */
export async function readSnapshot(
  file: Uint8Array,
  onProgress?: OnProgress,
): Promise<Snapshot> {
  refuseOver(MAX_PACKED_BYTES, file.length)
  const head: Partial<Snapshot> = {}
  const measurements: Snapshot['measurements'] = new Map()
  const logs: Snapshot['logs'] = new Map()
  const names = new Set<string>()
  let lineCount = 0
  let isClosed = false

  function addMember([name, value]: [string, unknown]): void {
    demand(!names.has(name))
    names.add(name)
    if (name === 'createdAt') head.createdAt = instantSchema.parse(value)
    else if (name === 'household') head.household = householdSchema.parse(value)
    else if (name.startsWith(logRows.prefix))
      addPage(logRows, logs, name, value)
    else addPage(measurementRows, measurements, name, value)
  }

  function addLine(line: string, crc: number): void {
    if (lineCount++ === 0) return checkOpening(line)
    demand(!isClosed)
    isClosed = line === closingLine(crc)
    if (isClosed) return
    demand(line.endsWith(',\n'))
    Object.entries(JSON.parse(`{${line.slice(0, -2)}}`)).forEach(addMember)
    // One member to a line, which also rules out endless empty ones.
    demand(names.size === lineCount - 1)
  }

  try {
    await readLines(file, addLine, onProgress)
  } catch (cause) {
    throw cause instanceof SnapshotError
      ? cause
      : new SnapshotError('damaged', cause)
  }
  const { createdAt, household } = head
  demand(isClosed && household && createdAt !== undefined)
  return { createdAt, ...withoutOrphans({ household, measurements, logs }) }
}
