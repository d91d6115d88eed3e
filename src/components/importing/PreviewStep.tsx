import { memo, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Sparklines } from '@/components/charts/Sparklines'
import { ProfileRow } from '@/components/profiles/ProfileRows'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useActions } from '@/hooks/useApp'
import { useProfiles, useQuantities } from '@/hooks/useHousehold'
import type { ImportPreview, SkippedRow } from '@/lib/csv/types'
import { formatDay } from '@/lib/time/format'
import { importStore } from '@/stores/ImportStore'

const ROWS_AT_A_TIME = 20

function LineNotes({
  title,
  rows,
}: {
  title: string
  rows: SkippedRow[]
}): ReactNode {
  const { t } = useTranslation()
  const [shown, setShown] = useState(ROWS_AT_A_TIME)
  if (rows.length === 0) return null
  return (
    <Section title={title}>
      <RowGroup>
        {rows.slice(0, shown).map(({ line, reason }) => (
          <ListRow
            key={line}
            title={t('importing.line', { line })}
            detail={reason}
          />
        ))}
      </RowGroup>
      {rows.length > shown && (
        <Button
          label={t('importing.showMore')}
          look="plain"
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Section>
  )
}

export const PreviewStep = memo(function PreviewStep({
  preview,
}: {
  preview: ImportPreview
}): ReactNode {
  const { t } = useTranslation()
  const { changePeople } = useActions(importStore)
  const { weight } = useQuantities()
  const profiles = useProfiles()
  const { count, span, series, alreadyThere, leftOut, skipped, withoutFat } =
    preview
  const dates = span && { from: formatDay(span.from), to: formatDay(span.to) }
  const lines = series.map(({ points }) =>
    points.map((point) => ({ x: point.takenAt, y: point.weightKg })),
  )

  return (
    <>
      <Card>
        <Column gap="none">
          <Text variant="number" level={2}>
            {count > 0
              ? t('importing.toAdd', { count })
              : t('importing.nothingNew')}
          </Text>
          {alreadyThere > 0 && (
            <Text variant="small">
              {t('importing.alreadyThere', { count: alreadyThere })}
            </Text>
          )}
          {leftOut > 0 && (
            <Text variant="small">
              {t('importing.leftOut', { count: leftOut })}
            </Text>
          )}
        </Column>
        {dates && (
          <Sparklines
            {...dates}
            lines={lines}
            quantity={weight}
            color="brand"
          />
        )}
      </Card>
      <RowGroup>
        {profiles.flatMap((profile) =>
          series
            .filter(({ profileId }) => profileId === profile.id)
            .map((own) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                detail={t('counts.measurements', { count: own.count })}
              />
            )),
        )}
        <ListRow title={t('importing.people.change')} onPress={changePeople} />
      </RowGroup>
      <LineNotes
        title={t('importing.skipped', { count: skipped.length })}
        rows={skipped}
      />
      <LineNotes title={t('importing.withoutFat')} rows={withoutFat} />
    </>
  )
})
