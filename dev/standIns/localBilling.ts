import AsyncStorage from '@react-native-async-storage/async-storage'

import {
  type Billing,
  type Entitlement,
  entitlementSchema,
  FREE,
  type Plan,
} from '@/lib/billing/types'
import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import { DAY_MS } from '@/lib/time/days'

/** What the store account has bought, and what this install has been told of. */
const BOUGHT = 'dev/bought'
const KNOWN = 'dev/entitlement'

const TRIAL_DAYS = 7
const PLANS: Plan[] = [
  { id: 'monthly', price: '$2.99', trialDays: 0 },
  { id: 'yearly', price: '$19.99', trialDays: TRIAL_DAYS },
  { id: 'lifetime', price: '$49.99', trialDays: 0 },
]
const FIRST_PERIOD_DAYS = { monthly: 30, yearly: TRIAL_DAYS }

export interface LocalBilling extends Billing {
  mode: 'completes' | 'cancelled' | 'offline'
  expireIn: (ms: number) => Promise<void>
  /** Keeps the account's purchase across `wipe`, so that it can be restored. */
  reinstall: (wipe: () => Promise<void>) => Promise<void>
}

async function read(key: string): Promise<Entitlement> {
  const text = await AsyncStorage.getItem(key)
  return text ? entitlementSchema.parse(JSON.parse(text)) : FREE
}

async function store(
  entitlement: Entitlement,
  keys = [BOUGHT, KNOWN],
): Promise<Entitlement> {
  await AsyncStorage.multiSet(
    keys.map((key) => [key, JSON.stringify(entitlement)]),
  )
  return entitlement
}

export function createLocalBilling(): LocalBilling {
  async function online<T>(call: () => T | Promise<T>): Promise<T> {
    if (billing.mode === 'offline') throw new ShownError(t('common.offline'))
    return call()
  }

  const billing: LocalBilling = {
    mode: 'completes',
    getPlans: () => online(() => PLANS),
    getEntitlement: () => online(() => read(KNOWN)),
    restore: () => online(async () => store(await read(BOUGHT))),

    purchase: (plan) =>
      online(async () => {
        if (billing.mode === 'cancelled') return 'cancelled'
        const expiresAt =
          plan === 'lifetime'
            ? null
            : Date.now() + FIRST_PERIOD_DAYS[plan] * DAY_MS
        return store({ tier: 'pro', plan, expiresAt, trial: plan === 'yearly' })
      }),

    async expireIn(ms) {
      await store({ ...(await read(BOUGHT)), expiresAt: Date.now() + ms })
    },

    async reinstall(wipe) {
      const bought = await read(BOUGHT)
      await AsyncStorage.removeItem(KNOWN)
      await wipe()
      await store(bought, [BOUGHT])
    },
  }
  return billing
}
