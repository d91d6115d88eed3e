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
  /** What to do with the body composition that follows the latest result. */
  let followUp: ((result: ScaleResult) => void | Promise<void>) | undefined

  async function complete(
    held: HeldReading,
    result: ScaleResult,
  ): Promise<void> {
    const whole = { ...held, reading: toReading(result, held.reading) }
    context.onUnclaimedChange(whole)
    await completeUnseen(database, whole)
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
    const isLive = !isStored(result) && context.isListening()

    followUp = isLive
      ? context.onLiveComposition
      : (whole) => complete(held, whole)
    // A repeat may bring the body composition that was missing the first time.
    if (isRepeat) return followUp(result)
    if (isLive) return context.onLive(held, result)
    const matched = { ...held, ownerId: matchOwner(database, held).ownerId }
    if (!(await fileUnseen(database, matched))) context.onUnclaimed(matched)
  }

  return {
    addResult: (result) => inTurn(() => sort(result)),
    addComposition: (result) => inTurn(async () => followUp?.(result)),
    afterThese: (step) => inTurn(async () => step()),
  }
}
