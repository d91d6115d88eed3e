import type { ColorToken } from '@/constants/Palette'
import type { ChartView } from '@/lib/trends/presenter'

export interface TrendChartProps {
  chart: ChartView
  color: ColorToken
  /** The index of the point under the crosshair, or -1 when the finger lifts. */
  onScrub: (index: number) => void
}
