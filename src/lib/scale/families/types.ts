import type { Profile, Scale, UserSlot, WeightUnit } from '@/lib/validators'

import type { Link } from '../link'
import type { Advertisement, ScaleEvent, ScaleReading, Uuid } from '../types'
import type { SlotProblem } from '../views'

/** What a scale may need to know about the people who use it. */
export interface ScaleUsers {
  unit: () => WeightUnit
  /** Everyone with a slot, then the person about to weigh in, who may have none yet. */
  turns: () => { profile: Profile; slot?: UserSlot; weighsNext: boolean }[]
  /** Counts a registration. False once there have been too many, since each may use up a slot. */
  mayRegister: (profileId: string) => boolean
  keepSlot: (slot: UserSlot) => Promise<void>
  report: (problem: SlotProblem) => void
}

/** One connection to a scale. */
export interface Visit {
  link: Link
  users: ScaleUsers
  emit: (event: ScaleEvent) => void
  /** Disconnects and leaves the scale alone for a while. */
  hangUp: () => void
}

interface Recognisable {
  /** Stored in the Scale record, so it never changes. */
  id: string
  label: () => string
  /** Its name or services give it away, with no frame needed. */
  advertises?: (advertisement: Advertisement) => boolean
  /** Its characteristics give it away after connecting. */
  owns?: (link: Link) => boolean
}

/** Read by listening alone. */
export interface BroadcastFamily extends Recognisable {
  mode: 'broadcast'
  kind: Scale['kind']
  decode: (advertisement: Advertisement) => ScaleReading | null
}

export interface ConnectedFamily extends Recognisable {
  mode: 'connected'
  kindOf: (link: Link) => Scale['kind']
  /** Subscribes and greets the scale. The link stays open afterwards. */
  open: (visit: Visit) => Promise<void>
  /** Blanks what a frame repeats from a profile, before it is recorded. */
  redact?: (characteristic: Uuid, bytes: Uint8Array) => Uint8Array
}

export interface UnsupportedFamily extends Recognisable {
  mode: 'unsupported'
  reason: () => string
}

export type Family = BroadcastFamily | ConnectedFamily | UnsupportedFamily
