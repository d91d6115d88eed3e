import fc from 'fast-check'

import { leavesOldValue } from '@/stores/HealthSyncStore'

import { property } from '../../../../dev/fuzz/healthSync'
import { STORES, syncedPhone } from '../../../../test/healthSync'

const TYPED = { source: 'manual', impedanceOhm: null, reportedFatPct: 28 }

describe('Health Connect', () => {
  test('an edit replaces the weight, and removes a body fat that was cleared', async () => {
    const phone = await syncedPhone()
    const saved = await phone.weigh(TYPED)
    const takenAt = Date.UTC(2020, 0, 15)
    await phone.after(
      phone
        .records()
        .edit(saved, { takenAt, weightKg: 69, reportedFatPct: null }),
    )
    expect(phone.sink.values).toMatchObject([
      { metric: 'weightKg', value: 69, takenAt },
    ])
    const [edited] = await phone.history()
    expect(edited.syncedToHealth).toBe(true)
    expect(leavesOldValue(phone.sync(), edited)).toBe(false)
  })

  test('follows a delete, an undo, a move away and a move back', async () => {
    const phone = await syncedPhone()
    const saved = await phone.weigh()
    await phone.after(phone.records().remove(saved))
    expect(phone.sink.values).toEqual([])
    await phone.after(phone.records().undoRemove(saved))
    expect(phone.held('weightKg')).toEqual([70])
    const moved = await phone.after(phone.records().move(saved, phone.tom.id))
    expect(phone.sink.values).toEqual([])
    await phone.after(phone.records().move(moved, phone.maya.id))
    expect(phone.held('weightKg')).toEqual([70])
  })

  test('catches up with a delete made while sync was off', async () => {
    const phone = await syncedPhone()
    const saved = await phone.weigh()
    await phone.sync().turnOff()
    await phone.after(phone.records().remove(saved))
    expect(phone.held('weightKg')).toEqual([70])
    await phone.after(phone.sync().turnOn(phone.maya.id))
    expect(phone.sink.values).toEqual([])
  })
})

describe('Apple Health', () => {
  test('an undo and a move back make no second copy', async () => {
    const phone = await syncedPhone('appleHealth')
    const saved = await phone.weigh()
    await phone.after(phone.records().remove(saved))
    expect(phone.sync().waiting).toBe(0)
    await phone.after(phone.records().undoRemove(saved))
    const moved = await phone.after(phone.records().move(saved, phone.tom.id))
    await phone.relaunch()
    await phone.after(phone.records().move(moved, phone.maya.id))
    expect(phone.sink.values).toHaveLength(3)
    expect(await phone.history()).toMatchObject([{ syncedToHealth: true }])
  })

  test('an edit adds only the value that changed, and leaves the old one', async () => {
    const phone = await syncedPhone('appleHealth')
    await phone.weigh(TYPED)
    const [saved] = await phone.history()
    expect(leavesOldValue(phone.sync(), saved)).toBe(true)
    await phone.after(phone.records().edit(saved, { reportedFatPct: 27 }))
    expect(phone.held('weightKg')).toEqual([70])
    expect(phone.held('bodyFatPct')).toEqual([28, 27])
  })

  test('a body fat that is cleared and typed again makes no second copy', async () => {
    const phone = await syncedPhone('appleHealth')
    const saved = await phone.weigh(TYPED)
    await phone.after(phone.records().edit(saved, { reportedFatPct: null }))
    await phone.after(phone.records().edit(saved, { reportedFatPct: 28 }))
    expect(phone.held('bodyFatPct')).toEqual([28])
  })

  test('an edit during a write is kept, and repeats nothing', async () => {
    const phone = await syncedPhone('appleHealth')
    const release = phone.stall()
    const saved = await phone.weigh(TYPED)
    const edited = await phone.records().edit(saved, { reportedFatPct: 27 })
    await release()
    expect(phone.held('weightKg')).toEqual([70])
    expect(phone.held('bodyFatPct')).toEqual([27])
    expect(await phone.history()).toEqual([{ ...edited, syncedToHealth: true }])
  })
})

test.each(STORES)(
  '%s never hears of a weigh-in deleted while it was owed',
  async (store) => {
    const phone = await syncedPhone(store)
    phone.sink.mode = 'failing'
    const saved = await phone.weigh()
    phone.sink.beforeChange = jest.fn()
    await phone.records().remove(saved)
    await phone.relaunch()
    expect(phone.sink.beforeChange).not.toHaveBeenCalled()
    expect(phone.sync().waiting).toBe(0)
  },
)

test('any run of changes, failures and launches ends with the health store in line', () =>
  fc.assert(property, { seed: 6, numRuns: 100 }))
