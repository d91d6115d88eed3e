import type { TransportStatus } from './types'

/** For the pill on Measure. */
export type LinkStatus =
  | TransportStatus
  | 'noScale'
  /** A backup brought a scale that this phone has not paired with. */
  | 'needsPairing'
  | 'unsupported'

/** The scale turned this person down. It is not asked again until the user picks a way out. */
export interface SlotProblem {
  profileId: string
  kind: 'wrongCode' | 'noFreeSlot' | 'notRegistered'
}

/** A row of the search results. */
export interface FoundDevice {
  deviceId: string
  /** Never empty: a nameless device goes by its kind. */
  name: string
  /** In words: "OKOK scale", "May be a scale", "Not supported". */
  kind: string
  /** Only connecting can tell what a `possible` or `unknown` one is. */
  support: 'supported' | 'possible' | 'unsupported' | 'unknown'
  signal: 'strong' | 'fair' | 'weak'
  /** What a broadcast scale shows now. */
  weightKg: number | null
  saved: boolean
}

export interface Pairing {
  deviceId: string
  status: 'pairing' | 'paired' | 'failed' | 'unsupported'
  /** A sentence that explains `failed` or `unsupported`. */
  message: string | null
}
