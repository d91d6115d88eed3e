import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store'

import type { SecretStore } from './types'

const TOKEN_KEY = 'backup.token'
// Keeps the token out of a phone-to-phone transfer, which the records are not part of either.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const deviceSecrets: SecretStore = {
  readToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  saveToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
}
