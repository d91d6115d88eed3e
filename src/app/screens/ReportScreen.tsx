import { Fragment, type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import type { ScrollView } from 'react-native'

import { AdBanner } from '@/components/common/AdBanner'
import { BackHeader, Screen } from '@/components/common/Screen'
import { useEditMeasurement } from '@/components/measurements/useMeasurementSheets'
import { BodyTypeGrid } from '@/components/report/BodyTypeGrid'
import { MetricCard } from '@/components/report/MetricCard'
import { ReportTiles } from '@/components/report/ReportTiles'
import { Appear } from '@/components/ui/Appear'
import { IconButton } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Row } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Pill } from '@/components/ui/Pill'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useToday } from '@/hooks/useClock'
import { useProfile, useQuantities } from '@/hooks/useHousehold'
import { useMeasurement } from '@/hooks/useMeasurement'
import { useReducedMotion } from '@/hooks/useMotion'
import { presentReport } from '@/lib/metrics/reportPresenter'
import { METRIC_KEYS } from '@/lib/metrics/table'
import { nameMoment } from '@/lib/time/format'
import type { ScreenProps } from '@/types/navigation'

// The rest start below the fold, where nobody would see them rise.
const RISING_CARDS = 4

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation()
  const { profileId, measurementId } = route.params
  const name = useProfile(profileId)?.name ?? t('common.appName')
  const found = useMeasurement(profileId, measurementId)
  const edit = useEditMeasurement('report')
  const quantities = useQuantities()
  const today = useToday()
  const animated = !useReducedMotion()
  const scroller = useRef<ScrollView>(null)
  const sectionTops = useRef(new Map<string, number>())

  if (typeof found === 'string') {
    return (
      <Screen header={<BackHeader title={name} />}>
        {found === 'gone' && (
          <EmptyState
            icon="trash-outline"
            title={t('storage.measurementGone')}
          />
        )}
      </Screen>
    )
  }

  const { measurement } = found
  const { notices, tiles, sections } = presentReport({
    ...found,
    quantities,
    today,
  })
  return (
    <Screen
      scrollRef={scroller}
      header={
        <BackHeader
          title={name}
          subtitle={nameMoment(
            measurement.takenAt,
            measurement.utcOffsetMin,
            today,
          )}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('report.more')}
              onPress={() => edit(measurement)}
            />
          }
        />
      }
    >
      {measurement.source === 'demo' && (
        <Row centered>
          <Pill label={t('report.demo')} icon="flask" tone="brand" />
        </Row>
      )}
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
      {tiles && (
        <ReportTiles
          {...tiles}
          onShowScore={() =>
            scroller.current?.scrollTo({
              y: sectionTops.current.get('overall'),
              animated,
            })
          }
          onShowType={() => scroller.current?.scrollToEnd({ animated })}
        />
      )}
      {sections.map(({ group, cards }) => (
        <Section
          key={group}
          title={t(`metrics.groups.${group}`)}
          onLayout={({ nativeEvent }) =>
            sectionTops.current.set(group, nativeEvent.layout.y)
          }
        >
          {cards.map((card) => {
            const order = METRIC_KEYS.indexOf(card.key)
            const painted = (
              <MetricCard card={card}>
                {card.key === 'bodyType' && tiles && (
                  <BodyTypeGrid lit={tiles.bodyType} labelled />
                )}
              </MetricCard>
            )
            return (
              <Fragment key={card.key}>
                {order < RISING_CARDS ? (
                  <Appear order={order}>{painted}</Appear>
                ) : (
                  painted
                )}
              </Fragment>
            )
          })}
        </Section>
      ))}
      <AdBanner placement="report" />
      <Text variant="caption" centered>
        {t('report.disclaimer')}
      </Text>
    </Screen>
  )
}
