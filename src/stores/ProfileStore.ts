import { profileIn } from '@/lib/measurements/changes'
import { bodyAt, composeMeasurement } from '@/lib/measurements/compose'
import { tombstoneOf, withChange } from '@/lib/storage/entries'
import { logSeries } from '@/lib/storage/logRows'
import {
  LOG_TYPES,
  type Measurement,
  type Profile,
  type ProfileInput,
} from '@/lib/validators'
import { sum } from '@/utils/numbers'
import { createPacer } from '@/utils/pacer'

import { defineStore, followDatabase } from './defineStore'

interface RecordCounts {
  measurements: number
  logs: number
}

interface ProfileState {
  profiles: Profile[]
  chosenId: string | null
  choose: (id: string) => void
  add: (input: ProfileInput) => Promise<Profile>
  /** `recompute` applies a corrected sex, birth date or height to past weigh-ins too. */
  update: (
    id: string,
    input: ProfileInput,
    recompute?: boolean,
  ) => Promise<void>
  remove: (id: string) => Promise<void>
  countRecords: (ids: readonly string[]) => Promise<RecordCounts>
}

/** The person on the profile chip. There is none only before onboarding. */
export function selectActiveProfile(state: ProfileState): Profile | undefined {
  const { profiles, chosenId } = state
  return profiles.find(({ id }) => id === chosenId) ?? profiles[0]
}

function recomputed(measurement: Measurement, owner: Profile): Measurement {
  // Past readings keep their mode, unless the correction rules it out.
  const ruledOut = measurement.mode === 'pregnancy' && owner.sex === 'male'
  const mode = ruledOut ? 'normal' : measurement.mode
  const body = { ...bodyAt(owner, measurement), mode }
  return {
    ...composeMeasurement(measurement.id, owner, measurement, body),
    syncedToHealth: measurement.syncedToHealth,
  }
}

async function countOf(lists: Promise<readonly unknown[]>[]): Promise<number> {
  return sum((await Promise.all(lists)).map((list) => list.length))
}

export const profileStore = defineStore<ProfileState>((app, set, get) => {
  const { database, services } = app
  return {
    ...followDatabase(app, set, ({ core }) => ({ profiles: core().profiles })),
    chosenId: database.core().activeProfileId,

    choose(id) {
      if (id === get().chosenId) return
      set({ chosenId: id })
      // Switching person must work on a full disk; at worst the next launch forgets it.
      database
        .write((transaction) => transaction.setCore({ activeProfileId: id }))
        .catch(() => undefined)
    },

    add: (input) =>
      database.write(({ core, setCore }) => {
        const now = Date.now()
        const id = services.newId()
        const profile = { ...input, id, createdAt: now, updatedAt: now }
        setCore({ profiles: [...core().profiles, profile] })
        return profile
      }),

    update: (id, input, recompute) =>
      database.write(async (transaction) => {
        const profiles = withChange(transaction.core().profiles, id, input)
        transaction.setCore({ profiles })
        const owner = profileIn(transaction, id)
        if (!recompute) return
        const pause = createPacer()
        for (const measurement of await database.measurements.load(id)) {
          await transaction.measurements.save(recomputed(measurement, owner))
          await pause()
        }
      }),

    remove: (id) =>
      database.write(async (transaction) => {
        const { profiles, goals, tombstones } = transaction.core()
        // Later than all that goes with it, since a merge keeps a profile for any newer record.
        const updatedAt = Math.max(
          profileIn(transaction, id).updatedAt,
          await transaction.measurements.dropProfile(id),
          await transaction.logs.dropProfile(id),
          ...goals.map((goal) => (goal.profileId === id ? goal.updatedAt : 0)),
        )
        transaction.setCore({
          tombstones: [...tombstones, tombstoneOf({ id, updatedAt })],
          profiles: profiles.filter((profile) => profile.id !== id),
          goals: goals.filter((goal) => goal.profileId !== id),
        })
      }),

    countRecords: async (ids) => ({
      measurements: await countOf(
        ids.map((id) => database.measurements.load(id)),
      ),
      logs: await countOf(
        ids.flatMap((profileId) =>
          LOG_TYPES.map((type) =>
            database.logs.load(logSeries({ profileId, type })),
          ),
        ),
      ),
    }),
  }
})
