import { judgeLog, judgeWaist } from '../categories'

const adult = { sex: 'female', age: 35, heightCm: 170, mode: 'normal' }

function judged(type, values, body) {
  const { status, prompt } = judgeLog({ type, values }, { ...adult, ...body })
  return [status?.label, !!prompt]
}

test.each([
  [119, 79, {}, 'Normal', false],
  [120, 79, {}, 'Elevated', false],
  [118, 80, {}, 'High, stage 1', false],
  [140, 55, {}, 'High, stage 2', false],
  [180, 120, {}, 'High, stage 2', false],
  [181, 90, {}, 'Very high', true],
  [89, 65, {}, 'Low', false],
  [135, 85, { age: 12 }, undefined, false],
  [140, 80, { mode: 'pregnancy' }, 'High', true],
  [150, 110, { mode: 'pregnancy' }, 'Very high', true],
])('%d/%d for %j is %s', (systolic, diastolic, body, ...expected) => {
  expect(judged('bp', { systolic, diastolic }, body)).toEqual(expected)
})

test.each([
  [95, 'Normal', false],
  [93, 'Low', true],
  [92, 'Very low', true],
])('blood oxygen of %d is %s', (pct, ...expected) => {
  expect(judged('spo2', { pct })).toEqual(expected)
})

test('waist to height has no verdict in pregnancy or from a BMI of 35', () => {
  const labels = [0.39, 0.49, 0.5, 0.6].map(
    (ratio) => judgeWaist(ratio, adult, 70).status.label,
  )
  expect(labels).toEqual(['Low', 'Healthy', 'Raised', 'High'])
  expect(judgeWaist(0.6, adult, 102)).toEqual({})
  expect(judgeWaist(0.6, { ...adult, mode: 'pregnancy' }, 70)).toEqual({})
})
