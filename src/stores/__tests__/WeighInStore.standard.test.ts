import { toHex } from '@/lib/scale/bytes'
import { DAY_MS, MINUTE_MS } from '@/lib/time/days'
import { measurementStore } from '@/stores/MeasurementStore'

import { fakeTheClock, openBathroom, wait } from '../../../test/scales/bathroom'
import {
  compositionFrame,
  timeBytes,
  weightFrame,
} from '../../../test/scales/frames'
import { simulateScale } from '../../../test/scales/simulatedScale'

fakeTheClock()

const SERVICES = { '181d': ['2a9d', '2a08'], '181b': ['2a9c'] }
const weight = (fields) => ['2a9d', weightFrame(fields)]
const composition = (fields) => ['2a9c', compositionFrame(fields)]

/** `send` delivers frames in one burst and hangs up, as these scales do. */
async function connect(room) {
  const scale = simulateScale(room.radio, { services: SERVICES })
  await room.pair()
  await wait(1000)
  async function send(...frames) {
    for (const frame of frames) expect(scale.peer.send(...frame)).toBe(true)
    scale.peer.hangUp()
    await wait(11_000)
  }
  return { ...room, scale, send }
}

const withStandardScale = async (last) => connect(await openBathroom(last))

it('sets the clock before it subscribes', async () => {
  const now = toHex(timeBytes(Date.now()))
  const { scale, scales } = await withStandardScale()
  expect(scale.log).toEqual([`2a08 ${now}`, 'subscribe 2a9c', 'subscribe 2a9d'])
  expect(scales()).toMatchObject({
    link: 'connected',
    scale: { kind: 'standard_bcs' },
  })
})

describe.each([
  ['live', 0],
  ['stored', DAY_MS],
])('a %s weighing', (_, age) => {
  it.each([
    [
      'weight, then composition',
      (at) => [weight({ kg: 70, at }), composition({ ohm: 495 })],
    ],
    [
      'composition, then weight',
      (at) => [composition({ ohm: 495, at }), weight({ kg: 70, at })],
    ],
    [
      'the weight in both',
      (at) => [
        composition({ ohm: 495, kg: 70, at, slot: 1 }),
        weight({ kg: 70, at }),
      ],
    ],
    [
      'split packets',
      (at) => [
        composition({ at, others: true, split: true }),
        composition({ ohm: 495, kg: 70, split: true }),
      ],
    ],
    [
      'a weight, then packets split after the impedance',
      (at) => [
        weight({ kg: 70, at }),
        composition({ ohm: 495, at, slot: 1, split: true }),
        composition({ kg: 70.05, split: true }),
      ],
    ],
    [
      'a weight between split packets',
      (at) => [
        composition({ at, others: true, split: true }),
        weight({ kg: 70, at }),
        composition({ ohm: 495, split: true }),
      ],
    ],
    [
      'a composition sent twice',
      (at) => [
        weight({ kg: 70, at, slot: 1 }),
        composition({ ohm: 495, kg: 70, at }),
        composition({ ohm: 495, kg: 70, at }),
      ],
    ],
    [
      'a zeroed composition, then a whole one',
      (at) => [
        composition({ fat: 0, kg: 70, at }),
        composition({ ohm: 495, kg: 70, at }),
      ],
    ],
  ])('is joined from %s', async (_, frames) => {
    const { send, history, people } = await withStandardScale()
    await send(...frames(Date.now() - age))
    expect(await history(people[0])).toMatchObject([
      { weightKg: 70, impedanceOhm: 495, reportedFatPct: 20 },
    ])
  })
})

it("treats the scale's body fat as typed in when there is no impedance", async () => {
  const { send, history, people } = await withStandardScale()
  await send(composition({ kg: 70, fat: 27.5 }))
  expect(await history(people[0])).toMatchObject([
    { basis: 'reportedFat', metrics: { bodyFatPct: 27.5 } },
  ])
})

