import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import type { ColorToken } from '@/constants/Palette'
import { useColors } from '@/hooks/useColors'
import { formatCount } from '@/lib/units/format'
import type { DailyBar } from '@/types/display'

const TALLEST = 48

export function WeekBars({
  bars,
  color,
}: {
  bars: DailyBar[]
  color: ColorToken
}): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const most = Math.max(1, ...bars.map((bar) => bar.value))
  const days = bars
    .map(({ label, value }) => `${label} ${formatCount(value)}`)
    .join(', ')
  return (
    <Row
      accessible
      role="img"
      aria-label={t('logs.week', { days })}
      gap="none"
      style={styles.chart}
    >
      {bars.map(({ label, value }) => (
        <Column key={label} gap="tight" fill centered>
          <Text variant="tag" allowFontScaling={false} numberOfLines={1}>
            {value > 0 && formatCount(value)}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: (TALLEST * value) / most,
                backgroundColor: colors[value > 0 ? color : 'hairline'],
              },
            ]}
          />
          <Text variant="caption" allowFontScaling={false}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  bar: { width: '60%', minHeight: 3, borderRadius: 5 },
})
