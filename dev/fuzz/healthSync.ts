import assert from 'node:assert/strict'
import { setImmediate as nextTurn } from 'node:timers/promises'

import fc from 'fast-check'

import type { HealthValue } from '@/lib/healthSink/types'
import { manualReading } from '@/lib/measurements/compose'
import type { Measurement, ProfileInput } from '@/lib/validators'
import { healthSyncStore } from '@/stores/HealthSyncStore'
import { measurementStore } from '@/stores/MeasurementStore'
import { openApp } from '@/stores/openApp'
import { profileStore } from '@/stores/ProfileStore'

import { createHeadlessServices } from '../standIns/headlessServices'
import {
  createMemoryHealthSink,
  type MemoryHealthSink,
} from '../standIns/memoryHealthSink'

const PERSON: ProfileInput = {
  name: 'Maya',
  sex: 'female',
  birthDate: '1990-05-17',
  heightCm: 170,
  mode: 'normal',
  avatarColor: '#5643DC',
}
// Fewer than it takes for a removal to be given up.
const MAX_FAILURES = 4

const action = fc.record({
  kind: fc.constantFrom(
    'add',
    'edit',
    'move',
    'remove',
    'undo',
    'wait',
    'relaunch',
  ),
  pick: fc.nat(5),
  entry: fc.record({
    takenAt: fc.constantFrom(Date.UTC(2020, 0, 15), Date.UTC(2020, 1, 15)),
    utcOffsetMin: fc.constant(0),
    weightKg: fc.constantFrom(70, 71),
    reportedFatPct: fc.constantFrom(null, 27, 28),
  }),
})

function describe(of: Omit<HealthValue, 'version' | 'typedIn'>): string {
  return [of.measurementId, of.metric, of.takenAt, of.value].join(' ')
}

function assertInLine(
  sink: MemoryHealthSink,
  records: readonly Measurement[],
): void {
  const wanted = records.flatMap(({ id, takenAt, weightKg, metrics }) =>
    sink.metrics.flatMap((metric) => {
      const value = { ...metrics, weightKg }[metric]
      return value === null
        ? []
        : describe({ measurementId: id, metric, takenAt, value })
    }),
  )
  const latest = new Map<string, string>()
  for (const held of sink.values) {
    const key = held.measurementId + held.metric
    assert.notEqual(latest.get(key), describe(held), 'a second copy')
    latest.set(key, describe(held))
  }
  const held = [...latest.values()].filter(
    (value) => sink.remove || wanted.includes(value),
  )
  assert.equal(held.sort().join('\n'), wanted.sort().join('\n'))
  assert.ok(records.every((record) => record.syncedToHealth))
}

/** Changes race with slow and failing writes; the health store must still end up right. */
export const property = fc.asyncProperty(
  fc.constantFrom('healthConnect', 'appleHealth'),
  fc.array(action, { maxLength: 25, size: 'max' }),
  fc.array(fc.nat(20), { maxLength: MAX_FAILURES }),
  async (store, actions, failingCalls) => {
    const sink = createMemoryHealthSink({ store })
    let calls = 0
    sink.beforeChange = async () => {
      await nextTurn()
      if (failingCalls.includes(calls++)) throw new Error('failed')
    }
    let app = await openApp({ ...createHeadlessServices(), healthSink: sink })
    const owner = await profileStore(app).getState().add(PERSON)
    const other = await profileStore(app)
      .getState()
      .add({ ...PERSON, name: 'Ines' })
    await healthSyncStore(app).getState().turnOn(owner.id)
    const resume = (): Promise<void> => healthSyncStore(app).getState().resume()

    const live: Measurement[] = []
    const removed: Measurement[] = []
    for (const { kind, pick, entry } of actions) {
      const records = measurementStore(app).getState()
      const index = pick % live.length
      const chosen = live[index]
      if (kind === 'add') {
        const { id } = pick === 0 ? other : owner
        live.push(await records.add(id, manualReading(entry)))
      } else if (kind === 'edit' && chosen) {
        live[index] = await records.edit(chosen, entry)
      } else if (kind === 'move' && chosen) {
        const { id } = chosen.profileId === owner.id ? other : owner
        live[index] = await records.move(chosen, id)
      } else if (kind === 'remove' && chosen) {
        await records.remove(chosen)
        removed.push(...live.splice(index, 1))
      } else if (kind === 'undo') {
        const last = removed.pop()
        if (last) live.push(await records.undoRemove(last))
      } else if (kind === 'relaunch') {
        await resume()
        app.close()
        app = await openApp(app.services)
        void resume()
      } else {
        for (let turn = 0; turn <= pick; turn++) await nextTurn()
      }
    }

    sink.beforeChange = undefined
    await resume()
    assertInLine(sink, await measurementStore(app).getState().load(owner.id))
    assert.equal(healthSyncStore(app).getState().waiting, 0)
    app.close()
  },
)
