import assert from 'node:assert/strict'

import fc from 'fast-check'

import { manualReading } from '@/lib/measurements/compose'
import type { App } from '@/stores/defineStore'
import { measurementStore } from '@/stores/MeasurementStore'
import { openApp } from '@/stores/openApp'
import { profileStore } from '@/stores/ProfileStore'
import { scaleStore } from '@/stores/ScaleStore'
import { weighInStore } from '@/stores/WeighInStore'

import { onVirtualClock } from '../replay/virtualClock'
import { createHeadlessServices } from '../standIns/headlessServices'
import {
  createMemoryKeyValue,
  type MemoryKeyValue,
} from '../standIns/memoryKeyValue'
import { okokFrame } from '../standIns/okokFrame'
import { createStandInRadio } from '../standIns/standInRadio'

const LAST_WEIGHTS_KG = [30, 70, 74]

const stand = fc.record({
  kg: fc.constantFrom(0, 30, 30.5, 50, 68, 72, 76),
  stable: fc.constantFrom(false, false, true),
  ohm: fc.constantFrom(0, 0, 450, 600),
  frames: fc.constantFrom(1, 5, 45),
})

const step = fc.record({
  action: fc.oneof(
    stand,
    fc.constantFrom(
      'saveNow',
      'assign',
      'discard',
      'putAside',
      'claim',
      'leave',
      'return',
      'toggleDisk',
    ),
  ),
  /** Null goes on at once, while writes are still under way. */
  waitMs: fc.constantFrom(null, null, 0, 2000, 9000),
})

async function addPeople(app: App): Promise<void> {
  for (const weightKg of LAST_WEIGHTS_KG) {
    const { id } = await profileStore(app).getState().add({
      name: 'Someone',
      sex: 'female',
      birthDate: '1990-01-01',
      heightCm: 170,
      mode: 'normal',
      avatarColor: '',
    })
    const entry = {
      weightKg,
      takenAt: 0,
      utcOffsetMin: 0,
      reportedFatPct: null,
    }
    await measurementStore(app).getState().add(id, manualReading(entry))
  }
}

/** The ids of every reading that is saved or waiting for an owner. */
async function keptBy(app: App): Promise<string[]> {
  const { core, measurements } = app.database
  const histories = await Promise.all(
    core().profiles.map(({ id }) => measurements.load(id)),
  )
  const saved = histories.flat().filter(({ source }) => source === 'scale')
  const ids = new Set(saved.map(({ id }) => id))
  assert.equal(ids.size, saved.length, 'A reading was saved twice')
  for (const { id } of weighInStore(app).getState().unclaimed) ids.add(id)
  return [...ids].sort()
}

/** However scale, user, disk and a kill interleave, each lock is kept exactly once unless it was a guest's. */
export const property = fc.asyncProperty(
  fc.array(step, { maxLength: 24, size: 'max' }),
  (steps) =>
    onVirtualClock(new Date(2027, 0, 12), async (clock) => {
      const radio = createStandInRadio()
      const services = createHeadlessServices()
      const guests = new Set<string>()
      const locks: string[] = []
      /** What a kill before each write would leave, and the locks that had had time to be written. */
      const kills: { keyValue: MemoryKeyValue; written: string[] }[] = []
      let written: string[] = []
      let isDiskFull = false
      let hadFaults = false
      const app: App = await openApp({
        ...services,
        radio,
        hapticTick: () => void locks.push(weighIn().sheet?.id ?? ''),
      })
      const weighIn = weighInStore(app).getState
      await addPeople(app)
      await scaleStore(app)
        .getState()
        .pair({ kind: 'chipsea', deviceId: 'scale', name: 'Scale' })
      services.keyValue.beforeWrite = () => {
        hadFaults ||= isDiskFull
        assert(!isDiskFull)
        const keyValue = createMemoryKeyValue(services.keyValue.data)
        kills.push({ keyValue, written })
      }
      weighIn().setListening(true)

      for (const { action, waitMs } of steps) {
        const { sheet, unclaimed, ...actions } = weighIn()
        if (typeof action === 'object') {
          const frame = okokFrame(action.kg, action.stable, action.ohm)
          for (let sent = 0; sent < action.frames; sent++) {
            if (sent > 0) await clock.tickAsync(250)
            radio.advertise({ deviceId: 'scale', manufacturerData: [frame] })
          }
        } else if (action === 'toggleDisk') isDiskFull = !isDiskFull
        else if (action === 'leave') actions.setListening(false)
        else if (action === 'return') actions.setListening(true)
        else if (action === 'claim') actions.claim(unclaimed.at(-1)?.id ?? '')
        else if (action === 'assign')
          actions.assign(sheet?.candidates[1]?.profileId ?? '')
        else if (action === 'saveNow') actions.saveNow()
        else if (action === 'discard') actions.discard()
        else actions.putAside()
        if (action === 'discard' && sheet && !weighIn().sheet)
          guests.add(sheet.id)
        if (waitMs === null) continue
        await clock.tickAsync(waitMs)
        if (!hadFaults) written = [...locks]
      }

      isDiskFull = false
      weighIn().setListening(true)
      await clock.runAllAsync()
      weighIn().setListening(false)
      await clock.runAllAsync()
      const kept = await keptBy(app)
      // A guest's reading comes back only to say that it could not be discarded.
      const returned = weighIn().unclaimed.filter(({ id }) => guests.has(id))
      assert(
        hadFaults ||
          (returned.length === 0 && !kept.some((id) => guests.has(id))),
      )
      assert.equal(new Set([...kept, ...guests]).size, locks.length)

      const keyValue = createMemoryKeyValue(services.keyValue.data)
      assert.deepEqual(
        await keptBy(await openApp({ ...services, keyValue })),
        kept,
      )
      for (const kill of kills) {
        const found = await keptBy(
          await openApp({ ...services, keyValue: kill.keyValue }),
        )
        const isSafe = (id: string): boolean =>
          found.includes(id) || guests.has(id)
        assert(kill.written.every(isSafe), 'A kill lost a reading')
      }
    }),
)
