import { buf as crc32 } from 'crc-32'
import { Gzip, strToU8 } from 'fflate'

import { logRows } from '@/lib/storage/logRows'
import { measurementRows } from '@/lib/storage/measurementRows'
import { pageNameOf, toRows } from '@/lib/storage/pages'
import type { Filed } from '@/lib/storage/table'
import type { RowFormat, StoredRecord } from '@/lib/storage/types'
import { createPacer, type OnProgress } from '@/utils/pacer'

import { type Contents, withoutOrphans } from '../contents'
import { joinBytes } from './bytes'
import {
  closingLine,
  MAX_LINE_BYTES,
  MAX_PACKED_BYTES,
  MAX_UNPACKED_BYTES,
  OPENING,
  refuseOver,
  VERSION,
} from './format'

// A fuller month goes on several lines, so that none takes long to write or read.
const LINE_ROWS = 200

export async function writeSnapshot(
  contents: Contents,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const { household, measurements, logs } = withoutOrphans(contents)
  const pause = createPacer()
  const chunks: Uint8Array[] = []
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk))
  let crc = 0
  let unpackedBytes = 0
  let monthsDone = 0

  // The reader's limits hold here too: a backup that cannot be restored is worse than none.
  function writeLine(text: string): void {
    const bytes = strToU8(`${text},\n`)
    unpackedBytes += bytes.length
    refuseOver(MAX_LINE_BYTES, bytes.length)
    crc = crc32(bytes, crc)
    gzip.push(bytes)
  }

  function writeMember(name: string, value: unknown): void {
    writeLine(`${JSON.stringify(name)}:${JSON.stringify(value)}`)
  }

  async function writeTable<T extends StoredRecord>(
    format: RowFormat<T>,
    filed: Filed<T>,
  ): Promise<void> {
    for (const [month, entries] of filed) {
      for (let start = 0; start < entries.length; start += LINE_ROWS) {
        const rows = toRows(format, entries.slice(start, start + LINE_ROWS))
        writeMember(pageNameOf(month, start / LINE_ROWS), rows)
        await pause()
      }
      onProgress?.(++monthsDone / (measurements.size + logs.size))
    }
  }

  writeLine(`${OPENING}${VERSION}`)
  writeMember('createdAt', Date.now())
  writeMember('household', household)
  await writeTable(measurementRows, measurements)
  await writeTable(logRows, logs)
  const closing = strToU8(closingLine(crc))
  gzip.push(closing, true)

  const packed = joinBytes(chunks)
  refuseOver(MAX_UNPACKED_BYTES, unpackedBytes + closing.length)
  refuseOver(MAX_PACKED_BYTES, packed.length)
  return packed
}
