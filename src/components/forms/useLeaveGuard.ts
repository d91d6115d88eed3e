import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { type AnyFormApi, useStore } from '@tanstack/react-form'

import { useAskToDiscard } from './draft'

/** Asks before going back from a screen whose form has unsaved changes. */
export function useLeaveGuard(
  form: Pick<AnyFormApi, 'store'>,
  enabled: boolean,
): void {
  const navigation = useNavigation()
  const askToDiscard = useAskToDiscard()
  const changed = useStore(form.store, (state) => !state.isDefaultValue)

  usePreventRemove(enabled && changed, async ({ data }) => {
    if (form.store.state.isSubmitting || (await askToDiscard()))
      navigation.dispatch(data.action)
  })
}
