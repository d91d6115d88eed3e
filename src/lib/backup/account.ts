import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import type { Database } from '@/lib/storage/database'
import type { Services } from '@/types/services'

import { BackupApiError } from './BackupApiError'
import { BACKUP_META } from './meta'
import type { BackupState } from './state'
import type { BackupApi, BackupSession } from './types'

export interface Connection {
  api: BackupApi
  token: string
}

type AccountView = Pick<BackupState, 'status' | 'email' | 'lastBackupAt'>

/** This phone's session with the backup server. */
interface Account {
  load: () => Promise<void>
  view: () => Promise<AccountView>
  /** Throws unless signed in. */
  connection: () => Connection
  sendCode: (email: string) => Promise<void>
  dropCode: () => void
  signIn: (code: string) => Promise<void>
  /** For a token that the server no longer takes. The account is remembered. Never fails. */
  dropToken: () => Promise<void>
  /** The same, for a token that the server should stop taking. */
  endSession: () => Promise<void>
  signOut: () => Promise<void>
}

const NEVER_BACKED_UP = { lastBackupAt: null, objectPath: null, etag: null }

const ignore = (): null => null

export function openAccount(
  database: Database,
  { backupApi, secrets }: Services,
): Account {
  let token: string | null = null
  /** A code is good once, so its session is kept in case storing it has to be tried again. */
  let signingIn: { email: string; session?: BackupSession } | null = null

  function api(): BackupApi {
    if (!backupApi) throw new ShownError(t('backupErrors.noServer'))
    return backupApi
  }

  function signedOut(): BackupApiError {
    return new BackupApiError('signedOut', t('backupErrors.signInAgain'))
  }

  function status(): AccountView['status'] {
    if (!backupApi) return 'unavailable'
    if (token) return 'signedIn'
    return signingIn ? 'codeSent' : 'signedOut'
  }

  async function dropToken(): Promise<void> {
    token = null
    await secrets.clearToken().catch(ignore)
  }

  function endSession(): Promise<void> {
    // Signing out must work offline; the server lets an unused token expire.
    if (token) void backupApi?.signOut(token).catch(ignore)
    return dropToken()
  }

  return {
    dropToken,
    endSession,

    async load() {
      // iOS keeps the token through a reinstall, but not the note that goes with it.
      if (await database.readNote(BACKUP_META))
        token = await secrets.readToken()
      else await dropToken()
    },

    async view() {
      const meta = await database.readNote(BACKUP_META).catch(ignore)
      return {
        status: status(),
        email: signingIn?.email ?? meta?.email ?? null,
        lastBackupAt: meta?.lastBackupAt ?? null,
      }
    },

    connection() {
      const server = api()
      if (!token) throw signedOut()
      return { api: server, token }
    },

    async sendCode(address) {
      const email = address.trim().toLowerCase()
      await api().requestCode(email)
      signingIn = { email }
    },

    dropCode() {
      signingIn = null
    },

    async signIn(code) {
      const attempt = signingIn
      if (!attempt) throw signedOut()
      const { email } = attempt
      attempt.session ??= await api().signIn(email, code.replace(/[\s-]/g, ''))
      const { accountId } = attempt.session
      // In this order, a kill never leaves one account's token beside another's note.
      await secrets.clearToken()
      await database.write(({ updateNote }) =>
        updateNote(BACKUP_META, (meta) =>
          meta?.accountId === accountId
            ? meta
            : { accountId, email, ...NEVER_BACKED_UP },
        ),
      )
      await secrets.saveToken(attempt.session.token)
      token = attempt.session.token
      signingIn = null
    },

    async signOut() {
      await database.write(({ updateNote }) =>
        updateNote(BACKUP_META, () => null),
      )
      await endSession()
    },
  }
}
