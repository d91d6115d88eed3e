import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/common/Screen'
import { PlanChoices } from '@/components/paywall/PlanChoices'
import { Appear } from '@/components/ui/Appear'
import { Bullets } from '@/components/ui/Bullets'
import { Button, IconButton } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Column } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { FillingRing } from '@/components/ui/Ring'
import { Text } from '@/components/ui/Text'
import { Duration } from '@/constants/Tokens'
import { useEntitlement } from '@/hooks/useAccess'
import { useApp, useSelect } from '@/hooks/useApp'
import { useCheckout } from '@/hooks/useCheckout'
import { useToday } from '@/hooks/useClock'
import { useStack } from '@/hooks/useStack'
import { hasLapsed } from '@/lib/billing/access'
import { describeEntitlement, presentOffer } from '@/lib/billing/presenter'
import type { PlanId } from '@/lib/billing/types'
import { entitlementStore } from '@/stores/EntitlementStore'
import type { ScreenProps } from '@/types/navigation'

const BENEFITS = {
  fullHistory: 'analytics',
  addProfile: 'people',
  tools: 'flag',
  csvExport: 'download',
  noAds: 'eye-off',
} as const

/** Shows the tick, closes the Paywall, and carries on with what was blocked. */
function Welcome(): ReactNode {
  const { t } = useTranslation()
  const blockedAction = useSelect(
    entitlementStore,
    (state) => state.blockedAction,
  )
  const stack = useStack()

  useEffect(() => {
    const timer = setTimeout(() => {
      stack.goBack()
      blockedAction?.()
    }, Duration.ring)
    return () => clearTimeout(timer)
  }, [stack, blockedAction])

  return (
    <Column fill centered style={styles.welcome}>
      <FillingRing size={96} thickness={8} fraction={1} color="healthy">
        <Icon name="checkmark" size={48} color="healthy" />
      </FillingRing>
      <Appear>
        <Text variant="title" level={1}>
          {t('paywall.welcome')}
        </Text>
      </Appear>
    </Column>
  )
}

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
  if (entitlement.tier === 'pro') return <Welcome />

  const plan = plans?.find(({ id }) => id === planId)
  const offer = plan && presentOffer(plan, today)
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
        <Bullets
          icons={BENEFITS}
          textOf={(key) => t(`paywall.benefits.${key}`)}
        />
        {!sellsPro && <Notice message={t('paywall.unavailable')} />}
        {sellsPro && (plans || !failure) && (
          <PlanChoices plans={plans} value={planId} onChange={setPlanId} />
        )}
      </Column>
    </Screen>
  )
}

const styles = StyleSheet.create({
  welcome: { justifyContent: 'center' },
  close: { alignSelf: 'flex-end' },
})
