export interface BackupSession {
  token: string
  accountId: string
}

export interface StoredBackup {
  bytes: Uint8Array
  etag: string
}

interface BackupReceipt {
  etag: string
  objectPath: string
  lastBackupAt: number
}

/** The backup server. Every call rejects with a `BackupApiError`. */
export interface BackupApi {
  requestCode: (email: string) => Promise<void>
  signIn: (email: string, code: string) => Promise<BackupSession>
  /** Null when the account has no backup yet. */
  download: (token: string) => Promise<StoredBackup | null>
  /** `replaces` is the ETag of the backup that this phone last saw, if any. */
  upload: (
    token: string,
    bytes: Uint8Array,
    replaces: string | null,
  ) => Promise<BackupReceipt>
  signOut: (token: string) => Promise<void>
  deleteAccount: (token: string) => Promise<void>
}
