import type { Capture } from '@/lib/scale/capture'
import { startRecording } from '@/lib/scale/recorder'
import type { ScaleEvent, TransportStatus } from '@/lib/scale/types'
import { MINUTE_MS, today } from '@/lib/time/days'

import { defineStore } from './defineStore'
import { scaleStore } from './ScaleStore'
import { weighInStore } from './WeighInStore'

const RECORDING_MS = 2 * MINUTE_MS

interface ScaleRecordingState {
  status: 'idle' | 'recording' | 'recorded'
  deviceName: string | null
  frameCount: number
  /** When the recording stops by itself. */
  endsAt: number | null
  link: TransportStatus
  start: (device: { deviceId: string; name: string }) => void
  stop: () => void
  share: () => Promise<void>
  /** For leaving the screen. */
  reset: () => void
}

const IDLE = {
  status: 'idle',
  deviceName: null,
  frameCount: 0,
  endsAt: null,
  link: 'waiting',
} satisfies Partial<ScaleRecordingState>

/** "My scale isn't working". */
export const scaleRecordingStore = defineStore<ScaleRecordingState>(
  (app, set, get) => {
    const { radio, files } = app.services
    let finish: (() => Capture) | undefined
    let capture: Capture | undefined
    let ending: ReturnType<typeof setTimeout> | undefined

    function stop(): void {
      clearTimeout(ending)
      if (!finish) return
      capture = finish()
      finish = undefined
      set({ status: 'recorded', endsAt: null })
    }

    function reset(): void {
      stop()
      capture = undefined
      set(IDLE)
    }

    app.onClose(stop)

    return {
      ...IDLE,
      stop,
      reset,

      start({ deviceId, name }) {
        reset()
        if (!radio) return set({ link: 'noBluetooth' })
        const { scale, usersFor } = scaleStore(app).getState()

        function onEvent(event: ScaleEvent): void {
          if (event.type === 'status' && get().status === 'recording') {
            set({ link: event.status })
          }
          // The household's own scale may hand over a stored reading only once.
          if ('result' in event && deviceId === scale?.deviceId) {
            weighInStore(app).getState().hear(event)
          }
        }

        const endsAt = Date.now() + RECORDING_MS
        set({ status: 'recording', deviceName: name, endsAt })
        ending = setTimeout(stop, RECORDING_MS)
        finish = startRecording({
          radio,
          device: { deviceId, name },
          users: usersFor(deviceId),
          onEvent,
          onFrame: (frameCount) => set({ frameCount }),
        })
      },

      async share() {
        stop()
        if (!capture) return
        await files.share({
          name: `kinweigh-scale-${today()}.json`,
          mimeType: 'application/json',
          content: JSON.stringify(capture),
        })
      },
    }
  },
)
