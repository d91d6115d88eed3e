import { shallow } from 'zustand/vanilla/shallow'

import type { Stop } from '@/lib/scale/types'
import { HELD } from '@/lib/weighIn/held'
import { createIntake } from '@/lib/weighIn/intake'
import { type Stand, steadinessOf } from '@/lib/weighIn/stand'
import type {
  HeldReading,
  Sheet,
  WeighInActions,
  WeighInView,
} from '@/lib/weighIn/types'
import { discardAll, fileUnseen, holdAll } from '@/lib/weighIn/unseen'
import {
  createWeighIn,
  type WeighIn,
  type WeighInContext,
} from '@/lib/weighIn/weighIn'
import { round } from '@/utils/numbers'

import { defineStore } from './defineStore'
import { profileStore } from './ProfileStore'
import { scaleStore } from './ScaleStore'

type Dial = Pick<WeighInView, 'phase' | 'live'>

/** The locked weight stays on show for as long as its sheet does. */
function dialOf(stand: Stand | null, sheet: Sheet | null): Dial {
  const weightKg = round((sheet ?? stand)?.reading.weightKg ?? 0, 3)
  if (sheet || stand?.lock) {
    return { phase: 'locked', live: { weightKg, steadiness: 1 } }
  }
  return {
    phase: stand ? 'measuring' : 'stepOn',
    live: { weightKg, steadiness: stand ? steadinessOf(stand) : 0 },
  }
}

export const weighInStore = defineStore<WeighInView & WeighInActions>(
  (app, set, get) => {
    const { database, services } = app
    const scales = scaleStore(app)
    let shown: WeighIn | undefined
    let stopListening: Stop | undefined

    function paint(): void {
      const before = get()
      const sheet = shown?.sheet() ?? null
      const { phase, live } = dialOf(intake.stand(), sheet)
      const next = {
        ...before,
        phase,
        sheet,
        live: shallow(live, before.live) ? before.live : live,
        connectionLost: before.connectionLost && phase === 'stepOn',
      }
      if (!shallow(next, before)) set(next)
    }

    function dropUnclaimed(id: string): void {
      const unclaimed = get().unclaimed.filter((each) => each.id !== id)
      if (unclaimed.length < get().unclaimed.length) set({ unclaimed })
    }

    function onUnclaimed({ id, reading, ownerId }: HeldReading): void {
      const unclaimed = [
        ...get().unclaimed.filter((each) => each.id !== id),
        { id, reading, ownerId },
      ]
      unclaimed.sort((a, b) => a.reading.takenAt - b.reading.takenAt)
      set({ unclaimed })
    }

    const putAside = async (): Promise<void> => shown?.putAside()

    const context: WeighInContext = {
      database,
      onUnclaimed,

      onUnclaimedChange({ id, reading }) {
        const held = get().unclaimed.find((each) => each.id === id)
        if (held) onUnclaimed({ ...held, reading })
      },

      onShow(weighIn) {
        if (weighIn !== shown) void putAside()
        shown = weighIn
        dropUnclaimed(weighIn.sheet().id)
        paint()
      },

      onHide(weighIn) {
        if (weighIn === shown) shown = undefined
        paint()
      },

      onSaved(measurement, wasShown) {
        const { lastSaved } = get()
        const earlier =
          lastSaved?.measurement.id === measurement.id ? lastSaved : null
        dropUnclaimed(measurement.id)
        // An open Report follows a correction by itself, unless the owner changed.
        const sameOwner =
          earlier?.measurement.profileId === measurement.profileId
        if (sameOwner && !wasShown) return
        profileStore(app).getState().choose(measurement.profileId)
        const opensReport = wasShown || Boolean(earlier?.opensReport)
        set({ lastSaved: { measurement, opensReport } })
      },
    }

    const intake = createIntake({
      ...context,
      newId: services.newId,
      scale: () => scales.getState().scale,
      isListening: () => stopListening !== undefined,
      makeWay: putAside,
      onLock: services.hapticTick,
      onLost: () => set({ connectionLost: true }),
      onStandChange: paint,
    })

    function stop(): void {
      const stopTransport = stopListening
      stopListening = undefined
      stopTransport?.()
      intake.pause()
    }

    app.onClose(() => {
      shown?.stopTimers()
      stop()
    })

    return {
      ...dialOf(null, null),
      connectionLost: false,
      sheet: null,
      unclaimed: [],
      lastSaved: null,

      async recover() {
        const left = await database.readNote(HELD).catch(() => [])
        for (const held of left) {
          const isSaved = held.ownerId && (await fileUnseen(database, held))
          if (!isSaved) onUnclaimed(held)
        }
      },

      setListening(listening) {
        if (listening === (stopListening !== undefined)) return
        if (listening) {
          intake.resume()
          stopListening = scales.getState().listen(intake.hear)
          return
        }
        void putAside()
        stop()
        set({ connectionLost: false })
        // The app may be killed next, and the disk may have been full at the lock.
        void holdAll(database, get().unclaimed)
      },

      hear: intake.hear,
      saveNow: () => shown?.confirm(),
      assign: (profileId) => shown?.confirm(profileId),
      discard: () => shown?.discard(),
      putAside: () => void putAside(),

      claim(id) {
        const held = get().unclaimed.find((each) => each.id === id)
        if (held) (intake.weighInOf(id) ?? createWeighIn(context, held)).ask()
      },

      discardUnclaimed() {
        const { unclaimed } = get()
        set({ unclaimed: [] })
        for (const { id } of unclaimed) intake.weighInOf(id)?.discard()
        void discardAll(database, unclaimed).then((isDone) => {
          if (!isDone) unclaimed.forEach(onUnclaimed)
        })
      },
    }
  },
)
