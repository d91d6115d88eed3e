import { useEffect, useEffectEvent, useState } from 'react'

import type { Plan, PlanId } from '@/lib/billing/types'
import { entitlementStore } from '@/stores/EntitlementStore'

import { useActions } from './useApp'
import { type Task, useTask } from './useTask'

interface Checkout extends Omit<Task, 'run'> {
  /** Null until the store has answered. */
  plans: Plan[] | null
  nothingToRestore: boolean
  purchase: (plan: PlanId) => void
  restore: () => void
  /** Repeats whichever call failed. */
  retry: () => void
}

/** The Paywall's conversation with the store. */
export function useCheckout(): Checkout {
  const store = useActions(entitlementStore)
  const { run, ...task } = useTask()
  const [plans, setPlans] = useState<Plan[] | null>(null)
  const [nothingToRestore, setNothingToRestore] = useState(false)
  const [last, setLast] = useState<{ call: () => Promise<unknown> }>({
    call: () => store.getPlans().then(setPlans),
  })

  function ask(call: () => Promise<unknown>): void {
    setLast({ call })
    setNothingToRestore(false)
    void run(call)
  }

  const start = useEffectEvent(() => void run(last.call))
  useEffect(() => start(), [])

  return {
    ...task,
    plans,
    nothingToRestore,
    purchase: (plan) => ask(() => store.purchase(plan)),
    restore: () =>
      ask(async () => {
        setNothingToRestore(!(await store.restore()))
        if (!plans) setPlans(await store.getPlans())
      }),
    retry: () => ask(last.call),
  }
}
