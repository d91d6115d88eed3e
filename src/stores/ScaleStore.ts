import { t } from '@/lib/i18n'
import type { ScaleUsers } from '@/lib/scale/families/types'
import type { ScaleIdentity } from '@/lib/scale/identify'
import {
  forgetScale,
  markSeen,
  PAIRED,
  type Paired,
  pairScale,
  saveSlot,
} from '@/lib/scale/pairing'
import { createRadioTransport } from '@/lib/scale/radioTransport'
import type { ScaleEvent, ScaleTransport, Stop } from '@/lib/scale/types'
import { createHouseholdUsers, type HouseholdUsers } from '@/lib/scale/users'
import type { LinkStatus, SlotProblem } from '@/lib/scale/views'
import type { Scale, UserSlot } from '@/lib/validators'

import { defineStore } from './defineStore'
import { profileStore, selectActiveProfile } from './ProfileStore'

type OnEvent = (event: ScaleEvent) => void

interface ScaleState {
  /** The scale that this phone uses. */
  scale: Scale | null
  link: LinkStatus
  /** Set while `link` is `unsupported`. */
  unsupportedReason: string | null
  slotProblems: SlotProblem[]
  /** Reads which scale this phone paired. */
  load: () => Promise<void>
  /** For one listener at a time. It follows the current scale, whichever that becomes. */
  listen: (onEvent: OnEvent) => Stop
  /** The household as this device may know it. Only the current scale is told about people. */
  usersFor: (deviceId: string) => ScaleUsers
  requestPermission: () => Promise<void>
  pair: (identity: ScaleIdentity) => Promise<void>
  pairDemo: () => Promise<void>
  forget: () => Promise<void>
  /** The ways out of a slot problem. */
  enterSlot: (slot: UserSlot) => Promise<void>
  registerAgain: (profileId: string) => Promise<void>
  /** Leaves this person off the scale until the next launch. */
  skipSlot: (profileId: string) => void
}

export const scaleStore = defineStore<ScaleState>((app, set, get) => {
  const { database, services } = app
  const profiles = profileStore(app)
  let paired = PAIRED.initial
  let users = freshUsers()
  let listener: OnEvent | undefined
  let stopTransport: Stop | undefined

  function freshUsers(): HouseholdUsers {
    return createHouseholdUsers({
      database,
      scaleId: paired.currentId ?? '',
      activeProfileId: () => selectActiveProfile(profiles.getState())?.id,
      onProblem: (problem) => showProblem(problem.profileId, problem),
    })
  }

  function restingLink(scale: Scale | null): LinkStatus {
    if (scale)
      return scale.kind === 'demo' || services.radio ? 'waiting' : 'noBluetooth'
    const isRestored = database
      .core()
      .scales.some(({ kind }) => kind !== 'demo')
    return isRestored && paired.ownIds.length === 0 ? 'needsPairing' : 'noScale'
  }

  function transportOf(scale: Scale): ScaleTransport | undefined {
    const { radio } = services
    if (scale.kind === 'demo') return services.demoScale
    return radio && createRadioTransport(radio, scale, users)
  }

  function reconnect(): void {
    const { scale, unsupportedReason } = get()
    const onEvent = listener
    stopTransport?.()
    stopTransport = undefined
    if (unsupportedReason) return
    set({ link: restingLink(scale) })
    if (!scale || !onEvent) return

    let isCurrent = true
    const stop = transportOf(scale)?.listen((event) => {
      if (event.type === 'result' || event.type === 'composition') {
        return onEvent(event)
      }
      if (!isCurrent || get().unsupportedReason) return
      if (event.type === 'unsupported') {
        set({ link: 'unsupported', unsupportedReason: event.reason })
      } else if (event.type === 'status') {
        set({ link: event.status })
        if (event.status === 'connected') markSeen(database, scale.id)
      } else onEvent(event)
    })
    stopTransport = () => {
      isCurrent = false
      stop?.()
    }
  }

  function showProblem(profileId: string, problem?: SlotProblem): void {
    const others = get().slotProblems.filter((p) => p.profileId !== profileId)
    set({ slotProblems: problem ? [...others, problem] : others })
  }

  function currentScale(): Scale | null {
    const scale = database
      .core()
      .scales.find(({ id }) => id === paired.currentId)
    return scale && (scale.kind !== 'demo' || services.demoScale) ? scale : null
  }

  function adopt(next: Paired): void {
    paired = next
    const scale = currentScale()
    users = freshUsers()
    set({ scale, unsupportedReason: null, slotProblems: [] })
    listener?.({ type: 'disconnected' })
    reconnect()
  }

  async function changeSlot(profileId: string, slot?: UserSlot): Promise<void> {
    const scaleId = get().scale?.id ?? ''
    await database.write((change) => saveSlot(change, scaleId, profileId, slot))
    users.forgive(profileId)
    showProblem(profileId)
    reconnect()
  }

  app.onClose(
    database.subscribe(() => {
      const scale = currentScale()
      if (scale?.id !== get().scale?.id) adopt(paired)
      else if (scale !== get().scale) set({ scale })
      else if (!scale && get().link !== restingLink(null)) reconnect()
    }),
  )
  app.onClose(
    profiles.subscribe((now, before) => {
      const changed =
        selectActiveProfile(now)?.id !== selectActiveProfile(before)?.id
      // Such a scale weighs for whoever consented last.
      if (changed && users.usesSlots()) reconnect()
      for (const { profileId } of get().slotProblems) {
        const isGone = !now.profiles.some(({ id }) => id === profileId)
        if (isGone) showProblem(profileId)
      }
    }),
  )

  return {
    scale: null,
    link: 'noScale',
    unsupportedReason: null,
    slotProblems: [],

    load: async () =>
      adopt(await database.readNote(PAIRED).catch(() => paired)),

    listen(onEvent) {
      listener = onEvent
      reconnect()
      return () => {
        listener = undefined
        reconnect()
      }
    },

    usersFor: (deviceId) =>
      deviceId === get().scale?.deviceId
        ? users
        : { ...users, turns: () => [] },

    requestPermission: async () => services.radio?.requestPermission(),

    pair: (identity) =>
      database
        .write((change) => pairScale(change, identity, services.newId()))
        .then(adopt),

    pairDemo: () =>
      get().pair({
        kind: 'demo',
        deviceId: 'demo',
        name: t('scaleFamilies.demo'),
      }),

    async forget() {
      const { scale } = get()
      if (scale)
        adopt(await database.write((change) => forgetScale(change, scale)))
    },

    enterSlot: (slot) => changeSlot(slot.profileId, slot),
    registerAgain: (profileId) => changeSlot(profileId),
    skipSlot: (profileId) => showProblem(profileId),
  }
})
