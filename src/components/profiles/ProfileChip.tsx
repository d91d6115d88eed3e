import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/ui/Chip'
import { Icon } from '@/components/ui/Icon'
import { RowGroup } from '@/components/ui/ListRow'
import { useActions } from '@/hooks/useApp'
import { useActiveProfile, useProfiles } from '@/hooks/useHousehold'
import { profileStore } from '@/stores/ProfileStore'
import { sheetStore } from '@/stores/SheetStore'

import { Monogram } from './Monogram'
import { AddProfileRow, ProfileRow, Tick } from './ProfileRows'

function SwitchSheet(): ReactNode {
  const active = useActiveProfile()
  const { choose } = useActions(profileStore)
  const { close } = useActions(sheetStore)
  return (
    <RowGroup>
      {useProfiles().map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          trailing={<Tick shown={profile === active} />}
          onPress={() => {
            choose(profile.id)
            void close()
          }}
        />
      ))}
      <AddProfileRow beforeLeaving={close} />
    </RowGroup>
  )
}

/** Says whose data every tab is showing, and switches person. */
export function ProfileChip(): ReactNode {
  const { t } = useTranslation()
  const profile = useActiveProfile()
  const { open } = useActions(sheetStore)
  return (
    <Chip
      label={profile.name}
      aria-label={t('profiles.chip', { name: profile.name })}
      leading={<Monogram profile={profile} size={28} />}
      trailing={<Icon name="chevron-down" size={14} />}
      onPress={() =>
        open({
          title: t('profiles.switch'),
          kind: 'menu',
          content: <SwitchSheet />,
        })
      }
    />
  )
}
