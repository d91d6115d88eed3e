import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { BackHeader, Screen } from '@/components/common/Screen'
import { FieldGrid } from '@/components/forms/FieldGrid'
import { SubmitButton } from '@/components/forms/SubmitButton'
import { useRuledForm } from '@/components/forms/useRuledForm'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useActions } from '@/hooks/useApp'
import { useProfile, useQuantities } from '@/hooks/useHousehold'
import { useTask } from '@/hooks/useTask'
import { slotForm } from '@/lib/forms/slot'
import { scaleStore } from '@/stores/ScaleStore'
import type { ScreenProps } from '@/types/navigation'

const FIELDS = ['slot', 'code'] as const

/** The ways out when a scale with user slots turns someone down. */
export function ScaleSlotScreen({
  route,
  navigation,
}: ScreenProps<'ScaleSlot'>): ReactNode {
  const { t } = useTranslation()
  const { profileId, kind } = route.params
  const name = useProfile(profileId)?.name
  const { enterSlot, registerAgain, skipSlot } = useActions(scaleStore)
  const { count } = useQuantities()
  const { run, ...registering } = useTask()
  const leave = (): void => navigation.goBack()
  const [rules] = useState(() => slotForm(count))
  const { form, saving } = useRuledForm(rules, (entered) =>
    enterSlot({ ...entered, profileId }).then(leave),
  )

  function skip(): void {
    skipSlot(profileId)
    leave()
  }

  return (
    <Screen header={<BackHeader title={t('scale.slot.title')} />}>
      <EmptyState
        icon="key"
        title={t(`scale.slot.problems.${kind}.title`)}
        message={t(`scale.slot.problems.${kind}.message`, { name })}
      >
        <SubmitButton
          {...registering}
          label={t('scale.slot.register')}
          submit={() => run(() => registerAgain(profileId).then(leave))}
        />
      </EmptyState>
      <Section title={t('scale.slot.enter')}>
        <Card>
          <Text variant="small">{t('scale.slot.explain')}</Text>
          <FieldGrid>
            {FIELDS.map((key) => (
              <form.AppField key={key} name={key}>
                {(field) => (
                  <field.AmountField
                    label={t(`scale.slot.${key}`)}
                    quantity={count}
                  />
                )}
              </form.AppField>
            ))}
          </FieldGrid>
          <SubmitButton label={t('common.save')} {...saving} />
        </Card>
      </Section>
      <Button label={t('scale.slot.skip')} look="plain" onPress={skip} />
    </Screen>
  )
}
