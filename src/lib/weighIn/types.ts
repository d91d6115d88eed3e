import type { ScaleEvent } from '@/lib/scale/types'
import type { Measurement, Reading } from '@/lib/validators'

/** A locked reading that is not yet a measurement. `id` is the one that it will be saved under. */
export interface HeldReading {
  id: string
  reading: Reading
  /** Null until someone is matched or chosen. */
  ownerId: string | null
}

export interface Candidate {
  profileId: string
  /** Their last weight is within 3 kg. */
  close: boolean
  last: Pick<Measurement, 'weightKg' | 'takenAt'> | null
}

export interface Match {
  ownerId: string | null
  /** Why the chooser is shown. Null means the confirm sheet. */
  question: 'severalClose' | 'nobodyClose' | null
  /** Every profile, the likeliest first. */
  candidates: Candidate[]
}

/** What the confirm sheet or the chooser shows. */
export interface Sheet extends HeldReading, Match {
  impedance: 'waiting' | 'read' | 'estimated' | 'none'
  /** When the countdown ends. Null while there is none. */
  savesAt: number | null
  /** `finishing`: the owner is final, and the impedance wait is not over. */
  status: 'open' | 'finishing' | 'saving' | 'failed'
  /** Set while `failed`. */
  error: string | null
}

export interface WeighInView {
  phase: 'stepOn' | 'measuring' | 'locked'
  /** The figure and the dial. `steadiness` runs from 0 to 1. */
  live: { weightKg: number; steadiness: number }
  /** The last attempt broke off before it locked. */
  connectionLost: boolean
  sheet: Sheet | null
  /** "Who was this?", oldest first. One with an owner is there because its save failed. */
  unclaimed: HeldReading[]
  /** `opensReport` is false when the screen was left, or the next person is on the scale. */
  lastSaved: { measurement: Measurement; opensReport: boolean } | null
}

/** None of these rejects: a failure shows on the sheet, or leaves the reading unclaimed. */
export interface WeighInActions {
  /** At launch, before listening: takes up what a killed app left. */
  recover: () => Promise<void>
  setListening: (listening: boolean) => void
  /** For a result that was heard by another route, as during a recording. */
  hear: (event: ScaleEvent) => void
  /** "Save now" and "Try again". */
  saveNow: () => void
  /** A chip or a chooser row: saves for that person. */
  assign: (profileId: string) => void
  /** "Guest, don't save". */
  discard: () => void
  /** Closes the sheet: a matched reading is saved, and any other becomes unclaimed. */
  putAside: () => void
  /** Opens the sheet for an unclaimed reading. */
  claim: (id: string) => void
  discardUnclaimed: () => void
}
