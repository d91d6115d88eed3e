import {
  basalKcal,
  heightSquaredM2,
  isAdult,
} from '@/lib/bodyComposition/basics'
import { addDays, type Day, daysBetween } from '@/lib/time/days'
import type { ActivityLevel, Body, Goal } from '@/lib/validators'
import { clamp, round } from '@/utils/numbers'

const ACTIVITY_FACTORS: Record<ActivityLevel, number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
}
const FLOOR_KCAL = { female: 1200, male: 1500 }
const DAILY_KCAL_PER_WEEKLY_KG = 7700 / 7
const MOST_GAIN_KG = 0.5
const LOWEST_TARGET_BMI = 18.5
// A projection further off than this says only that the deficit is about nothing.
const LONGEST_PROJECTION_DAYS = 20 * 365

export type Aim = Pick<Goal, 'targetWeightKg' | 'targetDate' | 'activityLevel'>

export interface Start {
  body: Body
  weightKg: number
  today: Day
}

/** Paces are kilograms a week, and negative for a loss. */
export interface GoalPlan {
  /** What the target date asks for. */
  neededPaceKg: number
  /** Set when that is too fast: the earliest safe date. */
  safeDate: Day | null
  /** The fastest safe pace towards the target. */
  capKg: number
  /** What the calorie target really gives. */
  paceKg: number
  dailyKcal: number
  /** The calorie floor, not the date, sets the target. */
  floored: boolean
  /** Null when the floor leaves no deficit. */
  projectedDate: Day | null
}

export function whyNoPlan(body: Body): 'pregnancy' | 'under18' | null {
  if (body.mode === 'pregnancy') return 'pregnancy'
  return isAdult(body) ? null : 'under18'
}

export function lowestTargetKg(body: Body): number {
  return (
    Math.ceil(round(10 * LOWEST_TARGET_BMI * heightSquaredM2(body), 6)) / 10
  )
}

export function safePaceKg(paceKg: number, weightKg: number): number {
  return clamp(paceKg, -Math.min(weightKg / 100, 1), MOST_GAIN_KG)
}

/** Past its date, a goal carries on at the safe pace. */
export function planGoal(aim: Aim, { body, weightKg, today }: Start): GoalPlan {
  const gapKg = aim.targetWeightKg - weightKg
  const neededPaceKg =
    (7 * gapKg) / Math.max(1, daysBetween(today, aim.targetDate))
  const capKg = safePaceKg(gapKg < 0 ? -Infinity : Infinity, weightKg)
  const tooFast = round(neededPaceKg / capKg, 6) > 1

  const steadyKcal =
    basalKcal(body, weightKg) * ACTIVITY_FACTORS[aim.activityLevel]
  const wantedKcal =
    steadyKcal + safePaceKg(neededPaceKg, weightKg) * DAILY_KCAL_PER_WEEKLY_KG
  const kcal = Math.max(wantedKcal, FLOOR_KCAL[body.sex])
  const realPaceKg = safePaceKg(
    (kcal - steadyKcal) / DAILY_KCAL_PER_WEEKLY_KG,
    weightKg,
  )
  const days = Math.ceil(round((7 * gapKg) / realPaceKg, 6))
  const arrives = days > 0 && days <= LONGEST_PROJECTION_DAYS

  return {
    neededPaceKg,
    capKg,
    safeDate: tooFast
      ? addDays(today, 7 * Math.ceil(round(gapKg / capKg, 6)))
      : null,
    paceKg: arrives ? realPaceKg : 0,
    dailyKcal: round(kcal),
    floored: kcal > wantedKcal,
    projectedDate: arrives ? addDays(today, days) : null,
  }
}
