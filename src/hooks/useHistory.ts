import { useEffect } from 'react'

import type { Series } from '@/lib/storage/types'
import { DAY_MS } from '@/lib/time/days'
import type { Measurement } from '@/lib/validators'
import { measurementStore } from '@/stores/MeasurementStore'

import { useActions, useSelect } from './useApp'

const NONE: Series<Measurement> = { records: [], complete: true }

/** A profile's weigh-ins, reaching back at least `days` once they have been read from disk. */
export function useHistory(profileId: string, days = 0): Series<Measurement> {
  const { load } = useActions(measurementStore)
  const history = useSelect(
    measurementStore,
    (state) => state.histories[profileId] ?? NONE,
  )

  useEffect(() => {
    if (days === 0 || history.complete) return
    const since = Date.now() - days * DAY_MS
    void load(profileId, ([oldest]) => !!oldest && oldest.takenAt < since)
  }, [load, profileId, days, history.complete])

  return history
}
