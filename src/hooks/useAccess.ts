import { type Feature, mayUse } from '@/lib/billing/access'
import type { Entitlement } from '@/lib/billing/types'
import { entitlementStore } from '@/stores/EntitlementStore'

import { useActions, useSelect } from './useApp'
import { useProfiles } from './useHousehold'
import { useStack } from './useStack'

export function useEntitlement(): Entitlement {
  return useSelect(entitlementStore, (state) => state.entitlement)
}

export function useMayUse(feature: Feature): boolean {
  const profileCount = useProfiles().length
  return mayUse(feature, { entitlement: useEntitlement(), profileCount })
}

/** Runs an action if the feature is open. If not, shows the Paywall and runs it after a purchase. */
export function useGate(feature: Feature): (action?: () => void) => void {
  const allowed = useMayUse(feature)
  const { setBlockedAction } = useActions(entitlementStore)
  const stack = useStack()
  return (action) => {
    if (allowed) return action?.()
    setBlockedAction(action ?? null)
    stack.navigate('Paywall', { feature })
  }
}
