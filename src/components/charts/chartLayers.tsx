import {
  Circle,
  DashPathEffect,
  Line as Rule,
  LinearGradient,
  Rect,
  type SkFont,
  Text,
  vec,
} from '@shopify/react-native-skia'
import type { ReactNode } from 'react'
import type { SharedValue } from 'react-native-reanimated'
import {
  Area,
  type ChartBounds,
  Line,
  type PointsArray,
  Scatter,
} from 'victory-native'

import type { Colors } from '@/constants/Palette'

// Beyond this, dots would run together.
const MOST_DOTS = 16

interface Layer {
  bounds: ChartBounds
  colors: Colors
  /** The metric's own colour. */
  ink: string
}

interface LineLayer extends Layer {
  points: PointsArray
  /** How much of the line has been drawn, from 0 to 1. */
  drawn: SharedValue<number>
}

export function Band({
  bounds,
  colors,
  from,
  to,
}: Layer & { from: number; to: number }): ReactNode {
  const { left, right } = bounds
  return (
    <Rect
      x={left}
      y={from}
      width={right - left}
      height={to - from}
      color={colors.healthyBar}
      opacity={0.12}
    />
  )
}

interface SeriesProps extends LineLayer {
  stepped: boolean
  /** Dashed, with hollow dots and no fill. */
  estimated?: boolean
}

export function Series({
  bounds,
  colors,
  ink,
  points: all,
  drawn,
  stepped,
  estimated,
}: SeriesProps): ReactNode {
  const points = all.filter(({ y }) => typeof y === 'number')
  if (points.length === 0) return null
  const shape = { points, curveType: stepped ? 'stepAfter' : 'linear' } as const
  return (
    <>
      {!estimated && (
        <Area {...shape} y0={bounds.bottom}>
          <LinearGradient
            start={vec(0, bounds.top)}
            end={vec(0, bounds.bottom)}
            colors={[`${ink}38`, `${ink}00`]}
          />
        </Area>
      )}
      <Line
        {...shape}
        color={ink}
        strokeWidth={2.5}
        strokeJoin="round"
        end={drawn}
      >
        {estimated && <DashPathEffect intervals={[5, 4]} />}
      </Line>
      {points.length <= MOST_DOTS && (
        <>
          <Scatter points={points} radius={4.5} color={ink} />
          {estimated && (
            <Scatter points={points} radius={2.5} color={colors.panel} />
          )}
        </>
      )}
    </>
  )
}

export function TrendLine({ colors, points, drawn }: LineLayer): ReactNode {
  return (
    <Line
      points={points}
      curveType="monotoneX"
      color={colors.ink}
      strokeWidth={1.5}
      end={drawn}
    />
  )
}

interface GoalLineProps extends Layer {
  y: number
  label: string
  font: SkFont
}

export function GoalLine({
  bounds,
  colors,
  y,
  label,
  font,
}: GoalLineProps): ReactNode {
  const roomAbove = y - bounds.top > 20
  return (
    <>
      <Rule
        p1={vec(bounds.left, y)}
        p2={vec(bounds.right, y)}
        color={colors.inkSoft}
        strokeWidth={1.5}
      >
        <DashPathEffect intervals={[5, 5]} />
      </Rule>
      <Text
        x={bounds.left + 2}
        y={roomAbove ? y - 6 : y + 15}
        text={label}
        font={font}
        color={colors.ink}
      />
    </>
  )
}

interface CrosshairProps extends Layer {
  x: SharedValue<number>
  y: SharedValue<number>
}

export function Crosshair({
  bounds,
  colors,
  ink,
  x,
  y,
}: CrosshairProps): ReactNode {
  return (
    <>
      <Rect
        x={x}
        y={bounds.top}
        width={1}
        height={bounds.bottom - bounds.top}
        color={colors.outline}
      />
      <Circle cx={x} cy={y} r={8} color={colors.panel} />
      <Circle cx={x} cy={y} r={5.5} color={ink} />
    </>
  )
}
