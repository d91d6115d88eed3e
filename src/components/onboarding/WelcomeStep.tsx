import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Disclaimer } from '@/components/common/Disclaimer'
import { Screen } from '@/components/common/Screen'
import { Bullets } from '@/components/ui/Bullets'
import { Button } from '@/components/ui/Button'
import { Dial } from '@/components/ui/Dial'
import { Column } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useIsShortScreen } from '@/hooks/useIsShortScreen'
import { useStack } from '@/hooks/useStack'

import { StepHeader } from './StepHeader'

const PROMISES = {
  match: 'people',
  metrics: 'pie-chart',
  privacy: 'lock-closed',
} as const

export function WelcomeStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation()
  const stack = useStack()
  // Nobody should agree to a warning that is still below the fold.
  const short = useIsShortScreen()
  const buttons = (
    <>
      <Button label={t('onboarding.understand')} onPress={onDone} />
      <Button
        label={t('onboarding.restore')}
        look="plain"
        onPress={() => stack.navigate('Backup')}
      />
    </>
  )
  return (
    <Screen header={<StepHeader step={1} />} footer={!short && buttons}>
      <Column gap="gutter">
        <Dial size={190} fraction={0.62} color="brand">
          <Text variant="number" color="brand" allowFontScaling={false}>
            {t('common.appName')}
          </Text>
        </Dial>
        <Text variant="title" level={1} centered>
          {t('onboarding.headline')}
        </Text>
        <Bullets
          icons={PROMISES}
          textOf={(key) => t(`onboarding.promises.${key}`)}
        />
        <Disclaimer />
      </Column>
      {short && buttons}
    </Screen>
  )
}
