import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import type { ColorToken } from '@/constants/Palette'
import { useColors } from '@/hooks/useColors'

export function Spinner({
  color = 'brand',
}: {
  color?: ColorToken
}): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.working')}
      color={colors[color]}
    />
  )
}
