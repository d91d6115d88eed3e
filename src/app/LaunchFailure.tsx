import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Trouble } from '@/components/common/CrashGuard'
import { Button } from '@/components/ui/Button'

import { Themed } from './Themed'

interface Props {
  message: string
  onRetry: () => void
  onStartAfresh: () => void
}

export function LaunchFailure({
  message,
  onRetry,
  onStartAfresh,
}: Props): ReactNode {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  return (
    <Themed choice="system">
      {asking ? (
        <Trouble
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.unreadable')}
        >
          <Button
            label={t('settings.deleteAll.yes')}
            look="danger"
            onPress={onStartAfresh}
          />
          <Button
            label={t('common.cancel')}
            look="plain"
            onPress={() => setAsking(false)}
          />
        </Trouble>
      ) : (
        <Trouble title={t('common.launchFailed')} message={message}>
          <Button label={t('common.tryAgain')} onPress={onRetry} />
          <Button
            label={t('settings.deleteAll.row')}
            look="plainDanger"
            onPress={() => setAsking(true)}
          />
        </Trouble>
      )}
    </Themed>
  )
}
