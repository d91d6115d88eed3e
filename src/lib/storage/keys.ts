import { orFail, StorageError } from './StorageError'
import type { KeyValueStore } from './types'

// iOS keeps shorter values in a shared manifest, and can lose one that shrinks into it.
const OWN_FILE_LENGTH = 1025
// Android writes a value over 2 MB but cannot read it back. A character takes up to 3 bytes.
const MAX_LENGTH = 600_000

/** The key-value store, with the key list in memory and each platform's traps covered. */
export interface Keys {
  /** Includes keys whose first write failed, since it may have landed all the same. */
  list: () => string[]
  /** Null only for a key that was never written. */
  read: (key: string) => Promise<string | null>
  /** Null removes the key. */
  write: (key: string, value: string | null) => Promise<void>
  /** For a value that is always short, and so never moves out of the manifest. */
  writeShort: (key: string, value: string) => Promise<void>
}

export async function openKeys(store: KeyValueStore): Promise<Keys> {
  const known = new Set(await orFail('unreadable', () => store.getAllKeys()))
  const doubtful = new Set<string>()

  async function set(key: string, value: string): Promise<void> {
    if (value.length > MAX_LENGTH) throw new StorageError('tooLarge')
    if (!known.has(key)) doubtful.add(key)
    await orFail('writeFailed', () => store.setItem(key, value))
    doubtful.delete(key)
    known.add(key)
  }

  return {
    list: () => [...known, ...doubtful],

    async read(key) {
      if (!known.has(key)) return null
      const value = await orFail('unreadable', () => store.getItem(key))
      // After one failed read, iOS reports the key as absent.
      if (value === null) throw new StorageError('unreadable')
      return value
    },

    async write(key, value) {
      if (value !== null) return set(key, value.padEnd(OWN_FILE_LENGTH))
      await orFail('writeFailed', () => store.removeItem(key))
      doubtful.delete(key)
      known.delete(key)
    },

    writeShort: set,
  }
}
