import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { WhenReady } from '@/components/common/WhenReady'
import { DemoControls } from '@/components/measure/DemoControls'
import { LastWeighInCard } from '@/components/measure/LastWeighInCard'
import { LiveDial } from '@/components/measure/LiveDial'
import { ScaleHint, ScalePill } from '@/components/measure/ScaleStatus'
import {
  SlotNotice,
  UnclaimedNotice,
} from '@/components/measure/WaitingNotices'
import { useAddMeasurement } from '@/components/measurements/useMeasurementSheets'
import { ProfileChip } from '@/components/profiles/ProfileChip'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useApp, useSelect } from '@/hooks/useApp'
import { useToday } from '@/hooks/useClock'
import { formatDay } from '@/lib/time/format'
import { scaleStore } from '@/stores/ScaleStore'
import { settingsStore } from '@/stores/SettingsStore'

export function MeasureScreen(): ReactNode {
  const { t } = useTranslation()
  const { demoScale } = useApp().app.services
  const usesDemo = useSelect(
    scaleStore,
    (state) => state.scale?.kind === 'demo',
  )
  const weightUnit = useSelect(settingsStore, (state) => state.units.weight)
  const addMeasurement = useAddMeasurement()
  const today = useToday()

  return (
    <Screen
      header={
        <Row gap="small" spread>
          <ProfileChip />
          <ScalePill />
        </Row>
      }
    >
      <Text variant="overline" level={1} centered>
        {formatDay(today, 'headline')}
      </Text>
      <LiveDial />
      <ScaleHint />
      <WhenReady>
        <UnclaimedNotice />
        <SlotNotice />
        {usesDemo && demoScale && (
          <DemoControls key={weightUnit} demoScale={demoScale} />
        )}
        <LastWeighInCard />
        <Button
          label={t('measure.byHand')}
          look="plain"
          onPress={addMeasurement}
        />
      </WhenReady>
    </Screen>
  )
}
