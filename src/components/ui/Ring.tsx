import { type ReactNode, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import type { ColorToken } from '@/constants/Palette'
import { Duration } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import { useReducedMotion, useTween } from '@/hooks/useMotion'

interface Props {
  size: number
  thickness: number
  /** From 0 to 1. */
  fraction: number
  color?: ColorToken
  children: ReactNode
}

export function Ring({
  size,
  thickness,
  fraction,
  color = 'brand',
  children,
}: Props): ReactNode {
  const colors = useColors()
  const centre = size / 2
  const radius = centre - thickness / 2
  const length = 2 * Math.PI * radius
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth: thickness }
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors.well} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[length * fraction, length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  )
}

/** A ring that fills when it appears. */
export function FillingRing(props: Props): ReactNode {
  const reduced = useReducedMotion()
  const [shown, setShown] = useState(0)
  const fill = useTween(props.fraction, {
    from: 0,
    duration: Duration.ring,
    native: false,
  })

  useEffect(() => {
    const id = fill.addListener(({ value }) => setShown(value))
    return () => fill.removeListener(id)
  }, [fill])

  return <Ring {...props} fraction={reduced ? props.fraction : shown} />
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})
