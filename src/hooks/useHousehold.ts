import { useMemo } from 'react'

import { type Quantities, quantitiesFor } from '@/lib/units/quantities'
import type { Profile } from '@/lib/validators'
import { profileStore, selectActiveProfile } from '@/stores/ProfileStore'
import { settingsStore } from '@/stores/SettingsStore'

import { useSelect } from './useApp'

export function useProfiles(): Profile[] {
  return useSelect(profileStore, (state) => state.profiles)
}

export function useProfile(id: string | null | undefined): Profile | undefined {
  return useProfiles().find((profile) => profile.id === id)
}

/** For screens that exist only after onboarding. */
export function useActiveProfile(): Profile {
  const profile = useSelect(profileStore, selectActiveProfile)
  if (!profile) throw new Error('This screen needs a profile')
  return profile
}

export function useQuantities(): Quantities {
  const units = useSelect(settingsStore, (state) => state.units)
  return useMemo(() => quantitiesFor(units), [units])
}
