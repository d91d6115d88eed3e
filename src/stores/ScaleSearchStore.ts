import { shallow } from 'zustand/vanilla/shallow'

import { messageFor } from '@/lib/errors'
import { identify, UnsupportedScale } from '@/lib/scale/identify'
import {
  presentSighting,
  type Sighting,
  supportOf,
  withAdvertisement,
} from '@/lib/scale/sightings'
import type { Advertisement, RadioProblem, Stop } from '@/lib/scale/types'
import type { FoundDevice, Pairing } from '@/lib/scale/views'

import { defineStore } from './defineStore'
import { scaleStore } from './ScaleStore'

export const SEARCH_MS = 15_000
const REPAINT_MS = 250
const MAX_OTHER_DEVICES = 50

interface ScaleSearchState {
  status: 'idle' | 'searching' | 'done'
  /** Null while a problem holds the search up. */
  endsAt: number | null
  /** The search starts over by itself once this clears. */
  problem: RadioProblem | null
  /** The saved scale, then other scales, then other devices, each in the order first heard. */
  devices: FoundDevice[]
  showAll: boolean
  pairing: Pairing | null
  /** Asks for permission if that is due, then searches. */
  search: () => Promise<void>
  setShowAll: (showAll: boolean) => void
  /** False when it failed, and `pairing` says why. */
  pair: (deviceId: string) => Promise<boolean>
  /** For leaving the screen. */
  reset: () => void
}

const IDLE = {
  status: 'idle',
  endsAt: null,
  problem: null,
  devices: [],
  showAll: false,
  pairing: null,
} satisfies Partial<ScaleSearchState>

type Timer = ReturnType<typeof setTimeout> | undefined

export const scaleSearchStore = defineStore<ScaleSearchState>(
  (app, set, get) => {
    const { radio } = app.services
    const sightings = new Map<string, Sighting>()
    let stopScan: Stop | undefined
    let ending: Timer
    let repaint: Timer
    /** Counts searches, so that a slow step can tell that it was overtaken. */
    let round = 0

    const isSaved = ({ deviceId }: Sighting): boolean =>
      app.database.core().scales.some((scale) => scale.deviceId === deviceId)
    const isScale = (sighting: Sighting): boolean =>
      supportOf(sighting) !== 'unknown' || isSaved(sighting)

    function paint(): void {
      clearTimeout(repaint)
      repaint = undefined
      const { devices: before, showAll } = get()
      const all = [...sightings.values()]
      const others = showAll ? all.filter((each) => !isScale(each)) : []
      const nearest = new Set(
        [...others].sort((a, b) => b.rssi - a.rssi).slice(0, MAX_OTHER_DEVICES),
      )
      const listed = new Set([
        ...all.filter(isSaved),
        ...all.filter(isScale),
        ...others.filter((each) => nearest.has(each)),
      ])
      const devices = [...listed].map((sighting) => {
        const row = presentSighting(sighting, isSaved(sighting))
        const old = before.find(({ deviceId }) => deviceId === row.deviceId)
        return old && shallow(old, row) ? old : row
      })
      if (!shallow(devices, before)) set({ devices })
    }

    function onAdvertisement(advertisement: Advertisement): void {
      const before = sightings.get(advertisement.deviceId)
      const sighting = withAdvertisement(before, advertisement)
      sightings.set(sighting.deviceId, sighting)
      if (isScale(sighting) && !(before && isScale(before))) paint()
      else if (isScale(sighting) || get().showAll) {
        repaint ??= setTimeout(paint, REPAINT_MS)
      }
    }

    function stop(): void {
      round++
      stopScan?.()
      stopScan = undefined
      clearTimeout(ending)
      clearTimeout(repaint)
      repaint = undefined
    }

    function finish(): void {
      stop()
      // A weight that no longer moves would pass for a live one.
      for (const sighting of sightings.values()) sighting.weightKg = null
      paint()
      set({ status: 'done', endsAt: null })
    }

    function onProblem(problem: RadioProblem | null): void {
      clearTimeout(ending)
      if (!problem) ending = setTimeout(finish, SEARCH_MS)
      set({ problem, endsAt: problem ? null : Date.now() + SEARCH_MS })
    }

    app.onClose(stop)

    return {
      ...IDLE,

      async search() {
        stop()
        sightings.clear()
        const thisRound = round
        if (!radio) return set({ problem: 'noBluetooth' })
        set({ ...IDLE, showAll: get().showAll, status: 'searching' })
        // If asking fails, the scan still says what is missing.
        await radio.requestPermission().catch(() => undefined)
        if (round !== thisRound) return
        onProblem(null)
        stopScan = radio.scan({ onAdvertisement, onProblem })
      },

      setShowAll(showAll) {
        set({ showAll })
        paint()
      },

      async pair(deviceId) {
        const sighting = sightings.get(deviceId)
        if (!radio || !sighting || get().pairing?.status === 'pairing')
          return false
        finish()
        const thisRound = round
        const show = (
          status: Pairing['status'],
          message: string | null = null,
        ): void => {
          if (round === thisRound)
            set({ pairing: { deviceId, status, message } })
        }
        show('pairing')
        try {
          const identity = await identify(radio, sighting)
          if (round !== thisRound) return false
          await scaleStore(app).getState().pair(identity)
          show('paired')
          return true
        } catch (error) {
          const isUnsupported = error instanceof UnsupportedScale
          show(isUnsupported ? 'unsupported' : 'failed', messageFor(error))
          return false
        }
      },

      reset() {
        stop()
        sightings.clear()
        set(IDLE)
      },
    }
  },
)
