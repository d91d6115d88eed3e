import { profileStore } from '@/stores/ProfileStore'

import { addMeasurement, addProfile } from '../../../test/builders'
import {
  fakeTheClock,
  fillDisk,
  openBathroom,
  wait,
  withOkokScale,
} from '../../../test/scales/bathroom'

fakeTheClock()

describe('matching', () => {
  it.each([
    [[60, 85], 84.2, 1, null],
    [[61.4, 85], 64.4, 0, null],
    [[61.4, 85], 64.45, null, 'nobodyClose'],
    [[70, 71], 70.5, null, 'severalClose'],
    [[null], 70, 0, null],
    [[null, 85], 70, null, 'nobodyClose'],
    [[60], 70, null, 'nobodyClose'],
  ])(
    'with last weights %j gives %f kg to %s',
    async (last, kg, owner, question) => {
      const { weighIn, flag, people } = await withOkokScale(last)
      await flag(kg)
      expect(weighIn().sheet).toMatchObject({
        ownerId: people[owner]?.id ?? null,
        question,
      })
    },
  )

  it('lists the likeliest first, and never saves by itself', async () => {
    const { app, weighIn, flag, people } = await withOkokScale([
      null,
      90,
      73,
      70,
    ])
    for (const weightKg of [73, 70.4])
      await addMeasurement(app, people[2], { weightKg })
    for (const weightKg of [70, 72])
      await addMeasurement(app, people[3], { weightKg })
    await flag(70.5)
    await wait(60_000)
    const { candidates, savesAt } = weighIn().sheet
    expect(savesAt).toBeNull()
    expect(candidates.map(({ profileId }) => profileId)).toEqual(
      people.map(({ id }) => id).reverse(),
    )
  })

  it('saves for whoever is picked, and puts them on the chip', async () => {
    const { app, weighIn, flag, weights, people } = await withOkokScale([
      60, 85,
    ])
    await flag(61)
    weighIn().assign(people[1].id)
    weighIn().assign(people[0].id)
    await wait(20_000)
    expect(await weights(people[0])).toEqual([60])
    expect(await weights(people[1])).toEqual([85, 61])
    expect(profileStore(app).getState().chosenId).toBe(people[1].id)
  })

  it('keeps nothing of a guest, even when the scale corrects itself', async () => {
    const { weighIn, stand, flag, relaunch, people } = await withOkokScale()
    await stand(70, 1500)
    weighIn().discard()
    await flag(70.2, 20_000)
    const next = await relaunch()
    expect(await next.weights(people[0])).toEqual([])
    expect(next.weighIn().unclaimed).toEqual([])
  })

  it('ignores demo readings for a real weigh-in', async () => {
    const { app, weighIn, flag, people } = await withOkokScale([60, 85])
    await addMeasurement(app, people[0], { weightKg: 85, source: 'demo' })
    await flag(85)
    expect(weighIn().sheet.ownerId).toBe(people[1].id)
  })
})

describe('nothing locked is lost', () => {
  const interruptions = [
    ['the next person steps on', ({ stand }) => stand(0).then(() => stand(40))],
    ['the screen is left', async (room) => room.weighIn().setListening(false)],
    ['the app is killed', (room) => room.relaunch()],
    [
      'the app is killed twice',
      async (room) => (await room.relaunch()).relaunch(),
    ],
  ]

  it.each(interruptions)('saves to the match when %s', async (_, interrupt) => {
    const room = await withOkokScale([60, 85])
    await room.flag(84)
    const after = (await interrupt(room)) ?? room
    await wait()
    expect(await after.weights(room.people[1])).toEqual([85, 84])
    expect(after.weighIn().lastSaved?.opensReport).toBeFalsy()
  })

  it.each(interruptions)(
    'asks "Who was this?" when %s',
    async (_, interrupt) => {
      const room = await withOkokScale([60, 85])
      const takenAt = Date.now()
      await room.flag(72)
      const { app, weighIn, history } = (await interrupt(room)) ?? room
      const newcomer = await addProfile(app)
      await wait(60_000)

      expect(weighIn().sheet).toBeNull()
      weighIn().claim(weighIn().unclaimed[0].id)
      expect(weighIn().sheet.candidates).toHaveLength(3)
      weighIn().assign(newcomer.id)
      await wait()
      expect(await history(newcomer)).toMatchObject([
        { weightKg: 72, impedanceOhm: 520, takenAt },
      ])
      expect(weighIn().unclaimed).toEqual([])
    },
  )

  it('saves exactly once wherever a kill falls in the save', async () => {
    const room = await withOkokScale()
    await room.flag(70)
    const runs = []
    room.app.services.keyValue.beforeWrite = () => runs.push(room.relaunch())
    await wait(10_000)
    expect(runs.length).toBeGreaterThan(2)
    for (const run of await Promise.all(runs)) {
      expect(await run.weights(room.people[0])).toEqual([70])
    }
  })

  it('stops the timer on a failed save, and saves on "Try again"', async () => {
    const room = await withOkokScale()
    fillDisk(room)
    await room.flag(70)
    await wait(30_000)
    expect(room.weighIn().sheet).toMatchObject({
      status: 'failed',
      savesAt: null,
      error: expect.stringContaining('free space'),
    })
    fillDisk(room, false)
    room.weighIn().saveNow()
    await wait()
    expect(await room.weights(room.people[0])).toEqual([70])
  })

  it('keeps a reading whose save fails as the screen is left', async () => {
    const room = await withOkokScale()
    await room.flag(70)
    fillDisk(room)
    room.weighIn().setListening(false)
    await wait()
    expect(room.weighIn().unclaimed).toMatchObject([
      { ownerId: room.people[0].id },
    ])
  })
})

describe('the demo scale', () => {
  async function stepOnDemo(weighIn) {
    const room = await openBathroom()
    room.weighIn().setListening(true)
    await room.scales().pairDemo()
    room.app.services.demoScale.stepOn({ weightKg: 70, ...weighIn })
    await wait(2000)
    return room
  }

  it.each([
    [true, 'impedance'],
    [false, 'weightOnly'],
  ])('locks within 2 s, with impedance %s', async (sendsImpedance, basis) => {
    const { weighIn, history, people } = await stepOnDemo({ sendsImpedance })
    expect(weighIn().phase).toBe('locked')
    await wait(10_000)
    expect(await history(people[0])).toMatchObject([
      { weightKg: 70, source: 'demo', basis },
    ])
  })

  it('can disconnect in the middle of a reading', async () => {
    const { weighIn } = await stepOnDemo({ disconnects: true })
    expect(weighIn()).toMatchObject({ phase: 'stepOn', connectionLost: true })
  })
})
