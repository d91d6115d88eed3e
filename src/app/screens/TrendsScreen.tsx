import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AdBanner } from '@/components/common/AdBanner'
import { Frame } from '@/components/common/Frame'
import { TabHeader } from '@/components/common/Screen'
import { UnreadableNotice } from '@/components/common/UnreadableNotice'
import { useAddMeasurement } from '@/components/measurements/useMeasurementSheets'
import { ProfileChip } from '@/components/profiles/ProfileChip'
import { ChartCard } from '@/components/trends/ChartCard'
import { HistoryList } from '@/components/trends/HistoryList'
import { NoHistory } from '@/components/trends/NoHistory'
import { IconButton } from '@/components/ui/Button'
import { ChipTabs } from '@/components/ui/ChipTabs'
import { choicesOf } from '@/components/ui/choices'
import { Column } from '@/components/ui/Layout'
import { Segments } from '@/components/ui/Segments'
import { useGate, useMayUse } from '@/hooks/useAccess'
import { useToday } from '@/hooks/useClock'
import { useGoal } from '@/hooks/useGoal'
import { useHistory } from '@/hooks/useHistory'
import { useActiveProfile, useQuantities } from '@/hooks/useHousehold'
import { FREE_CHART_DAYS } from '@/lib/billing/access'
import type { MetricKey } from '@/lib/bodyComposition/healthyRanges'
import { METRIC_KEYS } from '@/lib/metrics/table'
import { RANGE_DAYS, RANGE_KEYS, type RangeKey } from '@/lib/trends/ranges'
import { countedRecords, TREND_RUN_UP_DAYS } from '@/lib/trends/trendWeight'

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation()
  const profile = useActiveProfile()
  const quantities = useQuantities()
  const today = useToday()
  const addMeasurement = useAddMeasurement()
  const gate = useGate('fullHistory')
  const fullHistory = useMayUse('fullHistory')
  const isLocked = (key: RangeKey): boolean =>
    !fullHistory && RANGE_DAYS[key] > FREE_CHART_DAYS

  const [metric, setMetric] = useState<MetricKey>('weightKg')
  const [chosenRange, setRange] = useState<RangeKey>('30d')
  // Pro can lapse while a long range is showing.
  const range = isLocked(chosenRange) ? '30d' : chosenRange
  const { records } = useHistory(
    profile.id,
    RANGE_DAYS[range] + TREND_RUN_UP_DAYS,
  )
  const counted = useMemo(() => countedRecords(records), [records])
  const goalKg = useGoal(profile).active?.goal.targetWeightKg

  const overview = (
    <Column>
      <ChipTabs
        label={t('trends.metric')}
        choices={choicesOf(METRIC_KEYS, (key) => t(`metrics.names.${key}`))}
        value={metric}
        onChange={setMetric}
      />
      <Segments
        label={t('trends.range')}
        choices={RANGE_KEYS.map((key) => ({
          value: key,
          label: t(`trends.ranges.${key}`),
          locked: isLocked(key),
        }))}
        value={range}
        onChange={(key) =>
          isLocked(key) ? gate(() => setRange(key)) : setRange(key)
        }
      />
      <UnreadableNotice />
      {records.length === 0 ? (
        <NoHistory />
      ) : (
        <ChartCard
          records={counted}
          {...{ metric, range, goalKg, quantities, today }}
        />
      )}
      <AdBanner placement="trends" />
    </Column>
  )

  return (
    <Frame
      header={
        <TabHeader title={t('common.tabs.Trends')}>
          <ProfileChip />
          <IconButton
            icon="add"
            label={t('measurements.add')}
            onPress={addMeasurement}
          />
        </TabHeader>
      }
    >
      <HistoryList
        profileId={profile.id}
        records={records}
        metric={metric}
        header={overview}
      />
    </Frame>
  )
}
