import { DAY_MS } from '@/lib/time/days'
import { scaleSearchStore } from '@/stores/ScaleSearchStore'
import { scaleStore } from '@/stores/ScaleStore'
import { weighInStore } from '@/stores/WeighInStore'

import { createDemoScale } from '../../dev/standIns/demoScale'
import { createMemoryKeyValue } from '../../dev/standIns/memoryKeyValue'
import { okokFrame } from '../../dev/standIns/okokFrame'
import { createStandInRadio } from '../../dev/standIns/standInRadio'
import { addMeasurement, addProfile, historyOf, launch } from '../builders'

export const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms)

export function fakeTheClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 7, 30) }))
  afterEach(() => jest.useRealTimers())
}

async function open(radio, services) {
  const hapticTick = jest.fn()
  const app = await launch({
    radio,
    demoScale: createDemoScale(),
    hapticTick,
    ...services,
  })
  const weighIn = weighInStore(app).getState
  const search = scaleSearchStore(app).getState

  const room = {
    app,
    radio,
    weighIn,
    search,
    scales: scaleStore(app).getState,
    advertise: (fields) => radio.advertise({ deviceId: 'scale', ...fields }),
    history: (person) => historyOf(app, person),
    weights: async (person) =>
      (await historyOf(app, person)).map(({ weightKg }) => weightKg),

    /** An OKOK scale repeats one frame for that long. */
    async stand(kg, ms = 250, { stable = false, ohm = 0, every = 250 } = {}) {
      for (let passed = 0; passed < ms; passed += every) {
        room.advertise({ manufacturerData: [okokFrame(kg, stable, ohm)] })
        await wait(every)
      }
    },
    flag: (kg, ms = 250, ohm = 520) =>
      room.stand(kg, ms, { stable: true, ohm }),

    /** Pairs the device, which sends `fields` unless it advertises by itself, and opens Measure. */
    async pair(fields) {
      await search().search()
      if (fields) room.advertise(fields)
      await wait(200)
      const isPaired = await search().pair('scale')
      weighIn().setListening(true)
      return isPaired
    },

    /** A new run from what is on disk now, as after the app was killed. */
    relaunch: () =>
      open(createStandInRadio(), {
        keyValue: createMemoryKeyValue(app.services.keyValue.data),
      }),
  }
  return room
}

/** One person for each last weight. Null stands for someone with no history. */
export async function openBathroom(lastWeightsKg = [null], services = {}) {
  const room = await open(createStandInRadio(), services)
  const people = []
  for (const weightKg of lastWeightsKg) {
    const person = await addProfile(room.app)
    const takenAt = Date.now() - 5 * DAY_MS
    if (weightKg) await addMeasurement(room.app, person, { weightKg, takenAt })
    people.push(person)
  }
  return { ...room, people }
}

export async function withOkokScale(lastWeightsKg) {
  const room = await openBathroom(lastWeightsKg)
  await room.pair({ manufacturerData: [okokFrame(0)] })
  return room
}

export function fillDisk({ app }, isFull = true) {
  app.services.keyValue.beforeWrite = () => {
    if (isFull) throw new Error('Disk full')
  }
}
