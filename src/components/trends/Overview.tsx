import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AdBanner } from '@/components/common/AdBanner'
import { UnreadableNotice } from '@/components/common/UnreadableNotice'
import { ChipTabs } from '@/components/ui/ChipTabs'
import { choicesOf } from '@/components/ui/choices'
import { Column } from '@/components/ui/Layout'
import { Segments } from '@/components/ui/Segments'
import { useGate, useMayUse } from '@/hooks/useAccess'
import { useToday } from '@/hooks/useClock'
import { useGoal } from '@/hooks/useGoal'
import { useCountedHistory } from '@/hooks/useHistory'
import { useActiveProfile, useQuantities } from '@/hooks/useHousehold'
import { FREE_CHART_DAYS } from '@/lib/billing/access'
import type { MetricKey } from '@/lib/bodyComposition/healthyRanges'
import { METRIC_KEYS } from '@/lib/metrics/table'
import { RANGE_DAYS, RANGE_KEYS, type RangeKey } from '@/lib/trends/ranges'
import { TREND_RUN_UP_DAYS } from '@/lib/trends/trendWeight'

import { ChartCard } from './ChartCard'
import { NoHistory } from './NoHistory'

interface Props {
  metric: MetricKey
  onMetricChange: (metric: MetricKey) => void
}

/** Everything on Trends above the History list. */
export function Overview({ metric, onMetricChange }: Props): ReactNode {
  const { t } = useTranslation()
  const profile = useActiveProfile()
  const quantities = useQuantities()
  const today = useToday()
  const gate = useGate('fullHistory')
  const fullHistory = useMayUse('fullHistory')
  const isLocked = (key: RangeKey): boolean =>
    !fullHistory && RANGE_DAYS[key] > FREE_CHART_DAYS

  const [chosenRange, setRange] = useState<RangeKey>('30d')
  // Pro can lapse while a long range is showing.
  const range = isLocked(chosenRange) ? '30d' : chosenRange
  const records = useCountedHistory(
    profile.id,
    RANGE_DAYS[range] + TREND_RUN_UP_DAYS,
  )
  const goalKg = useGoal(profile).active?.goal.targetWeightKg

  return (
    <Column>
      <ChipTabs
        label={t('trends.metric')}
        choices={choicesOf(METRIC_KEYS, (key) => t(`metrics.names.${key}`))}
        value={metric}
        onChange={onMetricChange}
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
        <ChartCard {...{ records, metric, range, goalKg, quantities, today }} />
      )}
      <AdBanner placement="trends" />
    </Column>
  )
}
