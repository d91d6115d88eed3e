import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Column } from '@/components/ui/Layout'
import { OptionCards } from '@/components/ui/OptionCards'
import { Radius } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { Plan, PlanId } from '@/lib/billing/types'

const ORDER: PlanId[] = ['yearly', 'monthly', 'lifetime']

interface Props {
  /** Null while the prices load. */
  plans: Plan[] | null
  value: PlanId
  onChange: (plan: PlanId) => void
}

export function PlanChoices({ plans, ...choice }: Props): ReactNode {
  const { t } = useTranslation()
  const { well } = useColors()

  if (!plans) {
    return (
      <Column role="progressbar" aria-label={t('common.working')} gap="small">
        {ORDER.map((id) => (
          <View key={id} style={[styles.skeleton, { backgroundColor: well }]} />
        ))}
      </Column>
    )
  }
  const choices = ORDER.flatMap((id) =>
    plans.filter((plan) => plan.id === id),
  ).map(({ id, price, trialDays }) => ({
    value: id,
    label: t(`paywall.plans.${id}`),
    detail:
      trialDays > 0
        ? t('paywall.trial', { days: trialDays })
        : t(`paywall.details.${id}`),
    aside: price,
  }))
  return <OptionCards {...choice} label={t('paywall.plan')} choices={choices} />
}

const styles = StyleSheet.create({
  skeleton: { height: 68, borderRadius: Radius.card },
})
