import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Appear } from '@/components/ui/Appear'
import { Icon } from '@/components/ui/Icon'
import { Column } from '@/components/ui/Layout'
import { FillingRing } from '@/components/ui/Ring'
import { Text } from '@/components/ui/Text'
import { Duration } from '@/constants/Tokens'
import { useSelect } from '@/hooks/useApp'
import { useStack } from '@/hooks/useStack'
import { entitlementStore } from '@/stores/EntitlementStore'

/** Shows the tick, closes the Paywall, and carries on with what was blocked. */
export function Welcome(): ReactNode {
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

const styles = StyleSheet.create({ welcome: { justifyContent: 'center' } })
