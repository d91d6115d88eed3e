import { createContext } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common/Confirm'
import type { FormDraft } from '@/lib/forms/types'

/** Provided by whatever can take a form off the screen, so that it can ask first or bring the text back. */
export const DraftContext = createContext<FormDraft | undefined>(undefined)

/** Resolves true when the user agrees to lose what they typed, and at once for an empty draft. */
export function useAskToDiscard(): (draft?: FormDraft) => Promise<boolean> {
  const { t } = useTranslation()
  const confirm = useConfirm()
  return async (draft) =>
    draft?.size === 0 ||
    (await confirm({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      yes: t('forms.discard'),
      no: t('forms.keepEditing'),
    })) === 'yes'
}
