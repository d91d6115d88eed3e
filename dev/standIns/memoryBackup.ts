import type { z } from 'zod'

import { BackupApiError } from '@/lib/backup/BackupApiError'
import type { BackupApi, StoredBackup } from '@/lib/backup/types'
import { t } from '@/lib/i18n'

import {
  codeRequestSchema,
  signInRequestSchema,
} from '../../server/src/auth/requests'
import { LIMITS } from '../../server/src/limits'
import { MESSAGES } from '../../server/src/messages'

export interface MemoryBackup extends BackupApi {
  /** While offline, every call rejects with "No connection" and changes nothing. */
  setOffline: (offline: boolean) => void
  /** Ends every session, so that the next call with a token is signed out. */
  expireTokens: () => void
}

interface MemoryBackupOptions {
  /** Hears each sign-in code, in place of the mail. */
  onCode?: (code: string, email: string) => void
}

interface Account {
  id: string
  email: string
  backup: StoredBackup | null
}

interface PendingCode {
  code: string
  expiresAt: number
  tries: number
}

// Hermes has no `crypto`, and nothing here outlives the page.
function randomDigits(count: number): string {
  return String(Math.floor(Math.random() * 10 ** count)).padStart(count, '0')
}

function readRequest<T>(schema: z.ZodType<T>, body: T): T {
  const { data, error } = schema.safeParse(body)
  if (!error) return data
  throw new BackupApiError(
    'refused',
    error.issues[0]?.message ?? MESSAGES.badJson,
  )
}

/** The backup server's rules without a server. It has no rate limits, and knows gzip by its first bytes. */
export function createMemoryBackup({
  onCode,
}: MemoryBackupOptions = {}): MemoryBackup {
  const codes = new Map<string, PendingCode>()
  const accounts = new Map<string, Account>()
  const sessions = new Map<string, Account>()
  let isOffline = false

  function connect(): void {
    if (isOffline) throw new BackupApiError('offline', t('common.offline'))
  }

  function accountOf(token: string): Account {
    connect()
    const account = sessions.get(token)
    if (account && accounts.get(account.email) === account) return account
    throw new BackupApiError('signedOut', MESSAGES.signedOut)
  }

  return {
    setOffline: (offline) => void (isOffline = offline),
    expireTokens: () => sessions.clear(),

    async requestCode(typed) {
      connect()
      const { email } = readRequest(codeRequestSchema, { email: typed })
      const code = randomDigits(LIMITS.codeDigits)
      const expiresAt = Date.now() + LIMITS.codeLifeSeconds * 1000
      codes.set(email, { code, expiresAt, tries: 0 })
      onCode?.(code, email)
    },

    async signIn(typedEmail, typedCode) {
      connect()
      const { email, code } = readRequest(signInRequestSchema, {
        email: typedEmail,
        code: typedCode,
      })
      const pending = codes.get(email)
      const isRight =
        pending !== undefined &&
        pending.expiresAt > Date.now() &&
        pending.tries++ < LIMITS.codeTries &&
        pending.code === code
      if (!isRight) throw new BackupApiError('refused', MESSAGES.wrongCode)
      codes.delete(email)

      const account = accounts.get(email) ?? {
        id: randomDigits(12),
        email,
        backup: null,
      }
      const token = randomDigits(15)
      accounts.set(email, account)
      sessions.set(token, account)
      return { token, accountId: account.id }
    },

    async download(token) {
      const { backup } = accountOf(token)
      return backup && { ...backup, bytes: new Uint8Array(backup.bytes) }
    },

    async upload(token, bytes, replaces) {
      const account = accountOf(token)
      if (bytes.length > LIMITS.backupBytes)
        throw new BackupApiError('refused', MESSAGES.backupTooLarge)
      if (bytes[0] !== 0x1f || bytes[1] !== 0x8b)
        throw new BackupApiError('refused', MESSAGES.notGzip)
      // Naming a backup when there is none is stale too, as on the server.
      if (replaces !== (account.backup?.etag ?? null))
        throw new BackupApiError('stale', MESSAGES.staleBackup)

      const etag = `"${randomDigits(15)}"`
      account.backup = { bytes: new Uint8Array(bytes), etag }
      return {
        etag,
        objectPath: `backups/${account.id}.json.gz`,
        lastBackupAt: Date.now(),
      }
    },

    async signOut(token) {
      accountOf(token)
      sessions.delete(token)
    },

    async deleteAccount(token) {
      const { email } = accountOf(token)
      accounts.delete(email)
      codes.delete(email)
    },
  }
}
