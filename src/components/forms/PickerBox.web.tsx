import { type CSSProperties, type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { Font } from '@/constants/Tokens'
import { useColors, useScheme } from '@/hooks/useColors'

import { useBoxStyle } from './FieldFrame'
import type { PickerBoxProps } from './PickerBox.types'

export function PickerBox({
  mode,
  label,
  value,
  invalid,
  min,
  max,
  onChange,
  onBlur,
  register,
}: PickerBoxProps): ReactNode {
  const { ink } = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <View style={useBoxStyle(invalid, focused)}>
      <input
        ref={register}
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false)
          onBlur()
        }}
        style={{ ...INPUT, color: ink, colorScheme: useScheme() }}
      />
    </View>
  )
}

const INPUT: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  font: `16px ${Font.regular}`,
}
