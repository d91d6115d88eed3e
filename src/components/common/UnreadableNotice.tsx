import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/Notice'
import { useSelect } from '@/hooks/useApp'
import { settingsStore } from '@/stores/SettingsStore'

export function UnreadableNotice(): ReactNode {
  const { t } = useTranslation()
  const shown = useSelect(settingsStore, (state) => state.hasUnreadableRecords)
  return shown && <Notice tone="high" message={t('settings.unreadable')} />
}
