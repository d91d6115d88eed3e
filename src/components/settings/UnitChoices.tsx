import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldFrame } from '@/components/forms/FieldFrame'
import { type ChoiceProps, choicesOf } from '@/components/ui/choices'
import { Segments } from '@/components/ui/Segments'
import { HEIGHT_UNITS, type Units, WEIGHT_UNITS } from '@/lib/validators'

export function Preference<Value extends string>(
  props: ChoiceProps<Value>,
): ReactNode {
  return (
    <FieldFrame label={props.label}>
      <Segments {...props} />
    </FieldFrame>
  )
}

interface Props {
  units: Units
  onChange: (change: Partial<Units>) => void
}

export function UnitChoices({ units, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Preference
        label={t('settings.weightUnit')}
        choices={choicesOf(WEIGHT_UNITS, (unit) => t(`units.${unit}`))}
        value={units.weight}
        onChange={(weight) => onChange({ weight })}
      />
      <Preference
        label={t('settings.heightUnit')}
        choices={choicesOf(HEIGHT_UNITS, (unit) => t(`units.${unit}`))}
        value={units.height}
        onChange={(height) => onChange({ height })}
      />
    </>
  )
}
