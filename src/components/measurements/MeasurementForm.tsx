import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SubmitButton } from '@/components/forms/SubmitButton'
import { useRuledForm } from '@/components/forms/useRuledForm'
import { FieldGrid } from '@/components/forms/FieldGrid'
import { useQuantities } from '@/hooks/useHousehold'
import type { ManualEntry } from '@/lib/measurements/compose'
import { measurementForm } from '@/lib/measurements/form'
import type { Measurement, Profile } from '@/lib/validators'

interface Props {
  owner: Profile
  original?: Measurement
  onSave: (entry: ManualEntry) => Promise<unknown>
}

export function MeasurementForm({ owner, original, onSave }: Props): ReactNode {
  const { t } = useTranslation()
  const quantities = useQuantities()
  const [rules] = useState(() => measurementForm(quantities, owner, original))
  const { form, saving } = useRuledForm(rules, onSave)
  // In both cases a typed figure would be stored, and never shown.
  const takesFat =
    (original ?? owner).mode !== 'pregnancy' && original?.basis !== 'impedance'

  return (
    <>
      <FieldGrid stacked={!!quantities.weight.larger}>
        <form.AppField name="weight">
          {(field) => (
            <field.AmountField
              label={t('metrics.names.weightKg')}
              quantity={quantities.weight}
            />
          )}
        </form.AppField>
        {takesFat && (
          <form.AppField name="bodyFat">
            {(field) => (
              <field.AmountField
                label={t('metrics.names.bodyFatPct')}
                quantity={quantities.percent}
                optional
              />
            )}
          </form.AppField>
        )}
      </FieldGrid>
      <form.AppField name="moment">
        {(field) => <field.MomentField />}
      </form.AppField>
      <SubmitButton label={t('common.save')} {...saving} />
    </>
  )
}
