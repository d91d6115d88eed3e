import type { Database } from '@/lib/storage/database'
import { type OnProgress, stretch } from '@/utils/pacer'

import {
  type Contents,
  contentsOf,
  readContents,
  stageContents,
} from './contents'
import { mergeContents } from './merge/mergeContents'
import { type BackupMeta, updateMeta } from './meta'
import { readSnapshot } from './snapshot/readSnapshot'
import type { RestorePreview } from './state'

export interface Restorable {
  contents: Contents
  /** For the account's backup: marks it as seen, in the same change that takes it in. */
  seen?: Partial<BackupMeta>
}

/** Reads a backup and counts what restoring it would do. A file has no `etag`. */
export async function previewRestore(
  database: Database,
  { bytes, etag }: { bytes: Uint8Array; etag?: string },
  onProgress: OnProgress,
): Promise<Restorable & { preview: RestorePreview }> {
  const { createdAt, ...contents } = await readSnapshot(
    bytes,
    stretch(onProgress, 0, 0.7),
  )
  const local = await readContents(database, stretch(onProgress, 0.7, 0.95))
  const { counts } = await mergeContents(local, contents)
  const seen = etag ? { etag, lastBackupAt: createdAt } : undefined
  return { contents, seen, preview: { createdAt, ...counts } }
}

/** Merges a backup into the records as they are now, all or nothing. */
export function restore(
  database: Database,
  { contents, seen }: Restorable,
  bringBack: boolean,
  onProgress: OnProgress,
): Promise<void> {
  return database.write(async (transaction) => {
    const local = await contentsOf(database)
    const merged = await mergeContents(local, contents, bringBack)
    await stageContents(transaction, local, merged.contents)
    if (seen) await updateMeta(transaction, seen)
  }, onProgress)
}
