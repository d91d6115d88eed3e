import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Radius, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'

import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string
  selected?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

export function Chip({
  label,
  selected,
  leading,
  trailing,
  ...rest
}: Props): ReactNode {
  const { brand, panel, hairline } = useColors()
  return (
    <Touchable
      {...rest}
      style={[
        styles.chip,
        !!leading && styles.withLeading,
        {
          backgroundColor: selected ? brand : panel,
          borderColor: selected ? brand : hairline,
        },
      ]}
    >
      {leading}
      <Text
        variant="label"
        color={selected ? 'onBrand' : 'ink'}
        numberOfLines={1}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: Space.small,
    paddingHorizontal: Space.card,
    borderWidth: 1,
    borderRadius: Radius.pill,
  },
  withLeading: { paddingLeft: Space.small, paddingRight: Space.gap },
})
