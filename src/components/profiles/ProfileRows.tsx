import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon, IconBadge } from '@/components/ui/Icon'
import { ListRow, type ListRowProps } from '@/components/ui/ListRow'
import { useEntitlement, useGate, useMayUse } from '@/hooks/useAccess'
import { useProfiles } from '@/hooks/useHousehold'
import { useStack } from '@/hooks/useStack'
import { FREE_PROFILES } from '@/lib/billing/access'
import type { Profile } from '@/lib/validators'

import { Monogram } from './Monogram'

const LEADING_SIZE = 40

interface ProfileRowProps extends Omit<ListRowProps, 'title'> {
  profile: Profile
}

export function ProfileRow({ profile, ...row }: ProfileRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      title={profile.name}
      leading={<Monogram profile={profile} size={LEADING_SIZE} />}
    />
  )
}

export function Tick({ shown }: { shown: boolean }): ReactNode {
  return shown && <Icon name="checkmark-circle" size={24} color="brand" />
}

interface AddProfileRowProps {
  /** For closing the sheet that holds the row before navigating. */
  beforeLeaving?: () => unknown
}

export function AddProfileRow({
  beforeLeaving,
}: AddProfileRowProps): ReactNode {
  const { t } = useTranslation()
  const stack = useStack()
  const gate = useGate('addProfile')
  const allowed = useMayUse('addProfile')
  const used = useProfiles().length
  const { tier } = useEntitlement()
  const quota =
    used > FREE_PROFILES
      ? t('profiles.overQuota')
      : t('profiles.quota', { used, most: FREE_PROFILES })

  async function add(): Promise<void> {
    await beforeLeaving?.()
    gate(() => stack.navigate('ProfileEditor'))
  }

  return (
    <ListRow
      title={t('profiles.add')}
      detail={tier === 'free' ? quota : undefined}
      leading={<IconBadge name="person-add" size={LEADING_SIZE} />}
      locked={!allowed}
      onPress={add}
    />
  )
}
