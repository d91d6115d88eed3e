import { measurementStore } from '@/stores/MeasurementStore'
import { scaleStore } from '@/stores/ScaleStore'
import { weighInStore } from '@/stores/WeighInStore'

import { okokFrame, PLACEHOLDER_OHM } from '../../../dev/standIns/okokFrame'
import { createRadioScene } from '../../../dev/standIns/radioScene'
import {
  fakeTheClock,
  openBathroom,
  wait,
  withOkokScale,
} from '../../../test/scales/bathroom'
import { miV2 } from '../../../test/scales/frames'

fakeTheClock()

describe('the lock', () => {
  it('goes from Step on to a saved measurement with no tap', async () => {
    const { app, weighIn, stand, flag, history, people } = await withOkokScale()
    expect(weighIn().phase).toBe('stepOn')
    await stand(68.2)
    expect(weighIn()).toMatchObject({
      phase: 'measuring',
      live: { weightKg: 68.2 },
    })
    await flag(70, 2000, PLACEHOLDER_OHM)
    await stand(0)
    expect(weighIn()).toMatchObject({
      phase: 'locked',
      live: { weightKg: 70 },
      sheet: { ownerId: people[0].id, impedance: 'estimated' },
    })
    await wait(7700)
    expect(await history(people[0])).toEqual([])
    await wait(50)

    const [measurement] = await history(people[0])
    expect(measurement).toMatchObject({
      impedanceOhm: null,
      basis: 'estimated',
      metrics: { bmi: 24.2 },
    })
    expect(weighIn()).toMatchObject({
      phase: 'stepOn',
      sheet: null,
      lastSaved: { measurement, opensReport: true },
    })
    expect(app.services.hapticTick).toHaveBeenCalledTimes(1)
  })

  it.each([
    [[70.1, 70.2, 70.1, 70.1, 70.2], 'locked'],
    [[70.1, 70.2, 70.1, 70.1, 70.21], 'measuring'],
    [[70, 70, 70, 70], 'measuring'],
    [[4.9, 4.9, 4.9, 4.9, 4.9], 'stepOn'],
    [[251, 251, 251, 251, 251], 'stepOn'],
  ])('takes readings of %j as %s', async (weights, phase) => {
    const { weighIn, stand } = await withOkokScale()
    for (const kg of weights) await stand(kg)
    expect(weighIn().phase).toBe(phase)
  })

  it('does not count a frame repeated every 50 ms as five readings', async () => {
    const { weighIn, stand } = await withOkokScale()
    await stand(70, 800, { every: 50 })
    expect(weighIn().phase).toBe('measuring')
    await stand(70)
    expect(weighIn().phase).toBe('locked')
  })

  it('discards a reading when the scale falls silent before the lock', async () => {
    const { weighIn, stand } = await withOkokScale()
    await stand(70, 500)
    await wait(3000)
    expect(weighIn()).toMatchObject({
      phase: 'stepOn',
      connectionLost: true,
      sheet: null,
    })
    await stand(70)
    expect(weighIn().connectionLost).toBe(false)
  })

  it('changes only the figure for a live reading, and nothing for other devices', async () => {
    const { app, radio, stand } = await withOkokScale()
    await stand(60)
    const changed = []
    for (const store of [weighInStore(app), scaleStore(app)]) {
      store.subscribe((now, before) =>
        changed.push(
          Object.keys(now).filter((key) => now[key] !== before[key]),
        ),
      )
    }
    createRadioScene(radio).setFlood(500)
    radio.advertise({
      deviceId: 'neighbour',
      manufacturerData: [okokFrame(90, true)],
    })
    await wait(1000)
    await stand(61)
    expect(changed).toEqual([['live']])
  })
})

