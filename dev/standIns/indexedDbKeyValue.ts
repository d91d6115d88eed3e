import { del, get, keys, set } from 'idb-keyval'

import type { KeyValueStore } from '@/lib/storage/types'

/** AsyncStorage holds about 5 MB in a browser, which a large sample household outgrows. */
export const indexedDbKeyValue: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
}
