import { t } from '@/lib/i18n'

import { bytesLE, uint8, uint16BE, uint16LE, xorOf } from '../bytes'
import { clockFieldsOf, readClock } from '../clock'
import { usableImpedance } from '../readings'
import type { ScaleReading, ScaleResult } from '../types'
import type { ConnectedFamily, Visit } from './types'

const NAMES = /^Health Scale|^eufy T91(20|46|47)/i
// These share the service, and send dated records in place of `CF` frames.
const LENOVO_NAMES = /\bHS1[01]\b/i
const UNIT_CODES = { kg: 0, lb: 1, st: 2 }
const FINAL = 0
const MEASURING = 1

export function decodeEufy(frame: Uint8Array): ScaleReading | null {
  if (frame.length !== 11 || frame[0] !== 0xcf || xorOf(frame) !== 0) {
    return null
  }
  if (frame[9] !== FINAL && frame[9] !== MEASURING) return null
  return {
    weightKg: uint16LE(frame, 3) / 100,
    stable: frame[9] === FINAL,
    impedanceOhm: usableImpedance(uint16LE(frame, 1) / 10),
  }
}

export function decodeLenovo(frame: Uint8Array): ScaleResult | null {
  if (frame.length !== 10 || uint8(frame, 5) >> 4 !== 0xf) return null
  const [date = 0, ...dayAndTime] = frame.subarray(0, 5)
  const clock = readClock([2017 + (date >> 4), date & 0xf, ...dayAndTime])
  if (!clock) return null
  const rawImpedance = uint16LE(frame, 7) + (uint8(frame, 9) << 16)
  return {
    weightKg: (uint16BE(frame, 5) & 0xfff) / 10,
    stable: true,
    impedanceOhm: usableImpedance(rawImpedance / 10),
    complete: true,
    clock,
  }
}

async function open({ link, users, emit }: Visit): Promise<void> {
  const subscribed = await link.subscribe(link.find('fff4'), (frame) => {
    const reading = decodeEufy(frame)
    const result = decodeLenovo(frame)
    if (reading) emit({ type: 'reading', reading })
    if (result) emit({ type: 'result', result })
  })
  if (!subscribed) throw new Error('The scale refused the subscription')

  const commands = link.find('fff1')
  const isLenovo = LENOVO_NAMES.test(link.name)
  const unit = [0xfd, 0x37, UNIT_CODES[users.unit()], 1, 0, 0, 0, 0, 0, 0]
  const [year, ...rest] = clockFieldsOf(new Date())
  if (!isLenovo) await link.write(commands, [...unit, xorOf(unit)])
  await link.write(commands, [0xf1, ...bytesLE(year, 2).reverse(), ...rest])
  if (isLenovo) await link.write(commands, [0xf2, 0x00])
}

export const eufy: ConnectedFamily = {
  id: 'eufy',
  mode: 'connected',
  label: () => t('scaleFamilies.eufy'),
  kindOf: () => 'eufy',
  advertises: ({ name }) =>
    name !== null && (NAMES.test(name) || LENOVO_NAMES.test(name)),
  owns: ({ find }) => Boolean(find('fff4')?.notifies && find('fff1')?.writable),
  open,
}
