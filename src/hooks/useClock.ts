import { useSyncExternalStore } from 'react'

import { type Day, MINUTE_MS, today } from '@/lib/time/days'

import { useForeground } from './useForeground'

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS / 4)
  const unsubscribe = useForeground.subscribe(onTick)
  return () => {
    clearInterval(timer)
    unsubscribe()
  }
}

/** Today's date, kept right when the app stays open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, today)
}

/** The start of the current minute. */
export function useMinute(): number {
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS,
  )
}
