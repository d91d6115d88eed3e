import { createContext, use } from 'react'
import { useColorScheme } from 'react-native'

import { type Colors, Palette } from '@/constants/Palette'

export type Scheme = keyof typeof Palette

export const SchemeContext = createContext<Scheme>('light')

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light'
}

export function useScheme(): Scheme {
  return use(SchemeContext)
}

export function useColors(): Colors {
  return Palette[useScheme()]
}
