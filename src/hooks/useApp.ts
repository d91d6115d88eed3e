import { createContext, use } from 'react'
import { useStore } from 'zustand'

import type { StoreOf } from '@/stores/defineStore'
import type { RunningApp } from '@/stores/LaunchStore'

export const AppContext = createContext<RunningApp | null>(null)

export function useApp(): RunningApp {
  const running = use(AppContext)
  if (!running) throw new Error('useApp needs an AppContext above it')
  return running
}

export function useSelect<State, Part>(
  storeOf: StoreOf<State>,
  selector: (state: State) => Part,
): Part {
  return useStore(storeOf(useApp().app), selector)
}

/** For a screen that paints most of one store. */
export function useWholeState<State>(storeOf: StoreOf<State>): State {
  return useStore(storeOf(useApp().app))
}

type Actions<State> = {
  [
    Key in keyof State as State[Key] extends (...args: never[]) => unknown
      ? Key
      : never
  ]: State[Key]
}

/** A store's actions, which never change, so using them causes no re-render. */
export function useActions<State>(storeOf: StoreOf<State>): Actions<State> {
  return storeOf(useApp().app).getState()
}
