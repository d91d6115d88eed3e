import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Choice } from '@/components/ui/choices'
import { Row } from '@/components/ui/Layout'
import { Segments } from '@/components/ui/Segments'
import { useToday } from '@/hooks/useClock'
import type { MomentText } from '@/lib/forms/moment'

import { FieldFrame } from './FieldFrame'
import { useBoundField } from './formContext'
import { PickerBox } from './PickerBox'
import type { PickerBoxProps } from './PickerBox.types'

export function DayField(
  props: Pick<PickerBoxProps, 'label' | 'opensAt' | 'min' | 'max'>,
): ReactNode {
  const { error, ...field } = useBoundField<string>()
  return (
    <FieldFrame label={props.label} error={error}>
      <PickerBox {...props} {...field} mode="date" invalid={!!error} />
    </FieldFrame>
  )
}

export function MomentField(): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  const { value, error, onChange, onBlur, register } =
    useBoundField<MomentText>()
  const shared = { invalid: !!error, onBlur }
  return (
    <FieldFrame label={t('forms.when')} error={error}>
      <Row gap="small" wrap>
        <View style={styles.day}>
          <PickerBox
            {...shared}
            mode="date"
            label={t('forms.date')}
            max={today}
            register={register}
            value={value.day}
            onChange={(day) => onChange({ ...value, day })}
          />
        </View>
        <View style={styles.time}>
          <PickerBox
            {...shared}
            mode="time"
            label={t('forms.time')}
            value={value.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        </View>
      </Row>
    </FieldFrame>
  )
}

interface SegmentsFieldProps {
  label: string
  choices: readonly Choice<string>[]
  hint?: string
}

export function SegmentsField({
  hint,
  ...props
}: SegmentsFieldProps): ReactNode {
  const { value, error, onChange } = useBoundField<string>()
  return (
    <FieldFrame label={props.label} error={error} hint={hint}>
      <Segments {...props} value={value} onChange={onChange} />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  day: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 140 },
})
