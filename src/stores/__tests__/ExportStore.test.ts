import fc from 'fast-check'
import Papa from 'papaparse'

import { COMPUTED_METRICS } from '@/lib/validators'

import {
  addMeasurement,
  addProfile,
  historyOf,
  launch,
} from '../../../test/builders'
import { exportStore } from '../ExportStore'
import { importStore } from '../ImportStore'

async function exported(app) {
  await exportStore(app).getState().exportCsv()
  return app.services.files.shared.at(-1)?.content
}

async function withWeighIn(profile, reading) {
  const app = await launch()
  await addMeasurement(app, await addProfile(app, profile), reading)
  return app
}

test('writes a header and a row per measurement, on its own clock', async () => {
  const app = await withWeighIn(
    {},
    {
      takenAt: Date.UTC(2024, 2, 26, 1, 5, 30),
      utcOffsetMin: -210,
      impedanceOhm: null,
    },
  )
  expect((await exported(app)).split('\r\n')).toEqual([
    `\ufeffdate,profile,weight_kg,${COMPUTED_METRICS.join(',')}`,
    '2024-03-25T21:35:30-03:30,Maya,70,24.2,,,,,,,,,1437,,,63.6,,',
    '',
  ])
})

test.each([
  ['Zoë "Z", Jr; II', 'Zoë "Z", Jr; II'],
  ['=1+1', "'=1+1"],
  ['+Tom', "'+Tom"],
  ['-Tom', "'-Tom"],
  ['@Tom', "'@Tom"],
])('a spreadsheet gets the name %s as text', async (name, cell) => {
  const { data } = Papa.parse(await exported(await withWeighIn({ name })))
  expect(data[1][1]).toBe(cell)
})

test('says so when there is nothing to export', async () => {
  const app = await launch()
  await addProfile(app)
  expect(await exported(app)).toBeUndefined()
  expect(exportStore(app).getState()).toMatchObject({
    busy: false,
    error: 'There are no weigh-ins to export yet.',
  })
})

test('a double tap shares once', async () => {
  const app = await withWeighIn()
  await Promise.all([exported(app), exported(app)])
  expect(app.services.files.shared).toHaveLength(1)
})

test('a failed share is shown, and can be tried again', async () => {
  const app = await withWeighIn()
  jest.spyOn(app.services.files, 'share').mockRejectedValueOnce(new Error())
  await exported(app)
  expect(exportStore(app).getState().error).toMatch('went wrong')
  expect(await exported(app)).toMatch('Maya')
  expect(exportStore(app).getState().error).toBeNull()
})

describe('export, then import', () => {
  const name = fc.oneof(
    // prettier-ignore
    fc.constantFrom('Sam', 'sam', 'Sam (2)', '=A1', "'=A1", "'Sam", '-', '@', '+1', 'null', '0', 'Date', 'Al, "Bo"', '"', 'a;b', 'Zoë'),
    fc
      .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
      .map((text) => text.trim() || 'Kim'),
  )
  const reading = fc.record({
    takenAt: fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2025, 0) }),
    utcOffsetMin: fc.constantFrom(-720, -210, 0, 60, 345, 840),
    weightKg: fc.oneof(
      fc.integer({ min: 5000, max: 250_000 }).map((grams) => grams / 1000),
      fc.double({ min: 5, max: 250, noNaN: true }),
    ),
    impedanceOhm: fc.constantFrom(null, 550),
    reportedFatPct: fc.option(
      fc.integer({ min: 20, max: 750 }).map((n) => n / 10),
    ),
  })
  const readings = fc.uniqueArray(reading, {
    selector: (each) => each.takenAt,
    minLength: 1,
    maxLength: 4,
  })
  const households = fc.array(fc.record({ name, readings }), {
    minLength: 1,
    maxLength: 4,
  })

  async function importInto(app, content) {
    const state = () => importStore(app).getState()
    app.services.files.offer('kinweigh.csv', content)
    await state().pick()
    await state().confirmPeople()
    await state().confirm()
    return state().stage
  }

  const essenceOf = (app) =>
    Promise.all(
      app.database
        .core()
        .profiles.map(async (profile) =>
          (await historyOf(app, profile)).map((each) => [
            each.takenAt,
            each.utcOffsetMin,
            each.weightKg,
            each.metrics.bodyFatPct,
          ]),
        ),
    )

  test('gives an empty app everything, and the same app nothing', async () => {
    await fc.assert(
      fc.asyncProperty(households, async (people) => {
        const [old, fresh] = [await launch(), await launch()]
        for (const { name, readings } of people) {
          await addProfile(fresh, { name })
          const profile = await addProfile(old, { name })
          for (const each of readings) await addMeasurement(old, profile, each)
        }
        const content = await exported(old)
        await importInto(fresh, content)
        expect(await essenceOf(fresh)).toEqual(await essenceOf(old))
        expect((await importInto(old, content)).preview.count).toBe(0)
      }),
      { seed: 4, numRuns: 100 },
    )
  })
})
