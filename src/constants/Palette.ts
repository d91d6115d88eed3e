import type { Tone } from '@/types/display'

const light = {
  canvas: '#F6F7FB',
  panel: '#FFFFFF',
  well: '#ECEEF6',
  hairline: '#DFE2EE',
  outline: '#7A8199',
  ink: '#14172B',
  inkSoft: '#535A75',
  brand: '#5643DC',
  onBrand: '#FFFFFF',
  brandWash: '#ECE9FD',
  low: '#0B63B8',
  lowWash: '#E2EFFC',
  healthy: '#0D7245',
  healthyWash: '#DFF4E9',
  high: '#9C4F00',
  highWash: '#FDEEDA',
  alarm: '#BE2338',
  alarmWash: '#FCE7EA',
  fat: '#A33A9A',
  muscle: '#B93A5B',
  water: '#07708A',
  energy: '#7D6400',
  lowBar: '#2F8AE6',
  healthyBar: '#16A063',
  highBar: '#DB7706',
  scrim: '#14172B',
  shadow: '#14172B29',
  onAvatar: '#FFFFFF',
}

export type ColorToken = keyof typeof light
export type Colors = Record<ColorToken, string>

const dark: Colors = {
  canvas: '#070914',
  panel: '#131729',
  well: '#1D2239',
  hairline: '#2A304B',
  outline: '#737B9B',
  ink: '#F3F4FB',
  inkSoft: '#A3AAC6',
  brand: '#A99BFF',
  onBrand: '#120D33',
  brandWash: '#28254F',
  low: '#6DB6FF',
  lowWash: '#162B48',
  healthy: '#4FD897',
  healthyWash: '#12332E',
  high: '#FFB454',
  highWash: '#382B22',
  alarm: '#FF8793',
  alarmWash: '#3B1F31',
  fat: '#E796DF',
  muscle: '#FF92AC',
  water: '#52CFE8',
  energy: '#E6CB57',
  lowBar: '#6DB6FF',
  healthyBar: '#4FD897',
  highBar: '#FFB454',
  scrim: '#000000',
  shadow: '#00000080',
  onAvatar: '#FFFFFF',
}

export const Palette = { light, dark }

/** Each takes white initials at 5.4:1 or better. */
export const AVATAR_COLORS = {
  violet: '#5643DC',
  blue: '#0B63B8',
  teal: '#07708A',
  green: '#0D7245',
  gold: '#7D6400',
  orange: '#B4470F',
  rose: '#B93A5B',
  plum: '#A33A9A',
} as const

export const TONES: Record<Tone, { ink: ColorToken; wash: ColorToken }> = {
  neutral: { ink: 'inkSoft', wash: 'well' },
  brand: { ink: 'brand', wash: 'brandWash' },
  low: { ink: 'low', wash: 'lowWash' },
  healthy: { ink: 'healthy', wash: 'healthyWash' },
  high: { ink: 'high', wash: 'highWash' },
  alarm: { ink: 'alarm', wash: 'alarmWash' },
}
