import fc from 'fast-check'

import { composeMeasurement } from '@/lib/measurements/compose'
import { DAY_MS } from '@/lib/time/days'
import { quantitiesFor } from '@/lib/units/quantities'

import { aProfile, aReading } from '../../../../test/builders'
import { valueAxis } from '../axes'
import { presentTrend } from '../presenter'
import { thin } from '../thin'
import { countedRecords, trendWeights, weeklyRateKg } from '../trendWeight'

const NOW = Date.parse('2027-01-07T07:00:00Z')

const record = (daysAgo, weightKg, fields) =>
  composeMeasurement(
    'm',
    aProfile(),
    aReading({
      takenAt: NOW - daysAgo * DAY_MS,
      utcOffsetMin: 0,
      weightKg,
      ...fields,
    }),
  )

const present = (records, query) =>
  presentTrend({
    records,
    metric: 'weightKg',
    range: '7d',
    quantities: quantitiesFor({ weight: 'kg', height: 'cm' }),
    today: '2027-01-07',
    ...query,
  })

test('the trend moves by 1 − e^(−Δt/4 days), and only on a day’s first reading', () => {
  const moved = 80 - 2 * (1 - Math.exp(-1))
  const trend = trendWeights([record(4, 80), record(3.5, 95), record(0, 78)])
  expect(trend).toEqual([80, 80, expect.closeTo(moved, 9)])
})

test('a steady loss shows as its weekly rate, and old or short histories show none', () => {
  const records = Array.from({ length: 60 }, (_, day) =>
    record(59 - day, 90 - day / 14),
  )
  expect(weeklyRateKg(records, NOW)).toBeCloseTo(-0.5, 3)
  expect(weeklyRateKg(records.slice(-4), NOW)).toBeNull()
  expect(weeklyRateKg(records, NOW + 30 * DAY_MS)).toBeNull()
})

test('a range counts the day where each reading was taken', () => {
  const utcOffsetMin = -480
  // 07:00 UTC is 23:00 the evening before in Los Angeles.
  const view = present([
    record(6, 75, { utcOffsetMin }),
    record(5, 72, { utcOffsetMin }),
    record(0, 70),
  ])
  expect(view.stats.map(({ value }) => value)).toEqual([
    '70.0',
    '72.0',
    '71.0',
    '−2.0 kg',
  ])
})

test('values that were not computed are left out, and estimated ones are marked', () => {
  const records = [
    record(3, 70),
    record(2, 70, { impedanceOhm: null }),
    record(1, 70, { impedanceOhm: null, placeholderImpedance: true }),
  ]
  const marks = (metric) =>
    present(records, { metric }).chart.points.map((point) => point.estimated)
  expect(marks('bodyFatPct')).toEqual([false, true])
  expect(marks('bmi')).toEqual([false, false, false])
})

test('the goal line is on the weight chart alone, and within its axis', () => {
  const { chart } = present([record(0, 90)], { goalKg: 80 })
  expect(chart.goal.label).toBe('Goal 80.0 kg')
  expect(chart.y.domain[0]).toBeLessThan(80)
  expect(
    present([record(0, 90)], { goalKg: 80, metric: 'bmi' }).chart.goal,
  ).toBeUndefined()
})

test('demo readings count until there is a reading from a real scale', () => {
  const [demo, manual, scale] = ['demo', 'manual', 'scale'].map((source) =>
    record(0, 70, { source }),
  )
  expect(countedRecords([demo, manual])).toEqual([demo, manual])
  expect(countedRecords([demo, manual, scale])).toEqual([manual, scale])
})

test('thinning keeps the order, both ends, and the highest and lowest points', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { minLength: 1, maxLength: 2000, size: 'max' }),
      (values) => {
        const kept = thin([...values.keys()], 40, (index) => values[index])
        expect(kept.length).toBeLessThanOrEqual(40)
        expect(kept).toEqual([...kept].sort((a, b) => a - b))
        expect([kept[0], kept.at(-1)]).toEqual([0, values.length - 1])
        expect(kept.map((index) => values[index])).toEqual(
          expect.arrayContaining([Math.min(...values), Math.max(...values)]),
        )
      },
    ),
    { seed: 40 },
  )
})

test('an axis covers its values with a few different labels, in any unit', () => {
  const kg = fc.integer({ min: 500, max: 25_000 }).map((value) => value / 100)
  const spread = fc.constantFrom(0, 0.05, 0.4, 3, 40)
  fc.assert(
    fc.property(
      kg,
      spread,
      fc.constantFrom('kg', 'lb', 'st'),
      (low, more, weight) => {
        const { domain, ticks, label } = valueAxis(
          [low, low + more],
          quantitiesFor({ weight }).weight,
        )
        expect(domain[0]).toBeLessThan(low)
        expect(domain[1]).toBeGreaterThan(low + more)
        expect(new Set(ticks.map(label)).size).toBe(ticks.length)
        expect(ticks.length).toBeLessThanOrEqual(7)
      },
    ),
    { seed: 5, numRuns: 300 },
  )
})
