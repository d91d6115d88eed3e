import type { MemoryKeyValue } from './memoryKeyValue'

/**
 * - `killed`: that write and every later one never happen
 * - `full`: from that write on, only removals work
 * - `glitch`: that write alone fails
 * - `falseAlarm`: that write lands, yet reports failure
 * - `falseAlarmThenDead`: the same, and every later write fails
 */
export const DISK_FAULTS = [
  'killed',
  'full',
  'glitch',
  'falseAlarm',
  'falseAlarmThenDead',
] as const

export type DiskFault = (typeof DISK_FAULTS)[number]

/** Makes a store fail at a write, counted from 0. The returned function mends it and says whether that write was reached. */
export function breakDisk(
  store: MemoryKeyValue,
  fault: DiskFault,
  atWrite: number,
): () => boolean {
  let count = 0
  store.beforeWrite = (key, value) => {
    const since = count++ - atWrite
    const isBrief = fault === 'glitch' || fault === 'falseAlarm'
    if (since < 0 || (since > 0 && isBrief)) return
    if (fault === 'full' && value === null) return
    if (since === 0 && fault.startsWith('falseAlarm')) {
      if (value === null) store.data.delete(key)
      else store.data.set(key, value)
    }
    throw new Error(`Disk fault: ${fault}`)
  }
  return () => {
    store.beforeWrite = undefined
    return count > atWrite
  }
}
