import type { Entitlement } from './types'

export const FREE_PROFILES = 2
export const FREE_CHART_DAYS = 30

export type Feature =
  'addProfile' | 'fullHistory' | 'goalPlan' | 'tools' | 'csvExport' | 'noAds'

export interface Standing {
  entitlement: Entitlement
  profileCount: number
}

/** The one answer to "may this user do that?". A lapse locks features, and never a person. */
export function mayUse(
  feature: Feature,
  { entitlement, profileCount }: Standing,
): boolean {
  if (entitlement.tier === 'pro') return true
  return feature === 'addProfile' && profileCount < FREE_PROFILES
}

export function hasLapsed({ tier, expiresAt }: Entitlement): boolean {
  return tier === 'free' && expiresAt !== null
}
