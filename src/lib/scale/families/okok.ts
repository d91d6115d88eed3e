import { t } from '@/lib/i18n'
import { KG_PER_LB, LB_PER_STONE } from '@/lib/units/convert'

import { hasBit, startsWith, uint8, uint16BE, uint16LE, xorOf } from '../bytes'
import { usableImpedance } from '../readings'
import type { ScaleReading } from '../types'
import type { BroadcastFamily } from './types'

const DIVISORS = [10, 1, 100]
// Kilograms, jin and pounds. The fourth unit is stone and pounds.
const KG_PER_UNIT = [1, 0.5, KG_PER_LB]

/** Where a layout keeps its fields. Offsets count the two company-id bytes. */
interface Offsets {
  weight: number
  properties: number
  stable: number
  impedance?: number
}

/** Most of these scales send one of a few constants, whoever stands on them. */
function isPlaceholder(raw: number): boolean {
  return raw === 6000 || (raw >= 5000 && raw <= 5010)
}

function read(frame: Uint8Array, at: Offsets): ScaleReading | null {
  const properties = uint8(frame, at.properties)
  const divisor = DIVISORS[(properties >> 1) & 3]
  if (!divisor) return null
  const kgPerUnit = KG_PER_UNIT[(properties >> 3) & 3]
  const stones = uint8(frame, at.weight)
  const weightKg = kgPerUnit
    ? (uint16BE(frame, at.weight) / divisor) * kgPerUnit
    : (stones * LB_PER_STONE + uint8(frame, at.weight + 1) / 10) * KG_PER_LB
  const stable = hasBit(uint8(frame, at.stable), 0)

  if (at.impedance === undefined) return { weightKg, stable, complete: true }
  const raw = uint16BE(frame, at.impedance)
  return isPlaceholder(raw)
    ? { weightKg, stable, placeholderImpedance: true }
    : { weightKg, stable, impedanceOhm: usableImpedance(raw / 10) }
}

function layout(
  id: string,
  fits: (block: Uint8Array) => boolean,
  decode: (frame: Uint8Array) => ScaleReading | null,
): BroadcastFamily {
  return {
    id,
    mode: 'broadcast',
    kind: 'chipsea',
    label: () => t('scaleFamilies.brand', { brand: 'OKOK' }),
    owns: (link) => Boolean(link.find('fa9c')),
    decode({ manufacturerData }) {
      const frame = manufacturerData.find(fits)
      return frame ? decode(frame) : null
    },
  }
}

// iOS appends the scan response to a block. Only a layout with a checksum can allow for that.
export const okokLayouts = [
  layout(
    'okok-c0',
    (block) =>
      block.length === 15 && block[0] === 0xc0 && uint8(block, 8) < 0x40,
    (frame) =>
      read(frame, { weight: 2, properties: 8, stable: 8, impedance: 4 }),
  ),
  layout(
    'okok-ca20',
    (block) =>
      block.length >= 21 &&
      startsWith(block, [0xca, 0x20]) &&
      xorOf(block.subarray(1, 14)) === block[14],
    (frame) =>
      read(frame, { weight: 10, properties: 8, stable: 8, impedance: 12 }),
  ),
  layout(
    'okok-ca11',
    (block) =>
      block.length >= 25 &&
      startsWith(block, [0xca, 0x11]) &&
      xorOf(block.subarray(0, 18)) === block[18],
    (frame) => read(frame, { weight: 5, properties: 11, stable: 3 }),
  ),
  layout(
    'okok-f0ff',
    (block) => block.length === 20 && startsWith(block, [0xff, 0xf0]),
    (frame) => ({
      weightKg: uint16LE(frame, 4) / 10,
      stable: false,
      complete: true,
    }),
  ),
]
