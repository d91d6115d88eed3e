import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/common/Screen'
import { PlanChoices } from '@/components/paywall/PlanChoices'
import { Welcome } from '@/components/paywall/Welcome'
import { Bullets } from '@/components/ui/Bullets'
import { Button, IconButton } from '@/components/ui/Button'
import { Column } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useEntitlement } from '@/hooks/useAccess'
import { useApp } from '@/hooks/useApp'
import { useCheckout } from '@/hooks/useCheckout'
import { useToday } from '@/hooks/useClock'
import { useIsShortScreen } from '@/hooks/useIsShortScreen'
import { hasLapsed } from '@/lib/billing/access'
import { describeEntitlement, presentOffer } from '@/lib/billing/presenter'
import type { PlanId } from '@/lib/billing/types'
import type { ScreenProps } from '@/types/navigation'

const BENEFITS = {
  fullHistory: 'analytics',
  addProfile: 'people',
  tools: 'flag',
  csvExport: 'download',
  noAds: 'eye-off',
} as const

export function PaywallScreen({
  route,
  navigation,
}: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation()
  const sellsPro = !!useApp().app.services.billing
  const entitlement = useEntitlement()
  const { plans, busy, failure, nothingToRestore, purchase, restore, retry } =
    useCheckout()
  const [planId, setPlanId] = useState<PlanId>('yearly')
  const today = useToday()
  // Where both do not fit, all three plans come first.
  const short = useIsShortScreen()
  if (entitlement.tier === 'pro') return <Welcome />

  const plan = plans?.find(({ id }) => id === planId)
  const offer = plan && presentOffer(plan, today)
  const benefits = (
    <Bullets icons={BENEFITS} textOf={(key) => t(`paywall.benefits.${key}`)} />
  )
  const footer = (
    <>
      {nothingToRestore && <Notice message={t('paywall.nothingToRestore')} />}
      {failure && (
        <Notice tone="alarm" message={failure}>
          <Button label={t('common.retry')} look="danger" onPress={retry} />
        </Notice>
      )}
      {offer && (
        <Column gap="small">
          <Button
            label={offer.action}
            busy={busy}
            onPress={() => purchase(planId)}
          />
          <Text variant="caption" centered>
            {offer.terms}
          </Text>
        </Column>
      )}
      <Button label={t('paywall.restore')} look="plain" onPress={restore} />
    </>
  )

  return (
    <Screen
      header={
        <View style={styles.close}>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
      }
      footer={sellsPro && footer}
    >
      <Column gap="gutter">
        <Column gap="tight">
          <Text variant="title" level={1}>
            {t(`paywall.headlines.${route.params.feature}`)}
          </Text>
          <Text color="inkSoft">
            {hasLapsed(entitlement)
              ? describeEntitlement(entitlement)
              : t('paywall.subtitle')}
          </Text>
        </Column>
        {!short && benefits}
        {!sellsPro && <Notice message={t('paywall.unavailable')} />}
        {sellsPro && (plans || !failure) && (
          <PlanChoices plans={plans} value={planId} onChange={setPlanId} />
        )}
        {short && benefits}
      </Column>
    </Screen>
  )
}

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end' },
})
