import { addMeasurement } from '../../../../test/builders'
import { STORES, syncedPhone } from '../../../../test/healthSync'

const failOn = (pattern) => (name) => {
  if (pattern.test(name)) throw new Error(`${name} failed`)
}

test.each(STORES)(
  '%s: the next launch repeats only the metric that failed',
  async (store) => {
    const phone = await syncedPhone(store)
    phone.sink.beforeChange = failOn(/bodyFatPct/)
    await phone.weigh()
    expect(phone.sync().waiting).toBe(1)
    expect(await phone.history()).toMatchObject([{ syncedToHealth: false }])

    phone.sink.beforeChange = jest.fn()
    await phone.relaunch()
    expect(phone.sink.beforeChange.mock.calls).toEqual([['bodyFatPct']])
    expect(phone.sync()).toMatchObject({ ownerId: phone.maya.id, waiting: 0 })
    expect(await phone.history()).toMatchObject([{ syncedToHealth: true }])
  },
)

test.each([
  ['healthConnect', true],
  ['appleHealth', false],
])(
  '%s: a write whose answer was lost makes no second copy',
  async (store, syncedToHealth) => {
    const phone = await syncedPhone(store)
    const release = phone.stall()
    const saved = await phone.weigh()
    phone.app.close()
    await release()
    await phone.relaunch()
    expect(phone.sink.values.map(({ metric }) => metric)).toEqual(
      phone.sink.metrics,
    )
    expect(await phone.history()).toMatchObject([{ syncedToHealth }])

    await phone.after(phone.records().edit(saved, {}))
    expect(phone.held('weightKg')).toEqual([70])
    expect(phone.sync().waiting).toBe(0)
  },
)

test('nothing is sent while progress cannot be stored', async () => {
  const phone = await syncedPhone('appleHealth')
  phone.sink.mode = 'failing'
  await phone.weigh()
  phone.sink.mode = 'granted'
  phone.disk.beforeWrite = failOn(/./)
  await phone.relaunch()
  expect(phone.sink.values).toEqual([])

  phone.disk.beforeWrite = undefined
  await phone.sync().resume()
  expect(phone.held('weightKg')).toEqual([70])
})

test('a removal that keeps failing is given up after five tries', async () => {
  const phone = await syncedPhone()
  const saved = await phone.weigh({ impedanceOhm: null })
  phone.sink.values = []
  phone.sink.beforeChange = jest.fn()
  await phone.after(phone.records().remove(saved))
  for (let launches = 0; launches < 8; launches++) await phone.relaunch()
  expect(phone.sink.beforeChange).toHaveBeenCalledTimes(5)
  expect(phone.sync().waiting).toBe(0)
})

test('an unreadable setting does not stop a save, and is reported', async () => {
  const phone = await syncedPhone()
  phone.disk.beforeRead = failOn(/health$/)
  await phone.relaunch()
  await phone.weigh()
  expect(await phone.history()).toHaveLength(1)
  expect(phone.sync()).toMatchObject({ ownerId: null, problem: 'unreadable' })

  phone.disk.beforeRead = undefined
  await phone.sync().resume()
  expect(phone.sync()).toMatchObject({ ownerId: phone.maya.id, problem: null })
})

test.each([
  ['queue page', /health\/0$/],
  ['month', /2020-01$/],
])(
  'an unreadable %s holds up nothing else, and loses nothing',
  async (_, key) => {
    const phone = await syncedPhone()
    phone.sink.mode = 'failing'
    await phone.weigh({ takenAt: Date.UTC(2020, 0, 15) })
    phone.sink.mode = 'granted'
    phone.disk.beforeRead = failOn(key)
    await phone.relaunch()
    await phone.weigh({ weightKg: 71 })
    expect(phone.held('weightKg')).toEqual([71])

    phone.disk.beforeRead = undefined
    await phone.relaunch()
    expect(phone.held('weightKg')).toEqual([71, 70])
  },
)

test('a long queue keeps saves and launches small, and all of it goes in the end', async () => {
  const phone = await syncedPhone()
  phone.sink.mode = 'failing'
  for (let day = 1; day < 240; day++) {
    await addMeasurement(phone.app, phone.maya, {
      takenAt: Date.UTC(2020, 0, day),
    })
  }
  await phone.after()
  let largest = 0
  phone.disk.beforeWrite = (_, value) =>
    (largest = Math.max(largest, value?.length ?? 0))
  await phone.weigh()
  expect(phone.sync().waiting).toBe(240)
  expect(largest).toBeLessThan(6000)

  phone.sink.beforeChange = jest.fn()
  await phone.relaunch()
  expect(phone.sink.beforeChange).toHaveBeenCalledTimes(
    3 * phone.sink.metrics.length,
  )

  phone.sink.mode = 'granted'
  await phone.sync().resume()
  expect(phone.held('weightKg')).toHaveLength(240)
  expect(phone.sync().waiting).toBe(0)
})
