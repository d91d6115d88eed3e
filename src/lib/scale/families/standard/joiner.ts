import { gramsApart } from '../../readings'
import type { ScaleEvent, ScaleResult } from '../../types'
import type { Part } from './frames'

const JOIN_WITHIN_MS = 30_000
const SAME_WEIGHT_GRAMS = 100

type ResultEvent = Extract<ScaleEvent, { result: ScaleResult }>

interface Joiner {
  addWeight: (part: Part) => void
  addComposition: (part: Part | null) => void
}

function agree<T>(a?: T, b?: T, same = (x: T, y: T) => x === y): boolean {
  return a === undefined || b === undefined || same(a, b)
}

function isSameWeighing(a: Part, b: Part): boolean {
  return (
    agree(a.clock, b.clock) &&
    agree(a.slot, b.slot) &&
    agree(a.bodyFatPct, b.bodyFatPct) &&
    agree(
      a.weightKg,
      b.weightKg,
      (x, y) => gramsApart(x, y) <= SAME_WEIGHT_GRAMS,
    )
  )
}

function merged(first: Part, second: Part): Part {
  return {
    weightKg: first.weightKg ?? second.weightKg,
    clock: first.clock ?? second.clock,
    slot: first.slot ?? second.slot,
    impedanceOhm: first.impedanceOhm ?? second.impedanceOhm,
    bodyFatPct: first.bodyFatPct ?? second.bodyFatPct,
    split: second.split,
  }
}

/** Puts a weighing together from up to three frames, and reports its weight as soon as that is known. */
export function createJoiner(
  sendsComposition: boolean,
  emit: (event: ResultEvent) => void,
): Joiner {
  let latest: { result: ScaleResult; hadWeightFrame: boolean } | undefined
  let lastComposition: Part | undefined
  let heardAt = 0

  function forgetOldFrames(): void {
    if (Date.now() - heardAt > JOIN_WITHIN_MS) {
      latest = lastComposition = undefined
    }
    heardAt = Date.now()
  }

  function begin(part: Part, complete: boolean, hadWeightFrame: boolean): void {
    const { weightKg, clock, slot, impedanceOhm, bodyFatPct } = part
    latest = undefined
    if (weightKg === undefined) return
    const measured = { weightKg, impedanceOhm, bodyFatPct }
    const result = { ...measured, clock, slot, stable: true, complete }
    latest = { result, hadWeightFrame }
    emit({ type: 'result', result })
  }

  return {
    addWeight(part) {
      forgetOldFrames()
      const early = lastComposition
      lastComposition = undefined
      if (
        latest?.hadWeightFrame === false &&
        isSameWeighing(latest.result, part)
      ) {
        latest.hadWeightFrame = true
      } else if (early?.clock && early.clock === part.clock) {
        begin(merged(part, early), true, true)
      } else {
        begin(part, !sendsComposition, true)
      }
    },

    addComposition(frame) {
      if (!frame) return
      forgetOldFrames()
      const half = frame.split && lastComposition?.split && lastComposition
      const part =
        half && isSameWeighing(half, frame) ? merged(half, frame) : frame
      lastComposition = part
      const { impedanceOhm, bodyFatPct } = part
      const complete = !part.split || impedanceOhm !== undefined

      if (latest?.result.complete !== false) return begin(part, complete, false)
      if (!isSameWeighing(latest.result, part)) {
        return begin(part, complete, false)
      }
      latest.result = { ...latest.result, impedanceOhm, bodyFatPct, complete }
      emit({ type: 'composition', result: latest.result })
    },
  }
}
