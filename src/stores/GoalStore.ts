import { profileIn } from '@/lib/measurements/changes'
import { tombstoneOf, withChange } from '@/lib/storage/entries'
import type { Goal, GoalInput } from '@/lib/validators'

import { defineStore, followDatabase } from './defineStore'

interface GoalState {
  goals: Goal[]
  add: (input: GoalInput) => Promise<void>
  update: (id: string, change: Partial<Goal>) => Promise<void>
  remove: (goal: Goal) => Promise<void>
}

/** Newest first. The first is the active one. */
export function goalsOf(goals: readonly Goal[], profileId: string): Goal[] {
  return goals
    .filter((goal) => goal.profileId === profileId)
    .sort((a, b) => a.createdAt - b.createdAt)
    .reverse()
}

export const goalStore = defineStore<GoalState>((app, set) => {
  const { database, services } = app
  return {
    ...followDatabase(app, set, ({ core }) => ({ goals: core().goals })),

    add: (input) =>
      database.write((transaction) => {
        const { id: profileId } = profileIn(transaction, input.profileId)
        const now = Date.now()
        const id = services.newId()
        const goal = { ...input, id, profileId, createdAt: now, updatedAt: now }
        transaction.setCore({ goals: [...transaction.core().goals, goal] })
      }),

    update: (id, change) =>
      database.write(({ core, setCore }) =>
        setCore({ goals: withChange(core().goals, id, change) }),
      ),

    remove: (goal) =>
      database.write(({ core, setCore }) =>
        setCore({
          goals: core().goals.filter(({ id }) => id !== goal.id),
          tombstones: [...core().tombstones, tombstoneOf(goal)],
        }),
      ),
  }
})
