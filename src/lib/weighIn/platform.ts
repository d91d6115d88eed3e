import { gramsApart } from '@/lib/scale/readings'
import type { ScaleReading } from '@/lib/scale/types'

import { hearReading, silenceLimitMs, type Stand, type Step } from './stand'

const LONGEST_STAND_MS = 60_000
const SAME_PERSON_GRAMS = 500

interface Platform {
  stand: () => Stand | null
  hear: (reading: ScaleReading) => void
  /** The scale has gone. */
  clear: () => void
  /** The next weight is known to be a new weigh-in. */
  reset: () => void
  pause: () => void
  resume: () => void
}

interface PlatformListener {
  onStep: (step: Step) => void
  /** The scale went quiet before it locked. */
  onLost: () => void
}

/** Follows who is on the scale through silences, and through breaks in listening. */
export function watchPlatform({ onStep, onLost }: PlatformListener): Platform {
  let stand: Stand | null = null
  let silence: ReturnType<typeof setTimeout> | undefined
  /** A locked stand that may have outlasted a break in listening. */
  let paused: { stand: Stand; until: number } | null = null

  function empty(): void {
    clearTimeout(silence)
    if (!stand) return
    stand = null
    onStep({ stand, outcome: 'left' })
  }

  function clear(): void {
    const wasMeasuring = stand && !stand.lock
    empty()
    if (wasMeasuring) onLost()
  }

  function carriedOver({ weightKg }: ScaleReading): Stand | null {
    if (!paused || Date.now() > paused.until) return null
    const apart = gramsApart(weightKg, paused.stand.reading.weightKg)
    return apart <= SAME_PERSON_GRAMS ? paused.stand : null
  }

  return {
    stand: () => stand,
    clear,

    hear(reading) {
      const step = hearReading(
        stand ?? carriedOver(reading),
        reading,
        Date.now(),
      )
      const changed = step.stand !== stand
      paused = null
      stand = step.stand
      clearTimeout(silence)
      if (stand) silence = setTimeout(clear, silenceLimitMs(stand))
      if (changed) onStep(step)
    },

    reset() {
      paused = null
      empty()
    },

    pause() {
      if (stand?.lock) paused = { stand, until: Date.now() + LONGEST_STAND_MS }
      empty()
    },

    resume() {
      if (!paused || Date.now() > paused.until) return
      paused.until = Date.now() + silenceLimitMs(paused.stand)
    },
  }
}
