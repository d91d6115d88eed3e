import { LIMITS, MEGABYTE } from './limits'

/** The app shows these as they are. */
export const MESSAGES = {
  badEmail: 'Enter a valid email address.',
  badCode: `Enter the ${LIMITS.codeDigits}-digit code from the email.`,
  wrongCode:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  signedOut: 'You have been signed out. Sign in again.',
  mailFailed:
    'The code could not be sent. Check the address, or try again later.',
  noBackup: 'This account has no backup yet.',
  notGzip: 'The backup is damaged or not a gzip file. Nothing was changed.',
  cutOff: 'The upload was cut off. Nothing was changed.',
  backupTooLarge: `The backup is larger than the limit of ${LIMITS.backupBytes / MEGABYTE} MB.`,
  inflatesTooFar: `The backup unpacks to more than the limit of ${LIMITS.inflatedBytes / MEGABYTE} MB.`,
  staleBackup:
    'The backup has changed since this phone last saw it. Nothing was replaced.',
  badJson: 'The request must be a JSON object.',
  requestTooLarge: 'The request is too large.',
  unknownRoute: 'There is nothing at this address.',
  unavailable: 'Backup is unavailable just now. Try again in a moment.',
  unexpected: 'Something went wrong on the server. Try again later.',
}

export function tooManyRequests(waitSeconds: number): string {
  const minutes = Math.ceil(waitSeconds / 60)
  const relative = new Intl.RelativeTimeFormat('en')
  const when =
    minutes <= 90
      ? relative.format(minutes, 'minute')
      : relative.format(Math.ceil(minutes / 60), 'hour')
  return `Too many attempts. Try again ${when}.`
}
