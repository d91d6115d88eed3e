import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'

import type { Contents } from '../contents'

// A snapshot is one gzipped JSON object with one member on each line: see docs/storage.md.

export const VERSION = 1
/** How every version's first line starts. The version's number follows. */
export const OPENING = '{"kinweighBackup":'

const MB = 1024 * 1024
export const MAX_PACKED_BYTES = 32 * MB
export const MAX_UNPACKED_BYTES = 128 * MB
export const MAX_LINE_BYTES = 2 * MB

export interface Snapshot extends Contents {
  createdAt: number
}

/** `crc` is the CRC-32 of every byte before this line. */
export function closingLine(crc: number): string {
  return `"crc32":${crc >>> 0}}\n`
}

type SnapshotProblem = 'damaged' | 'tooLarge' | 'newerVersion' | 'notABackup'

export class SnapshotError extends ShownError {
  readonly problem: SnapshotProblem

  constructor(problem: SnapshotProblem, cause?: unknown) {
    super(t(`backupErrors.${problem}`), { cause })
    this.problem = problem
  }
}

export function refuseOver(limit: number, size: number): void {
  if (size > limit) throw new SnapshotError('tooLarge')
}
