import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RecordList } from '@/components/common/RecordList'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Column } from '@/components/ui/Layout'
import { useActions } from '@/hooks/useApp'
import { useToday } from '@/hooks/useClock'
import { useGoal } from '@/hooks/useGoal'
import { useQuantities } from '@/hooks/useHousehold'
import { useLogs } from '@/hooks/useLogs'
import { LOG_KINDS } from '@/lib/healthLogs/kinds'
import { presentLogRow } from '@/lib/healthLogs/rowPresenter'
import { bodyOn } from '@/lib/measurements/compose'
import { type Day, dayOf } from '@/lib/time/days'
import { nameDay } from '@/lib/time/format'
import type { HealthLog, LogType, Profile } from '@/lib/validators'
import { healthLogStore } from '@/stores/HealthLogStore'
import { sheetStore } from '@/stores/SheetStore'
import { toastStore } from '@/stores/ToastStore'

import { AddLogCard } from './AddLogCard'
import { LogForm } from './LogForm'
import { LogSummaryCard } from './LogSummaryCard'

const dayOfLog = (log: HealthLog): Day => dayOf(log.at, log.utcOffsetMin)

/** Any of the six logs: its summary, its form, and its entries by day. */
export function LogTool({
  owner,
  type,
}: {
  owner: Profile
  type: LogType
}): ReactNode {
  const { t } = useTranslation()
  const { logs, isEmpty, loadMore } = useLogs(owner.id, type)
  const store = useActions(healthLogStore)
  const { open, close } = useActions(sheetStore)
  const { say, attempt } = useActions(toastStore)
  const { start, active } = useGoal(owner)
  const quantities = useQuantities()
  const today = useToday()
  const { icon, color } = LOG_KINDS[type]
  const latest = logs.at(-1)

  function remove(log: HealthLog): void {
    attempt(async () => {
      await store.remove(log)
      say(t('logs.removed'), () => store.undoRemove(log))
    })
  }

  function edit(log: HealthLog): void {
    const content = (
      <>
        <LogForm
          owner={owner}
          entry={log}
          onSave={(input) => store.edit(log, input).then(() => close())}
        />
        <Button
          label={t('common.delete')}
          look="plainDanger"
          onPress={() => close().then(() => remove(log))}
        />
      </>
    )
    open({ title: t('logs.edit'), kind: 'form', content })
  }

  const header = (
    <Column>
      {isEmpty && (
        <EmptyState
          icon={icon}
          title={t('logs.empty')}
          message={t(`logs.pitches.${type}`)}
        />
      )}
      {latest && (
        <LogSummaryCard
          {...{ logs, latest, quantities, today }}
          body={bodyOn(owner, dayOfLog(latest))}
          weightKg={start?.weightKg}
          targetKcal={active?.plan?.dailyKcal}
        />
      )}
      <AddLogCard owner={owner} type={type} />
    </Column>
  )

  return (
    <RecordList
      records={logs}
      header={header}
      groupOf={dayOfLog}
      nameGroup={(day) => nameDay(day, today)}
      present={(log) =>
        presentLogRow(log, bodyOn(owner, dayOfLog(log)), quantities)
      }
      color={color}
      onOpen={edit}
      onDelete={remove}
      onEndReached={loadMore}
    />
  )
}
