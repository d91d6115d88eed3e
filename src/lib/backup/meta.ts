import { z } from 'zod'

import type { Note, Transaction } from '@/lib/storage/database'
import { instantSchema } from '@/lib/validators'

const backupMetaSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  lastBackupAt: instantSchema.nullable(),
  objectPath: z.string().nullable(),
  /** Of the last backup whose records this phone has taken in, and so may replace. */
  etag: z.string().nullable(),
})

export type BackupMeta = z.infer<typeof backupMetaSchema>

/** Null on a fresh install and after signing out. */
export const BACKUP_META: Note<BackupMeta | null> = {
  name: 'backup',
  schema: backupMetaSchema.nullable(),
  initial: null,
}

export async function updateMeta(
  transaction: Transaction,
  change: Partial<BackupMeta>,
): Promise<void> {
  await transaction.updateNote(
    BACKUP_META,
    (meta) => meta && { ...meta, ...change },
  )
}
