import { bytesLE, xorOf } from '@/lib/scale/bytes'
import { clockFieldsOf } from '@/lib/scale/clock'
import { sum } from '@/utils/numbers'

const le = (value) => bytesLE(Math.round(value), 2)
const be = (value) => le(value).reverse()
const zeros = (count) => Array(count).fill(0)
const block = (bytes) => ({ manufacturerData: [Uint8Array.from(bytes)] })

export const anAdvertisement = (fields = {}) => ({
  deviceId: 'scale',
  name: null,
  rssi: -60,
  manufacturerData: [],
  serviceData: {},
  serviceUuids: [],
  ...fields,
})

export const okokC0 = (raw, properties, impedance = 0) =>
  block([0xc0, 7, ...be(raw), ...be(impedance), 8, 8, properties, ...zeros(6)])

export function okokCa20(raw, properties, impedance = 0) {
  const body = [
    0x20,
    0x0b,
    1,
    2,
    3,
    4,
    1,
    properties,
    9,
    ...be(raw),
    ...be(impedance),
  ]
  return block([0xca, ...body, xorOf(body), ...zeros(6)])
}

export function okokCa11(raw, properties, stable) {
  const body = [
    0xca,
    0x11,
    0x0f,
    Number(stable),
    1,
    ...be(raw),
    1,
    2,
    3,
    4,
    properties,
    ...zeros(6),
  ]
  return block([...body, xorOf(body), ...zeros(6)])
}

export const okokF0ff = (kg) =>
  block([0xff, 0xf0, 2, 4, ...le(kg * 10), ...zeros(14)])

export const qnBroadcast = (kg, flags) =>
  block([0xff, 0xff, 0xaa, 0xbb, ...zeros(13), flags, 0, ...le(kg * 100)])

export const miV1 = (raw, flags) => ({
  serviceData: { '181d': Uint8Array.of(flags, ...le(raw), ...zeros(7)) },
})

export const miV2 = (raw, units, state, ohm = 0) => ({
  serviceData: {
    '181b': Uint8Array.of(units, state, ...zeros(7), ...le(ohm), ...le(raw)),
  },
})

export function qnFrame(opcode, ...payload) {
  const bytes = [opcode, payload.length + 4, 0x15, ...payload]
  return Uint8Array.of(...bytes, sum(bytes))
}

export const qnWeight = (raw, stable, ohm = 0) =>
  qnFrame(0x10, ...be(raw), Number(stable), ...be(ohm), 0, 0)

export function eufyFrame(kg, state, ohm = 0) {
  const bytes = [0xcf, ...le(ohm * 10), ...le(kg * 100), ...zeros(4), state]
  return Uint8Array.of(...bytes, xorOf(bytes))
}

export function timeBytes(instant) {
  const [year, ...rest] = clockFieldsOf(new Date(instant))
  return [...le(year), ...rest]
}

/** Optional fields as [flag bit, bytes], with false for one that is absent. */
function withFlags(flagBytes, mandatory, optional) {
  const present = optional.filter(Boolean)
  const flags = sum(present.map(([bit]) => 1 << bit))
  const fields = present.flatMap(([, bytes]) => bytes)
  return Uint8Array.of(...bytesLE(flags, flagBytes), ...mandatory, ...fields)
}

export const weightFrame = ({ kg, lb, at, slot, heightCm }) =>
  withFlags(1, le(lb ? lb * 100 : kg * 200), [
    lb && [0, []],
    at && [1, timeBytes(at)],
    slot && [2, [slot]],
    heightCm && [3, [...le(242), ...le(heightCm * 10)]],
  ])

export const compositionFrame = ({
  fat = 20,
  at,
  slot,
  others,
  ohm,
  kg,
  lb,
  heightCm,
  split,
}) =>
  withFlags(2, le(fat * 10), [
    lb && [0, []],
    at && [1, timeBytes(at)],
    slot && [2, [slot]],
    ...[3, 4, 5, 6, 7, 8].map((bit) => others && [bit, le(1000 + bit)]),
    ohm && [9, le(ohm * 10)],
    (kg || lb) && [10, le(lb ? lb * 100 : kg * 200)],
    heightCm && [11, le(heightCm * 10)],
    split && [12, []],
  ])
