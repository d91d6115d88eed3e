import { type ReactNode, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Font } from '@/constants/Tokens'
import { useColors, useScheme } from '@/hooks/useColors'

import { useBoxStyle } from './FieldFrame'

interface Props extends TextInputProps {
  label: string
  invalid: boolean
  unit?: string
  ref?: Ref<TextInput>
}

export function TextBox({
  label,
  invalid,
  unit,
  onBlur,
  ...rest
}: Props): ReactNode {
  const { ink, inkSoft, brand } = useColors()
  const [focused, setFocused] = useState(false)
  return (
    <View style={useBoxStyle(invalid, focused)}>
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        autoCorrect={false}
        returnKeyType="done"
        keyboardAppearance={useScheme()}
        placeholderTextColor={inkSoft}
        cursorColor={brand}
        {...rest}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, { color: ink }]}
      />
      {!!unit && (
        <Text aria-hidden color="inkSoft">
          {unit}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: Font.regular,
    fontSize: 17,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
