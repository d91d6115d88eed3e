import { memo, type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { TrendChart } from '@/components/charts/TrendChart'
import { CrashGuard } from '@/components/common/CrashGuard'
import { Amount } from '@/components/ui/Amount'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { Column, Row } from '@/components/ui/Layout'
import { Stats } from '@/components/ui/Stats'
import { Text } from '@/components/ui/Text'
import { METRICS, valueParts } from '@/lib/metrics/table'
import { nameMoment } from '@/lib/time/format'
import {
  explainEmptyRange,
  presentTrend,
  type TrendQuery,
} from '@/lib/trends/presenter'

import { ChartLegend } from './ChartLegend'

const PLOT_HEIGHT = 190

export const ChartCard = memo(function ChartCard(query: TrendQuery): ReactNode {
  const { t } = useTranslation()
  const { metric, range, quantities, today } = query
  const view = useMemo(() => presentTrend(query), [query])
  const [scrubbed, setScrubbed] = useState(-1)

  if (!view) {
    return (
      <Card style={styles.empty}>
        <EmptyState
          icon="analytics-outline"
          title={t('trends.nothingInRange', {
            range: t(`trends.periods.${range}`),
          })}
          message={explainEmptyRange(query)}
        />
      </Card>
    )
  }

  const { value, measurement, estimated } =
    view.chart.points[scrubbed] ?? view.latest
  const when = nameMoment(measurement.takenAt, measurement.utcOffsetMin, today)
  const { color } = METRICS[metric]
  return (
    <Card>
      <Column gap="none">
        <Row gap="small">
          <Amount
            variant={view.chart.stepped ? 'number' : 'display'}
            parts={valueParts(metric, value, quantities)}
          />
          <Text variant="small" fill style={styles.when}>
            {estimated ? `${when}\n${t('trends.legend.estimated')}` : when}
          </Text>
        </Row>
        {view.trend && <Text variant="small">{view.trend}</Text>}
      </Column>
      <View accessible role="img" aria-label={view.summary} style={styles.plot}>
        <CrashGuard
          fallback={
            <Text variant="small" centered>
              {t('trends.chartFailed')}
            </Text>
          }
        >
          <TrendChart chart={view.chart} color={color} onScrub={setScrubbed} />
        </CrashGuard>
      </View>
      <ChartLegend chart={view.chart} color={color} />
      {view.stats.length > 0 && <Stats stats={view.stats} />}
    </Card>
  )
})

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', minHeight: PLOT_HEIGHT + 80 },
  plot: { justifyContent: 'center', height: PLOT_HEIGHT },
  when: { textAlign: 'right' },
})
