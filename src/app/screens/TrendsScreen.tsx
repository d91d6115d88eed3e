import { type ReactNode, useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Frame } from '@/components/common/Frame'
import { TabHeader } from '@/components/common/Screen'
import { useAddMeasurement } from '@/components/measurements/useMeasurementSheets'
import { ProfileChip } from '@/components/profiles/ProfileChip'
import { HistoryList } from '@/components/trends/HistoryList'
import { Overview } from '@/components/trends/Overview'
import { IconButton } from '@/components/ui/Button'
import type { MetricKey } from '@/lib/bodyComposition/healthyRanges'

export function TrendsScreen(): ReactNode {
  const { t } = useTranslation()
  const addMeasurement = useAddMeasurement()
  const [metric, setMetric] = useState<MetricKey>('weightKg')
  const overview = useMemo(
    () => <Overview metric={metric} onMetricChange={setMetric} />,
    [metric],
  )
  // The chart changes first, and the rows under it follow.
  const rowMetric = useDeferredValue(metric)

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
      <HistoryList metric={rowMetric} header={overview} />
    </Frame>
  )
}
