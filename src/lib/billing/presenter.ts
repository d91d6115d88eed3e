import { t } from '@/lib/i18n'
import { addDays, type Day, dayOf } from '@/lib/time/days'
import { formatDay, formatNearDay } from '@/lib/time/format'

import { hasLapsed } from './access'
import type { Entitlement, Plan } from './types'

/** The button's words for a plan, and the terms under it. */
export function presentOffer(
  { id, price, trialDays }: Plan,
  today: Day,
): { action: string; terms: string } {
  if (id === 'lifetime' || trialDays === 0) {
    return {
      action: t(`paywall.actions.${id}`),
      terms: t(`paywall.terms.${id}`, { price }),
    }
  }
  const day = formatNearDay(addDays(today, trialDays), today, 'spelled')
  return {
    action: t('paywall.startTrial', { days: trialDays }),
    terms: t(`paywall.afterTrial.${id}`, { price, day }),
  }
}

export function describeEntitlement(entitlement: Entitlement): string {
  const { tier, plan, expiresAt, trial } = entitlement
  const day = expiresAt === null ? null : formatDay(dayOf(expiresAt))
  if (hasLapsed(entitlement)) return t('paywall.standing.lapsed', { day })
  if (tier === 'free') return t('paywall.standing.free')
  if (!day || !plan) return t('paywall.standing.lifetime')
  return trial
    ? t('paywall.standing.trial', { day })
    : t('paywall.standing.paid', { day, plan: t(`paywall.plans.${plan}`) })
}
