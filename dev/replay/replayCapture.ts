import type { Capture } from '@/lib/scale/capture'
import { addDays, today } from '@/lib/time/days'
import type { Measurement, ProfileInput } from '@/lib/validators'
import type { App } from '@/stores/defineStore'
import { measurementStore } from '@/stores/MeasurementStore'
import { openApp } from '@/stores/openApp'
import { profileStore } from '@/stores/ProfileStore'
import { scaleSearchStore } from '@/stores/ScaleSearchStore'
import { weighInStore } from '@/stores/WeighInStore'

import { lastFrameMs, playCapture } from '../standIns/capturePlayer'
import { createHeadlessServices } from '../standIns/headlessServices'
import { createStandInRadio } from '../standIns/standInRadio'
import { onVirtualClock } from './virtualClock'

const DEVICE_ID = 'replayed'

function profileOf({ person = {} }: Capture): ProfileInput {
  const { sex = 'male', age = 35, heightCm = 175, mode = 'normal' } = person
  // Midway between birthdays, so that last month's stored readings are at that age too.
  const birthDate = addDays(today(), -Math.round((age + 0.5) * 365.25))
  return { name: 'Replay', avatarColor: '', sex, birthDate, heightCm, mode }
}

/** Acts after the store has finished its change, as a person would. */
const soon = (act: () => unknown): void => void Promise.resolve().then(act)

function pairOnSight(app: App, until: number): void {
  const { getState, subscribe } = scaleSearchStore(app)
  const tried = new Set<string>()
  subscribe(() =>
    soon(() => {
      const { devices, pairing, status, pair, search } = getState()
      if (pairing?.status === 'pairing' || pairing?.status === 'paired') return
      // A later frame can show a refused device to be of another kind.
      const device = devices.find(({ kind }) => !tried.has(kind))
      if (device) {
        tried.add(device.kind)
        void pair(DEVICE_ID)
      } else if (status === 'done' && Date.now() <= until) void search()
    }),
  )
}

function answerEveryChooser(app: App, profileId: string): void {
  const { getState, subscribe } = weighInStore(app)
  subscribe(() =>
    soon(() => {
      const { sheet, assign } = getState()
      if (sheet && !sheet.ownerId) assign(profileId)
    }),
  )
}

/** Plays a capture into the app's stores on a virtual clock. Returns what was saved, oldest first. */
export function replayCapture(
  capture: Capture,
): Promise<readonly Measurement[]> {
  return onVirtualClock(new Date(capture.startedAt), async (clock) => {
    const radio = createStandInRadio()
    const app = await openApp({ ...createHeadlessServices(), radio })
    const profile = await profileStore(app).getState().add(profileOf(capture))
    const weighIns = weighInStore(app)

    pairOnSight(app, Date.now() + lastFrameMs(capture.frames))
    answerEveryChooser(app, profile.id)
    weighIns.getState().setListening(true)
    await scaleSearchStore(app).getState().search()
    playCapture(radio, capture, DEVICE_ID)
    await clock.runAllAsync()

    const { unclaimed, claim, assign } = weighIns.getState()
    for (const { id } of unclaimed) {
      claim(id)
      assign(profile.id)
      await clock.runAllAsync()
    }
    const saved = measurementStore(app).getState().load(profile.id)
    await clock.runAllAsync()
    app.close()
    return saved
  })
}
