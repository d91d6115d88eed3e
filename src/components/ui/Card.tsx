import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { Radius, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'

import { Touchable } from './Touchable'

interface Props extends ViewProps {
  onPress?: () => void
}

export function Card({ onPress, style, ...rest }: Props): ReactNode {
  const { panel, hairline } = useColors()
  const look = [
    styles.card,
    { backgroundColor: panel, borderColor: hairline },
    style,
  ]
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  )
}

const styles = StyleSheet.create({
  card: {
    gap: Space.gap,
    padding: Space.card,
    borderWidth: 1,
    borderRadius: Radius.card,
  },
})
