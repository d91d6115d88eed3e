import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'

import { readContents } from '@/lib/backup/contents'
import { changedAt, isLive } from '@/lib/storage/entries'
import { profileOfMonth } from '@/lib/storage/pages'
import { measurementStore } from '@/stores/MeasurementStore'
import { openApp } from '@/stores/openApp'

import { createMemoryKeyValue } from '../../standIns/memoryKeyValue'
import {
  liveProfileIds,
  liveWeighIns,
  type Model,
  only,
  type Version,
} from './model'
import type { Belief, Phone } from './world'

/** What a restart would find. It opens a copy of the disk, so the running app is not disturbed. */
async function modelOnDisk({ services }: Phone): Promise<Model> {
  const keyValue = createMemoryKeyValue(services.keyValue.data)
  const app = await openApp({ ...services, keyValue })
  const { household, measurements } = await readContents(app.database)
  assert.ok(!app.database.measurements.hasUnreadablePages())
  app.close()

  const model: Record<string, Version> = {}
  function add(id: string, version: Version): void {
    assert.ok(!model[id], `${id} is stored twice`)
    model[id] = version
  }
  for (const entry of [...household.profiles, ...household.tombstones]) {
    const value = isLive(entry) ? {} : null
    add(entry.id, { at: changedAt(entry), ownerId: null, value })
  }
  for (const [month, entries] of measurements) {
    for (const entry of entries) {
      const value = isLive(entry)
        ? { takenAt: entry.takenAt, weightKg: entry.weightKg }
        : null
      add(entry.id, {
        at: changedAt(entry),
        ownerId: profileOfMonth(month),
        value,
      })
    }
  }
  return model
}

/** The disk holds every acknowledged record once, and of a failed change all or nothing. */
export async function checkDisk(phone: Phone): Promise<Belief> {
  const found = await modelOnDisk(phone)
  const belief =
    phone.inDoubt.findLast(({ model }) => isDeepStrictEqual(found, model)) ??
    phone.acknowledged
  assert.deepEqual(found, belief.model)
  return belief
}

/** The running app shows only what it acknowledged, and always each person's latest weigh-ins. */
export function checkRunningApp({ app, acknowledged: { model } }: Phone): void {
  const { histories } = measurementStore(app).getState()
  assert.deepEqual(Object.keys(histories).sort(), liveProfileIds(model).sort())
  for (const [id, { records }] of Object.entries(histories)) {
    const expected = Object.values(
      only(liveWeighIns(model), ({ ownerId }) => ownerId === id),
    )
      .map(({ value }) => value)
      .sort((a, b) => (a?.takenAt ?? 0) - (b?.takenAt ?? 0))
    assert.deepEqual(
      records.map(({ takenAt, weightKg }) => ({ takenAt, weightKg })),
      expected.slice(-Math.max(3, records.length)),
    )
  }
}