describe("the scale's last word", () => {
  it('matches again when one foot rested first', async () => {
    const { weighIn, stand, flag, weights, people } = await withOkokScale([
      30, 80,
    ])
    await stand(30.5, 1500)
    expect(weighIn().sheet.ownerId).toBe(people[0].id)
    await stand(80.4, 1500)
    expect(weighIn().sheet.ownerId).toBe(people[1].id)
    await flag(80.3)
    await stand(85, 2000)
    await wait(10_000)
    expect(await weights(people[0])).toEqual([30])
    expect(await weights(people[1])).toEqual([80, 80.3])
  })

  it('is not a lighter weight on the way off', async () => {
    const { weighIn, stand } = await withOkokScale()
    await stand(80, 1500)
    await stand(40, 2000)
    expect(weighIn().sheet.reading.weightKg).toBe(80)
  })

  it('updates a record that is already saved, and moves it if need be', async () => {
    const { stand, flag, weights, people } = await withOkokScale([30, 80])
    await stand(30.5, 12_000)
    await stand(31, 1500)
    expect(await weights(people[0])).toEqual([30, 31])
    await flag(80.3)
    expect(await weights(people[0])).toEqual([30])
    expect(await weights(people[1])).toEqual([80, 80.3])
  })

  it('takes a saved record back and asks when it no longer matches', async () => {
    const { weighIn, stand, flag, weights, people } = await withOkokScale([
      30, 80,
    ])
    await stand(30.5, 12_000)
    await flag(60)
    expect(weighIn().sheet.question).toBe('nobodyClose')
    expect(await weights(people[0])).toEqual([30])
    weighIn().assign(people[1].id)
    await wait()
    expect(await weights(people[1])).toEqual([80, 60])
  })

  it('does not bring back a record that the user deleted', async () => {
    const { app, weighIn, stand, flag, weights, people } = await withOkokScale()
    await stand(70, 12_000)
    await measurementStore(app)
      .getState()
      .remove(weighIn().lastSaved.measurement)
    await flag(70.2)
    expect(await weights(people[0])).toEqual([])
  })
})

describe('one save per step-on', () => {
  it.each([
    ['standing for a minute', ({ flag }) => flag(70, 60_000), [70]],
    ['9 s of silence', () => wait(9000), [70]],
    ['10 s of silence', () => wait(10_000), [70, 70]],
    ['stepping off', ({ stand }) => stand(1.3), [70, 70]],
    ['another flagged weight', ({ flag }) => flag(71), [70, 71, 70]],
  ])('counts rightly across %s', async (_, between, expected) => {
    const room = await withOkokScale()
    await room.flag(70)
    await between(room)
    await room.flag(70)
    await wait(10_000)
    expect(await room.weights(room.people[0])).toEqual(expected)
  })

  it('does not save a stand again after a break in listening', async () => {
    const { weighIn, stand, weights, people } = await withOkokScale()
    await stand(70, 1500)
    weighIn().setListening(false)
    await stand(70, 20_000)
    weighIn().setListening(true)
    await stand(70, 20_000)
    expect(await weights(people[0])).toEqual([70])
  })

  it('does not let the next person correct a record after such a break', async () => {
    const { weighIn, stand, flag, weights, people } = await withOkokScale([
      60, 85,
    ])
    await stand(60.5, 1500)
    weighIn().setListening(false)
    await wait(2000)
    weighIn().setListening(true)
    await flag(84, 11_000)
    expect(await weights(people[0])).toEqual([60, 60.5])
    expect(await weights(people[1])).toEqual([85, 84])
  })
})

describe('the impedance wait', () => {
  it.each([
    [7900, 430],
    [8100, null],
  ])('takes one heard after %i ms as %s', async (delay, impedanceOhm) => {
    const { pair, advertise, history, people } = await openBathroom()
    await pair(miV2(0, 0x02, 0x04))
    advertise(miV2(14_000, 0x02, 0x24))
    await wait(delay)
    advertise(miV2(14_000, 0x02, 0x26, 430))
    await wait(3000)
    expect(await history(people[0])).toMatchObject([
      { weightKg: 70, impedanceOhm },
    ])
  })

  it('counts one heard just before the lock, but not for the next person', async () => {
    const { weighIn, stand, flag } = await withOkokScale()
    await stand(70, 250, { ohm: 450 })
    await flag(70, 250, 0)
    expect(weighIn().sheet.reading.impedanceOhm).toBe(450)
    await flag(72, 250, 0)
    expect(weighIn().sheet.reading.impedanceOhm).toBeNull()
  })

  it.each([
    ['their own', 620, 620],
    ['not the one left over', 450, null],
  ])('gives someone who follows with no gap %s', async (_, ohm, expected) => {
    const { weighIn, stand, flag } = await withOkokScale()
    await flag(80, 250, 450)
    await stand(55, 250, { ohm })
    await flag(55, 250, 0)
    expect(weighIn().sheet.reading.impedanceOhm).toBe(expected)
  })

  it('holds an early "Save now" until the wait ends', async () => {
    const { weighIn, flag, history, people } = await withOkokScale()
    await flag(70, 250, 0)
    weighIn().saveNow()
    await flag(70, 3000, 0)
    expect(weighIn().sheet).toMatchObject({
      status: 'finishing',
      savesAt: null,
    })
    await flag(70, 250, 480)
    expect(await history(people[0])).toMatchObject([{ impedanceOhm: 480 }])
  })
})
