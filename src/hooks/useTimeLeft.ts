import { useSyncExternalStore } from 'react'

const TICK_MS = 100

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS)
  return () => clearInterval(timer)
}

/** Milliseconds until an instant, counting down in steps small enough for a ring. */
export function useTimeLeft(endsAt: number): number {
  return useSyncExternalStore(
    subscribe,
    () => Math.max(0, Math.ceil((endsAt - Date.now()) / TICK_MS)) * TICK_MS,
  )
}
