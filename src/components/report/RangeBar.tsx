import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { Duration, Radius } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import { useTween } from '@/hooks/useMotion'
import type { RangeBarView } from '@/lib/metrics/cardPresenter'

const MARKER = 20
const THICKNESS = 8

function Marker({ at, width }: { at: number; width: number }): ReactNode {
  const { ink, panel } = useColors()
  const translateX = useTween(at * width, {
    from: width / 2,
    duration: Duration.line,
  })
  return (
    <Animated.View
      style={[
        styles.marker,
        {
          backgroundColor: ink,
          borderColor: panel,
          transform: [{ translateX }],
        },
      ]}
    />
  )
}

export function RangeBar({ marker, limits, colors }: RangeBarView): ReactNode {
  const { t } = useTranslation()
  const palette = useColors()
  const [width, setWidth] = useState(0)
  const [low, high] = limits
  return (
    <View
      accessible
      role="img"
      aria-label={t('report.rangeLabel', { low, high })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={MARKER}>
        {colors.map((color, index) => (
          <Rect
            key={color}
            x={`${index * 33.7}%`}
            y={(MARKER - THICKNESS) / 2}
            width="32.6%"
            height={THICKNESS}
            rx={THICKNESS / 2}
            fill={palette[color]}
          />
        ))}
      </Svg>
      {width > 0 && <Marker at={marker} width={width} />}
      <Row gap="none" style={styles.limits}>
        <Text variant="caption" centered fill>
          {low}
        </Text>
        <Text variant="caption" centered fill>
          {high}
        </Text>
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: -MARKER / 2,
    width: MARKER,
    height: MARKER,
    borderWidth: 3,
    borderRadius: Radius.pill,
  },
  // Centres each limit under a border of the middle third.
  limits: { paddingHorizontal: '16.7%' },
})
