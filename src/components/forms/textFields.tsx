import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'

import type { AmountText } from '@/lib/forms/amount'

import { AmountBoxes, type AmountLook } from './AmountBoxes'
import { FieldFrame } from './FieldFrame'
import { useBoundField } from './formContext'
import { TextBox } from './TextBox'

interface TextFieldProps extends TextInputProps {
  label: string
}

export function TextField({ label, ...input }: TextFieldProps): ReactNode {
  const { value, error, onChange, onBlur, register } = useBoundField<string>()
  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        {...input}
        ref={register}
        label={label}
        invalid={!!error}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </FieldFrame>
  )
}

export function AmountField(look: AmountLook): ReactNode {
  const { error, ...field } = useBoundField<AmountText>()
  return (
    <FieldFrame label={look.label} error={error}>
      <AmountBoxes {...look} {...field} invalid={!!error} />
    </FieldFrame>
  )
}
