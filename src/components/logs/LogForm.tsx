import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldGrid } from '@/components/forms/FieldGrid'
import { SubmitButton } from '@/components/forms/SubmitButton'
import { useRuledForm } from '@/components/forms/useRuledForm'
import { useQuantities } from '@/hooks/useHousehold'
import { logForm } from '@/lib/healthLogs/form'
import { LOG_KINDS } from '@/lib/healthLogs/kinds'
import type { HealthLogInput, Profile } from '@/lib/validators'

interface Props {
  owner: Profile
  entry: HealthLogInput
  submitLabel: string
  onSave: (input: HealthLogInput) => Promise<unknown>
}

export function LogForm({
  owner,
  entry,
  submitLabel,
  onSave,
}: Props): ReactNode {
  const { t } = useTranslation()
  const quantities = useQuantities()
  const rules = useMemo(
    () => logForm(quantities, owner, entry),
    [quantities, owner, entry],
  )
  const { form, saving } = useRuledForm(rules, save)
  const { named, fields } = LOG_KINDS[entry.type]

  async function save(input: HealthLogInput): Promise<void> {
    await onSave(input)
    form.reset()
  }

  return (
    <>
      {named && (
        <form.AppField name="name">
          {(field) => <field.TextField label={t('logs.fields.name')} />}
        </form.AppField>
      )}
      <FieldGrid>
        {fields.map(({ key, quantity, optional }) => (
          <form.AppField key={key} name={key}>
            {(field) => (
              <field.AmountField
                label={t(`logs.fields.${key}`)}
                quantity={quantities[quantity]}
                optional={optional}
              />
            )}
          </form.AppField>
        ))}
      </FieldGrid>
      <form.AppField name="moment">
        {(field) => <field.MomentField />}
      </form.AppField>
      <SubmitButton label={submitLabel} {...saving} />
    </>
  )
}
