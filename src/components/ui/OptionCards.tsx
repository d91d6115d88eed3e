import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'

import { Card } from './Card'
import type { Choice, ChoiceProps } from './choices'
import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

interface Option<Value extends string> extends Choice<Value> {
  detail?: string
  aside?: string
}

interface Props<Value extends string> extends ChoiceProps<Value> {
  choices: readonly Option<Value>[]
}

/** Radio buttons with room for a line of explanation each. */
export function OptionCards<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { brand, brandWash } = useColors()
  return (
    <Column role="radiogroup" aria-label={label} gap="small">
      {choices.map((option) => {
        const checked = option.value === value
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              checked && { borderColor: brand, backgroundColor: brandWash },
            ]}
          >
            <Row>
              <Icon
                name={checked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={checked ? 'brand' : 'outline'}
              />
              <Column gap="none" fill>
                <Text variant="strong">{option.label}</Text>
                {option.detail && <Text variant="small">{option.detail}</Text>}
              </Column>
              {option.aside && <Text variant="strong">{option.aside}</Text>}
            </Row>
          </Card>
        )
      })}
    </Column>
  )
}

const styles = StyleSheet.create({ option: { paddingVertical: Space.gap } })
