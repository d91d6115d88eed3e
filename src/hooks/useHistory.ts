import { useEffect } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { isDemo } from '@/lib/measurements/demo'
import type { Series } from '@/lib/storage/types'
import { DAY_MS } from '@/lib/time/days'
import { countedRecords } from '@/lib/trends/trendWeight'
import type { Measurement } from '@/lib/validators'
import { measurementStore } from '@/stores/MeasurementStore'

import { useActions, useSelect } from './useApp'
import { useToday } from './useClock'

const NONE: Series<Measurement> = { records: [], complete: true }

function isEnough(records: readonly Measurement[], since: number): boolean {
  if ((records[0]?.takenAt ?? Infinity) >= since) return false
  // Whether a demo reading counts may rest on a real one from long ago.
  return !countedRecords(records).some(isDemo)
}

/** As much of a profile's history as is in memory. */
export function useHistory(profileId: string): Series<Measurement> {
  return useSelect(
    measurementStore,
    (state) => state.histories[profileId] ?? NONE,
  )
}

/**
 * The weigh-ins that count for charts and goals: those of the last `days`, and the
 * one before them. The list stays the same while older months are being read.
 */
export function useCountedHistory(
  profileId: string,
  days: number,
): readonly Measurement[] {
  const { load } = useActions(measurementStore)
  const since = Date.parse(useToday()) - days * DAY_MS
  const enough = useSelect(measurementStore, ({ histories }) => {
    const { records, complete } = histories[profileId] ?? NONE
    return complete || isEnough(records, since)
  })

  useEffect(() => {
    if (!enough) void load(profileId, (records) => isEnough(records, since))
  }, [load, profileId, since, enough])

  return useSelect(
    measurementStore,
    useShallow(({ histories }) => {
      const counted = countedRecords((histories[profileId] ?? NONE).records)
      return counted.slice(
        Math.max(
          0,
          counted.findLastIndex(({ takenAt }) => takenAt < since),
        ),
      )
    }),
  )
}
