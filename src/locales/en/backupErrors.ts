export const backupErrors = {
  damaged: 'This backup is damaged and cannot be read. Nothing was changed.',
  tooLarge:
    'This backup is too large. Kinweigh handles up to 32 MB, or 128 MB unpacked.',
  newerVersion:
    'This backup was made by a newer version of Kinweigh. Update the app to use it.',
  notABackup: 'This file is not a Kinweigh backup.',
  noBackup: 'This account has no backup yet.',
  noServer: 'Online backup is not available in this build.',
  signInAgain: 'Sign in again',
  incomplete:
    'Some records on this phone cannot be read, so they may be missing from this backup. Keep any earlier backup files.',
}
