import { openAccount } from '@/lib/backup/account'
import { backUp, backUpToFile, hasUnreadablePages } from '@/lib/backup/backUp'
import { BackupApiError } from '@/lib/backup/BackupApiError'
import { previewRestore, type Restorable, restore } from '@/lib/backup/restore'
import { MAX_PACKED_BYTES, refuseOver } from '@/lib/backup/snapshot/format'
import type { BackupState, BackupTask } from '@/lib/backup/state'
import { messageFor, ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import { round } from '@/utils/numbers'

import { defineStore } from './defineStore'

/** Resolves false if there turned out to be nothing to do. */
type Work = () => Promise<void | false>

export const backupStore = defineStore<BackupState>((app, set, get) => {
  const { database, services } = app
  const account = openAccount(database, services)
  let previewed: Restorable | null = null
  let failedWork: Work | null = null

  async function attempt(task: BackupTask, work: Work): Promise<boolean> {
    try {
      return (await work()) !== false
    } catch (error) {
      if (error instanceof BackupApiError && error.problem === 'signedOut') {
        await account.dropToken()
      }
      failedWork = work
      set({ failure: { task, message: messageFor(error) } })
      return false
    } finally {
      set(await account.view())
    }
  }

  const loading = attempt('load', account.load)

  async function run(task: BackupTask, work: Work): Promise<boolean> {
    if (get().busy) return false
    // Any other task may change the account or its backup, which outdates a preview.
    if (task !== 'restore') dropPreview()
    set({ busy: task, failure: null, notice: null })
    await loading
    const succeeded = await attempt(task, work)
    set({ busy: null, progress: null })
    return succeeded
  }

  function showProgress(fraction: number): void {
    const progress = round(fraction, 2)
    if (progress > (get().progress ?? -1)) set({ progress })
  }

  function dropPreview(): void {
    previewed = null
    set({ preview: null })
  }

  async function showPreview(backup: { bytes: Uint8Array }): Promise<void> {
    const { preview, ...restorable } = await previewRestore(
      database,
      backup,
      showProgress,
    )
    previewed = restorable
    set({ preview })
  }

  function noteIfIncomplete(): void {
    if (hasUnreadablePages(database))
      set({ notice: t('backupErrors.incomplete') })
  }

  /** Work that deletes the account, and on a retry does not ask the server again. */
  function accountDeletion(): () => Promise<void> {
    let isDeleted = false
    return async () => {
      if (isDeleted) return
      const { api, token } = account.connection()
      await api.deleteAccount(token)
      isDeleted = true
      await account.dropToken()
    }
  }

  return {
    status: 'loading',
    email: null,
    lastBackupAt: null,
    busy: null,
    progress: null,
    failure: null,
    notice: null,
    preview: null,

    sendCode: (email) => run('sendCode', () => account.sendCode(email)),
    signIn: (code) => run('signIn', () => account.signIn(code)),
    signOut: () => run('signOut', account.signOut),

    changeEmail() {
      if (get().status !== 'codeSent') return
      account.dropCode()
      set({ status: 'signedOut', failure: null })
    },

    deleteAccount() {
      const deleteAccount = accountDeletion()
      return run('deleteAccount', () => deleteAccount().then(account.signOut))
    },

    backUp: () =>
      run('backUp', async () => {
        await backUp(database, account.connection(), showProgress)
        noteIfIncomplete()
      }),

    saveFile: () =>
      run('saveFile', async () => {
        await backUpToFile(database, services.files, showProgress)
        noteIfIncomplete()
      }),

    previewBackup: () =>
      run('previewBackup', async () => {
        const { api, token } = account.connection()
        const stored = await api.download(token)
        if (!stored) throw new ShownError(t('backupErrors.noBackup'))
        await showPreview(stored)
      }),

    previewFile: () =>
      run('previewFile', async () => {
        const file = await services.files.pick()
        if (!file) return false
        refuseOver(MAX_PACKED_BYTES, file.sizeBytes)
        return showPreview({ bytes: await file.read() })
      }),

    async restore(options) {
      const backup = previewed
      if (!backup) return false
      return run('restore', async () => {
        await restore(database, backup, !!options?.bringBack, showProgress)
        dropPreview()
      })
    },

    deleteAllData(options) {
      const deleteAccount = accountDeletion()
      return run('deleteAllData', async () => {
        if (options?.serverCopy) await deleteAccount()
        await services.files.clearLeftovers()
        await database.erase()
        await account.endSession()
      })
    },

    async retry() {
      const { failure } = get()
      return failure && failedWork ? run(failure.task, failedWork) : false
    },

    dismiss() {
      dropPreview()
      set({ failure: null, notice: null })
    },
  }
})
