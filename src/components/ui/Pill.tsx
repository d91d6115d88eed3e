import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { TONES } from '@/constants/Palette'
import { Radius, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { Status } from '@/types/display'

import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'

export function Pill({ label, icon, tone }: Status): ReactNode {
  const colors = useColors()
  const { ink, wash } = TONES[tone]
  return (
    <Row gap="tight" style={[styles.pill, { backgroundColor: colors[wash] }]}>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="label" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: Space.gap,
    paddingVertical: 6,
    borderRadius: Radius.pill,
  },
})
