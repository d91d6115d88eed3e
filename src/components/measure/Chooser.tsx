import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import {
  AddProfileRow,
  ProfileRow,
  Tick,
} from '@/components/profiles/ProfileRows'
import { Amount } from '@/components/ui/Amount'
import { Column, Row } from '@/components/ui/Layout'
import { RowGroup } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { useToday } from '@/hooks/useClock'
import { useProfiles, useQuantities } from '@/hooks/useHousehold'
import { dayOf } from '@/lib/time/days'
import { nameDay } from '@/lib/time/format'
import { amountParts, formatAmount } from '@/lib/units/format'
import type { Candidate, Sheet } from '@/lib/weighIn/types'

interface Props {
  sheet: Sheet
  onAssign: (profileId: string) => void
  onAddProfile: () => unknown
  /** The impedance line. */
  children: ReactNode
}

/** The top of the sheet for a reading that matched nobody, or several people. */
export function Chooser({
  sheet,
  onAssign,
  onAddProfile,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { weight } = useQuantities()
  const profiles = useProfiles()
  const today = useToday()
  const closeCount = sheet.candidates.filter(
    (candidate) => candidate.close,
  ).length
  const several = closeCount === 2 ? 'twoClose' : 'severalClose'

  function describe({ last }: Candidate): string {
    if (!last) return t('trends.emptyTitle')
    return t('common.pair', {
      first: formatAmount(last.weightKg, weight),
      second: nameDay(dayOf(last.takenAt), today),
    })
  }

  return (
    <>
      <Column gap="none">
        <Row spread wrap>
          <Text variant="heading" level={2}>
            {t('measure.sheet.whoIsThis')}
          </Text>
          <Amount parts={amountParts(sheet.reading.weightKg, weight)} />
        </Row>
        <Text variant="small">
          {t(
            `measure.sheet.reasons.${sheet.question === 'severalClose' ? several : 'nobodyClose'}`,
          )}
        </Text>
      </Column>
      {children}
      <RowGroup>
        {sheet.candidates.map((candidate) => {
          const profile = profiles.find(({ id }) => id === candidate.profileId)
          return (
            profile && (
              <ProfileRow
                key={profile.id}
                profile={profile}
                detail={describe(candidate)}
                trailing={<Tick shown={profile.id === sheet.ownerId} />}
                onPress={() => onAssign(profile.id)}
              />
            )
          )
        })}
        <AddProfileRow beforeLeaving={onAddProfile} />
      </RowGroup>
    </>
  )
}
