import fc from 'fast-check'

import { formatAmount, formatChange } from '@/lib/units/format'
import { quantitiesFor } from '@/lib/units/quantities'
import { LIMITS } from '@/lib/validators'

import { amountSchema, amountText } from '../amount'

const unitsOf = (weight) => quantitiesFor({ weight, height: 'ftIn' })
const weightIn = (unit, original) => ({
  quantity: unitsOf(unit).weight,
  limits: LIMITS.weightKg,
  original,
})

function read(rule, ...boxes) {
  const { data, error } = amountSchema(rule).safeParse(boxes)
  return data ?? error.issues[0].message
}

const anyKg = fc
  .integer({ min: 5000, max: 250_000 })
  .map((grams) => grams / 1000)

test.each([
  ['kg', ['72,5'], 72.5],
  ['kg', [' 72.5 KG '], 72.5],
  ['kg', ['72.500'], 72.5],
  ['lb', ['150'], 68.0389],
  ['st', ['11', ''], 69.8532],
  ['st', ['11', '3,5'], 71.4408],
  ['kg', [''], 'Enter a number'],
  ['kg', ['7o'], '“7o” is not a number'],
  ['kg', ['150 lb'], '“150 lb” is not a number'],
  ['kg', ['400'], 'Enter between 5.0 kg and 250.0 kg'],
  ['kg', ['-70'], 'Enter between 5.0 kg and 250.0 kg'],
  ['st', ['40', ''], 'Enter between 0 st 11.1 lb and 39 st 5.1 lb'],
  ['st', ['10.12', ''], 'Put whole st in the first box, and lb in the second'],
  ['st', ['11', '14'], 'The second box takes less than 14 lb'],
])('in %s, %j reads as %s', (unit, boxes, expected) => {
  expect(read(weightIn(unit), ...boxes)).toBe(expected)
})

test('a number with two readings inside the limits gets a question', () => {
  const water = {
    quantity: unitsOf('kg').volume,
    limits: { min: 1, max: 5000 },
    wholeOnly: true,
  }
  expect(read(water, '1.500')).toMatch(/^This could mean 1.5 or 1500/)
  expect(read(water, '1.5')).toBe('Enter a whole number')
})

test('a weight opened and saved unchanged keeps its kilograms, in any unit', () => {
  fc.assert(
    fc.property(anyKg, fc.constantFrom('kg', 'lb', 'st'), (weightKg, unit) => {
      const rule = weightIn(unit, weightKg)
      expect(read(rule, ...amountText(rule))).toBe(weightKg)
    }),
    { seed: 3 },
  )
})

test('stone and feet are rounded before they are split', () => {
  const { weight, height } = unitsOf('st')
  expect(formatAmount(63.49, weight)).toBe('10 st 0.0 lb')
  expect(formatAmount(182.5, height)).toBe('6 ft 0 in')
  fc.assert(
    fc.property(anyKg, (weightKg) => {
      const [stone, pounds] = amountText(weightIn('st', weightKg)).map(Number)
      expect(pounds).toBeLessThan(14)
      expect((stone * 14 + pounds) * 0.45359237).toBeCloseTo(weightKg, 1)
    }),
    { seed: 14, numRuns: 500 },
  )
})

test('a change is the difference of the figures shown, and zero has no sign', () => {
  const { weight } = unitsOf('kg')
  expect(formatChange(70.04, 70.06, weight)).toBe('+0.1 kg')
  expect(formatChange(70.04, 69.96, weight)).toBe('0.0 kg')
  expect(formatChange(80, 70, unitsOf('st').weight)).toBe('−22.1 lb')
})
