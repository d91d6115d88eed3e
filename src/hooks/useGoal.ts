import { useMemo } from 'react'

import {
  type GoalPlan,
  planGoal,
  type Start,
  whyNoPlan,
} from '@/lib/goalPlan/plan'
import { type GoalProgress, goalProgress } from '@/lib/goalPlan/progress'
import { withTrueStart } from '@/lib/goalPlan/start'
import { bodyOn } from '@/lib/measurements/compose'
import { dayOf, daysBetween } from '@/lib/time/days'
import { TREND_RUN_UP_DAYS, trendWeights } from '@/lib/trends/trendWeight'
import type { Goal, Profile } from '@/lib/validators'
import { goalsOf, goalStore } from '@/stores/GoalStore'

import { useMayUse } from './useAccess'
import { useSelect } from './useApp'
import { useToday } from './useClock'
import { useCountedHistory } from './useHistory'

export interface ActiveGoal {
  goal: Goal
  progress: GoalProgress
  /** Null once the goal is reached. */
  plan: GoalPlan | null
}

interface GoalStanding {
  goals: Goal[]
  paused: ReturnType<typeof whyNoPlan>
  /** Where a plan would start from; null before the first weigh-in. */
  start: Start | null
  /** Null without a goal, without Pro, in pregnancy and under 18. */
  active: ActiveGoal | null
}

export function useGoal(profile: Profile): GoalStanding {
  const everyones = useSelect(goalStore, (state) => state.goals)
  const goals = useMemo(
    () => goalsOf(everyones, profile.id),
    [everyones, profile.id],
  )
  const today = useToday()
  const [newest] = goals
  const records = useCountedHistory(
    profile.id,
    newest
      ? daysBetween(dayOf(newest.createdAt), today) + TREND_RUN_UP_DAYS
      : 0,
  )
  const allowed = useMayUse('goalPlan')

  return useMemo(() => {
    const body = bodyOn(profile, today)
    const paused = whyNoPlan(body)
    const weightKg = records.at(-1)?.weightKg
    const start = weightKg === undefined ? null : { body, weightKg, today }
    const goal = newest && withTrueStart(newest, records)
    if (!goal || !start || paused || !allowed)
      return { goals, paused, start, active: null }

    const trendKg = trendWeights(records).at(-1) ?? start.weightKg
    const progress = goalProgress(goal, { ...start, trendKg })
    const plan = progress.leftKg > 0 ? planGoal(goal, start) : null
    return {
      goals: [goal, ...goals.slice(1)],
      paused,
      start,
      active: { goal, progress, plan },
    }
  }, [profile, goals, newest, records, allowed, today])
}
