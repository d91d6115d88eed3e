import Constants from 'expo-constants'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Disclaimer } from '@/components/common/Disclaimer'
import { BackHeader, Screen } from '@/components/common/Screen'
import { Topics } from '@/components/settings/Topics'
import { Text } from '@/components/ui/Text'

export function AboutScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <Disclaimer />
      <Topics topics={t('about.topics', { returnObjects: true })} />
      <Text variant="caption" centered>
        {t('about.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  )
}
