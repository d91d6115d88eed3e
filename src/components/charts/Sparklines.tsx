import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import Svg, { Circle, G, Line, Polyline, Text as Label } from 'react-native-svg'

import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import type { ColorToken } from '@/constants/Palette'
import { Font } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import { valueAxis } from '@/lib/trends/axes'
import type { LinesView } from '@/types/display'
import { extent } from '@/utils/numbers'

const HEIGHT = 96
const INSET = 7
const LETTER_WIDTH = 7
const MOST_DOTS = 30

/** Spreads a span of values over a length, and centres a span of nothing. */
function fit(
  [min, max]: [number, number],
  length: number,
): (value: number) => number {
  return (value) =>
    INSET +
    (length - 2 * INSET) * (max > min ? (value - min) / (max - min) : 0.5)
}

/** A small line chart in SVG, which spares a browser from loading Skia for it. */
export function Sparklines({
  lines,
  from,
  to,
  quantity,
  color,
}: LinesView & { color: ColorToken }): ReactNode {
  const { t } = useTranslation()
  const colors = useColors()
  const [width, setWidth] = useState(0)
  const points = lines.flat()
  const axis = valueAxis(extent(points.map(({ y }) => y)), quantity)
  const labelsWidth = INSET + LETTER_WIDTH * axis.label(axis.domain[1]).length
  const across = fit(extent(points.map(({ x }) => x)), width - labelsWidth)
  const up = fit(axis.domain, HEIGHT)
  const placed = lines.map((line) =>
    line.map(({ x, y }) => [across(x), HEIGHT - up(y)]),
  )

  return (
    <Column
      accessible
      role="img"
      aria-label={t('logs.lines', { from, to })}
      gap="none"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {axis.domain.map((tick) => (
          <G key={tick} transform={`translate(0 ${HEIGHT - up(tick)})`}>
            <Line x2={width - labelsWidth} stroke={colors.hairline} />
            <Label
              x={width}
              y={4}
              textAnchor="end"
              fill={colors.inkSoft}
              fontFamily={Font.regular}
              fontSize={12}
            >
              {axis.label(tick)}
            </Label>
          </G>
        ))}
        {placed.map((line, index) => (
          <G key={index} fill={colors[color]} opacity={index === 0 ? 1 : 0.65}>
            <Polyline
              points={line.join(' ')}
              fill="none"
              stroke={colors[color]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {line.length <= MOST_DOTS &&
              line.map(([cx, cy], dot) => (
                <Circle key={dot} cx={cx} cy={cy} r={3} />
              ))}
          </G>
        ))}
      </Svg>
      <Row centered spread={from !== to} style={{ paddingRight: labelsWidth }}>
        <Text variant="caption">{from}</Text>
        {from !== to && <Text variant="caption">{to}</Text>}
      </Row>
    </Column>
  )
}
