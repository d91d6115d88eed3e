import { bytesLE } from '@/lib/scale/bytes'
import type { Stop } from '@/lib/scale/types'

import { lastFrameMs, parseCapture, playCapture } from './capturePlayer'
import { okokFrame, PLACEHOLDER_OHM } from './okokFrame'
import type { StandInRadio } from './standInRadio'
import { repeatFor, sendInTurn, settlingWeights } from './stepOn'

const SCALE_ID = '02:00:00:00:00:01'
const CONNECTED_SCALE_ID = '02:00:00:00:00:02'
const IDLE_FRAME_MS = 500
// Long enough for the app to notice the silence.
const OUT_OF_RANGE_MS = 12_000
const FLOOD_TICK_MS = 20
const FLOOD_DEVICES = 40

/** What is in range of the stand-in radio. It starts with nothing. */
export interface RadioScene {
  /** A nameless OKOK scale, awake with its platform empty. */
  setScaleNearby: (nearby: boolean) => void
  stepOn: (weightKg: number) => void
  /** The scale falls silent, and any connection drops. */
  disconnect: () => void
  /** A broadcast capture plays as the OKOK scale, and a connected one as a second device. */
  playCapture: (json: string) => void
  /** Unrelated advertisements a second. */
  setFlood: (perSecond: number) => void
}

function every(ms: number, run: () => void): Stop {
  const timer = setInterval(run, ms)
  return () => clearInterval(timer)
}

function flood(radio: StandInRadio, perSecond: number): Stop {
  const startedAt = Date.now()
  let sent = 0
  return every(FLOOD_TICK_MS, () => {
    const due = ((Date.now() - startedAt) * perSecond) / 1000
    // After a pause, as in a hidden tab, it does not catch up.
    for (
      sent = Math.max(sent, Math.floor(due - perSecond));
      sent < due;
      sent++
    ) {
      const device = sent % FLOOD_DEVICES
      radio.advertise({
        deviceId: `other-${device}`,
        name: device % 4 === 0 ? `Speaker ${device}` : null,
        rssi: -55 - device,
        manufacturerData: [Uint8Array.of(0x4c, 0x00, ...bytesLE(sent, 4))],
      })
    }
  })
}

export function createRadioScene(radio: StandInRadio): RadioScene {
  let stopIdling: Stop | undefined
  let stopPlaying: Stop | undefined
  let stopFlood: Stop | undefined
  let idleFrom = 0

  const broadcast = (frame: Uint8Array): void =>
    radio.advertise({ deviceId: SCALE_ID, manufacturerData: [frame] })

  function idle(): void {
    if (Date.now() >= idleFrom) broadcast(okokFrame(0))
  }

  return {
    setScaleNearby(nearby) {
      stopIdling?.()
      stopIdling = nearby ? every(IDLE_FRAME_MS, idle) : undefined
      if (!nearby) stopPlaying?.()
    },

    stepOn(weightKg) {
      const stable = okokFrame(weightKg, true, PLACEHOLDER_OHM)
      const frames = [
        ...settlingWeights(weightKg).map((kg) => okokFrame(kg)),
        ...repeatFor(2400, stable),
        okokFrame(0),
      ]
      stopPlaying?.()
      stopPlaying = sendInTurn(frames, (frame) => {
        idleFrom = Date.now() + (frame === frames.at(-1) ? 0 : OUT_OF_RANGE_MS)
        // The benchmark times the lock from this mark.
        if (frame === stable) performance.mark('stable frame')
        broadcast(frame)
      })
    },

    disconnect() {
      stopPlaying?.()
      idleFrom = Date.now() + OUT_OF_RANGE_MS
      radio.dropConnections()
    },

    playCapture(json) {
      const capture = parseCapture(json)
      const deviceId = capture.device.services ? CONNECTED_SCALE_ID : SCALE_ID
      stopPlaying?.()
      idleFrom = Date.now() + lastFrameMs(capture.frames) + OUT_OF_RANGE_MS
      stopPlaying = playCapture(radio, capture, deviceId)
    },

    setFlood(perSecond) {
      stopFlood?.()
      stopFlood = perSecond > 0 ? flood(radio, perSecond) : undefined
    },
  }
}
