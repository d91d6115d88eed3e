import { t } from '@/lib/i18n'
import { KG_PER_LB } from '@/lib/units/convert'

import { hasBit, startsWith, uint8, uint16LE } from '../bytes'
import { usableImpedance } from '../readings'
import type { ScaleReading } from '../types'
import type { BroadcastFamily } from './types'

const COMPANY_ID = [0x57, 0x01]

function readWeight(raw: number, units: number, state: number): ScaleReading {
  // The last result stays on the air for hours, marked as removed.
  if (hasBit(state, 7)) return { weightKg: 0, stable: false }
  return {
    weightKg: hasBit(units, 0) ? (raw / 100) * KG_PER_LB : raw / 200,
    stable: hasBit(state, 5),
  }
}

// These scales list the standard services too, so each sign of them must be tested first.
const xiaomi: Omit<BroadcastFamily, 'id' | 'decode'> = {
  mode: 'broadcast',
  kind: 'xiaomi',
  label: () => t('scaleFamilies.brand', { brand: 'Xiaomi' }),
  advertises: ({ name, manufacturerData, serviceUuids }) =>
    /^(MI[_ ]SCALE|MIB[CF]S)/.test(name ?? '') ||
    ((serviceUuids.includes('181d') || serviceUuids.includes('181b')) &&
      manufacturerData.some((block) => startsWith(block, COMPANY_ID))),
  owns: ({ characteristics }) =>
    characteristics.some(({ uuid }) => uuid.endsWith('0009af100700')),
}

export const miScaleV1: BroadcastFamily = {
  ...xiaomi,
  id: 'mi-v1',
  decode({ serviceData }) {
    const frame = serviceData['181d']
    if (frame?.length !== 10) return null
    const flags = uint8(frame, 0)
    const isSmallObject = hasBit(flags, 6)
    if (isSmallObject) return null
    return { ...readWeight(uint16LE(frame, 1), flags, flags), complete: true }
  },
}

export const miScaleV2: BroadcastFamily = {
  ...xiaomi,
  id: 'mi-v2',
  decode({ serviceData }) {
    const frame = serviceData['181b']
    if (frame?.length !== 13) return null
    const [units = 0, state = 0] = frame
    const isSmallObject = hasBit(units, 2)
    if (isSmallObject) return null
    const ohm = hasBit(state, 1) ? uint16LE(frame, 9) : 0
    return {
      ...readWeight(uint16LE(frame, 11), units, state),
      impedanceOhm: usableImpedance(ohm),
    }
  },
}
