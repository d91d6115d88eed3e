import { FAMILIES } from './families'
import type { BroadcastFamily, Family } from './families/types'
import type { Link } from './link'
import type { Advertisement, ScaleReading } from './types'

// Scales list these, and so do lamps and toys.
const GENERIC_SERVICES = ['fff0', 'ffe0']

export function readBroadcast(
  advertisement: Advertisement,
): { family: BroadcastFamily; reading: ScaleReading } | null {
  for (const family of FAMILIES) {
    if (family.mode !== 'broadcast') continue
    const reading = family.decode(advertisement)
    if (reading) return { family, reading }
  }
  return null
}

export function familyAdvertised(
  advertisement: Advertisement,
): Family | undefined {
  return FAMILIES.find((family) => family.advertises?.(advertisement))
}

export function mayBeScale({ serviceUuids }: Advertisement): boolean {
  return serviceUuids.some((uuid) => GENERIC_SERVICES.includes(uuid))
}

export function familyConnected(link: Link): Family | undefined {
  return FAMILIES.find((family) => family.owns?.(link))
}

export function familyById(id?: string): Family | undefined {
  return FAMILIES.find((family) => family.id === id)
}
