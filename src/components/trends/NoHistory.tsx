import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useAddMeasurement } from '@/components/measurements/useMeasurementSheets'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { useStack } from '@/hooks/useStack'

export function NoHistory(): ReactNode {
  const { t } = useTranslation()
  const addMeasurement = useAddMeasurement()
  const stack = useStack()
  return (
    <Card>
      <EmptyState
        icon="analytics-outline"
        title={t('trends.emptyTitle')}
        message={t('trends.emptyMessage')}
      >
        <Button
          label={t('trends.weighIn')}
          onPress={() => stack.navigate('Home', { screen: 'Measure' })}
        />
        <Button
          label={t('trends.addByHand')}
          look="secondary"
          onPress={addMeasurement}
        />
        <Button
          label={t('importing.row')}
          look="plain"
          onPress={() => stack.navigate('Import')}
        />
      </EmptyState>
    </Card>
  )
}
