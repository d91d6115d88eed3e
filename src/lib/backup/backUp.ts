import type { Files } from '@/lib/files/types'
import type { Database } from '@/lib/storage/database'
import { today } from '@/lib/time/days'
import { type OnProgress, stretch } from '@/utils/pacer'

import type { Connection } from './account'
import { BackupApiError } from './BackupApiError'
import { readContents } from './contents'
import { mergeContents } from './merge/mergeContents'
import { BACKUP_META, updateMeta } from './meta'
import { restore } from './restore'
import { readSnapshot } from './snapshot/readSnapshot'
import { writeSnapshot } from './snapshot/writeSnapshot'

const MAX_UPLOADS = 4

export function hasUnreadablePages({ measurements, logs }: Database): boolean {
  return measurements.hasUnreadablePages() || logs.hasUnreadablePages()
}

/** Uploads this phone's records, together with those of any backup that it has not seen. */
export async function backUp(
  database: Database,
  { api, token }: Connection,
  onProgress: OnProgress,
): Promise<void> {
  const local = await readContents(database, stretch(onProgress, 0, 0.15))
  const seenEtag = (await database.readNote(BACKUP_META))?.etag ?? null

  async function upload(lookFirst: boolean): Promise<void> {
    const stored = lookFirst ? await api.download(token) : null
    let contents = local
    if (stored) {
      const theirs = await readSnapshot(
        stored.bytes,
        stretch(onProgress, 0.15, 0.35),
      )
      contents = (await mergeContents(local, theirs)).contents
    }
    const packing = stretch(onProgress, stored ? 0.35 : 0.15, 0.9)
    const { etag, objectPath, lastBackupAt } = await api.upload(
      token,
      await writeSnapshot(contents, packing),
      lookFirst ? (stored?.etag ?? null) : seenEtag,
    )
    // Only now does this phone change, so a failed upload leaves it as it was.
    const seen = { etag, objectPath, lastBackupAt }
    await (stored
      ? restore(
          database,
          { contents, seen },
          false,
          stretch(onProgress, 0.9, 1),
        )
      : database.write((transaction) => updateMeta(transaction, seen)))
  }

  // The last backup may hold the only good copy of a page that cannot be read here.
  let lookFirst = seenEtag === null || hasUnreadablePages(database)
  for (let count = 1; ; count++) {
    try {
      return await upload(lookFirst)
    } catch (error) {
      const isStale =
        error instanceof BackupApiError && error.problem === 'stale'
      if (!isStale || count === MAX_UPLOADS) throw error
      lookFirst = true
    }
  }
}

export async function backUpToFile(
  database: Database,
  files: Files,
  onProgress: OnProgress,
): Promise<void> {
  const local = await readContents(database, stretch(onProgress, 0, 0.2))
  await files.share({
    name: `kinweigh-backup-${today()}.json.gz`,
    mimeType: 'application/gzip',
    content: await writeSnapshot(local, stretch(onProgress, 0.2, 1)),
  })
}
