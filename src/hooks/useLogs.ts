import { useEffect, useState } from 'react'

import {
  SUMMARY_DAYS,
  SUMMARY_READINGS,
} from '@/lib/healthLogs/summaryPresenter'
import { logSeries } from '@/lib/storage/logRows'
import { DAY_MS } from '@/lib/time/days'
import type { HealthLog, LogType } from '@/lib/validators'
import { healthLogStore } from '@/stores/HealthLogStore'

import { useActions, useSelect } from './useApp'

const NONE: HealthLog[] = []

interface Logs {
  /** Oldest first: enough for the summary, and more on request. */
  logs: readonly HealthLog[]
  /** There are none, as opposed to none read yet. */
  isEmpty: boolean
  loadMore: () => void
}

export function useLogs(profileId: string, type: LogType): Logs {
  const name = logSeries({ profileId, type })
  const { load } = useActions(healthLogStore)
  const series = useSelect(healthLogStore, (state) => state.series[name])
  const { records: logs = NONE, complete = true } = series ?? {}
  const [wanted, setWanted] = useState(SUMMARY_READINGS)

  useEffect(() => {
    if (complete) return
    const since = Date.now() - (SUMMARY_DAYS + 1) * DAY_MS
    void load(
      name,
      (read) => read.length >= wanted && (read[0]?.at ?? 0) < since,
    )
    // Deleting can empty the months in memory, hence `logs.length`.
  }, [load, name, wanted, complete, logs.length])

  return {
    logs,
    isEmpty: complete && logs.length === 0,
    loadMore: () => setWanted(logs.length + SUMMARY_READINGS),
  }
}
