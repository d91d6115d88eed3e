import type Ionicons from '@expo/vector-icons/Ionicons'

import type { Quantity } from '@/lib/units/quantities'

export type IconName = keyof typeof Ionicons.glyphMap

/** A text colour together with the wash that it sits on. */
export type Tone = 'neutral' | 'brand' | 'low' | 'healthy' | 'high' | 'alarm'

/** Always a word and an icon, so that colour never carries the meaning alone. */
export interface Status {
  label: string
  icon: IconName
  tone: Tone
}

export interface Stat {
  label: string
  value: string
}

/** One dated record in a list. */
export interface RecordRowView {
  icon: IconName
  title: string
  detail: string
  value?: string
  note?: string
}

export interface DailyBar {
  label: string
  value: number
}

/** A small chart: lines that share a time axis, and the dates at its ends. */
export interface LinesView {
  lines: { x: number; y: number }[][]
  from: string
  to: string
  quantity: Quantity
}
