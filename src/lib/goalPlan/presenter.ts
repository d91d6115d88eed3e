import { t } from '@/lib/i18n'
import { type Day, dayOf } from '@/lib/time/days'
import { formatDay, formatNearDay } from '@/lib/time/format'
import { formatAmount, formatGap, formatSigned } from '@/lib/units/format'
import type { Quantities } from '@/lib/units/quantities'
import type { Goal } from '@/lib/validators'
import type { RecordRowView, Stat, Status } from '@/types/display'

import type { GoalPlan } from './plan'
import type { GoalProgress } from './progress'

const STATE_LOOKS: Record<GoalProgress['state'], Omit<Status, 'label'>> = {
  onTrack: { icon: 'checkmark', tone: 'healthy' },
  ahead: { icon: 'play-forward', tone: 'healthy' },
  behind: { icon: 'time-outline', tone: 'high' },
  pastDate: { icon: 'calendar-outline', tone: 'high' },
  reached: { icon: 'trophy', tone: 'healthy' },
  overshot: { icon: 'flag', tone: 'low' },
}

interface PlanView {
  title: string
  stats: Stat[]
  note: string | undefined
}

export function presentPlan(
  plan: GoalPlan,
  { weight, kcal }: Quantities,
  today: Day,
): PlanView {
  const { projectedDate } = plan
  const calories = formatAmount(plan.dailyKcal, kcal)
  const floorNote = t(projectedDate ? 'goal.floored' : 'goal.noDeficit', {
    calories,
  })
  return {
    title: t(plan.safeDate ? 'goal.atSafePace' : 'goal.yourPlan'),
    note: plan.floored ? floorNote : undefined,
    stats: [
      { label: t('goal.perWeek'), value: formatSigned(plan.paceKg, weight) },
      { label: t('goal.perDay'), value: calories },
      {
        label: t('goal.projected'),
        value: projectedDate
          ? formatNearDay(projectedDate, today)
          : t('goal.noDate'),
      },
    ],
  }
}

export function presentProgress(
  { state, leftKg, leadKg }: GoalProgress,
  { weight }: Quantities,
): { status: Status; message: string } {
  return {
    status: { ...STATE_LOOKS[state], label: t(`goal.states.${state}`) },
    message: t(`goal.progress.${state}`, {
      left: formatGap(leftKg, weight),
      lead: formatGap(leadKg, weight),
    }),
  }
}

export function presentGoalRow(
  goal: Goal,
  { weight }: Quantities,
): RecordRowView {
  return {
    icon: 'flag',
    title: t('goal.rowTitle', {
      weight: formatAmount(goal.targetWeightKg, weight),
      day: formatDay(goal.targetDate),
    }),
    detail: t('goal.rowDetail', {
      weight: formatAmount(goal.startWeightKg, weight),
      day: formatDay(dayOf(goal.createdAt)),
    }),
  }
}
