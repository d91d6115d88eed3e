import { FREE } from '@/lib/billing/types'
import { DAY_MS } from '@/lib/time/days'

import { launch } from '../../../test/builders'
import { entitlementStore } from '../EntitlementStore'

const proFor = (days) => ({
  tier: 'pro',
  plan: 'monthly',
  trial: false,
  expiresAt: Date.now() + days * DAY_MS,
})
const offline = () => Promise.reject(new Error('offline'))

async function start(services) {
  const app = await launch(services)
  const store = entitlementStore(app)
  await store.getState().refresh()
  return {
    app,
    ...store.getState(),
    tier: () => store.getState().entitlement.tier,
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick'] }))
afterEach(() => jest.useRealTimers())

test('Pro ends at its expiry with no restart, however far off that is', async () => {
  const bought = proFor(30)
  const { tier } = await start({
    billing: { getEntitlement: async () => bought },
  })

  await jest.advanceTimersByTimeAsync(30 * DAY_MS - 1000)
  expect(tier()).toBe('pro')
  await jest.advanceTimersByTimeAsync(1000)
  expect(tier()).toBe('free')
})

test('offline, Pro outlasts a relaunch and its renewal date', async () => {
  const { app } = await start({
    billing: { getEntitlement: async () => proFor(1) },
  })
  app.close()
  jest.setSystemTime(Date.now() + 3 * DAY_MS)

  const { tier } = await start({
    ...app.services,
    billing: { getEntitlement: offline },
  })
  expect(tier()).toBe('pro')
})

test('a slow answer from before a purchase does not take it back', async () => {
  const billing = {
    getEntitlement: async () => FREE,
    purchase: async () => proFor(30),
  }
  const { refresh, purchase, tier } = await start({ billing })
  billing.getEntitlement = () =>
    new Promise((answer) => setTimeout(answer, 1000, FREE))

  void refresh()
  await purchase('monthly')
  await jest.advanceTimersByTimeAsync(1000)
  expect(tier()).toBe('pro')
})

test('a build with no billing is free, and says that it sells nothing', async () => {
  const { purchase, tier } = await start()
  await expect(purchase('yearly')).rejects.toThrow(
    'Purchases are not available in this build.',
  )
  expect(tier()).toBe('free')
})
