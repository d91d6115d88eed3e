import { z } from 'zod'

/** The backup server's address, if this build has one. */
export function readBackupUrl(): string | undefined {
  // Expo fills the value in only where it is spelled out like this.
  const address = process.env.EXPO_PUBLIC_BACKUP_URL
  const error = 'EXPO_PUBLIC_BACKUP_URL must be an http or https address'
  return address
    ? z.url({ protocol: /^https?$/, error }).parse(address)
    : undefined
}
