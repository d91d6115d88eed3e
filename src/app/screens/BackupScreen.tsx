import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { AccountActions, FileActions } from '@/components/backup/BackupActions'
import { RestoreSummary } from '@/components/backup/RestoreSummary'
import { SignIn } from '@/components/backup/SignIn'
import { BackHeader, Screen } from '@/components/common/Screen'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useActions, useWholeState } from '@/hooks/useApp'
import { useProfiles } from '@/hooks/useHousehold'
import type { BackupTask } from '@/lib/backup/state'
import { backupStore } from '@/stores/BackupStore'
import { toastStore } from '@/stores/ToastStore'
import type { ScreenProps } from '@/types/navigation'

// These are tried again with their own button, which takes what is now typed or ticked.
const OWN_BUTTON: BackupTask[] = [
  'sendCode',
  'signIn',
  'restore',
  'deleteAllData',
]

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation()
  const { status, progress, failure, notice, preview, retry, dismiss } =
    useWholeState(backupStore)
  const { say } = useActions(toastStore)
  const hasData = useProfiles().length > 0

  useEffect(() => dismiss, [dismiss])

  // A merge can bring the first profile, which ends onboarding, or take the last one away.
  useEffect(() => {
    const name = hasData ? 'Home' : 'Onboarding'
    if (navigation.getState().routes[0]?.name !== name) {
      navigation.reset({ routes: [{ name }] })
    }
  }, [hasData, navigation])

  return (
    <Screen
      header={<BackHeader title={t('backup.title')} />}
      footer={
        progress !== null && (
          <ProgressBar label={t('common.working')} fraction={progress} />
        )
      }
    >
      {failure && (
        <Notice tone="alarm" message={failure.message}>
          {!OWN_BUTTON.includes(failure.task) && status !== 'signedOut' && (
            <Button label={t('common.retry')} look="danger" onPress={retry} />
          )}
        </Notice>
      )}
      {notice && <Notice tone="high" message={notice} />}
      {preview ? (
        <RestoreSummary
          preview={preview}
          onRestored={() => say(t('backup.restored'))}
        />
      ) : (
        <>
          <Section title={t('backup.account')}>
            {status === 'unavailable' && (
              <Notice message={t('backup.unavailable')} />
            )}
            {(status === 'signedOut' || status === 'codeSent') && <SignIn />}
            {status === 'signedIn' && <AccountActions />}
          </Section>
          <Section title={t('backup.file')}>
            <FileActions hasData={hasData} />
            <Text variant="small">{t('backup.fileHint')}</Text>
          </Section>
        </>
      )}
    </Screen>
  )
}
