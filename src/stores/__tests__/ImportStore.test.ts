import { addDays, today } from '@/lib/time/days'

import { breakDisk } from '../../../dev/standIns/diskFaults'
import { createMemoryHealthSink } from '../../../dev/standIns/memoryHealthSink'
import {
  addMeasurement,
  addProfile,
  historyOf,
  launch,
} from '../../../test/builders'
import { healthSyncStore } from '../HealthSyncStore'
import { importStore, selectCanConfirmPeople } from '../ImportStore'
import { measurementStore } from '../MeasurementStore'
import { profileStore } from '../ProfileStore'

const FILE = `Date,Weight (kg),Body fat
2024-04-02 07:10:45,70.25,24.5
2024-03-25 07:09:57,71,
2024-03-26 07:00:00,2,`

const FAMILY = `Date,Name,kg
2024-03-25,maya,70
2024-03-25,Thomas,90
2024-03-25,Guest,60`

let app, maya
const state = () => importStore(app).getState()
const weightsOf = async (profile, from = app) =>
  (await historyOf(from, profile)).map((each) => each.weightKg)

function pick(content) {
  app.services.files.offer('weight.csv', content)
  return state().pick()
}

async function importFile(content) {
  await pick(content)
  await state().confirm()
}

beforeEach(async () => {
  app = await launch({ healthSink: createMemoryHealthSink() })
  maya = await addProfile(app)
})

test('previews a file without saving it', async () => {
  await pick(FILE)
  expect(state().fileName).toBe('weight.csv')
  expect(state().stage.preview).toMatchObject({
    count: 2,
    alreadyThere: 0,
    span: { from: '2024-03-25', to: '2024-04-02' },
    series: [
      { profileId: maya.id, points: [{ weightKg: 71 }, { weightKg: 70.25 }] },
    ],
    skipped: [{ line: 4, reason: expect.stringContaining('“2”') }],
  })
  expect(await weightsOf(maya)).toEqual([])
})

test('saves manual measurements, and owes the health store nothing', async () => {
  const sync = healthSyncStore(app).getState()
  await sync.turnOn(maya.id)
  await importFile(FILE)
  expect(state().stage).toEqual({ step: 'done', count: 2 })
  expect(await historyOf(await launch(app.services), maya)).toMatchObject([
    {
      source: 'manual',
      weightKg: 71,
      metrics: { bmi: 24.6, bodyFatPct: null },
    },
    { source: 'manual', weightKg: 70.25, metrics: { bodyFatPct: 24.5 } },
  ])
  await sync.resume()
  expect(healthSyncStore(app).getState()).toMatchObject({
    ownerId: maya.id,
    waiting: 0,
  })
  expect(app.services.healthSink.values).toEqual([])
})

test('a pregnancy today does not reach back over the history', async () => {
  await profileStore(app)
    .getState()
    .update(maya.id, { ...maya, mode: 'pregnancy' })
  await importFile(`${FILE}\n${addDays(today(), -7)},78,`)
  expect(await historyOf(app, maya)).toMatchObject([
    { mode: 'normal' },
    { mode: 'normal', metrics: { bodyFatPct: 24.5 } },
    { mode: 'pregnancy' },
  ])
})

describe('importing again', () => {
  test.each([
    ['the same file', FILE],
    ['without seconds', 'Date;kg\n25.03.2024 07:09;71\n02.04.2024 07:10;70,25'],
    [
      'with rounded minutes, in pounds',
      'Date,lb\n3/25/24 7:10,156.5\n4/2/24 7:11,154.9',
    ],
    ['without times', 'Date,kg\n2024-03-25,71\n2024-04-02,70.3'],
  ])('adds nothing: %s', async (_, again) => {
    await importFile(FILE)
    await importFile(again)
    expect(state().stage.preview).toMatchObject({
      count: 0,
      alreadyThere: 2,
      span: null,
    })
    expect(await weightsOf(maya)).toEqual([71, 70.25])
  })

  test('adds what is new, once', async () => {
    await importFile(FILE)
    await pick(`${FILE}\n2024-03-25 21:00,71,\n2024-03-25 21:00,71,`)
    expect(state().stage.preview.skipped[1]).toEqual({
      line: 6,
      reason: 'This repeats line 5.',
    })
    await Promise.all([state().confirm(), state().confirm()])
    expect(await weightsOf(maya)).toEqual([71, 71, 70.25])
  })

  test('passes over a weigh-in that arrived during the preview', async () => {
    await pick(FILE)
    await addMeasurement(app, maya, {
      takenAt: new Date('2024-03-25T07:09:57').getTime(),
      weightKg: 71,
    })
    await state().confirm()
    expect(await weightsOf(maya)).toEqual([71, 70.25])
  })
})

