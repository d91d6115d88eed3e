import { z } from 'zod'

import { DAY_MS } from '@/lib/time/days'

import {
  addMeasurement,
  addProfile,
  historyOf,
  launch,
} from '../../../../test/builders'
import {
  addHistory,
  addWater,
  everything,
  JUNE,
  launchCopy,
  pageKeys,
} from './helpers'

const TEXT = { name: 'text', schema: z.string(), initial: '' }

let app, disk, maya
beforeEach(async () => {
  app = await launch()
  disk = app.services.keyValue
  maya = await addProfile(app)
})

describe('a change', () => {
  it('is there after a restart', async () => {
    const measurement = await addMeasurement(app, maya)
    const water = await addWater(app, maya)
    await app.database.write(({ updateNote }) =>
      updateNote(TEXT, () => 'Zoë 🐘'),
    )

    const next = await launchCopy(app)
    expect(await everything(next)).toMatchObject({
      profiles: [maya],
      measurements: [measurement],
      logs: [water],
    })
    expect(await next.database.readNote(TEXT)).toBe('Zoë 🐘')
  })

  it('leaves no trace when it throws', async () => {
    const measurement = await addMeasurement(app, maya)
    const before = await everything(app)
    const change = app.database.write(async ({ setCore, measurements }) => {
      setCore({ profiles: [] })
      await measurements.remove(measurement)
      throw new Error('changed my mind')
    })

    await expect(change).rejects.toThrow('changed my mind')
    expect(await everything(app)).toEqual(before)
    expect(await everything(await launchCopy(app))).toEqual(before)
  })

  it('does not lose others started at the same moment', async () => {
    await Promise.all(
      Array.from({ length: 50 }, () => addMeasurement(app, maya)),
    )
    expect(await historyOf(await launchCopy(app), maya)).toHaveLength(50)
  })

  it('keeps both of two simultaneous updates to a note', async () => {
    await app.database.write(({ updateNote }) =>
      Promise.all(
        ['a', 'b'].map((letter) => updateNote(TEXT, (text) => text + letter)),
      ),
    )
    expect(await app.database.readNote(TEXT)).toBe('ab')
  })

  it.each([
    ['a profile with no name', () => addProfile(app, { name: '' })],
    [
      'a weight that is no number',
      () => addMeasurement(app, maya, { weightKg: NaN }),
    ],
    [
      'an offset that is no time zone',
      () => addMeasurement(app, maya, { utcOffsetMin: 1e6 }),
    ],
    ['a log amount that is no number', () => addWater(app, maya, NaN)],
    [
      'a value too long for Android',
      () =>
        app.database.write(({ updateNote }) =>
          updateNote(TEXT, () => '€'.repeat(700_000)),
        ),
    ],
  ])('is refused if it could not be read back: %s', async (_name, change) => {
    const before = new Map(disk.data)
    await expect(change()).rejects.toThrow()
    expect(disk.data).toEqual(before)
  })
})

describe.each([
  ['ten years of daily weigh-ins', DAY_MS],
  ['a year of ten a day', DAY_MS / 10],
])('with %s', (_name, everyMs) => {
  beforeEach(() => addHistory(app, maya, 3650, { everyMs }))

  it('a save, even together with a note, writes under 20 KB', async () => {
    const latest = (await historyOf(app, maya)).at(-1)
    for (let count = 0; count < 40; count++) {
      let bytes = 0
      disk.beforeWrite = (key, value) =>
        (bytes += Buffer.byteLength(key + value))
      await app.database.write(async ({ measurements, updateNote }) => {
        await measurements.save({ ...latest, id: app.services.newId() })
        await updateNote(TEXT, () => String(count))
      })
      expect(bytes).toBeLessThan(20_000)
    }
  })

  it('start-up reads only the newest month and writes nothing', async () => {
    const read = new Set()
    disk.beforeRead = (key) => read.add(key.replace(/^g\d+\/|\.\d+$/g, ''))
    disk.beforeWrite = jest.fn()
    const next = await launch(app.services)

    expect([...read].filter((name) => name.includes(maya.id))).toEqual([
      `m/${maya.id}/2025-06`,
    ])
    expect(disk.beforeWrite).not.toHaveBeenCalled()
    expect(next.database.measurements.series(maya.id).complete).toBe(false)

    const times = (await historyOf(next, maya)).map(({ takenAt }) => takenAt)
    expect(times).toHaveLength(3650)
    expect(times).toEqual([...times].sort((a, b) => a - b))
  })
})

it('finishes a slow read whose generation is removed meanwhile', async () => {
  await addHistory(app, maya, 100)
  const [oldest] = pageKeys(app)
  let release
  let reads = 0
  const released = new Promise((resolve) => (release = resolve))
  async function getItem(key) {
    if (key === oldest && reads++ === 0) await released
    return disk.getItem(key)
  }
  const next = await launch({ keyValue: { ...disk, getItem } })
  const history = historyOf(next, maya)
  await addHistory(next, await addProfile(next), 1500)
  release()

  expect(disk.data.has(oldest)).toBe(false)
  expect(await history).toHaveLength(100)
})

describe('data that cannot be read', () => {
  it.each([
    ['root', '{"format":', 'unreadable'],
    ['root', undefined, 'unreadable'],
    ['root', '{"format":2}', 'newerFormat'],
    ['g1/core', '{"profiles":7}', 'unreadable'],
    ['g1/pending', '[["core"', 'unreadable'],
  ])(
    'stops the launch and stays untouched: %s as %s',
    async (key, value, problem) => {
      await addMeasurement(app, maya)
      if (value) disk.data.set(key, value)
      else disk.data.delete(key)
      const before = new Map(disk.data)

      await expect(launch(app.services)).rejects.toMatchObject({ problem })
      expect(disk.data).toEqual(before)
    },
  )

  it('is reported for one page, while its month takes new weigh-ins beside it', async () => {
    await addMeasurement(app, maya, { takenAt: JUNE })
    const may = await addMeasurement(app, maya, { takenAt: JUNE - 30 * DAY_MS })
    const junePage = pageKeys(app).at(-1)
    disk.data.set(junePage, '[["torn')

    const next = await launch(app.services)
    const added = await addMeasurement(next, maya, { takenAt: JUNE })

    expect(next.database.measurements.hasUnreadablePages()).toBe(true)
    expect(await historyOf(await launchCopy(next), maya)).toEqual([may, added])
    expect(disk.data.get(junePage)).toBe('[["torn')
  })

  it('is carried into a new generation', async () => {
    await addMeasurement(app, maya, { takenAt: JUNE })
    disk.data.set(pageKeys(app)[0], '[["torn')
    await addHistory(await launch(app.services), maya, 1500)

    expect(disk.data.get(`g2/m/${maya.id}/2025-06`).trim()).toBe('[["torn')
  })

  it('is never replaced by a note’s initial value', async () => {
    disk.data.set('g1/text', '7')
    const { database } = await launch(app.services)
    const change = database.write(({ updateNote }) =>
      updateNote(TEXT, () => 'new'),
    )

    await expect(change).rejects.toMatchObject({ problem: 'unreadable' })
    expect(disk.data.get('g1/text')).toBe('7')
  })
})
