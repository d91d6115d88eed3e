import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { RadioTrouble } from '@/components/scale/RadioTrouble'
import { Notice } from '@/components/ui/Notice'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useSelect, useWholeState } from '@/hooks/useApp'
import { useStack } from '@/hooks/useStack'
import { isRadioProblem, presentLink } from '@/lib/scale/linkPresenter'
import { scaleStore } from '@/stores/ScaleStore'
import { weighInStore } from '@/stores/WeighInStore'

export function ScalePill(): ReactNode {
  const { t } = useTranslation()
  const { link, scale } = useWholeState(scaleStore)
  const stack = useStack()
  const status = presentLink(link, scale)
  return (
    <Touchable
      aria-label={t('scale.pill', { status: status.label })}
      onPress={() => stack.navigate('ScaleSetup')}
      style={styles.pill}
    >
      <Pill {...status} />
    </Touchable>
  )
}

/** The line under the dial: what to do now, or what is in the way. */
export function ScaleHint(): ReactNode {
  const { t } = useTranslation()
  const { link, scale, unsupportedReason } = useWholeState(scaleStore)
  const connectionLost = useSelect(
    weighInStore,
    (state) => state.connectionLost,
  )

  if (isRadioProblem(link)) return <RadioTrouble problem={link} />
  if (connectionLost)
    return <Notice tone="high" message={t('measure.connectionLost')} />
  if (scale?.kind === 'demo') return null

  const hint = unsupportedReason ?? t(`scale.links.${link}.hint`)
  return presentLink(link, scale).tone === 'high' ? (
    <Notice tone="high" message={hint} />
  ) : (
    <Text color="inkSoft" centered style={styles.hint}>
      {hint}
    </Text>
  )
}

const styles = StyleSheet.create({
  pill: { maxWidth: '58%' },
  hint: { paddingVertical: 8 },
})
