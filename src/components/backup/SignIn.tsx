import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInputProps } from 'react-native'

import { SubmitButton } from '@/components/forms/SubmitButton'
import { useRuledForm } from '@/components/forms/useRuledForm'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useWholeState } from '@/hooks/useApp'
import { codeForm, emailForm } from '@/lib/forms/signIn'
import { backupStore } from '@/stores/BackupStore'

interface StepProps extends TextInputProps {
  rules: ReturnType<typeof codeForm>
  label: string
  submitLabel: string
  onSubmit: (text: string) => Promise<unknown>
}

function Step({
  rules: given,
  submitLabel,
  onSubmit,
  ...input
}: StepProps): ReactNode {
  const [rules] = useState(given)
  const { form, saving } = useRuledForm(rules, ({ text }) => onSubmit(text))
  return (
    <>
      <form.AppField name="text">
        {(field) => (
          <field.TextField
            {...input}
            autoCapitalize="none"
            onSubmitEditing={saving.submit}
          />
        )}
      </form.AppField>
      <SubmitButton label={submitLabel} {...saving} />
    </>
  )
}

export function SignIn(): ReactNode {
  const { t } = useTranslation()
  const { status, email, busy, sendCode, signIn, changeEmail } =
    useWholeState(backupStore)

  if (status !== 'codeSent' || !email) {
    return (
      <Card key="email">
        <Text color="inkSoft">{t('backup.signInIntro')}</Text>
        <Step
          rules={emailForm(email)}
          label={t('backup.email')}
          inputMode="email"
          autoComplete="email"
          submitLabel={t('backup.sendCode')}
          onSubmit={sendCode}
        />
      </Card>
    )
  }
  return (
    <Card key="code">
      <Text color="inkSoft">{t('backup.codeSent', { email })}</Text>
      <Step
        rules={codeForm()}
        label={t('backup.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        submitLabel={t('backup.signIn')}
        onSubmit={signIn}
      />
      <Row gap="none" centered wrap>
        <Button
          label={t('backup.resend')}
          look="plain"
          busy={busy === 'sendCode'}
          onPress={() => sendCode(email)}
        />
        <Button
          label={t('backup.changeEmail')}
          look="plain"
          onPress={changeEmail}
        />
      </Row>
    </Card>
  )
}
