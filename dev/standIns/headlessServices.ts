import { randomUUID } from 'node:crypto'

import type { Files, OutgoingFile, PickedFile } from '@/lib/files/types'
import type { SecretStore } from '@/lib/secrets/types'
import type { Services } from '@/types/services'

import { createMemoryKeyValue, type MemoryKeyValue } from './memoryKeyValue'

interface MemoryFiles extends Files {
  shared: OutgoingFile[]
  /** Sets what the next pick returns. */
  offer: (name: string, content: string | Uint8Array) => void
}

export interface HeadlessServices extends Services {
  keyValue: MemoryKeyValue
  files: MemoryFiles
}

function createMemoryFiles(): MemoryFiles {
  const shared: OutgoingFile[] = []
  const offered: PickedFile[] = []
  return {
    shared,
    offer(name, content) {
      const bytes = Buffer.from(content)
      offered.push({ name, sizeBytes: bytes.length, read: async () => bytes })
    },
    pick: async () => offered.shift() ?? null,
    share: async (file) => void shared.push(file),
    clearLeftovers: async () => void shared.splice(0),
  }
}

function createMemorySecrets(): SecretStore {
  let kept: string | null = null
  return {
    readToken: async () => kept,
    saveToken: async (token) => void (kept = token),
    clearToken: async () => void (kept = null),
  }
}

/** The required services for running the stores under Node: commands, benchmarks and tests. */
export function createHeadlessServices(): HeadlessServices {
  return {
    keyValue: createMemoryKeyValue(),
    secrets: createMemorySecrets(),
    files: createMemoryFiles(),
    newId: randomUUID,
    hapticTick: () => undefined,
  }
}
