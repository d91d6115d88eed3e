import type { TextStyle } from 'react-native'

export const Space = {
  tight: 4,
  small: 8,
  gap: 12,
  card: 16,
  gutter: 20,
  section: 24,
} as const

export const Radius = {
  badge: 10,
  control: 14,
  card: 18,
  sheet: 24,
  pill: 999,
} as const

export const Size = {
  touch: 44,
  control: 52,
  row: 56,
  dock: 68,
  column: 480,
} as const

export const Duration = {
  press: 90,
  slide: 200,
  sheet: 260,
  line: 450,
  ring: 700,
  stagger: 40,
} as const

export const Font = {
  regular: 'Lato_400Regular',
  bold: 'Lato_700Bold',
  black: 'Lato_900Black',
} as const

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing }
}

export const TypeScale = {
  figure: face(Font.black, 80, 92, -3),
  display: face(Font.black, 40, 48, -1.2),
  title: face(Font.black, 30, 36, -0.7),
  number: face(Font.black, 24, 30, -0.4),
  heading: face(Font.bold, 20, 26, -0.2),
  strong: face(Font.bold, 17, 22),
  body: face(Font.regular, 16, 23),
  label: face(Font.bold, 14, 18),
  small: face(Font.regular, 14, 20),
  tag: face(Font.bold, 12, 16),
  caption: face(Font.regular, 12, 16),
  overline: { ...face(Font.bold, 12, 16, 0.9), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof TypeScale
