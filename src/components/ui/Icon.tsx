import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorToken } from '@/constants/Palette'
import { Radius } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { IconName } from '@/types/display'

interface Props {
  name: IconName
  size?: number
  color?: ColorToken
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: Props): ReactNode {
  const colors = useColors()
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  )
}

export function IconBadge({
  name,
  size = 32,
  color = 'brand',
}: Props): ReactNode {
  const { well } = useColors()
  const tile = { width: size, height: size, backgroundColor: well }
  return (
    <View style={[styles.centered, styles.badge, tile]}>
      <Icon name={name} size={Math.round(size * 0.56)} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { borderRadius: Radius.badge },
})
