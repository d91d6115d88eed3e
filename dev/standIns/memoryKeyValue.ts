import type { KeyValueStore } from '@/lib/storage/types'

export interface MemoryKeyValue extends KeyValueStore {
  data: Map<string, string>
  /** Runs before each write and removal (whose value is null). Throwing makes it fail. */
  beforeWrite?: (key: string, value: string | null) => void
  beforeRead?: (key: string) => void
}

export function createMemoryKeyValue(
  entries: Iterable<[string, string]> = [],
): MemoryKeyValue {
  const data = new Map(entries)
  const store: MemoryKeyValue = {
    data,
    getAllKeys: async () => [...data.keys()],
    async getItem(key) {
      store.beforeRead?.(key)
      return data.get(key) ?? null
    },
    async setItem(key, value) {
      store.beforeWrite?.(key, value)
      data.set(key, value)
    },
    async removeItem(key) {
      store.beforeWrite?.(key, null)
      data.delete(key)
    },
  }
  return store
}
