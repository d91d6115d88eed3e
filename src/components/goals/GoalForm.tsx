import { useStore } from '@tanstack/react-form'
import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldGrid } from '@/components/forms/FieldGrid'
import { SubmitButton } from '@/components/forms/SubmitButton'
import { useRuledForm } from '@/components/forms/useRuledForm'
import { Button } from '@/components/ui/Button'
import { choicesOf } from '@/components/ui/choices'
import { Notice } from '@/components/ui/Notice'
import { useQuantities } from '@/hooks/useHousehold'
import { goalForm } from '@/lib/goalPlan/form'
import { type Aim, planGoal, type Start } from '@/lib/goalPlan/plan'
import { formatNearDay } from '@/lib/time/format'
import { formatGap } from '@/lib/units/format'
import { ACTIVITY_LEVELS, type Goal } from '@/lib/validators'

import { NowToTarget } from './NowToTarget'
import { PlanCard } from './PlanCard'

interface Props {
  start: Start
  original?: Goal
  onSave: (aim: Aim) => Promise<unknown>
}

/** Shows the plan as it is typed. */
export function GoalForm({ start, original, onSave }: Props): ReactNode {
  const { t } = useTranslation()
  const quantities = useQuantities()
  const rules = useMemo(
    () => goalForm(quantities, start, original),
    [quantities, start, original],
  )
  const { form, saving } = useRuledForm(rules, onSave)
  const values = useStore(form.store, (state) => state.values)
  const aim = rules.schema.safeParse(values).data
  const plan = aim && planGoal(aim, start)
  const safeDate = plan?.safeDate

  return (
    <>
      <NowToTarget nowKg={start.weightKg} targetKg={aim?.targetWeightKg} />
      <FieldGrid stacked={!!quantities.weight.larger}>
        <form.AppField name="targetWeightKg">
          {(field) => (
            <field.AmountField
              label={t('goal.targetWeight')}
              quantity={quantities.weight}
            />
          )}
        </form.AppField>
        <form.AppField name="targetDate">
          {(field) => (
            <field.DayField label={t('goal.targetDate')} min={start.today} />
          )}
        </form.AppField>
      </FieldGrid>
      <form.AppField name="activityLevel">
        {(field) => (
          <field.SegmentsField
            label={t('goal.activity')}
            hint={t(`goal.activityHints.${values.activityLevel}`)}
            choices={choicesOf(ACTIVITY_LEVELS, (level) =>
              t(`goal.activities.${level}`),
            )}
          />
        )}
      </form.AppField>
      {safeDate && (
        <Notice
          tone="high"
          title={t('goal.tooFastTitle')}
          message={t('goal.tooFast', {
            needed: formatGap(plan.neededPaceKg, quantities.weight),
            cap: formatGap(plan.capKg, quantities.weight),
          })}
        >
          <Button
            label={t('goal.useDate', {
              day: formatNearDay(safeDate, start.today, 'spelled'),
            })}
            onPress={() => form.setFieldValue('targetDate', safeDate)}
          />
        </Notice>
      )}
      {plan && <PlanCard plan={plan} />}
      <SubmitButton label={t('goal.save')} {...saving} />
    </>
  )
}
