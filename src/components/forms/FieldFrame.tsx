import type { ReactNode } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { Radius, Size, Space } from '@/constants/Tokens'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useColors } from '@/hooks/useColors'

/** The outline that every kind of input shares. */
export function useBoxStyle(invalid: boolean, focused = false): ViewStyle[] {
  const { panel, outline, brand, alarm } = useColors()
  const resting = focused ? brand : outline
  const borderColor = invalid ? alarm : resting
  const boxShadow = focused ? `0 0 0 1px ${borderColor}` : undefined
  return [styles.box, { backgroundColor: panel, borderColor, boxShadow }]
}

interface Props {
  label: string
  error?: string
  hint?: string
  children: ReactNode
}

export function FieldFrame({ label, error, hint, children }: Props): ReactNode {
  useAnnouncement(error)
  return (
    <Column gap="tight">
      <Text variant="label" color="inkSoft">
        {label}
      </Text>
      {children}
      {error ? (
        <Row role="alert" gap="tight">
          <Icon name="alert-circle" size={16} color="alarm" />
          <Text variant="small" color="alarm" fill>
            {error}
          </Text>
        </Row>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.small,
    minHeight: Size.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: Radius.control,
  },
})
