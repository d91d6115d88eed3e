import { type ReactNode, useEffect, useState } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import type { ColorToken } from '@/constants/Palette'
import { useColors } from '@/hooks/useColors'
import { NATIVE_DRIVER, useReducedMotion } from '@/hooks/useMotion'

const TICK_COUNT = 55
const BREATH_MS = 1600
// The open quarter at the bottom needs no room.
const HEIGHT_SHARE = 0.88

// On a 300 × 300 grid, from lower left over the top to lower right.
const TICKS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = Math.PI * (0.75 + (1.5 * index) / (TICK_COUNT - 1))
  const at = (radius: number): string =>
    `${(150 + radius * Math.cos(angle)).toFixed(1)} ${(150 + radius * Math.sin(angle)).toFixed(1)}`
  return `M${at(146)}L${at(index % 9 === 0 ? 126 : 135)}`
})

function useBreath(wanted: boolean): Animated.Value {
  const reduced = useReducedMotion()
  const [opacity] = useState(() => new Animated.Value(1))

  useEffect(() => {
    if (!wanted || reduced) return undefined
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: BREATH_MS,
        useNativeDriver: NATIVE_DRIVER,
      })
    const breath = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]))
    breath.start()
    return () => {
      breath.stop()
      opacity.setValue(1)
    }
  }, [wanted, reduced, opacity])

  return opacity
}

interface Props {
  size: number
  /** The share of the ticks that are lit. */
  fraction: number
  color: ColorToken
  breathing?: boolean
  children: ReactNode
}

export function Dial({
  size,
  fraction,
  color,
  breathing = false,
  children,
}: Props): ReactNode {
  const colors = useColors()
  const lit = Math.round(fraction * TICK_COUNT)
  return (
    <View style={[styles.dial, { width: size, height: size * HEIGHT_SHARE }]}>
      <Animated.View aria-hidden style={{ opacity: useBreath(breathing) }}>
        <Svg
          width={size}
          height={size * HEIGHT_SHARE}
          viewBox={`0 0 300 ${300 * HEIGHT_SHARE}`}
          strokeWidth={3.5}
          strokeLinecap="round"
        >
          <Path d={TICKS.slice(0, lit).join('')} stroke={colors[color]} />
          <Path
            d={TICKS.slice(lit).join('')}
            stroke={colors.outline}
            opacity={0.4}
          />
        </Svg>
      </Animated.View>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.face,
          { paddingTop: size * (1 - HEIGHT_SHARE) },
        ]}
      >
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  face: { alignItems: 'center', justifyContent: 'center' },
})
