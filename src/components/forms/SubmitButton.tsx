import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { Failure } from '@/components/ui/Notice'

interface Props {
  label: string
  busy: boolean
  failure: string | null
  submit: () => void
}

/** After a failure it says why, and becomes "Try again". */
export function SubmitButton({
  label,
  busy,
  failure,
  submit,
}: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Failure message={failure} />
      <Button
        label={failure ? t('common.tryAgain') : label}
        busy={busy}
        onPress={submit}
      />
    </>
  )
}
