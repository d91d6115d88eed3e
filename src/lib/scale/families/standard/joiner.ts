import { shallow } from 'zustand/vanilla/shallow'

import { gramsApart } from '../../readings'
import type { ScaleEvent, ScaleResult } from '../../types'
import type { Part } from './frames'

const JOIN_WITHIN_MS = 30_000
const SAME_WEIGHT_GRAMS = 100

type ResultEvent = Extract<ScaleEvent, { result: ScaleResult }>
type Kind = 'weight' | 'composition'
type Frame = Part & { kind: Kind }

interface Weighing {
  frames: Frame[]
  known: Part
  /** As first reported, which was as soon as it had a weight. */
  result?: ScaleResult
}

function agree<T>(a?: T, b?: T, same = (x: T, y: T) => x === y): boolean {
  return a === undefined || b === undefined || same(a, b)
}

function merged(first: Part, second: Part): Part {
  return {
    weightKg: first.weightKg ?? second.weightKg,
    clock: first.clock ?? second.clock,
    slot: first.slot ?? second.slot,
    impedanceOhm: first.impedanceOhm ?? second.impedanceOhm,
    bodyFatPct: first.bodyFatPct ?? second.bodyFatPct,
  }
}

/** A weighing has one frame of each kind, or two halves of one. */
function lacks({ frames }: Weighing, kind: Kind): boolean {
  const heard = frames.filter((each) => each.kind === kind)
  return heard.length < (heard[0]?.split ? 2 : 1)
}

function belongsTo(weighing: Weighing, frame: Frame): boolean {
  const { known, result } = weighing
  // A composition with no weight or time is the tail of an earlier weighing.
  const isStray =
    frame.kind === 'weight' && !result && !(known.clock && frame.clock)
  return (
    !isStray &&
    lacks(weighing, frame.kind) &&
    agree(known.clock, frame.clock) &&
    agree(known.slot, frame.slot) &&
    agree(known.bodyFatPct, frame.bodyFatPct) &&
    agree(
      known.weightKg,
      frame.weightKg,
      (a, b) => gramsApart(a, b) <= SAME_WEIGHT_GRAMS,
    )
  )
}

/** With no date, the same frame again may be a new weighing. */
function isRepeat({ frames, result }: Weighing, frame: Frame): boolean {
  const isDated = (result ?? frame).clock !== undefined
  return isDated && frames.some((each) => shallow(each, frame))
}

/** Puts a weighing together from up to three frames, and reports its weight as soon as that is known. */
export function createJoiner(
  sendsComposition: boolean,
  emit: (event: ResultEvent) => void,
): (kind: Kind, part: Part | null) => void {
  let weighing: Weighing = { frames: [], known: {} }
  let heardAt = 0

  return (kind, part) => {
    if (!part) return
    const frame = { ...part, kind }
    const isRecent = Date.now() - heardAt <= JOIN_WITHIN_MS
    heardAt = Date.now()
    // After a repeat, the weighing's other frames may come again too.
    if (isRecent && isRepeat(weighing, frame)) weighing.frames = []
    else if (!isRecent || !belongsTo(weighing, frame)) {
      weighing = { frames: [], known: {} }
    }
    weighing.frames.push(frame)
    weighing.known = merged(weighing.known, frame)

    const { weightKg, impedanceOhm } = weighing.known
    if (weightKg === undefined) return
    const complete =
      !sendsComposition ||
      impedanceOhm !== undefined ||
      !lacks(weighing, 'composition')
    const type = weighing.result ? 'composition' : 'result'
    const result = { ...weighing.known, weightKg, stable: true, complete }
    weighing.result ??= result
    emit({ type, result })
  }
}
