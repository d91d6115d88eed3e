import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow, RowNote } from '@/components/ui/ListRow'
import { Failure } from '@/components/ui/Notice'
import { useGate, useMayUse } from '@/hooks/useAccess'
import { useActions, useSelect } from '@/hooks/useApp'
import { exportStore } from '@/stores/ExportStore'

export function ExportRow(): ReactNode {
  const { t } = useTranslation()
  const { exportCsv } = useActions(exportStore)
  const busy = useSelect(exportStore, (state) => state.busy)
  const error = useSelect(exportStore, (state) => state.error)
  const allowed = useMayUse('csvExport')
  const gate = useGate('csvExport')
  return (
    <>
      <ListRow
        icon="share"
        title={t('settings.export')}
        detail={t('settings.exportHint')}
        busy={busy}
        locked={!allowed}
        onPress={() => gate(exportCsv)}
      />
      {error && (
        <RowNote>
          <Failure message={error} />
        </RowNote>
      )}
    </>
  )
}
