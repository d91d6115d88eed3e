import type { ReactNode } from 'react'
import { Animated, StyleSheet, View } from 'react-native'

import { Sparklines } from '@/components/charts/Sparklines'
import { WeekBars } from '@/components/charts/WeekBars'
import { Amount } from '@/components/ui/Amount'
import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Column, Row } from '@/components/ui/Layout'
import { Notice } from '@/components/ui/Notice'
import { Pill } from '@/components/ui/Pill'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { FillingRing } from '@/components/ui/Ring'
import { Stats } from '@/components/ui/Stats'
import { Text } from '@/components/ui/Text'
import { Duration, Radius } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import { useTween } from '@/hooks/useMotion'
import { LOG_KINDS } from '@/lib/healthLogs/kinds'
import {
  type LogContext,
  presentLogSummary,
} from '@/lib/healthLogs/summaryPresenter'

const GAUGE_SIZE = 76

function Tank({ fraction }: { fraction: number }): ReactNode {
  const { well, water } = useColors()
  const translateY = useTween(GAUGE_SIZE * (1 - Math.min(1, fraction)), {
    from: GAUGE_SIZE,
    duration: Duration.line,
  })
  return (
    <View style={[styles.tank, { backgroundColor: well }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: water, transform: [{ translateY }] },
        ]}
      />
    </View>
  )
}

export function LogSummaryCard(context: LogContext): ReactNode {
  const { icon, color } = LOG_KINDS[context.latest.type]
  const { title, parts, note, status, prompt, gauge, stats, bars, lines } =
    presentLogSummary(context)
  return (
    <>
      <Card>
        <Row>
          <Column gap="none" fill>
            <Text variant="overline">{title}</Text>
            <Amount variant="display" parts={parts} />
            <Row gap="small" wrap>
              {note && <Text variant="small">{note}</Text>}
              {status && <Pill {...status} />}
            </Row>
          </Column>
          {gauge?.shape === 'tank' && <Tank fraction={gauge.fraction} />}
          {gauge?.shape === 'ring' && (
            <FillingRing
              size={GAUGE_SIZE}
              thickness={8}
              fraction={gauge.fraction}
              color={color}
            >
              <Icon name={icon} size={28} color={color} />
            </FillingRing>
          )}
        </Row>
        {gauge?.shape === 'bar' && (
          <ProgressBar label={title} fraction={gauge.fraction} color={color} />
        )}
        {stats && <Stats stats={stats} />}
        {bars && <WeekBars bars={bars} color={color} />}
        {lines && <Sparklines {...lines} color={color} />}
      </Card>
      {prompt && <Notice tone="high" message={prompt} />}
    </>
  )
}

const styles = StyleSheet.create({
  tank: {
    overflow: 'hidden',
    width: 54,
    height: GAUGE_SIZE,
    borderRadius: Radius.control,
  },
})
