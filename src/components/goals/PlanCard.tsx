import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Stats } from '@/components/ui/Stats'
import { Text } from '@/components/ui/Text'
import { useToday } from '@/hooks/useClock'
import { useQuantities } from '@/hooks/useHousehold'
import type { GoalPlan } from '@/lib/goalPlan/plan'
import { presentPlan } from '@/lib/goalPlan/presenter'

export function PlanCard({ plan }: { plan: GoalPlan }): ReactNode {
  const { title, stats, note } = presentPlan(plan, useQuantities(), useToday())
  return (
    <Card>
      <Text variant="overline">{title}</Text>
      <Stats stats={stats} />
      {note && <Text variant="small">{note}</Text>}
    </Card>
  )
}
