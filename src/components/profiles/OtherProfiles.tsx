import type { ReactNode } from 'react'

import { Chip } from '@/components/ui/Chip'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useProfiles } from '@/hooks/useHousehold'
import type { Profile } from '@/lib/validators'

import { Monogram } from './Monogram'

interface Props {
  title: string
  besides: Profile
  onChoose: (profile: Profile) => void
}

/** The rest of the household as chips: one tap gives a reading to the right person. */
export function OtherProfiles({ title, besides, onChoose }: Props): ReactNode {
  const others = useProfiles().filter(({ id }) => id !== besides.id)
  if (others.length === 0) return null
  return (
    <Column role="group" aria-label={title} gap="small">
      <Text variant="overline" numberOfLines={1}>
        {title}
      </Text>
      <Row gap="small" wrap>
        {others.map((profile) => (
          <Chip
            key={profile.id}
            label={profile.name}
            leading={<Monogram profile={profile} size={28} />}
            onPress={() => onChoose(profile)}
          />
        ))}
      </Row>
    </Column>
  )
}
