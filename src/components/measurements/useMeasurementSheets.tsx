import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useActions } from '@/hooks/useApp'
import { useActiveProfile } from '@/hooks/useHousehold'
import type { Measurement } from '@/lib/validators'
import { sheetStore } from '@/stores/SheetStore'
import { lazyExport } from '@/components/common/lazyExport'

const AddSheet = lazyExport('AddSheet', () => import('./MeasurementSheets'))
const EditSheet = lazyExport('EditSheet', () => import('./MeasurementSheets'))

/** Opens the manual entry form for the person on the profile chip. */
export function useAddMeasurement(): () => void {
  const { t } = useTranslation()
  const { open } = useActions(sheetStore)
  const owner = useActiveProfile()
  return () =>
    open({
      title: t('measurements.addFor', { name: owner.name }),
      kind: 'form',
      content: <AddSheet owner={owner} />,
    })
}

/** Opens the sheet that edits, moves and deletes a measurement. */
export function useEditMeasurement(
  from: 'history' | 'report',
): (measurement: Measurement) => void {
  const { t } = useTranslation()
  const { open } = useActions(sheetStore)
  return useCallback(
    (measurement) =>
      open({
        title: t('measurements.edit'),
        kind: 'form',
        content: <EditSheet measurement={measurement} from={from} />,
      }),
    [open, t, from],
  )
}
