import type { ReactNode } from 'react'
import { Animated, StyleSheet } from 'react-native'

import { Duration, Space } from '@/constants/Tokens'
import { useTween } from '@/hooks/useMotion'

interface Props {
  /** Where it slides in from. */
  from?: 'below' | 'side'
  /** Its place in a row of things that appear one after another. */
  order?: number
  children: ReactNode
}

export function Appear({
  from = 'below',
  order = 0,
  children,
}: Props): ReactNode {
  const opacity = useTween(1, {
    from: 0,
    duration: Duration.sheet,
    delay: order * Duration.stagger,
  })
  const offset = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [from === 'side' ? Space.section : Space.gap, 0],
  })
  const slide =
    from === 'side' ? { translateX: offset } : { translateY: offset }
  return (
    <Animated.View style={[styles.column, { opacity, transform: [slide] }]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({ column: { gap: Space.gap } })
