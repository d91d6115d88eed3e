import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

import { Space } from '@/constants/Tokens'

interface Props extends ViewProps {
  gap?: keyof typeof Space | 'none'
  /** Takes the spare room of its parent. */
  fill?: boolean
  centered?: boolean
}

export function Column({
  gap = 'gap',
  fill,
  centered,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[
        gap !== 'none' && { gap: Space[gap] },
        fill && styles.fill,
        centered && styles.centeredColumn,
        style,
      ]}
    />
  )
}

interface RowProps extends Props {
  wrap?: boolean
  /** Pushes the first and last child to the edges. */
  spread?: boolean
}

export function Row({
  centered,
  wrap,
  spread,
  style,
  ...rest
}: RowProps): ReactNode {
  return (
    <Column
      {...rest}
      style={[
        styles.row,
        centered && styles.centeredRow,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  centeredColumn: { alignItems: 'center' },
  centeredRow: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
})
