import { type Day, dayOf, daysBetween } from '@/lib/time/days'
import type { Goal } from '@/lib/validators'
import { clamp, round } from '@/utils/numbers'

import { safePaceKg } from './plan'

const ON_TRACK_KG = 0.5
const OVERSHOT_KG = 1

export interface GoalProgress {
  state: 'onTrack' | 'ahead' | 'behind' | 'pastDate' | 'reached' | 'overshot'
  /** From 0 to 1, counted from the start weight. */
  fraction: number
  /** Negative once the target has been passed. */
  leftKg: number
  /** How far the trend is ahead of the schedule; negative when behind. */
  leadKg: number
}

export function goalProgress(
  goal: Goal,
  {
    weightKg,
    trendKg,
    today,
  }: { weightKg: number; trendKg: number; today: Day },
): GoalProgress {
  const { startWeightKg, targetWeightKg, targetDate } = goal
  const wholeKg = targetWeightKg - startWeightKg
  const direction = wholeKg > 0 ? 1 : -1
  const leftKg = round(direction * (targetWeightKg - weightKg), 2)

  // The schedule never asks for more than the safe pace, whatever date was saved.
  const startDay = dayOf(goal.createdAt)
  const weeks = Math.max(1, daysBetween(startDay, targetDate)) / 7
  const paceKg = Math.abs(safePaceKg(wholeKg / weeks, startWeightKg))
  const dueKg = Math.min(
    Math.abs(wholeKg),
    (paceKg * daysBetween(startDay, today)) / 7,
  )
  const leadKg = direction * (trendKg - startWeightKg) - dueKg

  function state(): GoalProgress['state'] {
    if (leftKg <= 0) return leftKg < -OVERSHOT_KG ? 'overshot' : 'reached'
    if (today > targetDate) return 'pastDate'
    // On its first day nobody is behind, although the trend still trails the start weight.
    if (today === startDay || Math.abs(leadKg) <= ON_TRACK_KG) return 'onTrack'
    return leadKg > 0 ? 'ahead' : 'behind'
  }

  const fraction = leftKg <= 0 ? 1 : clamp(1 - leftKg / Math.abs(wholeKg), 0, 1)
  return { state: state(), fraction, leftKg, leadKg }
}