it('does not attach the composition of a failed or another weighing', async () => {
  const { send, history, people } = await withStandardScale()
  const at = Date.now() - DAY_MS
  await send(
    weight({ kg: 70, at }),
    weight({ kg: 0 }),
    composition({ ohm: 400 }),
    weight({ kg: 71, at: at + MINUTE_MS }),
    composition({ ohm: 400, at }),
  )
  expect(await history(people[0])).toMatchObject([
    { impedanceOhm: null },
    { impedanceOhm: null },
  ])
})

it('saves a stored reading under its own time, unseen, and once across launches', async () => {
  const room = await withStandardScale()
  const takenAt = new Date(2026, 10, 3, 8).getTime()
  await room.send(weight({ kg: 70, at: takenAt }))
  expect(room.app.services.hapticTick).not.toHaveBeenCalled()
  expect(room.weighIn().lastSaved).toBeNull()

  const next = await connect(await room.relaunch())
  await next.send(weight({ kg: 70, at: takenAt }))
  expect(await next.history(room.people[0])).toMatchObject([{ takenAt }])
})

it('does not bring back one that was moved, deleted or discarded', async () => {
  const { app, send, weighIn, history, weights, people } =
    await withStandardScale([70, 90])
  const frames = [70.1, 70.2, 50].map((kg, hour) =>
    weight({ kg, at: new Date(2027, 0, 10, hour) }),
  )
  await send(...frames)
  const [, first, second] = await history(people[0])
  await measurementStore(app).getState().move(first, people[1].id)
  await measurementStore(app).getState().remove(second)
  expect(weighIn().unclaimed).toHaveLength(1)
  weighIn().discardUnclaimed()

  await send(...frames)
  expect(await weights(people[0])).toEqual([70])
  expect(await weights(people[1])).toEqual([90, 70.1])
  expect(weighIn().unclaimed).toEqual([])
})

it('completes a stored reading whose composition was cut off', async () => {
  const { send, history, weighIn, people } = await withStandardScale([70])
  const frames = [70.1, 50].map((kg, hour) =>
    weight({ kg, at: new Date(2027, 0, 10, hour) }),
  )
  await send(...frames)
  await send(
    frames[0],
    composition({ ohm: 495 }),
    frames[1],
    composition({ ohm: 610 }),
  )
  expect((await history(people[0])).slice(1)).toMatchObject([
    { impedanceOhm: 495 },
  ])
  expect(weighIn().unclaimed).toMatchObject([
    { reading: { impedanceOhm: 610 } },
  ])
})

it('keeps two recent weighings of one weight apart by their times', async () => {
  const { send, weights, people } = await withStandardScale()
  const frames = [2, 1].map((ago) =>
    weight({ kg: 70, at: Date.now() - ago * MINUTE_MS }),
  )
  await send(...frames)
  await send(...frames)
  expect(await weights(people[0])).toEqual([70, 70])
})

it('takes one weight with a ticking clock as one stand', async () => {
  const { send, weights, people } = await withStandardScale()
  const times = [12, 6, 0].map((ago) => Date.now() - ago * 1000)
  await send(...times.map((at) => weight({ kg: 70, at })))
  expect(await weights(people[0])).toEqual([70])
})

it('does not join split packets to the weighing before', async () => {
  const { scale, send, history, people } = await withStandardScale()
  const halves = (fields) => [
    composition({ others: true, split: true }),
    composition({ ...fields, split: true }),
  ]
  for (const half of halves({ kg: 70, ohm: 480 })) scale.peer.send(...half)
  await wait(20_000)
  await send(...halves({ kg: 71, ohm: 490 }))
  expect(await history(people[0])).toMatchObject([
    { weightKg: 70, impedanceOhm: 480 },
    { weightKg: 71, impedanceOhm: 490 },
  ])
})

it.each([2009, 2031])('takes a date in %i as now', async (year) => {
  const { send, weighIn } = await withStandardScale()
  const takenAt = Date.now()
  await send(weight({ kg: 70, at: new Date(year, 5) }))
  expect(weighIn().lastSaved.measurement).toMatchObject({ takenAt })
})
