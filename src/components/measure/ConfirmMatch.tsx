import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Monogram } from '@/components/profiles/Monogram'
import { OtherProfiles } from '@/components/profiles/OtherProfiles'
import { Column, Row } from '@/components/ui/Layout'
import { Ring } from '@/components/ui/Ring'
import { Text } from '@/components/ui/Text'
import { useToday } from '@/hooks/useClock'
import { useQuantities } from '@/hooks/useHousehold'
import { useTimeLeft } from '@/hooks/useTimeLeft'
import { dayOf } from '@/lib/time/days'
import { changeSince } from '@/lib/time/format'
import { formatAmount, formatChange } from '@/lib/units/format'
import type { Profile } from '@/lib/validators'
import { COUNTDOWN_MS } from '@/lib/weighIn/timing'
import type { Sheet } from '@/lib/weighIn/types'

function Countdown({ endsAt }: { endsAt: number }): ReactNode {
  const { t } = useTranslation()
  const leftMs = useTimeLeft(endsAt)
  const seconds = Math.ceil(leftMs / 1000)
  return (
    <Ring size={44} thickness={4} fraction={leftMs / COUNTDOWN_MS}>
      <Text
        role="timer"
        aria-label={t('measure.sheet.savesIn', { count: seconds })}
        variant="strong"
        allowFontScaling={false}
      >
        {seconds}
      </Text>
    </Ring>
  )
}

interface Props {
  sheet: Sheet
  owner: Profile
  onAssign: (profileId: string) => void
  /** The impedance line. */
  children: ReactNode
}

/** The top of the sheet for a reading that has matched someone. */
export function ConfirmMatch({
  sheet,
  owner,
  onAssign,
  children,
}: Props): ReactNode {
  const { t } = useTranslation()
  const { weight } = useQuantities()
  const today = useToday()
  const { weightKg } = sheet.reading
  const last = sheet.candidates.find(
    ({ profileId }) => profileId === owner.id,
  )?.last
  const first = formatAmount(weightKg, weight)
  const second =
    last &&
    changeSince(
      formatChange(last.weightKg, weightKg, weight),
      dayOf(last.takenAt),
      today,
    )

  return (
    <>
      <Row>
        <Monogram profile={owner} size={56} />
        <Column gap="none" fill>
          <Text variant="heading" level={2} numberOfLines={2}>
            {t('measure.sheet.savingFor', { name: owner.name })}
          </Text>
          <Text variant="small">
            {second ? t('common.pair', { first, second }) : first}
          </Text>
        </Column>
        {sheet.savesAt !== null && <Countdown endsAt={sheet.savesAt} />}
      </Row>
      {children}
      <OtherProfiles
        title={t('measure.sheet.notThem', { name: owner.name })}
        besides={owner}
        onChoose={(profile) => onAssign(profile.id)}
      />
    </>
  )
}
