import fc from 'fast-check'

import { chooseBasis } from '../basis'
import { computeMetrics } from '../computeMetrics'
import { bandOf, healthyRanges } from '../healthyRanges'
import examples from './workedExamples.json'

const signals = (fields) => ({
  impedanceOhm: null,
  placeholderImpedance: false,
  reportedFatPct: null,
  ...fields,
})

const man = { sex: 'male', age: 30, heightCm: 170, mode: 'normal' }

test.each(examples)('worked example: $name', ({ input, expected }) => {
  const { weightKg, impedanceOhm } = input
  const reading =
    impedanceOhm === 'placeholder'
      ? signals({ weightKg, placeholderImpedance: true })
      : signals({ weightKg, impedanceOhm })

  const { basis, metrics } = computeMetrics(input, reading)
  const values = { weightKg, ...metrics }
  const ranges = healthyRanges(input, basis)
  const bands = Object.entries(ranges).map(([key, range]) => [
    key,
    bandOf(values[key], range),
  ])

  expect(values).toEqual(expected.metrics)
  expect(ranges).toEqual(expected.ranges)
  expect(Object.fromEntries(bands)).toEqual(expected.bands)
  expect(chooseBasis(input, reading).reason ?? null).toBe(
    expected.weightOnlyReason,
  )
})

test('typed body fat gives everything but adult skeletal muscle, judged by the published lower limit', () => {
  const { basis, metrics } = computeMetrics(
    man,
    signals({ weightKg: 70, reportedFatPct: 10 }),
  )
  expect(metrics).toMatchObject({
    bodyFatPct: 10,
    fatFreeKg: 63,
    skeletalMusclePct: null,
    bodyType: 'muscular',
  })
  expect(healthyRanges(man, basis).bodyFatPct).toEqual([8, 24])
})

test('an impedance outranks the scale’s own body fat', () => {
  const reading = signals({
    weightKg: 70,
    impedanceOhm: 470,
    reportedFatPct: 18,
  })
  expect(computeMetrics(man, reading).metrics.bodyFatPct).toBe(22.5)
})

test('for any body, the parts are positive, ordered, and add up to the weight', () => {
  const anyCase = fc.record({
    sex: fc.constantFrom('male', 'female'),
    mode: fc.constantFrom('normal', 'athlete'),
    age: fc.integer({ min: 10, max: 100 }),
    heightCm: fc.integer({ min: 100, max: 250 }),
    weightKg: fc.integer({ min: 5, max: 250 }),
    impedanceOhm: fc.integer({ min: 150, max: 1500 }),
  })
  fc.assert(
    fc.property(anyCase, (body) => {
      const { basis, metrics } = computeMetrics(body, signals(body))
      fc.pre(basis !== 'weightOnly')
      const { weightKg } = body
      const softPct = metrics.bodyFatPct + metrics.waterPct + metrics.proteinPct
      expect((softPct * weightKg) / 100 + metrics.boneKg).toBeCloseTo(
        weightKg,
        0,
      )
      expect(metrics.boneKg).toBeGreaterThan(0)
      expect((metrics.skeletalMusclePct * weightKg) / 100).toBeLessThan(
        metrics.muscleKg,
      )
      expect(metrics.muscleKg).toBeLessThan(metrics.fatFreeKg)
      expect(metrics.fatFreeKg).toBeLessThan(weightKg)
      expect(metrics.bodyScore).toBeGreaterThanOrEqual(0)
    }),
    { seed: 16, numRuns: 500 },
  )
})
