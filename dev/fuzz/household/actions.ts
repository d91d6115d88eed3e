import assert from 'node:assert/strict'

import { manualReading, type ManualEntry } from '@/lib/measurements/compose'
import { StorageError } from '@/lib/storage/StorageError'
import { DAY_MS } from '@/lib/time/days'
import type { Measurement, ProfileInput } from '@/lib/validators'
import { backupStore } from '@/stores/BackupStore'
import { importStore } from '@/stores/ImportStore'
import { measurementStore } from '@/stores/MeasurementStore'
import { profileStore } from '@/stores/ProfileStore'

import {
  liveProfileIds,
  liveWeighIns,
  mergeModels,
  only,
  type Version,
} from './model'
import type { Belief, Phone, World } from './world'

/** A step's random choices. Each action uses those it needs. */
export interface Choices {
  person: number
  record: number
  daysAgo: number
  weightKg: number
  rowCount: number
  bringBack: boolean
}

interface Plan {
  /** What the phone should hold if it succeeds. */
  after: Belief
  /** Resolves true if the app acknowledged it. */
  run: () => Promise<boolean>
}

/** Null when there is nothing to act on. */
type Action = (
  phone: Phone,
  choices: Choices,
  world: World,
) => Promise<Plan | null>

const PERSON: ProfileInput = {
  name: 'Maya',
  sex: 'female',
  birthDate: '1980-05-17',
  heightCm: 170,
  mode: 'normal',
  avatarColor: '#5643DC',
}

function personOn(phone: Phone, { person }: Choices): string | undefined {
  const ids = liveProfileIds(phone.acknowledged.model)
  return ids[person % ids.length]
}

const weighIns = ({ app }: Phone) => measurementStore(app).getState()

/** Reads no further back than the record, as scrolling the history would. */
async function recordOn(
  phone: Phone,
  { record }: Choices,
): Promise<Measurement | undefined> {
  const all = Object.entries(liveWeighIns(phone.acknowledged.model))
  const [id, version] = all[record % all.length] ?? []
  if (!version?.ownerId) return undefined
  const isIt = (each: Measurement): boolean => each.id === id
  const history = await weighIns(phone).load(version.ownerId, (records) =>
    records.some(isIt),
  )
  return history.find(isIt) ?? assert.fail(`${id} is missing`)
}

function entryFor(
  { daysAgo, weightKg }: Choices,
  daysEarlier = 0,
): ManualEntry {
  const takenAt = Date.now() - (daysAgo + daysEarlier) * DAY_MS
  return { takenAt, weightKg, utcOffsetMin: 0, reportedFatPct: null }
}

function weighIn(ownerId: string, of: ManualEntry | null): Version {
  const value = of && { takenAt: of.takenAt, weightKg: of.weightKg }
  return { at: Date.now(), ownerId, value }
}

/** One id changes. Whatever belonged to it goes too, if that change deletes it. */
function change(
  phone: Phone,
  id: string,
  version: Version,
  act: () => Promise<unknown>,
): Plan {
  const others = only(phone.acknowledged.model, ({ ownerId }) => ownerId !== id)
  return {
    after: { ...phone.acknowledged, model: { ...others, [id]: version } },
    run: () =>
      act().then(
        () => true,
        (error) =>
          error instanceof StorageError ? false : Promise.reject(error),
      ),
  }
}

export const ACTIONS = {
  addProfile: async (phone, _choices, { peekId }) =>
    change(phone, peekId(), { at: Date.now(), ownerId: null, value: {} }, () =>
      profileStore(phone.app).getState().add(PERSON),
    ),

  async deleteProfile(phone, choices) {
    const id = personOn(phone, choices)
    if (!id) return null
    return change(
      phone,
      id,
      { at: Date.now(), ownerId: null, value: null },
      () => profileStore(phone.app).getState().remove(id),
    )
  },

  async weighIn(phone, choices, { peekId }) {
    const [ownerId, entry] = [personOn(phone, choices), entryFor(choices)]
    if (!ownerId) return null
    return change(phone, peekId(), weighIn(ownerId, entry), () =>
      weighIns(phone).add(ownerId, manualReading(entry)),
    )
  },

  async edit(phone, choices) {
    const [record, entry] = [await recordOn(phone, choices), entryFor(choices)]
    if (!record) return null
    return change(phone, record.id, weighIn(record.profileId, entry), () =>
      weighIns(phone).edit(record, entry),
    )
  },

  async move(phone, choices) {
    const record = await recordOn(phone, choices)
    const ownerId = personOn(phone, choices)
    if (!record || !ownerId) return null
    return change(phone, record.id, weighIn(ownerId, record), () =>
      weighIns(phone).move(record, ownerId),
    )
  },

  async delete(phone, choices) {
    const record = await recordOn(phone, choices)
    if (!record) return null
    return change(
      phone,
      record.id,
      weighIn(record.profileId, null),
      async () => {
        await weighIns(phone).remove(record)
        phone.lastDeleted = { record, at: Date.now() }
      },
    )
  },

  async undo(phone) {
    const { record, at } = phone.lastDeleted ?? {}
    if (!record || phone.acknowledged.model[record.id]?.at !== at) return null
    return change(phone, record.id, weighIn(record.profileId, record), () =>
      weighIns(phone).undoRemove(record),
    )
  },

  async import(phone, choices, { peekId }) {
    const ownerId = personOn(phone, choices)
    if (!ownerId) return null
    const model = { ...phone.acknowledged.model }
    const lines = ['date,weight_kg']
    for (let row = 0; row < choices.rowCount; row++) {
      const entry = entryFor(choices, choices.rowCount - row)
      model[peekId(row)] = weighIn(ownerId, entry)
      lines.push(`${new Date(entry.takenAt).toISOString()},${entry.weightKg}`)
    }
    const state = importStore(phone.app).getState
    async function run(): Promise<boolean> {
      phone.services.files.offer('weights.csv', lines.join('\n'))
      await state().pick()
      state().changePeople()
      const { stage } = state()
      assert.ok(stage.step === 'people')
      for (const { key } of stage.people) state().assign(key, ownerId ?? null)
      await state().confirmPeople()
      await state().confirm()
      return state().stage.step === 'done'
    }
    return { after: { ...phone.acknowledged, model }, run }
  },

  async backUp(phone, _choices, world) {
    const { model, seen } = phone.acknowledged
    const plan: Plan = {
      after: phone.acknowledged,
      async run() {
        const before = { ...world.calls }
        const succeeded = await backupStore(phone.app).getState().backUp()
        const hasLooked = world.calls.downloads > before.downloads
        // No fault of the phone's disk stops an upload.
        assert.equal(world.calls.uploads, before.uploads + 1)
        assert.ok(
          hasLooked || seen === world.backup,
          'An unseen backup was overwritten',
        )
        world.backup = mergeModels(
          model,
          (hasLooked && world.backup) || {},
          false,
        )
        plan.after = { model: world.backup, seen: world.backup }
        return succeeded
      },
    }
    return plan
  },

  async restore(phone, { bringBack }, { backup }) {
    if (!backup) return null
    const { previewBackup, restore } = backupStore(phone.app).getState()
    const model = mergeModels(phone.acknowledged.model, backup, bringBack)
    return {
      after: { model, seen: backup },
      run: async () => (await previewBackup()) && restore({ bringBack }),
    }
  },
} satisfies Record<string, Action>
