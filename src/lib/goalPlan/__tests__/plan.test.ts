import fc from 'fast-check'

import { addDays, localDate } from '@/lib/time/days'
import { ACTIVITY_LEVELS } from '@/lib/validators'

import { planGoal } from '../plan'
import { goalProgress } from '../progress'

const today = '2027-01-07'
const man = { sex: 'male', age: 40, heightCm: 180, mode: 'normal' }

const plan = ({
  body = man,
  weightKg = 90,
  days,
  activityLevel = 'light',
  targetWeightKg,
}) =>
  planGoal(
    { targetWeightKg, activityLevel, targetDate: addDays(today, days) },
    { body, weightKg, today },
  )

const anyGoal = fc
  .record({
    body: fc.record({
      sex: fc.constantFrom('male', 'female'),
      age: fc.integer({ min: 18, max: 100 }),
      heightCm: fc.integer({ min: 100, max: 250 }),
    }),
    weightKg: fc.integer({ min: 20, max: 250 }),
    targetWeightKg: fc.integer({ min: 20, max: 250 }),
    activityLevel: fc.constantFrom(...ACTIVITY_LEVELS),
    days: fc.integer({ min: -30, max: 1500 }),
  })
  .filter((goal) => goal.weightKg !== goal.targetWeightKg)

test('losing 0.9 kg a week gives a lightly active man of 90 kg 1526 kcal', () => {
  expect(plan({ targetWeightKg: 81, days: 70 })).toMatchObject({
    dailyKcal: 1526,
    safeDate: null,
    projectedDate: addDays(today, 70),
  })
})

test.each([
  ['a loss', 90, 80, 12],
  ['a loss from over 100 kg', 140, 130, 10],
  ['a gain', 60, 65, 10],
])(
  '%s that is too fast gets the earliest safe date',
  (_, weightKg, targetWeightKg, weeks) => {
    expect(plan({ weightKg, targetWeightKg, days: 28 }).safeDate).toBe(
      addDays(today, 7 * weeks),
    )
  },
)

test('the calorie floor moves the projected date, or leaves none', () => {
  const woman = { sex: 'female', age: 40, heightCm: 160 }
  const aim = {
    weightKg: 60,
    targetWeightKg: 55,
    days: 70,
    activityLevel: 'sedentary',
  }
  // She burns 1486.8 kcal, so 1200 gives 0.26 kg a week.
  expect(plan({ ...aim, body: woman })).toMatchObject({
    dailyKcal: 1200,
    floored: true,
    projectedDate: addDays(today, 135),
  })
  expect(plan({ ...aim, body: { ...woman, age: 90 } })).toMatchObject({
    paceKg: 0,
    projectedDate: null,
  })
})

test('no plan passes a pace cap or goes under the floor, and its safe date is safe', () => {
  fc.assert(
    fc.property(anyGoal, (goal) => {
      const { paceKg, dailyKcal, safeDate } = plan(goal)
      expect(paceKg).toBeGreaterThanOrEqual(-Math.min(1, goal.weightKg / 100))
      expect(paceKg).toBeLessThanOrEqual(0.5)
      expect(dailyKcal).toBeGreaterThanOrEqual(
        goal.body.sex === 'male' ? 1500 : 1200,
      )
      if (safeDate)
        expect(
          planGoal({ ...goal, targetDate: safeDate }, { ...goal, today })
            .safeDate,
        ).toBeNull()
    }),
    { seed: 7, numRuns: 500 },
  )
})

test('a faster loss never gets more calories', () => {
  fc.assert(
    fc.property(anyGoal, fc.nat(500), (goal, extraDays) => {
      fc.pre(goal.targetWeightKg < goal.weightKg)
      const slower = plan({ ...goal, days: goal.days + extraDays })
      expect(plan(goal).dailyKcal).toBeLessThanOrEqual(slower.dailyKcal)
    }),
    { seed: 8, numRuns: 500 },
  )
})

test.each([
  ['onTrack', 35, 87, 87.5],
  ['ahead', 35, 89, 86],
  ['behind', 35, 86, 89],
  ['pastDate', 71, 86, 86],
  ['reached', 35, 84.8, 86],
  ['overshot', 35, 83, 86],
])(
  'a goal of 90 to 85 kg in ten weeks is %s on day %d at %d kg with a trend of %d',
  (state, day, weightKg, trendKg) => {
    const goal = {
      startWeightKg: 90,
      targetWeightKg: 85,
      targetDate: addDays(today, 70),
      createdAt: +localDate(today),
    }
    expect(
      goalProgress(goal, { weightKg, trendKg, today: addDays(today, day) })
        .state,
    ).toBe(state)
  },
)
