import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { Failure } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { ToggleRow } from '@/components/ui/ToggleRow'
import { useActions, useApp, useWholeState } from '@/hooks/useApp'
import { useProfiles } from '@/hooks/useHousehold'
import { useTask } from '@/hooks/useTask'
import { listCounts } from '@/lib/profiles/counts'
import { backupStore } from '@/stores/BackupStore'
import { profileStore } from '@/stores/ProfileStore'
import { sheetStore } from '@/stores/SheetStore'

function DeleteAllSheet({ what }: { what: string }): ReactNode {
  const { t } = useTranslation()
  const { restart } = useApp()
  const { close } = useActions(sheetStore)
  const { status, busy, failure, deleteAllData } = useWholeState(backupStore)
  const [serverCopy, setServerCopy] = useState(false)

  async function deleteAll(): Promise<void> {
    if (await deleteAllData({ serverCopy })) await close().then(restart)
  }

  return (
    <>
      <Text color="inkSoft">{t('settings.deleteAll.message', { what })}</Text>
      {(status === 'signedIn' || serverCopy) && (
        <RowGroup>
          <ToggleRow
            title={t('settings.deleteAll.serverCopy')}
            value={serverCopy}
            onChange={setServerCopy}
          />
        </RowGroup>
      )}
      {failure?.task === 'deleteAllData' && (
        <Failure message={failure.message} />
      )}
      <Button
        label={t('settings.deleteAll.yes')}
        look="danger"
        busy={!!busy}
        onPress={deleteAll}
      />
      <Button label={t('common.cancel')} look="plain" onPress={close} />
    </>
  )
}

export function DeleteAllRow(): ReactNode {
  const { t } = useTranslation()
  const profiles = useProfiles()
  const { countRecords } = useActions(profileStore)
  const { open } = useActions(sheetStore)
  const counting = useTask()

  async function ask(): Promise<void> {
    const counts = await countRecords(profiles.map(({ id }) => id))
    const what = listCounts({ ...counts, profiles: profiles.length })
    open({
      title: t('settings.deleteAll.title'),
      kind: 'menu',
      content: <DeleteAllSheet what={what} />,
    })
  }

  return (
    <ListRow
      icon="trash"
      color="alarm"
      title={t('settings.deleteAll.row')}
      busy={counting.busy}
      onPress={() => counting.run(ask)}
    />
  )
}
