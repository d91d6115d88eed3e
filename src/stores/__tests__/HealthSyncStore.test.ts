import { addProfile, launch } from '../../../test/builders'
import { STORES, syncedPhone } from '../../../test/healthSync'
import { healthSyncStore } from '../HealthSyncStore'
import { profileStore } from '../ProfileStore'

test('without a health store there is nothing to turn on', async () => {
  const app = await launch()
  const store = healthSyncStore(app)
  await store.getState().turnOn((await addProfile(app)).id)
  expect(store.getState()).toMatchObject({ store: null, ownerId: null })
})

test.each([
  ['healthConnect', ['weightKg', 'bodyFatPct']],
  ['appleHealth', ['weightKg', 'bodyFatPct', 'bmi']],
])(
  '%s gets %j of a saved weigh-in, at its own time',
  async (store, metrics) => {
    const phone = await syncedPhone(store)
    const takenAt = Date.now() - 86_400_000
    const saved = await phone.weigh({ takenAt })
    expect(phone.sink.values).toEqual(
      metrics.map((metric) => ({
        measurementId: saved.id,
        version: saved.updatedAt,
        takenAt,
        typedIn: false,
        metric,
        value: saved[metric] ?? saved.metrics[metric],
      })),
    )
    expect(await phone.history()).toEqual([{ ...saved, syncedToHealth: true }])
    expect(phone.sync().waiting).toBe(0)
  },
)

test.each(STORES)(
  '%s gets no demo reading, and nobody else’s',
  async (store) => {
    const phone = await syncedPhone(store)
    await phone.weigh({ source: 'demo' })
    await phone.weigh({ weightKg: 85 }, phone.tom)
    await phone.relaunch()
    expect(phone.sink.values).toEqual([])
  },
)

test('a metric that was not computed is left out', async () => {
  const phone = await syncedPhone('appleHealth')
  await phone.weigh({ source: 'manual', impedanceOhm: null })
  expect(phone.sink.values).toMatchObject([
    { metric: 'weightKg', typedIn: true },
    { metric: 'bmi' },
  ])
  expect(await phone.history()).toMatchObject([{ syncedToHealth: true }])
})

test('weigh-ins from while sync was off stay out', async () => {
  const phone = await syncedPhone()
  await phone.sync().turnOff()
  await phone.weigh()
  await phone.after(phone.sync().turnOn(phone.maya.id))
  expect(phone.sink.values).toEqual([])
})

test.each(['denied', 'unavailable', 'needsUpdate'])(
  'access that is %s leaves sync off, and says so',
  async (mode) => {
    const phone = await syncedPhone()
    phone.sink.mode = mode
    await phone.after(phone.sync().turnOn(phone.tom.id))
    expect(phone.sync()).toMatchObject({
      ownerId: null,
      problem: mode,
      asking: false,
    })
  },
)

test('a permission request that goes wrong is reported', async () => {
  const phone = await syncedPhone()
  await phone.sync().turnOff()
  phone.sink.requestAccess = () => Promise.reject(new Error('no activity'))
  await phone.sync().turnOn(phone.maya.id)
  expect(phone.sync()).toMatchObject({
    ownerId: null,
    problem: 'failed',
    asking: false,
  })
})

test('withdrawn permission turns sync off, and what was owed goes once it is back', async () => {
  const phone = await syncedPhone()
  phone.sink.mode = 'denied'
  await phone.weigh()
  expect(phone.sync()).toMatchObject({ ownerId: null, problem: 'withdrawn' })
  await phone.relaunch()
  expect(phone.sync()).toMatchObject({ ownerId: null, problem: 'withdrawn' })

  phone.sink.mode = 'granted'
  await phone.after(phone.sync().turnOn(phone.maya.id))
  expect(phone.sync().problem).toBeNull()
  expect(phone.held('weightKg')).toEqual([70])
})

test.each(STORES)(
  '%s gets nothing that a previous owner still owed',
  async (store) => {
    const phone = await syncedPhone(store)
    phone.sink.mode = 'failing'
    await phone.weigh()
    phone.sink.mode = 'granted'
    await phone.sync().turnOn(phone.tom.id)
    await phone.weigh({ weightKg: 85 }, phone.tom)
    expect(phone.held('weightKg')).toEqual([85])
    expect(phone.sync().waiting).toBe(0)
  },
)

test('deleting the owner’s profile turns sync off, and leaves what was written', async () => {
  const phone = await syncedPhone()
  await phone.weigh()
  await phone.after(profileStore(phone.app).getState().remove(phone.maya.id))
  expect(phone.sync().ownerId).toBeNull()
  expect(phone.held('weightKg')).toEqual([70])

  // As a restore would.
  await phone.after(
    phone.app.database.write(({ setCore }) =>
      setCore({ profiles: [phone.maya] }),
    ),
  )
  expect(phone.sync().ownerId).toBeNull()
})
