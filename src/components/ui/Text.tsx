import type { ReactNode } from 'react'
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
} from 'react-native'

import type { ColorToken } from '@/constants/Palette'
import { type TextVariant, TypeScale } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'

const SOFT_VARIANTS: TextVariant[] = ['small', 'caption', 'overline']

interface Props extends TextProps {
  variant?: TextVariant
  color?: ColorToken
  centered?: boolean
  /** Takes the spare width of a row, and wraps inside it. */
  fill?: boolean
  /** The larger text that this is nested in. */
  within?: TextVariant
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3
}

export function Text({
  variant = 'body',
  color = SOFT_VARIANTS.includes(variant) ? 'inkSoft' : 'ink',
  centered,
  fill,
  within,
  level,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors()
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles[variant],
        fill ? styles.fill : styles.shrink,
        centered && styles.centered,
        // On Android the last line height on a line sets the whole line's.
        within &&
          Platform.OS === 'android' && {
            lineHeight: TypeScale[within].lineHeight,
          },
        { color: colors[color] },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  ...TypeScale,
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
})
