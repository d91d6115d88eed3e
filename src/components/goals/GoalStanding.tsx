import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Row } from '@/components/ui/Layout'
import { Pill } from '@/components/ui/Pill'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import type { ActiveGoal } from '@/hooks/useGoal'
import { useQuantities } from '@/hooks/useHousehold'
import { presentProgress } from '@/lib/goalPlan/presenter'

import { NowToTarget } from './NowToTarget'
import { PlanCard } from './PlanCard'

export function GoalStanding({
  goal,
  progress,
  plan,
  nowKg,
}: ActiveGoal & { nowKg: number }): ReactNode {
  const { t } = useTranslation()
  const { status, message } = presentProgress(progress, useQuantities())
  return (
    <>
      <NowToTarget nowKg={nowKg} targetKg={goal.targetWeightKg}>
        <ProgressBar
          label={t('goal.progressLabel')}
          fraction={progress.fraction}
        />
        <Row gap="small" wrap>
          <Pill {...status} />
          <Text variant="small">{message}</Text>
        </Row>
      </NowToTarget>
      {plan && <PlanCard plan={plan} />}
    </>
  )
}
