import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Svg, { Line, type LineProps } from 'react-native-svg'

import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import type { ColorToken } from '@/constants/Palette'
import { Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { ChartView } from '@/lib/trends/presenter'

function Key({ label, ...line }: LineProps & { label: string }): ReactNode {
  return (
    <Row gap="tight">
      <Svg width={16} height={10}>
        <Line x2={16} y1={5} y2={5} strokeWidth={2.5} {...line} />
      </Svg>
      <Text variant="caption">{label}</Text>
    </Row>
  )
}

export function ChartLegend({
  chart,
  color,
}: {
  chart: ChartView
  color: ColorToken
}): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const has = (estimated: boolean): boolean =>
    chart.points.some((point) => point.estimated === estimated)
  return (
    <Row wrap style={styles.legend}>
      {has(false) && (
        <Key label={t('trends.legend.measured')} stroke={colors[color]} />
      )}
      {has(true) && (
        <Key
          label={t('trends.legend.estimated')}
          stroke={colors[color]}
          strokeDasharray={[6, 4]}
        />
      )}
      {chart.hasTrend && (
        <Key
          label={t('trends.legend.trend')}
          stroke={colors.ink}
          strokeWidth={1.5}
        />
      )}
      {chart.band && (
        <Key
          label={chart.band.label}
          stroke={colors.healthyBar}
          strokeWidth={10}
          opacity={0.3}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({ legend: { rowGap: Space.tight } })
