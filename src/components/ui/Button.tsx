import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import type { ColorToken } from '@/constants/Palette'
import { Radius, Size, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { IconName } from '@/types/display'

import { Icon } from './Icon'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable } from './Touchable'

const LOOKS = {
  primary: { ink: 'onBrand', ground: 'brand' },
  secondary: { ink: 'brand', ground: 'brandWash' },
  plain: { ink: 'brand', ground: null },
  danger: { ink: 'onBrand', ground: 'alarm' },
  plainDanger: { ink: 'alarm', ground: null },
} satisfies Record<string, { ink: ColorToken; ground: ColorToken | null }>

export interface ButtonProps {
  label: string
  onPress: () => void
  look?: keyof typeof LOOKS
  icon?: IconName
  busy?: boolean
  disabled?: boolean
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const colors = useColors()
  const { ink, ground } = LOOKS[look]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        ground && { minHeight: Size.control, backgroundColor: colors[ground] },
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  )
}

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
}

export function IconButton({
  icon,
  label,
  onPress,
}: IconButtonProps): ReactNode {
  const { panel, hairline } = useColors()
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.round, { backgroundColor: panel, borderColor: hairline }]}
    >
      <Icon name={icon} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.small,
    paddingHorizontal: Space.card,
    paddingVertical: Space.small,
    borderRadius: Radius.control,
  },
  disabled: { opacity: 0.5 },
  round: { alignItems: 'center', borderWidth: 1, borderRadius: Radius.pill },
})
