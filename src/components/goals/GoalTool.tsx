import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common/Confirm'
import { RecordRow } from '@/components/common/RecordRow'
import { useAddMeasurement } from '@/components/measurements/useMeasurementSheets'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { RowGroup } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { useActions } from '@/hooks/useApp'
import { useGoal } from '@/hooks/useGoal'
import { useQuantities } from '@/hooks/useHousehold'
import type { Aim } from '@/lib/goalPlan/plan'
import { presentGoalRow } from '@/lib/goalPlan/presenter'
import { revisedGoal } from '@/lib/goalPlan/start'
import type { Goal, Profile } from '@/lib/validators'
import { goalStore } from '@/stores/GoalStore'
import { sheetStore } from '@/stores/SheetStore'

import { GoalForm } from './GoalForm'
import { GoalStanding } from './GoalStanding'

export function GoalTool({ owner }: { owner: Profile }): ReactNode {
  const { t } = useTranslation()
  const { goals, paused, start, active } = useGoal(owner)
  const store = useActions(goalStore)
  const { open, close } = useActions(sheetStore)
  const addMeasurement = useAddMeasurement()
  const quantities = useQuantities()
  const confirm = useConfirm()

  if (paused) {
    return (
      <EmptyState
        icon="pause"
        title={t(`goal.paused.${paused}.title`)}
        message={t(`goal.paused.${paused}.message`)}
      />
    )
  }
  if (!start) {
    return (
      <EmptyState
        icon="flag"
        title={t('goal.noWeightTitle')}
        message={t('goal.noWeight')}
      >
        <Button label={t('measure.byHand')} onPress={addMeasurement} />
      </EmptyState>
    )
  }

  const add = (aim: Aim): Promise<void> =>
    store.add({ ...aim, profileId: owner.id, startWeightKg: start.weightKg })
  if (!active) return <GoalForm start={start} onSave={add} />

  async function askToDelete(goal: Goal): Promise<void> {
    const answer = await confirm({
      title: t('goal.deleteTitle'),
      message: t('goal.deleteMessage'),
      yes: t('common.delete'),
      action: () => store.remove(goal),
    })
    if (answer === 'yes') await close()
  }

  const openForm = (goal?: Goal): void => {
    const save = (aim: Aim): Promise<void> => {
      if (!goal) return add(aim)
      const change = goal === active.goal ? revisedGoal(goal, aim, start) : aim
      return store.update(goal.id, change)
    }
    const content = (
      <>
        <GoalForm
          start={start}
          original={goal}
          onSave={(aim) => save(aim).then(() => close())}
        />
        {goal && (
          <Button
            label={t('common.delete')}
            look="plainDanger"
            onPress={() => askToDelete(goal)}
          />
        )}
      </>
    )
    open({ title: t(goal ? 'goal.edit' : 'goal.add'), kind: 'form', content })
  }

  return (
    <>
      <GoalStanding {...active} nowKg={start.weightKg} />
      <Section title={t('goal.list')}>
        <RowGroup>
          {goals.map((goal) => (
            <RecordRow
              key={goal.id}
              {...presentGoalRow(goal, quantities)}
              color={goal === active.goal ? 'brand' : 'inkSoft'}
              note={goal === active.goal ? t('goal.active') : undefined}
              onPress={() => openForm(goal)}
            />
          ))}
        </RowGroup>
      </Section>
      <Button label={t('goal.add')} look="secondary" onPress={openForm} />
    </>
  )
}
