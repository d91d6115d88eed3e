import assert from 'node:assert/strict'

import fc from 'fast-check'

import { xorOf } from '@/lib/scale/bytes'
import { takenAtOf } from '@/lib/scale/clock'
import { FAMILIES } from '@/lib/scale/families'
import { decodeEufy, decodeLenovo } from '@/lib/scale/families/eufy'
import { decodeQn } from '@/lib/scale/families/qn'
import {
  COMPOSITION,
  decodeComposition,
  decodeWeight,
  redact,
  WEIGHT,
} from '@/lib/scale/families/standard/frames'
import { createJoiner } from '@/lib/scale/families/standard/joiner'
import { presentSighting, withAdvertisement } from '@/lib/scale/sightings'
import type { Advertisement, ScaleResult } from '@/lib/scale/types'
import { isWithin, LIMITS } from '@/lib/validators'
import { HELD } from '@/lib/weighIn/held'
import { datedId, toReading } from '@/lib/weighIn/readings'
import { hearReading, type Stand } from '@/lib/weighIn/stand'
import { sum } from '@/utils/numbers'

type Seal = (bytes: Uint8Array) => void

const xorAt =
  (from: number, at: number): Seal =>
  (bytes) => {
    bytes[at] = xorOf(bytes.subarray(from, at))
  }
const sumAtEnd: Seal = (bytes) => {
  bytes[bytes.length - 1] = sum([...bytes.subarray(0, -1)])
}

/** Length, first bytes and checksum. Pure noise would seldom get past them. */
const SHAPES: [number, number[], Seal?][] = [
  [15, [0xc0]],
  [21, [0xca, 0x20], xorAt(1, 14)],
  [25, [0xca, 0x11], xorAt(0, 18)],
  [20, [0xff, 0xf0]],
  [26, [0xff, 0xff, 0xaa, 0xbb]],
  [11, [0xcf], xorAt(0, 10)],
  [11, [0x10, 11], sumAtEnd],
  [15, [0x12, 15], sumAtEnd],
  [15, [0x0e, 0xb0, 0x36, 0xea, 0x07]],
  [10, [0x93, 4, 5, 6]],
  [10, []],
  [13, []],
  [40, []],
]

const frame = fc
  .tuple(
    fc.constantFrom(...SHAPES),
    fc.array(fc.oneof(fc.nat(255), fc.nat(60), fc.nat(1)), {
      minLength: 40,
      maxLength: 40,
    }),
    fc.oneof(fc.constant(40), fc.nat(40)),
  )
  .map(([[length, prefix, seal], noise, cutAt]) => {
    const bytes = Uint8Array.from([...prefix, ...noise].slice(0, length))
    seal?.(bytes)
    return bytes.subarray(0, cutAt)
  })

function soleClaim(claims: (ScaleResult | null)[]): ScaleResult[] {
  const made = claims.filter((claim) => claim !== null)
  assert(made.length <= 1, 'Two families claimed one frame')
  return made
}

function asBroadcast(bytes: Uint8Array): ScaleResult[] {
  const advertisement: Advertisement = {
    deviceId: 'fuzzed',
    name: null,
    rssi: null,
    manufacturerData: [bytes],
    serviceData: { '181d': bytes, '181b': bytes, fe95: bytes },
    serviceUuids: [],
  }
  assert(
    presentSighting(withAdvertisement(undefined, advertisement), false).name,
  )
  return soleClaim(
    FAMILIES.map((family) =>
      family.mode === 'broadcast' ? family.decode(advertisement) : null,
    ),
  )
}

function asNotification(bytes: Uint8Array): ScaleResult[] {
  const qn = decodeQn(bytes, 100)
  return soleClaim([
    qn?.type === 'weight' ? qn.reading : null,
    decodeEufy(bytes),
    decodeLenovo(bytes),
  ])
}

function checkStorable(result: ScaleResult): void {
  const reading = toReading(result, {
    takenAt: takenAtOf(result),
    source: 'scale',
  })
  HELD.schema.parse([{ id: datedId(result) ?? 'id', reading, ownerId: null }])
  assert(isWithin(reading.weightKg, LIMITS.weightKg))
  assert(isWithin(reading.impedanceOhm ?? 500, { min: 150, max: 1200 }))
  assert(isWithin(reading.reportedFatPct ?? 20, LIMITS.bodyFatPct))
  assert(
    isWithin(reading.takenAt, { min: Date.UTC(2009, 11), max: Date.now() }),
  )
}

/** Whatever the bytes: nothing throws, one family at most claims them, and what locks can be stored. */
export const property = fc.property(
  fc.array(frame, { minLength: 1, maxLength: 8 }),
  (frames) => {
    const heard: ScaleResult[] = []
    const join = createJoiner(true, ({ result }) => heard.push(result))
    frames.forEach((bytes, index) => {
      heard.push(...asBroadcast(bytes), ...asNotification(bytes))
      if (index % 3 === 0) join('weight', decodeWeight(bytes))
      else join('composition', decodeComposition(bytes))
      assert.deepEqual(decodeWeight(redact(WEIGHT, bytes)), decodeWeight(bytes))
      assert.deepEqual(
        decodeComposition(redact(COMPOSITION, bytes)),
        decodeComposition(bytes),
      )
    })

    let stand: Stand | null = null
    for (const [index, reading] of heard.entries()) {
      stand = hearReading(stand, reading, index * 250).stand
      if (stand?.lock) checkStorable(stand.reading)
    }
  },
)
