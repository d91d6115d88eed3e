import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BackHeader, Screen } from '@/components/common/Screen'
import { Topics } from '@/components/settings/Topics'

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen header={<BackHeader title={t('privacy.title')} />}>
      <Topics topics={t('privacy.topics', { returnObjects: true })} />
    </Screen>
  )
}
