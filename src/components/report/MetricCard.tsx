import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Amount } from '@/components/ui/Amount'
import { Card } from '@/components/ui/Card'
import { IconBadge } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { Space } from '@/constants/Tokens'
import type { MetricCardView } from '@/lib/metrics/cardPresenter'
import { METRICS } from '@/lib/metrics/table'

import { RangeBar } from './RangeBar'

interface Props {
  card: MetricCardView
  /** Takes the place of the range bar. */
  children?: ReactNode
}

export function MetricCard({ card, children }: Props): ReactNode {
  const { key, name, status, parts, absence, change, bar, explanation } = card
  const { icon, color } = METRICS[key]
  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row gap="small">
        <IconBadge name={icon} color={color} />
        <Text variant="strong" level={3} fill>
          {name}
        </Text>
        {status && <Pill {...status} />}
      </Row>
      <Row gap="tight" spread wrap>
        {parts ? (
          <Amount parts={parts} />
        ) : (
          <Text variant="strong" color="inkSoft">
            {absence}
          </Text>
        )}
        {change && <Text variant="small">{change}</Text>}
      </Row>
      {bar ? <RangeBar {...bar} /> : children}
      <Text variant="small">{explanation}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: Space.small } })
