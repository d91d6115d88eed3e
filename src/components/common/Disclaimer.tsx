import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/Notice'

export function Disclaimer(): ReactNode {
  const { t } = useTranslation()
  return (
    <Notice
      title={t('about.disclaimerTitle')}
      message={t('about.disclaimer')}
    />
  )
}
