import { useEffect, useMemo } from 'react'

import type { Measurement } from '@/lib/validators'
import { measurementStore } from '@/stores/MeasurementStore'

import { useActions } from './useApp'
import { useHistory } from './useHistory'

interface Found {
  measurement: Measurement
  /** Oldest first; includes the one just before, if there is one. */
  earlier: readonly Measurement[]
}

/** Reads back through a person's history until the measurement turns up. */
export function useMeasurement(
  profileId: string,
  id: string,
): Found | 'loading' | 'gone' {
  const { load } = useActions(measurementStore)
  const { records, complete } = useHistory(profileId)
  const index = records.findLastIndex((record) => record.id === id)

  useEffect(() => {
    if (index > 0 || complete) return
    void load(
      profileId,
      (read) => read.findIndex((record) => record.id === id) > 0,
    )
  }, [load, profileId, id, index, complete])

  return useMemo(() => {
    const measurement = records[index]
    if (measurement) return { measurement, earlier: records.slice(0, index) }
    return complete ? 'gone' : 'loading'
  }, [records, index, complete])
}
