import type { Goal, Measurement } from '@/lib/validators'

import type { Aim, Start } from './plan'

/** A goal's start follows history when the weigh-in behind it is corrected, moved or deleted. */
export function withTrueStart(
  goal: Goal,
  records: readonly Measurement[],
): Goal {
  const index = records.findLastIndex(
    ({ takenAt }) => takenAt <= goal.createdAt,
  )
  if (records[index]?.weightKg === goal.startWeightKg) return goal
  const distance = ({ takenAt }: Measurement): number =>
    Math.abs(takenAt - goal.createdAt)
  const [nearest] = records
    .slice(Math.max(0, index), index + 2)
    .sort((a, b) => distance(a) - distance(b))
  return nearest ? { ...goal, startWeightKg: nearest.weightKg } : goal
}

/** An edit keeps the progress so far, unless the goal had run out or now lies the other way. */
export function revisedGoal(
  goal: Goal,
  aim: Aim,
  { weightKg, today }: Start,
): Partial<Goal> {
  const turns =
    aim.targetWeightKg !== goal.targetWeightKg &&
    Math.sign(aim.targetWeightKg - goal.startWeightKg) !==
      Math.sign(aim.targetWeightKg - weightKg)
  return turns || today > goal.targetDate
    ? { ...aim, startWeightKg: weightKg, createdAt: Date.now() }
    : aim
}
