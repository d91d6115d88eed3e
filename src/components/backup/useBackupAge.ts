import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { useTranslation } from 'react-i18next'

import { useSelect } from '@/hooks/useApp'
import { useMinute } from '@/hooks/useClock'
import { MINUTE_MS } from '@/lib/time/days'
import { backupStore } from '@/stores/BackupStore'

/** "Last backup 3 days ago", or why there is none. */
export function useBackupAge(): string {
  const { t } = useTranslation()
  const status = useSelect(backupStore, (state) => state.status)
  const lastBackupAt = useSelect(backupStore, (state) => state.lastBackupAt)
  const now = useMinute()

  if (status === 'unavailable') return t('backup.unavailable')
  if (lastBackupAt === null) return t('backup.never')
  if (now - lastBackupAt < MINUTE_MS) return t('backup.justNow')
  return t('backup.age', { age: formatDistanceStrict(lastBackupAt, now) })
}
