import type { SecretStore } from './types'

const TOKEN_KEY = 'kinweigh.backup.token'

/** A browser has no keychain, so the token lasts only as long as the tab. */
export const deviceSecrets: SecretStore = {
  readToken: async () => sessionStorage.getItem(TOKEN_KEY),
  saveToken: async (token) => sessionStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => sessionStorage.removeItem(TOKEN_KEY),
}
