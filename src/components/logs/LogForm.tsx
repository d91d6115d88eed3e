import { type ReactNode, useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldGrid } from '@/components/forms/FieldGrid'
import { SubmitButton } from '@/components/forms/SubmitButton'
import { useRuledForm } from '@/components/forms/useRuledForm'
import { Chip } from '@/components/ui/Chip'
import { Row } from '@/components/ui/Layout'
import { useQuantities } from '@/hooks/useHousehold'
import { logForm } from '@/lib/healthLogs/form'
import { LOG_KINDS } from '@/lib/healthLogs/kinds'
import { formatAmount } from '@/lib/units/format'
import type { HealthLogInput, Profile } from '@/lib/validators'

interface Props {
  owner: Profile
  entry: HealthLogInput
  isNew?: boolean
  onSave: (input: HealthLogInput) => Promise<unknown>
}

export function LogForm({ owner, entry, isNew, onSave }: Props): ReactNode {
  const { t } = useTranslation()
  const quantities = useQuantities()
  const rules = useMemo(
    () => logForm(quantities, owner, entry),
    [quantities, owner, entry],
  )
  const { form, saving } = useRuledForm(rules, save)
  const { named, fields, quickAdds } = LOG_KINDS[entry.type]

  // A touched form ignores new defaults, but a time that nobody changed must keep up with the clock.
  useEffect(() => {
    if (form.getFieldMeta('moment')?.isDirty) return
    form.setFieldValue('moment', rules.initial.moment, {
      dontUpdateMeta: true,
      dontRunListeners: true,
      dontValidate: true,
    })
  }, [form, rules])

  async function save(input: HealthLogInput): Promise<void> {
    await onSave(input)
    form.reset()
  }

  return (
    <>
      {isNew && quickAdds && (
        <Row gap="small" wrap>
          {quickAdds.map((value) => {
            const amount = formatAmount(value, quantities[fields[0].quantity])
            return (
              <Chip
                key={value}
                label={t('logs.quickAdd', { amount })}
                aria-label={t('logs.quickAddLabel', { amount })}
                onPress={() => {
                  form.setFieldValue(fields[0].key, [String(value)])
                  saving.submit()
                }}
              />
            )
          })}
        </Row>
      )}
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
      <SubmitButton label={t(isNew ? 'logs.add' : 'common.save')} {...saving} />
    </>
  )
}
