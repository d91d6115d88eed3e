import { composeMeasurement } from '@/lib/measurements/compose'
import { DAY_MS, today } from '@/lib/time/days'
import { quantitiesFor } from '@/lib/units/quantities'

import { aProfile, aReading } from '../../../../test/builders'
import examples from '../../bodyComposition/__tests__/workedExamples.json'
import { presentReport } from '../reportPresenter'

const measured = (reading, body) =>
  composeMeasurement('m', aProfile(), aReading(reading), body)

function report(measurement, { earlier = [], weight = 'kg' } = {}) {
  const quantities = quantitiesFor({ weight, height: 'cm' })
  const view = presentReport({
    measurement,
    earlier,
    quantities,
    today: today(),
  })
  const cards = view.sections.flatMap((section) => section.cards)
  return {
    ...view,
    cards: Object.fromEntries(cards.map((card) => [card.key, card])),
  }
}

test.each(examples.filter(({ input }) => input.impedanceOhm !== 'placeholder'))(
  'words and markers follow the bands: $name',
  ({ input: { weightKg, impedanceOhm, ...body }, expected }) => {
    const { cards } = report(measured({ weightKg, impedanceOhm }, body))
    const judged = Object.values(cards).filter((card) => card.status)
    const thirdOf = ({ marker }) =>
      ['low', 'healthy', 'high'][Math.floor(1.5 + (marker - 0.5) * 2.999)]

    expect(
      Object.fromEntries(
        judged.map((card) => [card.key, card.status.label.toLowerCase()]),
      ),
    ).toEqual(expected.bands)
    expect(
      Object.fromEntries(judged.map((card) => [card.key, thirdOf(card.bar)])),
    ).toEqual(expected.bands)
  },
)

test('a change is taken from the last real weigh-in that has the metric', () => {
  const earlier = [
    measured({ takenAt: Date.now() - DAY_MS, weightKg: 72 }),
    measured({ weightKg: 71, impedanceOhm: null }),
    measured({ weightKg: 90, source: 'demo' }),
  ]
  const { cards } = report(measured({ weightKg: 70 }), { earlier })
  expect(cards.weightKg.change).toBe('−1.0 kg since earlier today')
  expect(cards.bodyFatPct.change).toBe('−1.1 % since yesterday')
})

test('in stone, body weights are split and parts of the body are in pounds', () => {
  const { cards } = report(measured({ weightKg: 70 }), { weight: 'st' })
  expect(cards.weightKg.bar.limits).toEqual(['8 st 5.9 lb', '11 st 4.7 lb'])
  expect(cards.boneKg.parts).toEqual([{ value: '5.1', unit: 'lb' }])
})

test('the scale’s own body fat is mentioned beside ours, and used when it is all there is', () => {
  expect(
    report(measured({ reportedFatPct: 29 })).cards.bodyFatPct.explanation,
  ).toMatch(/own figure was 29.0 %/)

  const { cards } = report(measured({ reportedFatPct: 29, impedanceOhm: null }))
  expect(cards.bodyFatPct.parts[0].value).toBe('29.0')
  expect(cards.skeletalMusclePct).toMatchObject({
    parts: null,
    absence: 'Not measured',
  })
})

test('an athlete is told so, and high muscle is no warning', () => {
  const body = { sex: 'male', age: 25, heightCm: 180, mode: 'athlete' }
  const { notices, cards } = report(
    measured({ weightKg: 88, impedanceOhm: 380 }, body),
  )
  expect(notices).toEqual([expect.stringMatching(/^Athlete mode/)])
  expect(cards.muscleKg.status).toMatchObject({
    label: 'High',
    tone: 'neutral',
  })
})
