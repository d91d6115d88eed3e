import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useToday } from '@/hooks/useClock'
import { useColors, useScheme } from '@/hooks/useColors'
import { dayOf, localDate, timeOf } from '@/lib/time/days'
import { formatDay } from '@/lib/time/format'

import { useBoxStyle } from './FieldFrame'
import type { PickerBoxProps } from './PickerBox.types'

// Given only a maximum, Android's dialog stops at 1970.
const EARLIEST_DAY = '1900-01-01'

/** A date or a time, never both at once: Android has a dialog for each. */
export function PickerBox(props: PickerBoxProps): ReactNode {
  const { mode, label, value, invalid, opensAt, min, max, onChange, onBlur } =
    props
  const { t } = useTranslation()
  const { brand } = useColors()
  const scheme = useScheme()
  const today = useToday()
  const box = useBoxStyle(invalid)
  // iOS's compact picker cannot be empty, so a field that starts empty gets wheels.
  const [startedEmpty] = useState(value === '')
  const [wheelsOpen, setWheelsOpen] = useState(false)

  const isDate = mode === 'date'
  const shown = value || opensAt || today
  const picker = {
    mode,
    value: isDate ? localDate(shown) : localDate(today, value),
    minimumDate: isDate ? localDate(min ?? EARLIEST_DAY, '00:00') : undefined,
    maximumDate: max ? localDate(max, '23:59') : undefined,
    onValueChange(_event: unknown, date: Date): void {
      onChange((isDate ? dayOf : timeOf)(date.getTime()))
      onBlur()
    },
  }
  const onIos = { ...picker, themeVariant: scheme, accentColor: brand }

  if (Platform.OS === 'ios' && !startedEmpty) {
    return (
      <View style={box}>
        <DateTimePicker
          {...onIos}
          display="compact"
          accessibilityLabel={label}
        />
      </View>
    )
  }

  function open(): void {
    Keyboard.dismiss()
    if (Platform.OS === 'android') {
      return DateTimePickerAndroid.open({
        ...picker,
        startOnYearSelection: !value,
      })
    }
    onChange(shown)
    setWheelsOpen(!wheelsOpen)
  }

  const text =
    (value && isDate ? formatDay(value) : value) || t('forms.chooseDate')
  return (
    <>
      <Touchable aria-label={`${label}: ${text}`} onPress={open} style={box}>
        <Text color={value ? 'ink' : 'inkSoft'} fill>
          {text}
        </Text>
        <Icon
          name={isDate ? 'calendar-outline' : 'time-outline'}
          color="inkSoft"
        />
      </Touchable>
      {wheelsOpen && <DateTimePicker {...onIos} display="spinner" />}
    </>
  )
}
