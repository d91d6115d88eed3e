import fc from 'fast-check'

import { property } from '../../../../dev/fuzz/frames'
import * as frames from '../../../../test/scales/frames'
import { decodeEufy, decodeLenovo } from '../families/eufy'
import { decodeQn } from '../families/qn'
import { decodeComposition, decodeWeight } from '../families/standard/frames'
import { readBroadcast } from '../recognise'

const { okokC0, okokCa11, okokCa20, miV1, miV2 } = frames
const hear = (fields) => readBroadcast(frames.anAdvertisement(fields))
const altered = ({ manufacturerData: [block] }, change) => ({
  manufacturerData: [Uint8Array.from(change([...block]))],
})
const extended = (fields) => altered(fields, (bytes) => [...bytes, 1, 2])

describe('broadcasts', () => {
  it.each([
    ['okok-c0', 'hundredths', okokC0(6190, 0x25), 61.9, true],
    ['okok-c0', 'bit 5 clear', okokC0(6190, 0x04), 61.9, false],
    ['okok-c0', 'tenths', okokC0(630, 0x21), 63, true],
    ['okok-c0', 'whole kg', okokC0(70, 0x23), 70, true],
    ['okok-c0', 'jin', okokC0(1405, 0x29), 70.25, true],
    ['okok-c0', 'lb', okokC0(1608, 0x31), 72.938, true],
    ['okok-c0', 'stone', okokC0(11 * 256 + 68, 0x39), 72.938, true],
    ['okok-ca20', 'kg', okokCa20(6800, 0x05), 68, true],
    [
      'okok-ca20',
      'a scan response',
      extended(okokCa20(1608, 0x10)),
      72.938,
      false,
    ],
    ['okok-ca11', 'kg', okokCa11(754, 0x00, false), 75.4, false],
    [
      'okok-ca11',
      'a scan response',
      extended(okokCa11(1405, 0x08, true)),
      70.25,
      true,
    ],
    ['okok-f0ff', 'kg', frames.okokF0ff(98.7), 98.7, false],
    ['mi-v1', 'kg', miV1(17_310, 0x22), 86.55, true],
    ['mi-v1', 'lb', miV1(13_170, 0x23), 59.738, true],
    ['mi-v1', 'the load removed', miV1(17_310, 0xa2), 0, false],
    ['mi-v2', 'lb', miV2(14_065, 0x03, 0x24), 63.798, true],
    ['mi-v2', 'jin', miV2(14_050, 0x02, 0x44), 70.25, false],
    ['qn-broadcast', 'both flags', frames.qnBroadcast(70, 0x23), 70, true],
    ['qn-broadcast', 'one flag', frames.qnBroadcast(70, 0x22), 70, false],
  ])('reads %s with %s', (id, _, fields, kg, stable) => {
    expect(hear(fields)).toMatchObject({
      family: { id },
      reading: { weightKg: expect.closeTo(kg, 3), stable },
    })
  })

  it.each([
    [okokC0(7000, 0x25, 4500), 450, undefined],
    [okokC0(7000, 0x25, 0), undefined, undefined],
    [okokC0(7000, 0x25, 5003), undefined, true],
    [okokCa20(7000, 0x05, 6000), undefined, true],
    [miV2(14_000, 0x02, 0x26, 428), 428, undefined],
    [miV2(14_000, 0x02, 0x24, 428), undefined, undefined],
    [miV2(14_000, 0x02, 0x26, 0xfffd), undefined, undefined],
  ])(
    'tells an impedance from a placeholder or an error code (%#)',
    (fields, ohm, placeholder) => {
      const { impedanceOhm, placeholderImpedance } = hear(fields).reading
      expect([impedanceOhm, placeholderImpedance]).toEqual([ohm, placeholder])
    },
  )

  it.each([
    ['an undefined divisor', okokC0(7000, 0x27)],
    ['unknown property bits', okokC0(7000, 0xe5)],
    ['extra bytes and no checksum', extended(okokC0(7000, 0x25))],
    [
      'a change in the last checked CA20 byte',
      altered(okokCa20(7000, 5), (bytes) => bytes.with(13, 1)),
    ],
    [
      'a change in the last checked CA11 byte',
      altered(okokCa11(700, 0, true), (bytes) => bytes.with(17, 1)),
    ],
    ['a small object on a Mi Scale v1', miV1(1910, 0x62)],
    ['a small object on a Mi Scale v2', miV2(1020, 0x06, 0x24)],
  ])('drops a frame with %s', (_, fields) => {
    expect(hear(fields)).toBeNull()
  })
})

describe('standard frames', () => {
  const at = new Date(2026, 0, 15, 7, 30)
  const full = frames.compositionFrame({
    at,
    slot: 2,
    others: true,
    ohm: 495,
    kg: 70,
    heightCm: 175,
  })

  it('finds its fields among all the optional ones', () => {
    expect(decodeComposition(full)).toEqual({
      weightKg: 70,
      impedanceOhm: 495,
      bodyFatPct: 20,
      clock: '2026-01-15T07:30:00',
      slot: 2,
      split: false,
    })
  })

  it('keeps what fits of a frame that was cut short', () => {
    expect(decodeComposition(full.subarray(0, -3))).toMatchObject({
      impedanceOhm: 495,
      weightKg: undefined,
    })
  })

  it('reads pounds, and an unknown user as nobody', () => {
    expect(decodeWeight(frames.weightFrame({ lb: 160.8, slot: 0xff }))).toEqual(
      { weightKg: expect.closeTo(72.938, 3) },
    )
  })

  it('takes a day that its month lacks as an unknown date', () => {
    const february = frames.weightFrame({ kg: 70, at: new Date(2026, 1, 28) })
    expect(decodeWeight(february).clock).toBe('2026-02-28T00:00:00')
    expect(decodeWeight(february.with(6, 31)).clock).toBeUndefined()
  })

  it.each([0, 6553.5])(
    'keeps only the weight when body fat reads %f',
    (fat) => {
      expect(
        decodeComposition(frames.compositionFrame({ fat, ohm: 495, kg: 70 })),
      ).toEqual({ weightKg: 70, split: false })
    },
  )
})

describe('connected scales', () => {
  it('never guesses the divisor of a QN scale', () => {
    expect(decodeQn(frames.qnWeight(812, true))).toBeNull()
    expect(decodeQn(frames.qnWeight(8125, true)).reading.weightKg).toBe(81.25)
  })

  it('drops a bad checksum and an overload', () => {
    expect(decodeQn(frames.qnWeight(8125, true).with(4, 0), 100)).toBeNull()
    expect(decodeEufy(frames.eufyFrame(75.7, 0).with(3, 0))).toBeNull()
    expect(decodeEufy(frames.eufyFrame(180, 2))).toBeNull()
  })

  it("reads a Lenovo scale's dated record", () => {
    expect(
      decodeLenovo(Uint8Array.of(0x93, 4, 5, 6, 7, 0xf2, 0xbc, 0x94, 0x11, 0)),
    ).toMatchObject({
      weightKg: 70,
      impedanceOhm: 450,
      clock: '2026-03-04T05:06:07',
    })
  })
})

it('survives random and truncated bytes, and no two families claim one frame', () => {
  expect(() => fc.assert(property, { seed: 7, numRuns: 1500 })).not.toThrow()
})
