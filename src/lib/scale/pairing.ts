import { z } from 'zod'

import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import type { Database, Note, Transaction } from '@/lib/storage/database'
import { tombstoneOf, withChange } from '@/lib/storage/entries'
import { DAY_MS } from '@/lib/time/days'
import {
  idSchema,
  isWithin,
  type Scale,
  SLOT_LIMITS,
  type UserSlot,
} from '@/lib/validators'

import type { ScaleIdentity } from './identify'

const pairedSchema = z.object({
  currentId: idSchema.nullable(),
  ownIds: z.array(idSchema),
})

export type Paired = z.infer<typeof pairedSchema>

/** Which Scale records this phone made, and which it uses. A backup never changes this. */
export const PAIRED: Note<Paired> = {
  name: 'paired',
  schema: pairedSchema,
  initial: { currentId: null, ownIds: [] },
}

/** A device id differs from phone to phone on iOS, so a restored record may match by name alone. */
function inheritedSlots(others: Scale[], scale: ScaleIdentity): UserSlot[] {
  const newestFirst = [...others].sort((a, b) => b.updatedAt - a.updatedAt)
  const twin =
    newestFirst.find(({ deviceId }) => deviceId === scale.deviceId) ??
    newestFirst.find(
      ({ family, name }) => family === scale.family && name === scale.name,
    )
  return twin?.slots ?? []
}

/**
 * Makes a scale the current one. The one before keeps its record, and so its
 * user slots. Another phone's record is copied, never changed.
 */
export async function pairScale(
  { core, setCore, updateNote }: Transaction,
  identity: ScaleIdentity,
  newId: string,
): Promise<Paired> {
  return updateNote(PAIRED, ({ ownIds }) => {
    const { scales } = core()
    const seen = { ...identity, lastSeenAt: Date.now() }
    const own = scales.find(
      ({ id, deviceId }) => ownIds.includes(id) && deviceId === seen.deviceId,
    )
    if (own) {
      setCore({ scales: withChange(scales, own.id, seen) })
      return { currentId: own.id, ownIds }
    }
    const others = scales.filter(({ id }) => !ownIds.includes(id))
    const slots = inheritedSlots(others, identity)
    const scale = { ...seen, id: newId, slots, updatedAt: Date.now() }
    setCore({ scales: [...scales, scale] })
    return { currentId: newId, ownIds: [...ownIds, newId] }
  })
}

export function forgetScale(
  { core, setCore, updateNote }: Transaction,
  scale: Scale,
): Promise<Paired> {
  const { scales, tombstones } = core()
  setCore({
    scales: scales.filter(({ id }) => id !== scale.id),
    tombstones: [...tombstones, tombstoneOf(scale)],
  })
  return updateNote(PAIRED, (paired) => ({ ...paired, currentId: null }))
}

/** At most once a day, and with no fuss if it fails: nothing depends on it. */
export function markSeen(database: Database, scaleId: string): void {
  const lastSeenAt = Date.now()
  const isStale = (scale: Scale): boolean =>
    scale.id === scaleId && lastSeenAt - scale.lastSeenAt > DAY_MS
  if (!database.core().scales.some(isStale)) return
  database
    .write(({ core, setCore }) =>
      setCore({ scales: withChange(core().scales, scaleId, { lastSeenAt }) }),
    )
    .catch(() => undefined)
}

function checkSlot(entered: UserSlot): void {
  const fits = (key: 'slot' | 'code'): boolean =>
    Number.isInteger(entered[key]) && isWithin(entered[key], SLOT_LIMITS[key])
  if (fits('slot') && fits('code')) return
  const { slot, code } = SLOT_LIMITS
  throw new ShownError(
    t('scaleFamilies.slotOutOfRange', { slot: slot.max, code: code.max }),
  )
}

/** Sets or clears a person's slot. A scale that was reset hands out old numbers again, so an earlier holder loses it. */
export function saveSlot(
  { core, setCore }: Transaction,
  scaleId: string,
  profileId: string,
  slot?: UserSlot,
): void {
  if (slot) checkSlot(slot)
  const { scales } = core()
  const others = (scales.find(({ id }) => id === scaleId)?.slots ?? []).filter(
    (each) => each.profileId !== profileId && each.slot !== slot?.slot,
  )
  const slots = slot ? [...others, slot] : others
  setCore({ scales: withChange(scales, scaleId, { slots }) })
}
