import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Loading } from '@/components/common/Loading'
import { BackHeader, Screen } from '@/components/common/Screen'
import { ImportFooter } from '@/components/importing/ImportFooter'
import { PeopleStep } from '@/components/importing/PeopleStep'
import { PreviewStep } from '@/components/importing/PreviewStep'
import { Bullets } from '@/components/ui/Bullets'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { Failure } from '@/components/ui/Notice'
import { useActions, useSelect } from '@/hooks/useApp'
import { importStore } from '@/stores/ImportStore'

const HOW = {
  exportThere: 'share',
  preview: 'eye',
  privacy: 'lock-closed',
} as const

function Stage(): ReactNode {
  const { t } = useTranslation()
  const stage = useSelect(importStore, (state) => state.stage)
  const { answer } = useActions(importStore)

  switch (stage.step) {
    case 'idle':
      return (
        <>
          <EmptyState
            icon="download"
            title={t('importing.introTitle')}
            message={t('importing.intro')}
          />
          <Card>
            <Bullets icons={HOW} textOf={(key) => t(`importing.how.${key}`)} />
          </Card>
        </>
      )
    case 'question':
      return (
        <EmptyState
          icon="help"
          title={stage.question.title}
          message={stage.question.detail}
        >
          <RowGroup>
            {stage.question.choices.map((choice) => (
              <ListRow
                key={choice.label}
                title={choice.label}
                detail={choice.example}
                onPress={() => answer(choice.answer)}
              />
            ))}
          </RowGroup>
        </EmptyState>
      )
    case 'people':
      return <PeopleStep people={stage.people} />
    case 'preview':
    case 'importing':
      return <PreviewStep preview={stage.preview} />
    case 'done':
      return (
        <EmptyState
          icon="checkmark"
          title={t('importing.done', { count: stage.count })}
          message={t('importing.doneHint')}
        />
      )
    case 'undone':
      return (
        <EmptyState
          icon="arrow-undo"
          title={t('importing.undone')}
          message={t('importing.undoneHint')}
        />
      )
    default:
      return <Loading />
  }
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation()
  const fileName = useSelect(importStore, (state) => state.fileName)
  const error = useSelect(importStore, (state) => state.error)
  const { reset } = useActions(importStore)

  useEffect(() => reset, [reset])

  return (
    <Screen
      header={
        <BackHeader
          title={t('importing.title')}
          subtitle={fileName ?? undefined}
        />
      }
      footer={<ImportFooter />}
    >
      <Failure message={error} />
      <Stage />
    </Screen>
  )
}
