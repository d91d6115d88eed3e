import { Lato_400Regular } from '@expo-google-fonts/lato/400Regular'
import { useFont } from '@shopify/react-native-skia'
import { memo, type ReactNode, useEffect, useMemo } from 'react'
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { CartesianChart, useChartPressState } from 'victory-native'

import { Duration } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'

import { Band, Crosshair, GoalLine, Series, TrendLine } from './chartLayers'
import type { TrendChartProps } from './chartProps'

const AT_REST = { x: 0, y: { value: 0, measured: 0, estimated: 0, trend: 0 } }
const Y_KEYS = Object.keys(AT_REST.y) as (keyof typeof AT_REST.y)[]
// Room for the top and bottom labels, and for a dot on the first or last day.
const PADDING = { top: 12 }
const MARGINS = { left: 6, right: 6, bottom: 6 }
// A sideways drag moves the crosshair, and a vertical one still scrolls the list.
const DRAG = { pan: { activeOffsetX: [-4, 4] as [number, number] } }

export const SkiaChart = memo(function SkiaChart({
  chart,
  color,
  onScrub,
}: TrendChartProps): ReactNode {
  const colors = useColors()
  const font = useFont(Lato_400Regular, 12)
  const { state, isActive } = useChartPressState(AT_REST)
  const drawn = useSharedValue(0)

  useEffect(() => {
    if (font) drawn.set(withTiming(1, { duration: Duration.line }))
  }, [drawn, font])

  useAnimatedReaction(
    () => (state.isActive.value ? state.matchedIndex.value : -1),
    (index, before) => {
      if (index !== before) scheduleOnRN(onScrub, index)
    },
  )

  const plot = useMemo(() => {
    const { x, y, points } = chart
    const labels = { font, labelColor: colors.inkSoft, labelOffset: 6 }
    return {
      data: points.map(({ day, value, trend, estimated }) => ({
        day,
        value,
        trend,
        measured: estimated ? null : value,
        estimated: estimated ? value : null,
      })),
      domain: { x: x.domain, y: y.domain },
      xAxis: {
        ...labels,
        lineWidth: 0,
        tickValues: x.ticks,
        formatXLabel: x.label,
      },
      yAxis: [
        {
          ...labels,
          axisSide: 'right' as const,
          lineColor: colors.hairline,
          tickValues: y.ticks,
          tickCount: y.ticks.length,
          formatYLabel: (tick: number | null) => y.label(tick ?? 0),
        },
      ],
    }
  }, [chart, font, colors])

  if (!font) return null
  return (
    <CartesianChart
      {...plot}
      xKey="day"
      yKeys={Y_KEYS}
      padding={PADDING}
      domainPadding={MARGINS}
      chartPressState={state}
      chartPressConfig={DRAG}
    >
      {({ points, chartBounds: bounds, yScale }) => {
        const layer = { bounds, colors, ink: colors[color] }
        const series = { ...layer, drawn, stepped: chart.stepped }
        return (
          <>
            {chart.band && (
              <Band
                {...layer}
                from={yScale(chart.band.limits[1])}
                to={yScale(chart.band.limits[0])}
              />
            )}
            <Series {...series} points={points.measured} />
            <Series {...series} points={points.estimated} estimated />
            {chart.hasTrend && (
              <TrendLine {...layer} drawn={drawn} points={points.trend} />
            )}
            {chart.goal && (
              <GoalLine
                {...layer}
                y={yScale(chart.goal.value)}
                label={chart.goal.label}
                font={font}
              />
            )}
            {isActive && (
              <Crosshair
                {...layer}
                x={state.x.position}
                y={state.y.value.position}
              />
            )}
          </>
        )
      }}
    </CartesianChart>
  )
})
