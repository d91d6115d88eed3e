import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ProfileRow } from '@/components/profiles/ProfileRows'
import { ListRow, RowGroup, RowNote } from '@/components/ui/ListRow'
import { Failure } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { ToggleRow } from '@/components/ui/ToggleRow'
import { useActions, useWholeState } from '@/hooks/useApp'
import { useProfile, useProfiles } from '@/hooks/useHousehold'
import { healthSyncStore } from '@/stores/HealthSyncStore'
import { sheetStore } from '@/stores/SheetStore'
import { toastStore } from '@/stores/ToastStore'

export function HealthSyncRow(): ReactNode {
  const { t } = useTranslation()
  const { store, ownerId, asking, problem, waiting, turnOn, turnOff } =
    useWholeState(healthSyncStore)
  const { open, close } = useActions(sheetStore)
  const { attempt } = useActions(toastStore)
  const profiles = useProfiles()
  const owner = useProfile(ownerId)
  const row = { icon: 'heart', title: t('health.row') } as const
  if (!store)
    return <ListRow {...row} detail={t('health.problems.unavailable')} />

  const words = {
    store: t(`health.stores.${store}`),
    name: owner?.name,
    count: waiting,
  }
  const whosePhone = (
    <>
      <Text color="inkSoft">{t(`health.explain.${store}`)}</Text>
      <RowGroup>
        {profiles.map((profile) => (
          // The system's own prompt cannot open until the sheet has gone.
          <ProfileRow
            key={profile.id}
            profile={profile}
            onPress={() => close().then(() => turnOn(profile.id))}
          />
        ))}
      </RowGroup>
    </>
  )

  function toggle(on: boolean): void {
    if (on)
      open({ title: t('health.whosePhone'), kind: 'menu', content: whosePhone })
    else attempt(turnOff)
  }

  const whileOn =
    waiting > 0 ? t('health.waiting', words) : t('health.on', words)
  return (
    <>
      <ToggleRow
        {...row}
        detail={owner ? whileOn : t('health.off', words)}
        busy={asking}
        value={!!owner}
        onChange={toggle}
      />
      {problem && (
        <RowNote>
          <Failure message={t(`health.problems.${problem}`, words)} />
        </RowNote>
      )}
    </>
  )
}
