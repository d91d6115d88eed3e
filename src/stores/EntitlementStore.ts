import { shallow } from 'zustand/vanilla/shallow'

import {
  type Billing,
  type Entitlement,
  entitlementSchema,
  FREE,
  type Plan,
  type PlanId,
} from '@/lib/billing/types'
import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import type { Note } from '@/lib/storage/database'
import { DAY_MS, MINUTE_MS } from '@/lib/time/days'

import { defineStore } from './defineStore'

/** The store's last answer, which stands for as long as it cannot be reached. */
const LAST_KNOWN: Note<Entitlement> = {
  name: 'entitlement',
  schema: entitlementSchema,
  initial: FREE,
}

interface EntitlementState {
  entitlement: Entitlement
  /** What the user was doing when the Paywall opened. */
  blockedAction: (() => void) | null
  setBlockedAction: (action: (() => void) | null) => void
  /** For launch and for returning to the app. Never rejects. */
  refresh: () => Promise<void>
  getPlans: () => Promise<Plan[]>
  /** These two resolve true when the user now has Pro. */
  purchase: (plan: PlanId) => Promise<boolean>
  restore: () => Promise<boolean>
}

export const entitlementStore = defineStore<EntitlementState>(
  (app, set, get) => {
    const { database, services } = app
    let expiryTimer: ReturnType<typeof setTimeout> | undefined
    let answers = 0
    app.onClose(() => clearTimeout(expiryTimer))

    function billing(): Billing {
      if (!services.billing) throw new ShownError(t('paywall.unavailable'))
      return services.billing
    }

    function hold(entitlement: Entitlement): void {
      if (!shallow(entitlement, get().entitlement)) set({ entitlement })
      clearTimeout(expiryTimer)
      if (entitlement.tier === 'free' || entitlement.expiresAt === null) return
      const leftMs = entitlement.expiresAt - Date.now()
      // Timers overflow after 24 days, so a long wait is taken a day at a time.
      const waitMs = leftMs > 0 ? Math.min(leftMs, DAY_MS) : MINUTE_MS
      expiryTimer = setTimeout(get().refresh, waitMs)
    }

    async function accept(answer: Entitlement): Promise<boolean> {
      answers++
      const expired = (answer.expiresAt ?? Infinity) <= Date.now()
      const entitlement: Entitlement = expired
        ? { ...answer, tier: 'free' }
        : answer
      hold(entitlement)
      // The store keeps the real record, so failing to copy it must not fail a purchase.
      await database
        .write(({ updateNote }) =>
          updateNote(LAST_KNOWN, (known) =>
            shallow(known, entitlement) ? known : entitlement,
          ),
        )
        .catch(() => undefined)
      return entitlement.tier === 'pro'
    }

    return {
      entitlement: FREE,
      blockedAction: null,
      setBlockedAction: (blockedAction) => set({ blockedAction }),
      getPlans: async () => billing().getPlans(),
      restore: async () => accept(await billing().restore()),

      async purchase(plan) {
        const result = await billing().purchase(plan)
        return result !== 'cancelled' && accept(result)
      },

      async refresh() {
        if (!services.billing) return
        const asked = answers
        const known = await database.readNote(LAST_KNOWN).catch(() => FREE)
        hold(answers === 0 ? known : get().entitlement)
        const answer = await services.billing.getEntitlement().catch(() => null)
        // A purchase that finished meanwhile is newer than this answer.
        if (answer && asked === answers) await accept(answer)
      },
    }
  },
)
