import { t } from '@/lib/i18n'
import { LIMITS } from '@/lib/validators'
import { sum } from '@/utils/numbers'

import {
  bytesLE,
  hasBit,
  startsWith,
  uint8,
  uint16BE,
  uint16LE,
} from '../bytes'
import { usableImpedance } from '../readings'
import type { ScaleReading } from '../types'
import type { BroadcastFamily, ConnectedFamily, Visit } from './types'

const NAMES = /^(QN|Renpho)-Scale/i
const EPOCH = Date.UTC(2000, 0)
const NEWER_HELLO_LENGTH = 18
const NEWER_WEIGHT_LENGTH = 14

type QnFrame =
  | { type: 'hello'; divisor: number }
  | { type: 'wantsClock' }
  | { type: 'weight'; reading: ScaleReading }
  | { type: 'newerFirmware' }

const checksumOf = (bytes: Iterable<number>): number => sum([...bytes]) & 0xff

/** A frame is opcode, length, protocol type, payload and checksum. `divisor` comes from the hello. */
export function decodeQn(frame: Uint8Array, divisor?: number): QnFrame | null {
  const [opcode, length] = frame
  if (length !== frame.length || length < 4) return null
  if (frame[length - 1] !== checksumOf(frame.subarray(0, -1))) return null

  if (opcode === 0x14) return { type: 'wantsClock' }
  if (opcode === 0x12 && length > 11) {
    return length >= NEWER_HELLO_LENGTH
      ? { type: 'newerFirmware' }
      : { type: 'hello', divisor: hasBit(uint8(frame, 10), 0) ? 100 : 10 }
  }
  if (opcode !== 0x10) return null
  if (length === NEWER_WEIGHT_LENGTH) return { type: 'newerFirmware' }
  if (length !== 11) return null

  const raw = uint16BE(frame, 3)
  // With the hello missed, only a weight that is impossible in tenths is certain.
  if (!divisor && raw > 0 && raw / 10 <= LIMITS.weightKg.max) return null
  const reading = {
    weightKg: raw / (divisor ?? 100),
    stable: frame[5] === 1,
    impedanceOhm: usableImpedance(uint16BE(frame, 6)),
  }
  return { type: 'weight', reading }
}

function command(opcode: number, ...payload: number[]): number[] {
  const bytes = [opcode, payload.length + 3, ...payload]
  return [...bytes, checksumOf(bytes)]
}

function clock(): number[] {
  return bytesLE(Math.floor((Date.now() - EPOCH) / 1000), 4)
}

async function open({ link, users, emit }: Visit): Promise<void> {
  const commands = link.find('ffe3') ?? link.find('fff2')
  let divisor: number | undefined

  function send(bytes: number[], to = commands): void {
    link.write(to, bytes).catch(link.close)
  }

  function onFrame(bytes: Uint8Array): void {
    const frame = decodeQn(bytes, divisor)
    const protocol = uint8(bytes, 2)
    switch (frame?.type) {
      case 'hello': {
        divisor = frame.divisor
        // This sets the scale's display. Its frames stay in kilograms.
        const unit = users.unit() === 'kg' ? 1 : 2
        send(command(0x13, protocol, unit, 0x10, 0, 0, 0))
        return send([0x02, ...clock()], link.find('ffe4'))
      }
      case 'wantsClock':
        return send(command(0x20, protocol, ...clock()))
      case 'weight':
        emit({ type: 'reading', reading: frame.reading })
        if (frame.reading.stable) send(command(0x1f, protocol, 0x10))
        return
      case 'newerFirmware':
        emit({ type: 'unsupported', reason: t('scaleFamilies.why.newerQn') })
    }
  }

  const subscribed = await Promise.all([
    link.subscribe(link.find('ffe1') ?? link.find('fff1'), onFrame),
    link.subscribe(link.find('ffe2'), onFrame),
  ])
  if (!subscribed[0]) throw new Error('The scale refused the subscription')
}

const label = (): string => t('scaleFamilies.qn')

export const qn: ConnectedFamily = {
  id: 'qn',
  mode: 'connected',
  label,
  kindOf: () => 'qn',
  advertises: ({ name }) => NAMES.test(name ?? ''),
  // Many brands share FFF0, so there it takes a second sign.
  owns: ({ find, name, characteristics }) =>
    Boolean(find('ffe1') && find('ffe3')) ||
    (Boolean(find('fff1') && find('fff2')) &&
      (NAMES.test(name) ||
        characteristics.some(({ service }) => service === 'ae00'))),
  open,
}

// Models differ on which of two bits means stable, so only both together are believed.
const BROADCAST_STABLE = 0b10_0001

export const qnBroadcast: BroadcastFamily = {
  id: 'qn-broadcast',
  mode: 'broadcast',
  label,
  kind: 'qn',
  decode({ manufacturerData }) {
    const frame = manufacturerData.find(
      (block) =>
        block.length >= 21 && startsWith(block, [0xff, 0xff, 0xaa, 0xbb]),
    )
    if (!frame) return null
    return {
      weightKg: uint16LE(frame, 19) / 100,
      stable: (uint8(frame, 17) & BROADCAST_STABLE) === BROADCAST_STABLE,
      complete: true,
    }
  },
}
