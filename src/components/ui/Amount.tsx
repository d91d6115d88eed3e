import { Fragment, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { AmountPart } from '@/lib/units/format'

import { Text } from './Text'

interface Props {
  parts: readonly AmountPart[]
  variant?: 'display' | 'number'
}

/** A big number with its small grey unit. */
export function Amount({ parts, variant = 'number' }: Props): ReactNode {
  return (
    <Text variant={variant} maxFontSizeMultiplier={1.5}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 && ' '}
          {value}
          {unit !== '' && (
            <Text
              variant={variant === 'display' ? 'strong' : 'label'}
              within={variant}
              color="inkSoft"
              style={styles.unit}
            >
              {` ${unit}`}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  )
}

const styles = StyleSheet.create({ unit: { letterSpacing: 0.6 } })
