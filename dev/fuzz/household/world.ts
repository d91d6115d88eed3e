import assert from 'node:assert/strict'

import type { BackupApi } from '@/lib/backup/types'
import type { Measurement } from '@/lib/validators'
import { backupStore } from '@/stores/BackupStore'
import type { App } from '@/stores/defineStore'
import { openApp } from '@/stores/openApp'

import {
  createHeadlessServices,
  type HeadlessServices,
} from '../../standIns/headlessServices'
import { createMemoryBackup } from '../../standIns/memoryBackup'
import type { Model } from './model'

export interface Belief {
  model: Model
  /** The backup that the phone last took in. */
  seen?: Model
}

export interface Phone {
  services: HeadlessServices
  app: App
  acknowledged: Belief
  /** Changes that reported failure. A restart may find one of them on disk, whole. */
  inDoubt: Belief[]
  lastDeleted?: { record: Measurement; at: number }
}

/** One account, shared by the household's phones. */
export interface World {
  backup?: Model
  calls: { downloads: number; uploads: number }
  /** The id that the nth record from now will get. */
  peekId: (ahead?: number) => string
  newPhone: () => Promise<Phone>
}

export function createWorld(): World {
  let lastCode = ''
  let idCount = 0
  const server = createMemoryBackup({ onCode: (code) => (lastCode = code) })
  const calls = { downloads: 0, uploads: 0 }
  const backupApi: BackupApi = {
    ...server,
    download(token) {
      calls.downloads++
      return server.download(token)
    },
    async upload(...request) {
      const receipt = await server.upload(...request)
      calls.uploads++
      return receipt
    },
  }

  return {
    calls,
    peekId: (ahead = 0) => `id-${idCount + ahead}`,

    async newPhone() {
      const newId = (): string => `id-${idCount++}`
      const services = { ...createHeadlessServices(), backupApi, newId }
      const app = await openApp(services)
      const { sendCode, signIn } = backupStore(app).getState()
      assert.ok(
        (await sendCode('home@example.com')) && (await signIn(lastCode)),
      )
      return { services, app, acknowledged: { model: {} }, inDoubt: [] }
    },
  }
}
