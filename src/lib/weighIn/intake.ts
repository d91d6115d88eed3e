import { gramsApart } from '@/lib/scale/readings'
import type { ScaleEvent, ScaleResult } from '@/lib/scale/types'
import type { Scale } from '@/lib/validators'

import { watchPlatform } from './platform'
import { areSeparateStands, toReading } from './readings'
import { createResultSorter } from './results'
import type { Stand, Step } from './stand'
import type { HeldReading } from './types'
import { createWeighIn, type WeighIn, type WeighInContext } from './weighIn'

interface IntakeContext extends WeighInContext {
  newId: () => string
  scale: () => Scale | null
  isListening: () => boolean
  /** Someone new is on the scale, so whatever the sheet shows must make way. */
  makeWay: () => Promise<void>
  onLock: () => void
  onLost: () => void
  onStandChange: () => void
}

interface Intake {
  stand: () => Stand | null
  /** The weigh-in with this id, if the scale may still add to it. */
  weighInOf: (id: string) => WeighIn | undefined
  hear: (event: ScaleEvent) => void
  pause: () => void
  resume: () => void
}

/** Turns a scale's events into weigh-ins: one for each stand. */
export function createIntake(context: IntakeContext): Intake {
  /** The weigh-in of the latest stand. It may be saved already, and still be corrected. */
  let standing: WeighIn | undefined
  /** The id, time and owner that the finished result now being heard brought with it. */
  let announced: HeldReading | undefined
  let lastResult: ScaleResult | undefined

  function begin({ reading: heard }: Stand): void {
    const source = context.scale()?.kind === 'demo' ? 'demo' : 'scale'
    void context.makeWay()
    standing?.endImpedanceWait()
    standing = createWeighIn(
      context,
      announced ?? {
        id: context.newId(),
        reading: toReading(heard, { takenAt: Date.now(), source }),
        ownerId: null,
      },
    )
    standing.lock(heard)
    context.onLock()
  }

  function onStep({ stand, outcome }: Step): void {
    if (!stand) standing?.endImpedanceWait()
    else if (outcome === 'steppedOn') void context.makeWay()
    else if (outcome === 'locked') begin(stand)
    else if (outcome === 'corrected') standing?.lock(stand.reading)
    else if (outcome === 'completed') standing?.complete(stand.reading)
    context.onStandChange()
  }

  const platform = watchPlatform({ onStep, onLost: context.onLost })

  const results = createResultSorter({
    ...context,
    ownerOfSlot: (slot) =>
      context.scale()?.slots.find((each) => each.slot === slot)?.profileId ??
      null,

    async onLive(held, result) {
      if (lastResult && areSeparateStands(lastResult, result)) {
        platform.reset()
        await context.makeWay()
      }
      lastResult = result
      announced = held
      platform.hear(result)
      announced = undefined
    },

    onLiveComposition(result) {
      const lockedKg = platform.stand()?.reading.weightKg ?? 0
      if (gramsApart(lockedKg, result.weightKg) === 0) platform.hear(result)
    },
  })

  return {
    stand: platform.stand,
    weighInOf: (id) => (standing?.sheet().id === id ? standing : undefined),
    pause: platform.pause,
    resume: platform.resume,

    hear(event) {
      // A result counts even now that listening has stopped: it may be sent only once.
      if (event.type === 'result') void results.addResult(event.result)
      if (event.type === 'composition')
        void results.addComposition(event.result)
      if (!context.isListening()) return
      if (event.type === 'reading') platform.hear(event.reading)
      if (event.type === 'disconnected') void results.afterThese(platform.clear)
    },
  }
}
