import { gramsApart } from '@/lib/scale/readings'
import type { ScaleReading } from '@/lib/scale/types'
import { LIMITS } from '@/lib/validators'

import { FLAGGED_SILENCE_MS, SILENCE_MS } from './timing'

const STEADY_COUNT = 5
const STEADY_GRAMS = 100
// Broadcast scales repeat a frame every 50 ms.
const SAMPLE_GAP_MS = 200

/** One person's time on the platform. */
export interface Stand {
  /** The live weight, or the locked one, with any impedance heard so far. */
  reading: ScaleReading
  /** `steady` is the five-readings lock, which the scale may still correct. */
  lock: 'steady' | 'flagged' | null
  samplesKg: number[]
  sampledAt: number
  /** Another weight and impedance, heard after a flagged lock: perhaps the next person's. */
  next?: ScaleReading
}

type Outcome =
  | 'unchanged'
  | 'left'
  | 'steppedOn'
  | 'settling'
  | 'locked'
  /** The scale's last word replaced a steady lock. */
  | 'corrected'
  /** Body composition arrived for the locked weight. */
  | 'completed'

export interface Step {
  stand: Stand | null
  outcome: Outcome
}

/** From 0 to 1: how many of the five readings agree so far. */
export function steadinessOf({ samplesKg }: Stand): number {
  const from = samplesKg.findIndex((_, index) => {
    const run = samplesKg.slice(index)
    return gramsApart(Math.max(...run), Math.min(...run)) <= STEADY_GRAMS
  })
  return (samplesKg.length - from) / STEADY_COUNT
}

/** How long the scale must be quiet before the stand is taken to be over. */
export function silenceLimitMs({ lock }: Stand): number {
  return lock === 'flagged' ? FLAGGED_SILENCE_MS : SILENCE_MS
}

function withComposition(
  reading: ScaleReading,
  from: ScaleReading,
): ScaleReading {
  return {
    ...reading,
    impedanceOhm: reading.impedanceOhm ?? from.impedanceOhm,
    bodyFatPct: reading.bodyFatPct ?? from.bodyFatPct,
    placeholderImpedance:
      reading.placeholderImpedance ?? from.placeholderImpedance,
    complete: reading.complete || from.complete,
  }
}

function complete(stand: Stand, heard: ScaleReading): Step {
  const reading = withComposition(stand.reading, heard)
  const keys = Object.keys(reading) as (keyof ScaleReading)[]
  return keys.some((key) => reading[key] && !stand.reading[key])
    ? { stand: { ...stand, reading }, outcome: 'completed' }
    : { stand, outcome: 'unchanged' }
}

function begin(reading: ScaleReading, now: number): Step {
  const lock = reading.stable ? 'flagged' : null
  return {
    stand: { reading, lock, samplesKg: [reading.weightKg], sampledAt: now },
    outcome: lock ? 'locked' : 'steppedOn',
  }
}

function sampled(stand: Stand, weightKg: number, now: number): Stand {
  if (Math.abs(now - stand.sampledAt) < SAMPLE_GAP_MS) return stand
  const samplesKg = [...stand.samplesKg, weightKg].slice(-STEADY_COUNT)
  return { ...stand, samplesKg, sampledAt: now }
}

/** A flagged lock is final. Only another flagged weight ends its stand. */
function afterFlag(stand: Stand, heard: ScaleReading, now: number): Step {
  const { reading, next } = stand
  if (gramsApart(heard.weightKg, reading.weightKg) === 0) {
    return complete(stand, heard)
  }
  if (heard.stable) {
    const isNext =
      next && gramsApart(heard.weightKg, next.weightKg) <= STEADY_GRAMS
    return begin(isNext ? withComposition(heard, next) : heard, now)
  }
  // A scale keeps sending the locked impedance while that person steps off.
  const isNew =
    heard.impedanceOhm && heard.impedanceOhm !== reading.impedanceOhm
  return {
    stand: isNew ? { ...stand, next: heard } : stand,
    outcome: 'unchanged',
  }
}

export function hearReading(
  before: Stand | null,
  heard: ScaleReading,
  now: number,
): Step {
  const { weightKg, stable } = heard
  if (weightKg > LIMITS.weightKg.max) {
    return { stand: before, outcome: 'unchanged' }
  }
  if (weightKg < LIMITS.weightKg.min) {
    return { stand: null, outcome: before ? 'left' : 'unchanged' }
  }
  if (!before) return begin(heard, now)
  if (before.lock === 'flagged') return afterFlag(before, heard, now)

  const stand = sampled(before, weightKg, now)
  const reading = withComposition(heard, stand.reading)
  // Only a heavier weight corrects a lock: a lighter one is someone stepping off.
  const mayLock = !stand.lock || weightKg > stand.reading.weightKg
  if (stable || (mayLock && stand !== before && steadinessOf(stand) === 1)) {
    return {
      stand: { ...stand, reading, lock: stable ? 'flagged' : 'steady' },
      outcome: stand.lock ? 'corrected' : 'locked',
    }
  }
  return stand.lock
    ? complete(stand, heard)
    : { stand: { ...stand, reading }, outcome: 'settling' }
}
