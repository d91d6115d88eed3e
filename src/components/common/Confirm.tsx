import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button, type ButtonProps } from '@/components/ui/Button'
import { Failure } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useActions } from '@/hooks/useApp'
import { useTask } from '@/hooks/useTask'
import { sheetStore } from '@/stores/SheetStore'

interface Question {
  title: string
  message: string
  yes: string
  no?: string
  look?: ButtonProps['look']
  /** Done on yes. If it fails, the sheet stays and says why. */
  action?: () => Promise<unknown>
}

type Answer = 'yes' | 'no' | 'dismissed'

interface Props extends Question {
  onAnswer: (answer: Answer) => Promise<void>
}

function ConfirmSheet({
  message,
  yes,
  no,
  look = 'danger',
  action,
  onAnswer,
}: Props): ReactNode {
  const { t } = useTranslation()
  const task = useTask()

  async function agree(): Promise<void> {
    await action?.()
    await onAnswer('yes')
  }

  return (
    <>
      <Text color="inkSoft">{message}</Text>
      <Failure message={task.failure} />
      <Button
        label={yes}
        look={look}
        busy={task.busy}
        onPress={() => task.run(agree)}
      />
      <Button
        label={no ?? t('common.cancel')}
        look="plain"
        disabled={task.busy}
        onPress={() => onAnswer('no')}
      />
    </>
  )
}

/** Asks in a sheet, and resolves once the sheet has gone. */
export function useConfirm(): (question: Question) => Promise<Answer> {
  const { open, close } = useActions(sheetStore)
  return (question) =>
    new Promise((resolve) => {
      const id = open({
        title: question.title,
        kind: 'menu',
        onCancel: () => resolve('dismissed'),
        content: (
          <ConfirmSheet
            {...question}
            onAnswer={(answer) => close(id).then(() => resolve(answer))}
          />
        ),
      })
    })
}
