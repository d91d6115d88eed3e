import { getLocales } from 'expo-localization'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { SubmitButton } from '@/components/forms/SubmitButton'
import { UnitChoices } from '@/components/settings/UnitChoices'
import { Amount } from '@/components/ui/Amount'
import { Appear } from '@/components/ui/Appear'
import { Dial } from '@/components/ui/Dial'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useActions } from '@/hooks/useApp'
import { useTask } from '@/hooks/useTask'
import { amountParts, formatAmount } from '@/lib/units/format'
import { quantitiesFor } from '@/lib/units/quantities'
import type { Units } from '@/lib/validators'
import { settingsStore } from '@/stores/SettingsStore'

import { StepHeader } from './StepHeader'

const SAMPLE = { weightKg: 70, heightCm: 170 }

const USUAL_UNITS = {
  metric: { weight: 'kg', height: 'cm' },
  us: { weight: 'lb', height: 'ftIn' },
  uk: { weight: 'st', height: 'ftIn' },
} as const

export function UnitsStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation()
  const { setUnits } = useActions(settingsStore)
  const { run, ...saving } = useTask()
  const [units, choose] = useState<Units>(
    () => USUAL_UNITS[getLocales()[0].measurementSystem ?? 'metric'],
  )
  const { weight, height } = quantitiesFor(units)

  return (
    <Screen
      header={<StepHeader step={2} title={t('onboarding.units')} />}
      footer={
        <SubmitButton
          {...saving}
          label={t('common.continue')}
          submit={() => run(() => setUnits(units).then(onDone))}
        />
      }
    >
      <Appear from="side">
        <Column gap="section">
          <UnitChoices
            units={units}
            onChange={(change) => choose({ ...units, ...change })}
          />
          <Dial size={280} fraction={0.5} color="brand">
            <Text variant="overline">{t('onboarding.sample')}</Text>
            <Amount
              variant="display"
              parts={amountParts(SAMPLE.weightKg, weight)}
            />
            <Text color="inkSoft">{formatAmount(SAMPLE.heightCm, height)}</Text>
          </Dial>
          <Text variant="small" centered>
            {t('onboarding.unitsHint')}
          </Text>
        </Column>
      </Appear>
    </Screen>
  )
}
