import { DAY_MS } from '@/lib/time/days'
import { measurementStore } from '@/stores/MeasurementStore'

import { breakDisk } from '../../../../dev/standIns/diskFaults'
import { createMemoryKeyValue } from '../../../../dev/standIns/memoryKeyValue'
import {
  addMeasurement,
  addProfile,
  historyOf,
  launch,
} from '../../../../test/builders'
import { addHistory, JUNE, launchCopy, pageKeys } from './helpers'

/** One run of iOS's AsyncStorage: a failed write fills its cache, and a failed read hides the key. */
function asOnIos(disk) {
  const cache = new Map()
  return {
    ...disk,
    async getItem(key) {
      if (cache.has(key)) return cache.get(key)
      cache.set(key, null)
      cache.set(key, await disk.getItem(key))
      return cache.get(key)
    },
    setItem(key, value) {
      cache.set(key, value)
      return disk.setItem(key, value)
    },
    removeItem(key) {
      cache.delete(key)
      return disk.removeItem(key)
    },
  }
}

let disk, app, maya, tom
beforeEach(async () => {
  disk = createMemoryKeyValue()
  app = await launch({ keyValue: asOnIos(disk) })
  maya = await addProfile(app)
  tom = await addProfile(app, { name: 'Tom' })
})

it('keeps the root in the manifest and every other value in a file of its own', async () => {
  const short = new Set()
  disk.beforeWrite = (key, value) => value?.length <= 1024 && short.add(key)
  const measurement = await addMeasurement(app, maya)
  await measurementStore(app).getState().move(measurement, tom.id)
  await addHistory(app, maya, 1500)

  expect([...short]).toEqual(['root'])
})

it('adds and removes no key for a change to existing months, so the manifest is not rewritten', async () => {
  const { move } = measurementStore(app).getState()
  await addHistory(app, maya, 3)
  const [first, second] = await historyOf(app, maya)
  await move(first, tom.id)

  const keyListChanges = []
  disk.beforeWrite = (key, value) =>
    (value === null || !disk.data.has(key)) && keyListChanges.push(key)
  await move(second, tom.id)

  expect(keyListChanges).toEqual([])
})

it('never copies a failed write out of the cache', async () => {
  const kept = await addMeasurement(app, maya, { takenAt: JUNE })
  const mend = breakDisk(disk, 'full', 0)
  await expect(measurementStore(app).getState().remove(kept)).rejects.toThrow(
    'Could not save',
  )
  mend()
  await addHistory(app, tom, 1500)

  expect(await historyOf(await launchCopy(app), maya)).toEqual([kept])
})

it('does not take a key that a failed read has hidden for an empty one', async () => {
  const hidden = await addMeasurement(app, maya, { takenAt: JUNE })
  const [page] = pageKeys(app)
  disk.beforeRead = (key) => {
    if (key === page) throw new Error('I/O error')
  }
  const next = await launch({ keyValue: asOnIos(disk) })

  const added = await addMeasurement(next, maya, { takenAt: JUNE + DAY_MS })
  await expect(addHistory(next, tom, 1500)).rejects.toMatchObject({
    problem: 'unreadable',
  })

  expect(await historyOf(await launchCopy(next), maya)).toEqual([hidden, added])
})
