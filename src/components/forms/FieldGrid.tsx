import { Children, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Row } from '@/components/ui/Layout'

const FIELD_WIDTH = 145

interface Props {
  /** One field to a line, for fields of two boxes. */
  stacked?: boolean
  children: ReactNode
}

/** Short fields two to a line, or one on a narrow phone or with large text. */
export function FieldGrid({ stacked, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  const flexBasis = stacked ? '100%' : FIELD_WIDTH * fontScale
  return (
    <Row wrap style={styles.grid}>
      {Children.map(
        children,
        (field) =>
          field && <View style={[styles.cell, { flexBasis }]}>{field}</View>,
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1 },
})
