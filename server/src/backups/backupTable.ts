import { randomUUID } from 'node:crypto'

import { and, eq, sql } from 'drizzle-orm'

import { NOW } from '../db/clock'
import type { Queries } from '../db/database'
import { backups } from '../db/schema'

type Backup = typeof backups.$inferSelect

interface BackupTable {
  read: (accountId: string) => Promise<Backup | undefined>
  /** Saves nothing unless `replaces` is the stored backup's ETag, or there is neither. */
  save: (
    accountId: string,
    bytes: Buffer,
    replaces: string | undefined,
  ) => Promise<Pick<Backup, 'etag' | 'savedAt'> | undefined>
}

export function openBackupTable(db: Queries): BackupTable {
  const given = (name: string) => sql`${sql.placeholder(name)}`
  const content = { bytes: given('bytes'), etag: given('etag'), savedAt: NOW }
  const receipt = { etag: backups.etag, savedAt: backups.savedAt }

  // Each checks and writes in one statement, so one of several concurrent uploads wins.
  const create = db
    .insert(backups)
    .values({ accountId: given('accountId'), ...content })
    .onConflictDoNothing()
    .returning(receipt)
    .prepare('create_backup')
  const replace = db
    .update(backups)
    .set(content)
    .where(
      and(
        eq(backups.accountId, given('accountId')),
        eq(backups.etag, given('replaces')),
      ),
    )
    .returning(receipt)
    .prepare('replace_backup')

  return {
    async read(accountId) {
      const [backup] = await db
        .select()
        .from(backups)
        .where(eq(backups.accountId, accountId))
      return backup
    },
    async save(accountId, bytes, replaces) {
      const etag = `"${randomUUID()}"`
      const query = replaces ? replace : create
      const [saved] = await query.execute({ accountId, bytes, etag, replaces })
      return saved
    },
  }
}
