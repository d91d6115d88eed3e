import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/Card'
import { Icon, IconBadge } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { Stats } from '@/components/ui/Stats'
import { Text } from '@/components/ui/Text'
import { useToday } from '@/hooks/useClock'
import { useGoal } from '@/hooks/useGoal'
import { useHistory } from '@/hooks/useHistory'
import { useActiveProfile, useQuantities } from '@/hooks/useHousehold'
import { useStack } from '@/hooks/useStack'
import { presentGlance } from '@/lib/measurements/glancePresenter'

export function LastWeighInCard(): ReactNode {
  const { t } = useTranslation()
  const profile = useActiveProfile()
  const last = useHistory(profile.id).records.at(-1)
  const { active } = useGoal(profile)
  const quantities = useQuantities()
  const today = useToday()
  const stack = useStack()

  const glance =
    last && presentGlance(last, active?.progress.leftKg, quantities, today)
  const open =
    last &&
    (() =>
      stack.navigate('Report', {
        profileId: profile.id,
        measurementId: last.id,
      }))
  return (
    <Card onPress={open}>
      <Row>
        <IconBadge name={last ? 'scale' : 'scale-outline'} />
        <Text variant="small" fill>
          {glance?.title ?? t('measure.noWeighIns')}
        </Text>
        {last && <Icon name="chevron-forward" size={18} color="inkSoft" />}
      </Row>
      {glance && <Stats stats={glance.stats} />}
    </Card>
  )
}
