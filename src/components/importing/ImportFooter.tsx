import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { Column } from '@/components/ui/Layout'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useWholeState } from '@/hooks/useApp'
import { useStack } from '@/hooks/useStack'
import { importStore, selectCanConfirmPeople } from '@/stores/ImportStore'

/** The buttons of each step, or its progress. */
export function ImportFooter(): ReactNode {
  const { t } = useTranslation()
  const state = useWholeState(importStore)
  const stack = useStack()
  const { stage } = state
  const previous = (
    <Button label={t('importing.previous')} look="plain" onPress={state.back} />
  )

  switch (stage.step) {
    case 'idle':
    case 'undone':
      return (
        <Button
          label={t('importing.pick')}
          icon="document"
          onPress={state.pick}
        />
      )
    case 'question':
      return previous
    case 'people':
      return (
        <>
          <Button
            label={t('common.continue')}
            disabled={!selectCanConfirmPeople(state)}
            onPress={state.confirmPeople}
          />
          {previous}
        </>
      )
    case 'preview':
      return (
        <>
          {stage.preview.count > 0 && (
            <Button
              label={t('importing.confirm', { count: stage.preview.count })}
              onPress={state.confirm}
            />
          )}
          {previous}
        </>
      )
    case 'done':
      return (
        <>
          <Button
            label={t('importing.seeTrends')}
            onPress={() =>
              stack.navigate('Home', { screen: 'Trends' }, { pop: true })
            }
          />
          <Button label={t('common.undo')} look="plain" onPress={state.undo} />
        </>
      )
    default:
      return (
        <Column gap="small">
          <Text variant="small" centered>
            {t(`importing.busy.${stage.step}`)}
          </Text>
          <ProgressBar
            label={t(`importing.busy.${stage.step}`)}
            fraction={state.progress}
          />
        </Column>
      )
  }
}
