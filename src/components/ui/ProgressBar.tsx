import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorToken } from '@/constants/Palette'
import { Radius } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import { clamp, round } from '@/utils/numbers'

interface Props {
  label: string
  /** From 0 to 1. */
  fraction: number
  color?: ColorToken
}

export function ProgressBar({
  label,
  fraction,
  color = 'brand',
}: Props): ReactNode {
  const colors = useColors()
  const percent = round(100 * clamp(fraction, 0, 1))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.well }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: Radius.pill },
})
