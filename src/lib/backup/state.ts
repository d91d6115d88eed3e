export type BackupTask =
  | 'load'
  | 'sendCode'
  | 'signIn'
  | 'backUp'
  | 'saveFile'
  | 'previewBackup'
  | 'previewFile'
  | 'restore'
  | 'signOut'
  | 'deleteAccount'
  | 'deleteAllData'

export interface Counts {
  profiles: number
  measurements: number
  logs: number
  goals: number
  scales: number
}

/** What a restore would do to this phone. */
export interface RestorePreview {
  /** When the backup was made. */
  createdAt: number
  inBackup: Counts
  added: Counts
  updated: Counts
  /** On this phone, but deleted more recently on another. */
  removed: Counts
  /** Deleted on this phone but still in the backup: `restore({ bringBack: true })` returns them. */
  deletedHere: Counts
}

/** Actions never reject: each resolves true on success, or sets `failure` and resolves false. */
type Action<Arguments extends unknown[] = []> = (
  ...parameters: Arguments
) => Promise<boolean>

export interface BackupState {
  /** `unavailable` means that this build has no backup server. Files work in every status. */
  status: 'loading' | 'unavailable' | 'signedOut' | 'codeSent' | 'signedIn'
  /** The address signed in, awaiting its code, or whose session has just expired. */
  email: string | null
  /** Null until this phone has made or restored the account's backup. */
  lastBackupAt: number | null
  busy: BackupTask | null
  /** From 0 to 1 while the busy task is a long one, else null. */
  progress: number | null
  failure: { task: BackupTask; message: string } | null
  /** Set after a backup that had to leave out records which this phone cannot read. */
  notice: string | null
  /** Set by the two preview actions, until `restore` or `dismiss`. */
  preview: RestorePreview | null

  sendCode: Action<[email: string]>
  /** Back from the code to the address. */
  changeEmail: () => void
  signIn: Action<[code: string]>
  signOut: Action
  /** Erases the account and its backup. This phone's records stay. */
  deleteAccount: Action

  /** First merges a backup that this phone has not seen. */
  backUp: Action
  saveFile: Action
  previewBackup: Action
  /** Also false, with no failure, when the user cancels the picker. */
  previewFile: Action
  restore: Action<[options?: { bringBack: boolean }]>

  /** Open the app again once this resolves true. */
  deleteAllData: Action<[options?: { serverCopy: boolean }]>

  /** Runs the failed action again. */
  retry: Action
  /** Clears the preview, the failure and the notice. */
  dismiss: () => void
}
