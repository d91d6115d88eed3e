import { useRef, useState } from 'react'

import { messageFor } from '@/lib/errors'

export interface Task {
  busy: boolean
  /** Why the last run failed, in the user's words. */
  failure: string | null
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => Promise<void>
}

export function useTask(): Task {
  const running = useRef(false)
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<string | null>(null)

  async function run(work: () => Promise<unknown>): Promise<void> {
    if (running.current) return
    running.current = true
    setBusy(true)
    setFailure(null)
    try {
      await work()
    } catch (error) {
      setFailure(messageFor(error))
    }
    running.current = false
    setBusy(false)
  }

  return { busy, failure, run }
}
