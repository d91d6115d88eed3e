import { KG_PER_LB } from '@/lib/units/convert'
import { isWithin, LIMITS } from '@/lib/validators'

import { hasBit, uint8, uint16LE } from '../../bytes'
import { readClock } from '../../clock'
import { usableImpedance } from '../../readings'
import type { ScaleResult, Uuid } from '../../types'

export const WEIGHT = '2a9d'
export const COMPOSITION = '2a9c'

const UNKNOWN_USER = 0xff

/** What one frame holds of a weighing. A field that it lacks is undefined. */
export type Part = Partial<
  Pick<
    ScaleResult,
    'weightKg' | 'clock' | 'slot' | 'impedanceOhm' | 'bodyFatPct'
  >
> & { split?: boolean }

type Field = readonly [name: string, flagBit: number | null, size: number]

const WEIGHT_FIELDS = [
  ['flags', null, 1],
  ['weight', null, 2],
  ['time', 1, 7],
  ['user', 2, 1],
  ['bmiAndHeight', 3, 4],
] as const

const COMPOSITION_FIELDS = [
  ['flags', null, 2],
  ['fat', null, 2],
  ['time', 1, 7],
  ['user', 2, 1],
  ['basalMetabolism', 3, 2],
  ['muscleShare', 4, 2],
  ['muscleMass', 5, 2],
  ['fatFreeMass', 6, 2],
  ['softLeanMass', 7, 2],
  ['waterMass', 8, 2],
  ['impedance', 9, 2],
  ['weight', 10, 2],
  ['height', 11, 2],
] as const

type Fields<Name extends string> = Partial<Record<Name, Uint8Array>>

/** Views of the fields that the flags promise and that fit. */
function fieldsOf<Layout extends readonly Field[]>(
  frame: Uint8Array,
  layout: Layout,
): Fields<Layout[number][0]> {
  const flags = uint16LE(frame, 0)
  const fields: Fields<string> = {}
  let at = 0
  for (const [name, flagBit, size] of layout) {
    if (flagBit !== null && !hasBit(flags, flagBit)) continue
    if (at + size > frame.length) break
    fields[name] = frame.subarray(at, (at += size))
  }
  return fields
}

/** 0 for absent, which scales also write as FFFF. */
function measured(field?: Uint8Array): number {
  return field ? uint16LE(field, 0) % 0xffff : 0
}

function readShared(
  frame: Uint8Array,
  { weight, time, user }: Fields<'weight' | 'time' | 'user'>,
): Part {
  const stepKg = hasBit(uint8(frame, 0), 0) ? 0.01 * KG_PER_LB : 0.005
  return {
    weightKg: measured(weight) * stepKg || undefined,
    clock: time && readClock([uint16LE(time, 0), ...time.subarray(2)]),
    slot: user?.[0] === UNKNOWN_USER ? undefined : user?.[0],
  }
}

export function decodeWeight(frame: Uint8Array): Part {
  return readShared(frame, fieldsOf(frame, WEIGHT_FIELDS))
}

export function decodeComposition(frame: Uint8Array): Part | null {
  const fields = fieldsOf(frame, COMPOSITION_FIELDS)
  if (!fields.fat) return null
  const fatPct = measured(fields.fat) / 10
  const ohm = fatPct ? measured(fields.impedance) / 10 : 0
  return {
    ...readShared(frame, fields),
    bodyFatPct: isWithin(fatPct, LIMITS.bodyFatPct) ? fatPct : undefined,
    impedanceOhm: usableImpedance(ohm),
    split: hasBit(uint16LE(frame, 0), 12),
  }
}

/** Height and BMI come from the profile, and so does the age behind the basal metabolism. */
export function redact(characteristic: Uuid, frame: Uint8Array): Uint8Array {
  const copy = Uint8Array.from(frame)
  if (characteristic === WEIGHT) {
    fieldsOf(copy, WEIGHT_FIELDS).bmiAndHeight?.fill(0)
  }
  if (characteristic === COMPOSITION) {
    const { height, basalMetabolism } = fieldsOf(copy, COMPOSITION_FIELDS)
    height?.fill(0)
    basalMetabolism?.fill(0)
  }
  return copy
}
