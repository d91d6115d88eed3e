import { useStore } from '@tanstack/react-form'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { FieldFrame } from '@/components/forms/FieldFrame'
import { SubmitButton } from '@/components/forms/SubmitButton'
import { useLeaveGuard } from '@/components/forms/useLeaveGuard'
import { useRuledForm } from '@/components/forms/useRuledForm'
import { choicesOf } from '@/components/ui/choices'
import { Column } from '@/components/ui/Layout'
import { OptionCards } from '@/components/ui/OptionCards'
import { useToday } from '@/hooks/useClock'
import { useProfiles, useQuantities } from '@/hooks/useHousehold'
import { modesFor, profileForm } from '@/lib/profiles/form'
import { addDays } from '@/lib/time/days'
import { type Profile, type ProfileInput, SEXES } from '@/lib/validators'

import { ColorDots } from './ColorDots'
import { Monogram } from './Monogram'

const TYPICAL_AGE_DAYS = 35 * 365

interface Props {
  header: ReactNode
  original?: Profile
  submitLabel: string
  onSave: (input: ProfileInput) => Promise<unknown>
  /** Follows the fields. */
  children?: ReactNode
}

/** The whole screen for creating or editing a profile. */
export function ProfileForm({
  header,
  original,
  submitLabel,
  onSave,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const quantities = useQuantities()
  const household = useProfiles()
  const today = useToday()
  const [rules] = useState(() => profileForm(quantities, household, original))
  const { form, saving } = useRuledForm(rules, onSave)
  const values = useStore(form.store, (state) => state.values)
  useLeaveGuard(
    form,
    !original || household.some(({ id }) => id === original.id),
  )

  function keepModePossible({ value: sex }: { value: string }): void {
    if (!modesFor(sex).includes(values.mode))
      form.setFieldValue('mode', 'normal')
  }

  return (
    <Screen
      header={header}
      footer={<SubmitButton label={submitLabel} {...saving} />}
    >
      <Column gap="tight" centered>
        <Monogram profile={values} size={72} />
        <form.Field name="avatarColor">
          {(field) => (
            <ColorDots
              value={values.avatarColor}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </Column>
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t('profiles.name')} autoCapitalize="words" />
        )}
      </form.AppField>
      <form.AppField name="sex" listeners={{ onChange: keepModePossible }}>
        {(field) => (
          <field.SegmentsField
            label={t('profiles.sex')}
            hint={t('profiles.sexHint')}
            choices={choicesOf(SEXES, (sex) => t(`profiles.sexes.${sex}`))}
          />
        )}
      </form.AppField>
      <form.AppField name="birthDate">
        {(field) => (
          <field.DayField
            label={t('profiles.birthDate')}
            opensAt={addDays(today, -TYPICAL_AGE_DAYS)}
            max={today}
          />
        )}
      </form.AppField>
      <form.AppField name="heightCm">
        {(field) => (
          <field.AmountField
            label={t('profiles.height')}
            quantity={quantities.height}
          />
        )}
      </form.AppField>
      <form.Field name="mode">
        {(field) => (
          <FieldFrame label={t('profiles.mode')}>
            <OptionCards
              label={t('profiles.mode')}
              value={values.mode}
              onChange={field.handleChange}
              choices={modesFor(values.sex).map((mode) => ({
                value: mode,
                label: t(`profiles.modes.${mode}`),
                detail: t(`profiles.modeHints.${mode}`),
              }))}
            />
          </FieldFrame>
        )}
      </form.Field>
      {children}
    </Screen>
  )
}
