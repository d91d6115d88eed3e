import { isStored, takenAtOf } from '@/lib/scale/clock'
import type { ScaleResult } from '@/lib/scale/types'
import type { Database } from '@/lib/storage/database'
import { isWithin, LIMITS } from '@/lib/validators'
import { createSerial } from '@/utils/serial'

import { wasHeardBefore } from './held'
import { matchOwner } from './matching'
import { datedId, toReading } from './readings'
import type { HeldReading } from './types'
import { completeUnseen, fileUnseen } from './unseen'

interface ResultContext {
  database: Database
  newId: () => string
  ownerOfSlot: (slot?: number) => string | null
  isListening: () => boolean
  onLive: (held: HeldReading, result: ScaleResult) => Promise<void>
  onLiveComposition: (result: ScaleResult) => void
  onUnclaimed: (held: HeldReading) => void
  onUnclaimedChange: (held: HeldReading) => void
}

interface ResultSorter {
  addResult: (result: ScaleResult) => Promise<void>
  addComposition: (result: ScaleResult) => Promise<void>
  /** Runs a step once the results so far have been sorted. */
  afterThese: (step: () => void) => Promise<void>
}

/** Sorts a scale's finished results, in order, into repeats, stored readings and live ones. */
export function createResultSorter(context: ResultContext): ResultSorter {
  const { database } = context
  const inTurn = createSerial()
  let latestId: string | null = null
  /** What to do with the body composition that follows the latest result. */
  let followUp: ((result: ScaleResult) => unknown) | undefined

  async function file(held: HeldReading): Promise<void> {
    if (!(await fileUnseen(database, held))) context.onUnclaimed(held)
    followUp = (result) => {
      const reading = toReading(result, held.reading)
      context.onUnclaimedChange({ ...held, reading })
      return completeUnseen(database, { ...held, reading })
    }
  }

  async function sort(result: ScaleResult): Promise<void> {
    followUp = undefined
    if (!isWithin(result.weightKg, LIMITS.weightKg)) return
    const held = {
      id: datedId(result) ?? context.newId(),
      reading: toReading(result, {
        takenAt: takenAtOf(result),
        source: 'scale',
      }),
      ownerId: context.ownerOfSlot(result.slot),
    }
    // If that cannot be looked up, a reading saved twice is better than one lost.
    const isRepeat =
      result.clock && (await wasHeardBefore(database, held).catch(() => false))
    if (isRepeat) return

    if (isStored(result) || !context.isListening()) {
      const { ownerId } = matchOwner(database, held)
      return file({ ...held, ownerId })
    }
    followUp = context.onLiveComposition
    await context.onLive(held, result)
  }

  return {
    addResult: (result) =>
      inTurn(async () => {
        const id = datedId(result)
        // Sent again before its body composition, as after a dropped link.
        if (id && id === latestId) return
        latestId = id
        await sort(result)
      }),

    addComposition: (result) =>
      inTurn(async () => {
        await followUp?.(result)
        if (result.complete) followUp = undefined
      }),

    afterThese: (step) => inTurn(async () => step()),
  }
}
