import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/ui/Card'
import { choicesOf } from '@/components/ui/choices'
import { useActions, useWholeState } from '@/hooks/useApp'
import { THEMES } from '@/lib/validators'
import { settingsStore } from '@/stores/SettingsStore'
import { toastStore } from '@/stores/ToastStore'

import { Preference, UnitChoices } from './UnitChoices'

export function PreferencesCard(): ReactNode {
  const { t } = useTranslation()
  const { units, theme, setUnits, setTheme } = useWholeState(settingsStore)
  const { attempt } = useActions(toastStore)
  return (
    <Card>
      <UnitChoices
        units={units}
        onChange={(change) => attempt(() => setUnits(change))}
      />
      <Preference
        label={t('settings.theme')}
        choices={choicesOf(THEMES, (each) => t(`settings.themes.${each}`))}
        value={theme}
        onChange={(next) => attempt(() => setTheme(next))}
      />
    </Card>
  )
}
