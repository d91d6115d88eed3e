import { t } from '@/lib/i18n'
import { isWithin, LIMITS } from '@/lib/validators'

import type { Family } from './families/types'
import { familyAdvertised, mayBeScale, readBroadcast } from './recognise'
import type { Advertisement } from './types'
import type { FoundDevice } from './views'

const STRONG_DBM = -65
const FAIR_DBM = -80
const UNKNOWN_DBM = -100
// Signal strength jumps by 10 dB from packet to packet.
const SMOOTHING = 0.2

/** All that a search has learnt about one device. */
export interface Sighting {
  deviceId: string
  name: string | null
  family?: Family
  mayBeScale: boolean
  rssi: number
  weightKg: number | null
}

/** Every advertisement is classified, since the first often comes without its name or data. */
export function withAdvertisement(
  before: Sighting | undefined,
  advertisement: Advertisement,
): Sighting {
  const heard = readBroadcast(advertisement)
  const known = before?.family
  const certain = known?.mode === 'connected' ? undefined : known
  const rssi = advertisement.rssi ?? before?.rssi ?? UNKNOWN_DBM
  const weightKg = heard?.reading.weightKg ?? before?.weightKg ?? 0
  return {
    deviceId: advertisement.deviceId,
    name: advertisement.name ?? before?.name ?? null,
    family:
      heard?.family ?? certain ?? familyAdvertised(advertisement) ?? known,
    mayBeScale: before?.mayBeScale || mayBeScale(advertisement),
    rssi: before ? before.rssi + SMOOTHING * (rssi - before.rssi) : rssi,
    weightKg: isWithin(weightKg, LIMITS.weightKg) ? weightKg : null,
  }
}

export function supportOf(sighting: Sighting): FoundDevice['support'] {
  if (!sighting.family) return sighting.mayBeScale ? 'possible' : 'unknown'
  return sighting.family.mode === 'unsupported' ? 'unsupported' : 'supported'
}

function signalOf(rssi: number): FoundDevice['signal'] {
  if (rssi >= STRONG_DBM) return 'strong'
  return rssi >= FAIR_DBM ? 'fair' : 'weak'
}

export function presentSighting(
  sighting: Sighting,
  saved: boolean,
): FoundDevice {
  const kind =
    sighting.family?.label() ??
    t(sighting.mayBeScale ? 'scaleFamilies.possible' : 'scaleFamilies.unknown')
  return {
    deviceId: sighting.deviceId,
    name: sighting.name ?? kind,
    kind,
    support: supportOf(sighting),
    signal: signalOf(sighting.rssi),
    weightKg: sighting.weightKg,
    saved,
  }
}
