import { z } from 'zod'

const planIdSchema = z.enum(['monthly', 'yearly', 'lifetime'])

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro']),
  plan: planIdSchema.nullable(),
  expiresAt: z.number().nullable(),
  trial: z.boolean(),
})

export type Entitlement = z.infer<typeof entitlementSchema>
export type PlanId = z.infer<typeof planIdSchema>

export const FREE: Entitlement = {
  tier: 'free',
  plan: null,
  expiresAt: null,
  trial: false,
}

export interface Plan {
  id: PlanId
  /** As the store spells it, with its currency. */
  price: string
  trialDays: number
}

/** A call that cannot reach the store rejects with a `ShownError`, such as "No connection". */
export interface Billing {
  getPlans: () => Promise<Plan[]>
  purchase: (plan: PlanId) => Promise<Entitlement | 'cancelled'>
  restore: () => Promise<Entitlement>
  getEntitlement: () => Promise<Entitlement>
}
