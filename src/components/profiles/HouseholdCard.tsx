import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { RowGroup } from '@/components/ui/ListRow'
import { useToday } from '@/hooks/useClock'
import {
  useActiveProfile,
  useProfiles,
  useQuantities,
} from '@/hooks/useHousehold'
import { useStack } from '@/hooks/useStack'
import { ageOn } from '@/lib/time/days'
import { formatAmount } from '@/lib/units/format'
import type { Profile } from '@/lib/validators'

import { AddProfileRow, ProfileRow, Tick } from './ProfileRows'

export function HouseholdCard(): ReactNode {
  const { t } = useTranslation()
  const active = useActiveProfile()
  const { years, height } = useQuantities()
  const today = useToday()
  const stack = useStack()

  const describe = ({ birthDate, heightCm, mode }: Profile): string =>
    [
      formatAmount(ageOn(birthDate, today), years),
      formatAmount(heightCm, height),
      ...(mode === 'normal' ? [] : [t(`profiles.modes.${mode}`)]),
    ].join(' · ')

  return (
    <RowGroup>
      {useProfiles().map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          detail={describe(profile)}
          trailing={
            <Row gap="tight">
              <Tick shown={profile === active} />
              <Icon name="chevron-forward" size={18} color="inkSoft" />
            </Row>
          }
          onPress={() =>
            stack.navigate('ProfileEditor', { profileId: profile.id })
          }
        />
      ))}
      <AddProfileRow />
    </RowGroup>
  )
}
