import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { AddProfileRow } from '@/components/profiles/ProfileRows'
import { Card } from '@/components/ui/Card'
import { Chip } from '@/components/ui/Chip'
import { Column, Row } from '@/components/ui/Layout'
import { RowGroup } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import { useActions, useSelect } from '@/hooks/useApp'
import { useProfiles, useQuantities } from '@/hooks/useHousehold'
import type { FilePerson } from '@/lib/csv/types'
import { formatAmount } from '@/lib/units/format'
import { importStore } from '@/stores/ImportStore'

function PersonCard({ person }: { person: FilePerson }): ReactNode {
  const { t } = useTranslation()
  const { key, name, heightCm, count, latestWeightKg } = person
  const ownerId = useSelect(importStore, (state) => state.owners[key])
  const { assign } = useActions(importStore)
  const { weight, height } = useQuantities()
  const owners = [
    ...useProfiles(),
    { id: null, name: t('importing.people.leaveOut') },
  ]
  const unnamed = heightCm
    ? t('importing.people.ofHeight', { height: formatAmount(heightCm, height) })
    : t('importing.people.unnamed')

  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{name ?? unnamed}</Text>
        <Text variant="small">
          {t('importing.people.summary', {
            weighIns: t('counts.measurements', { count }),
            weight: formatAmount(latestWeightKg, weight),
          })}
        </Text>
      </Column>
      <Row role="radiogroup" aria-label={name ?? unnamed} gap="small" wrap>
        {owners.map((owner) => (
          <Chip
            key={owner.id}
            role="radio"
            label={owner.name}
            selected={owner.id === ownerId}
            aria-checked={owner.id === ownerId}
            onPress={() => assign(key, owner.id)}
          />
        ))}
      </Row>
    </Card>
  )
}

export function PeopleStep({ people }: { people: FilePerson[] }): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Text variant="heading" level={2}>
        {t('importing.people.title')}
      </Text>
      {people.map((person) => (
        <PersonCard key={person.key} person={person} />
      ))}
      <RowGroup>
        <AddProfileRow />
      </RowGroup>
    </>
  )
}
