import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common/Confirm'
import { Button } from '@/components/ui/Button'
import {
  ListRow,
  type ListRowProps,
  RowGroup,
  RowNote,
} from '@/components/ui/ListRow'
import { useWholeState } from '@/hooks/useApp'
import { backupStore } from '@/stores/BackupStore'

import { useBackupAge } from './useBackupAge'

interface TaskRowProps extends Pick<
  ListRowProps,
  'icon' | 'color' | 'onPress'
> {
  task:
    'previewBackup' | 'signOut' | 'deleteAccount' | 'saveFile' | 'previewFile'
}

function TaskRow({ task, ...row }: TaskRowProps): ReactNode {
  const { t } = useTranslation()
  const state = useWholeState(backupStore)
  return (
    <ListRow
      title={t(`backup.tasks.${task}`)}
      busy={state.busy === task}
      disabled={!!state.busy}
      onPress={() => state[task]()}
      {...row}
    />
  )
}

export function AccountActions(): ReactNode {
  const { t } = useTranslation()
  const { email, busy, backUp, deleteAccount } = useWholeState(backupStore)
  const confirm = useConfirm()
  const age = useBackupAge()
  const askToDelete = (): unknown =>
    confirm({
      title: t('backup.deleteTitle'),
      message: t('backup.deleteMessage'),
      yes: t('common.delete'),
      action: deleteAccount,
    })

  return (
    <RowGroup>
      <>
        <ListRow icon="cloud" title={age} detail={email ?? undefined} />
        <RowNote>
          <Button
            label={t('backup.backUp')}
            busy={busy === 'backUp'}
            onPress={backUp}
          />
        </RowNote>
      </>
      <TaskRow task="previewBackup" icon="cloud-download" />
      <TaskRow task="signOut" icon="log-out" />
      <TaskRow
        task="deleteAccount"
        icon="trash"
        color="alarm"
        onPress={askToDelete}
      />
    </RowGroup>
  )
}

export function FileActions({ hasData }: { hasData: boolean }): ReactNode {
  return (
    <RowGroup>
      {hasData && <TaskRow task="saveFile" icon="save" />}
      <TaskRow task="previewFile" icon="folder-open" />
    </RowGroup>
  )
}
