import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { type AnyFormApi, useStore } from '@tanstack/react-form'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common/Confirm'

/** Asks before going back from a screen whose form has unsaved changes. */
export function useLeaveGuard(
  form: Pick<AnyFormApi, 'store'>,
  enabled: boolean,
): void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const confirm = useConfirm()
  const changed = useStore(form.store, (state) => !state.isDefaultValue)

  usePreventRemove(enabled && changed, async ({ data }) => {
    const answer = form.store.state.isSubmitting
      ? 'yes'
      : await confirm({
          title: t('forms.discardTitle'),
          message: t('forms.discardMessage'),
          yes: t('forms.discard'),
          no: t('forms.keepEditing'),
        })
    if (answer === 'yes') navigation.dispatch(data.action)
  })
}
