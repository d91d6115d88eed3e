import type { Uuid } from './types'

const ON_BASE_UUID = /^0000(.{4})-0000-1000-8000-00805f9b34fb$/

export function shortUuid(uuid: string): Uuid {
  return uuid.toLowerCase().replace(ON_BASE_UUID, '$1')
}
