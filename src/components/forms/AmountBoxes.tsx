import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, type TextInput } from 'react-native'

import { Column, Row } from '@/components/ui/Layout'
import type { AmountText } from '@/lib/forms/amount'
import { unitLabels } from '@/lib/units/format'
import type { Quantity } from '@/lib/units/quantities'

import { TextBox } from './TextBox'

export interface AmountLook {
  label: string
  quantity: Quantity
  optional?: boolean
}

interface Props extends AmountLook {
  value: AmountText
  invalid: boolean
  onChange: (value: AmountText) => void
  onSubmit: () => void
  onBlur?: () => void
  register?: Ref<TextInput>
}

/** One box for an amount, or two for stone and pounds or feet and inches. */
export function AmountBoxes(props: Props): ReactNode {
  const {
    label,
    quantity,
    optional,
    value,
    invalid,
    onChange,
    onSubmit,
    onBlur,
    register,
  } = props
  const { t } = useTranslation()
  const units = unitLabels(quantity)
  return (
    <Row gap="small">
      {units.map((unit, index) => (
        <Column key={unit} fill>
          <TextBox
            ref={index === 0 ? register : undefined}
            label={unit ? t('forms.inUnit', { label, unit }) : label}
            unit={unit}
            invalid={invalid}
            inputMode="decimal"
            placeholder={optional ? t('forms.optional') : undefined}
            value={value[index]}
            onChangeText={(text) => onChange(value.toSpliced(index, 1, text))}
            // Moving from stone to pounds is not leaving the field.
            onBlur={index === units.length - 1 ? onBlur : undefined}
            // On a phone this key only puts the pad away: there may be fields under it.
            onSubmitEditing={Platform.OS === 'web' ? onSubmit : undefined}
          />
        </Column>
      ))}
    </Row>
  )
}
