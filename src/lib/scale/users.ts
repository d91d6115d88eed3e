import type { Database } from '@/lib/storage/database'

import type { ScaleUsers } from './families/types'
import { saveSlot } from './pairing'
import type { SlotProblem } from './views'

// The answer to a registration can be lost with the link, so a second is allowed.
const MAX_REGISTRATIONS = 2

interface UsersContext {
  database: Database
  scaleId: string
  activeProfileId: () => string | undefined
  onProblem: (problem: SlotProblem) => void
}

export interface HouseholdUsers extends ScaleUsers {
  /** Lets the scale be asked about this person again. */
  forgive: (profileId: string) => void
  /** Whether the scale has turned out to keep user slots. */
  usesSlots: () => boolean
}

/** The household as one scale's users, with a memory of who it turned down. */
export function createHouseholdUsers(context: UsersContext): HouseholdUsers {
  const { database, scaleId } = context
  const refused = new Set<string>()
  const registrations = new Map<string, number>()
  let usesSlots = false

  return {
    unit: () => database.core().units.weight,
    usesSlots: () => usesSlots,

    turns() {
      usesSlots = true
      const { profiles, scales } = database.core()
      const slots = scales.find(({ id }) => id === scaleId)?.slots ?? []
      return profiles
        .filter(({ id }) => !refused.has(id))
        .map((profile) => ({
          profile,
          slot: slots.find(({ profileId }) => profileId === profile.id),
          weighsNext: profile.id === context.activeProfileId(),
        }))
        .filter(({ slot, weighsNext }) => slot || weighsNext)
        .sort((a, b) => Number(a.weighsNext) - Number(b.weighsNext))
    },

    mayRegister(profileId) {
      const count = (registrations.get(profileId) ?? 0) + 1
      registrations.set(profileId, count)
      return count <= MAX_REGISTRATIONS
    },

    keepSlot: (slot) =>
      database.write((transaction) =>
        saveSlot(transaction, scaleId, slot.profileId, slot),
      ),

    report(problem) {
      refused.add(problem.profileId)
      context.onProblem(problem)
    },

    forgive(profileId) {
      refused.delete(profileId)
      registrations.delete(profileId)
    },
  }
}
