import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common/Confirm'
import { BackHeader } from '@/components/common/Screen'
import { ProfileForm } from '@/components/profiles/ProfileForm'
import { Button } from '@/components/ui/Button'
import { useGate, useMayUse } from '@/hooks/useAccess'
import { useActions } from '@/hooks/useApp'
import { useProfile } from '@/hooks/useHousehold'
import { listCounts } from '@/lib/profiles/counts'
import { changesBody } from '@/lib/profiles/form'
import type { Profile, ProfileInput } from '@/lib/validators'
import { profileStore } from '@/stores/ProfileStore'
import type { ScreenProps } from '@/types/navigation'

export function ProfileEditorScreen({
  route,
  navigation,
}: ScreenProps<'ProfileEditor'>): ReactNode {
  const { t } = useTranslation()
  const { add, choose, update, remove, countRecords } = useActions(profileStore)
  const mayAdd = useMayUse('addProfile')
  const offerPro = useGate('addProfile')
  const confirm = useConfirm()
  const stored = useProfile(route.params?.profileId)
  // Held, so that the screen does not turn into "Add profile" while it leaves after a delete.
  const [original] = useState(stored)
  const deleted = !!original && !stored

  useEffect(() => {
    if (deleted) navigation.goBack()
  }, [deleted, navigation])

  async function create(input: ProfileInput): Promise<void> {
    // Pro may have lapsed since the form was opened.
    if (!mayAdd) return offerPro()
    choose((await add(input)).id)
    navigation.goBack()
  }

  async function correct(profile: Profile, input: ProfileInput): Promise<void> {
    const count =
      changesBody(profile, input) &&
      (await countRecords([profile.id])).measurements
    const answer = count
      ? await confirm({
          title: t('profiles.recompute.title', { count }),
          message: t('profiles.recompute.message'),
          yes: t('profiles.recompute.yes'),
          no: t('profiles.recompute.no'),
          look: 'primary',
        })
      : 'no'
    if (answer === 'dismissed') return
    await update(profile.id, input, answer === 'yes')
    navigation.goBack()
  }

  async function askToDelete({ id, name }: Profile): Promise<void> {
    await confirm({
      title: t('profiles.deleteTitle', {
        what: listCounts(await countRecords([id]), name),
      }),
      message: t('profiles.deleteMessage'),
      yes: t('common.delete'),
      action: () => remove(id),
    })
  }

  return (
    <ProfileForm
      header={
        <BackHeader title={t(original ? 'profiles.edit' : 'profiles.add')} />
      }
      original={original}
      submitLabel={t(original ? 'common.save' : 'profiles.create')}
      onSave={(input) => (original ? correct(original, input) : create(input))}
    >
      {original && (
        <Button
          label={t('profiles.delete')}
          look="plainDanger"
          onPress={() => askToDelete(original)}
        />
      )}
    </ProfileForm>
  )
}
