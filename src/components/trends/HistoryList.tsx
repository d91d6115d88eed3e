import { type ReactElement, type ReactNode, useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { RecordList } from '@/components/common/RecordList'
import { useEditMeasurement } from '@/components/measurements/useMeasurementSheets'
import { useActions } from '@/hooks/useApp'
import { useToday } from '@/hooks/useClock'
import { useHistory } from '@/hooks/useHistory'
import { useActiveProfile, useQuantities } from '@/hooks/useHousehold'
import { useMeasurementChanges } from '@/hooks/useMeasurementChanges'
import type { MetricKey } from '@/lib/bodyComposition/healthyRanges'
import { dayOf } from '@/lib/time/days'
import { formatDay } from '@/lib/time/format'
import { presentHistoryRow } from '@/lib/trends/historyPresenter'
import type { Measurement } from '@/lib/validators'
import { measurementStore } from '@/stores/MeasurementStore'

const ROWS_PER_LOAD = 100

function monthOf({ takenAt, utcOffsetMin }: Measurement): string {
  return dayOf(takenAt, utcOffsetMin).slice(0, 7)
}

interface Props {
  metric: MetricKey
  header: ReactElement
}

export function HistoryList({ metric, header }: Props): ReactNode {
  const { t } = useTranslation()
  const profileId = useActiveProfile().id
  const { records } = useHistory(profileId)
  const { load } = useActions(measurementStore)
  const { remove } = useMeasurementChanges()
  const edit = useEditMeasurement('history')
  const quantities = useQuantities()
  const today = useToday()
  const [newestMonth] = records.slice(-1).map(monthOf)

  const nameMonth = useCallback(
    (month: string) => {
      const second = formatDay(`${month}-01`, 'month')
      return month === newestMonth
        ? t('common.pair', { first: t('trends.history'), second })
        : second
    },
    [newestMonth, t],
  )

  const present = useCallback(
    (measurement: Measurement, previous?: Measurement) =>
      presentHistoryRow(measurement, previous, { metric, quantities, today }),
    [metric, quantities, today],
  )

  return (
    <RecordList
      records={records}
      header={header}
      groupOf={monthOf}
      nameGroup={nameMonth}
      present={present}
      color="inkSoft"
      onOpen={edit}
      onDelete={remove}
      onEndReached={() =>
        load(profileId, (read) => read.length >= records.length + ROWS_PER_LOAD)
      }
    />
  )
}