test('Undo removes only the import, which can then be made again', async () => {
  await addMeasurement(app, maya, { takenAt: Date.UTC(2020, 0), weightKg: 65 })
  await importFile(FILE)
  await state().undo()
  expect(state().stage).toEqual({ step: 'undone', count: 2 })
  expect(
    measurementStore(app).getState().histories[maya.id].records,
  ).toMatchObject([{ weightKg: 65 }])
  await importFile(FILE)
  expect(await weightsOf(maya)).toEqual([65, 71, 70.25])
})

test('a failed save stores nothing and can be tried again', async () => {
  const days = Array.from({ length: 2000 }, (_, n) => addDays('2015-01-01', n))
  await pick(['Date,kg', ...days.map((day) => `${day},70`)].join('\n'))
  expect(state().stage.preview.series[0].points.length).toBeLessThan(130)

  const mend = breakDisk(app.services.keyValue, 'full', 30)
  await state().confirm()
  expect(state()).toMatchObject({
    stage: { step: 'preview' },
    error: expect.stringContaining('Could not save'),
  })
  expect(await weightsOf(maya)).toEqual([])
  expect(await weightsOf(maya, await launch(app.services))).toEqual([])

  mend()
  const progress = []
  importStore(app).subscribe((next) => progress.push(next.progress))
  await state().confirm()
  expect(await weightsOf(maya)).toHaveLength(2000)
  expect(progress).toEqual([...progress].sort((a, b) => a - b))
  expect(progress.at(-1)).toBe(1)
})

test('asks the open questions in turn, and goes back through them', async () => {
  await pick('Date,Weight\n04/02/2024,154')
  expect(state().stage.question.kind).toBe('unit')
  await state().answer({ unit: 'kg' })
  expect(state().stage.question.kind).toBe('dateOrder')
  state().back()
  await state().answer({ unit: 'lb' })
  await state().answer({ dateOrder: 'dayFirst' })
  expect(state().stage.preview).toMatchObject({
    span: { from: '2024-02-04' },
    series: [{ points: [{ weightKg: 69.853 }] }],
  })
})

describe('people', () => {
  test('can be matched by name, given a new profile, or left out', async () => {
    await pick(FAMILY)
    const [first, second, third] = state().stage.people
    expect(state().owners).toEqual({ [first.key]: maya.id })
    const tom = await addProfile(app, { name: 'Tom' })
    state().assign(second.key, tom.id)
    expect(selectCanConfirmPeople(state())).toBe(false)
    state().assign(third.key, null)
    await state().confirmPeople()
    expect(state().stage.preview).toMatchObject({ count: 2, leftOut: 1 })
    await state().confirm()
    expect([await weightsOf(maya), await weightsOf(tom)]).toEqual([[70], [90]])
  })

  test('are asked about when a file names nobody and there is a choice', async () => {
    await addProfile(app, { name: 'Tom' })
    await pick(FILE)
    expect(state().stage.people).toMatchObject([{ name: null, count: 2 }])
    expect(state().owners).toEqual({})
  })

  test('are suggested by height', async () => {
    await pick(
      'time,weight,height,fatRate,bodyWaterRate,muscleRate\n1711393530,70,170\n1711393590,90,182',
    )
    expect(state().owners).toEqual({ [state().stage.people[0].key]: maya.id })
  })

  test('can be changed from the preview', async () => {
    await pick(FILE)
    state().changePeople()
    const tom = await addProfile(app, { name: 'Tom' })
    state().assign(state().stage.people[0].key, tom.id)
    await state().confirmPeople()
    await state().confirm()
    expect([await weightsOf(maya), await weightsOf(tom)]).toEqual([
      [],
      [71, 70.25],
    ])
  })
})

test('a cancelled pick keeps the preview, and a refused file says why', async () => {
  await pick(FILE)
  await state().pick()
  expect(state()).toMatchObject({ stage: { step: 'preview' }, error: null })
  await pick('')
  expect(state()).toMatchObject({
    stage: { step: 'idle' },
    error: expect.stringContaining('empty'),
  })
})

test('closing the screen drops a file that is still being read', async () => {
  const stop = importStore(app).subscribe(({ stage }) => {
    if (stage.step === 'reading') state().reset()
  })
  await pick(FILE)
  stop()
  expect(state()).toMatchObject({ stage: { step: 'idle' }, fileName: null })
})
