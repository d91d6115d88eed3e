import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Amount } from '@/components/ui/Amount'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useQuantities } from '@/hooks/useHousehold'
import { amountParts } from '@/lib/units/format'

const UNSET = [{ value: '–', unit: '' }]

interface Props {
  nowKg: number
  targetKg: number | undefined
  children?: ReactNode
}

export function NowToTarget({ nowKg, targetKg, children }: Props): ReactNode {
  const { t } = useTranslation()
  const { weight } = useQuantities()
  return (
    <Card>
      <Row gap="tight">
        <Column gap="none" fill>
          <Text variant="overline">{t('goal.now')}</Text>
          <Amount parts={amountParts(nowKg, weight)} />
        </Column>
        <Icon name="arrow-forward" color="inkSoft" />
        <Column gap="none" fill style={styles.target}>
          <Text variant="overline">{t('goal.target')}</Text>
          <Amount parts={targetKg ? amountParts(targetKg, weight) : UNSET} />
        </Column>
      </Row>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({ target: { alignItems: 'flex-end' } })
