import { AppState } from 'react-native'
import { create } from 'zustand'

/** iOS is only 'inactive' under its own prompts, such as pairing, which must not end a weigh-in. */
export const useForeground = create<boolean>((set) => {
  AppState.addEventListener('change', (next) =>
    set(next !== 'background', true),
  )
  return AppState.currentState !== 'background'
})
