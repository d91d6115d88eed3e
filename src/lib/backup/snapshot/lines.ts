import { buf as crc32 } from 'crc-32'
import { Gunzip, strFromU8 } from 'fflate'

import { createPacer, type OnProgress } from '@/utils/pacer'

import { joinBytes } from './bytes'
import {
  MAX_LINE_BYTES,
  MAX_UNPACKED_BYTES,
  OPENING,
  refuseOver,
  SnapshotError,
} from './format'

// Deflate expands at most a thousandfold, so a gzip bomb is caught within 4 MB.
const STEP_BYTES = 4096
const NEWLINE = 0x0a

/** `crc` covers every byte before the line. */
type OnLine = (line: string, crc: number) => void

/** fflate does not check gzip's own checksum and length. */
function matchesTrailer(file: Uint8Array, crc: number, size: number): boolean {
  const trailer = new DataView(Uint8Array.from(file.subarray(-8)).buffer)
  return (
    trailer.getInt32(0, true) === crc && trailer.getUint32(4, true) === size
  )
}

/** Unpacks a file a little at a time, and hands over each line with its line break. */
export async function readLines(
  file: Uint8Array,
  onLine: OnLine,
  onProgress?: OnProgress,
): Promise<void> {
  let unfinished: Uint8Array = new Uint8Array()
  let unpackedBytes = 0
  let crc = 0

  function finish(line: Uint8Array): void {
    refuseOver(MAX_LINE_BYTES, line.length)
    onLine(strFromU8(line), crc)
    crc = crc32(line, crc)
  }

  function split(chunk: Uint8Array): void {
    refuseOver(MAX_UNPACKED_BYTES, (unpackedBytes += chunk.length))
    let rest = chunk
    for (let end; (end = rest.indexOf(NEWLINE) + 1) > 0;) {
      finish(joinBytes([unfinished, rest.subarray(0, end)]))
      unfinished = new Uint8Array()
      rest = rest.subarray(end)
    }
    if (rest.length > 0) unfinished = joinBytes([unfinished, rest])
    refuseOver(MAX_LINE_BYTES, unfinished.length)
  }

  // Safari and some file managers unpack a downloaded .gz unasked.
  const isPacked = file[0] === 0x1f && file[1] === 0x8b
  if (!isPacked && strFromU8(file.subarray(0, OPENING.length)) !== OPENING) {
    throw new SnapshotError('notABackup')
  }

  const pause = createPacer()
  const unpacker = isPacked ? new Gunzip(split) : { push: split }
  for (let start = 0; start < file.length; start += STEP_BYTES) {
    const end = Math.min(start + STEP_BYTES, file.length)
    unpacker.push(file.subarray(start, end), end === file.length)
    onProgress?.(end / file.length)
    await pause()
  }
  if (unfinished.length > 0) finish(unfinished)
  if (isPacked && !matchesTrailer(file, crc, unpackedBytes)) {
    throw new SnapshotError('damaged')
  }
}
