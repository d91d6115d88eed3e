import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { ToggleRow } from '@/components/ui/ToggleRow'
import { useWholeState } from '@/hooks/useApp'
import { useToday } from '@/hooks/useClock'
import type { RestorePreview } from '@/lib/backup/state'
import { listCounts } from '@/lib/profiles/counts'
import { utcOffsetAt } from '@/lib/time/days'
import { nameMoment } from '@/lib/time/format'
import { backupStore } from '@/stores/BackupStore'

const EFFECTS = [
  ['inBackup', 'archive'],
  ['added', 'add'],
  ['updated', 'sync'],
  ['removed', 'remove'],
] as const

interface Props {
  preview: RestorePreview
  onRestored: () => void
}

/** What a restore would do, before it does it. */
export function RestoreSummary({ preview, onRestored }: Props): ReactNode {
  const { t } = useTranslation()
  const { busy, restore, dismiss } = useWholeState(backupStore)
  const [bringBack, setBringBack] = useState(false)
  const when = nameMoment(
    preview.createdAt,
    utcOffsetAt(preview.createdAt),
    useToday(),
  )
  const deletedHere = listCounts(preview.deletedHere)

  async function apply(): Promise<void> {
    if (await restore({ bringBack })) onRestored()
  }

  return (
    <>
      <Text variant="heading" level={2}>
        {t('backup.preview.title')}
      </Text>
      <Text color="inkSoft">{t('backup.preview.message')}</Text>
      <RowGroup>
        {EFFECTS.map(([effect, icon]) => {
          const detail =
            listCounts(preview[effect]) ||
            (effect === 'added' && t('backup.preview.nothing'))
          return (
            detail && (
              <ListRow
                key={effect}
                icon={icon}
                title={t(`backup.preview.${effect}`, { when })}
                detail={detail}
              />
            )
          )
        })}
        {deletedHere !== '' && (
          <ToggleRow
            icon="arrow-undo"
            title={t('backup.preview.bringBack')}
            detail={deletedHere}
            value={bringBack}
            onChange={setBringBack}
          />
        )}
      </RowGroup>
      <Button
        label={t('backup.preview.yes')}
        busy={busy === 'restore'}
        onPress={apply}
      />
      <Button
        label={t('common.cancel')}
        look="plain"
        disabled={!!busy}
        onPress={dismiss}
      />
    </>
  )
}
