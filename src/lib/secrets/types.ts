/** Holds the one secret the app has: the backup session's token. */
export interface SecretStore {
  readToken: () => Promise<string | null>
  saveToken: (token: string) => Promise<void>
  clearToken: () => Promise<void>
}
