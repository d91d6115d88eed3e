import type { Advertisement, Radio, RadioProblem, ScanListener } from './types'

// Android refuses a sixth start within 30 s, and its count outlives the app's.
const MAX_STARTS = 4
const STARTS_WINDOW_MS = 30_000
// Android stops driving a long unfiltered scan, and says nothing.
const RENEW_MS = 4 * 60_000
const LINGER_MS = 10_000
const RETRY_MS = 10_000
// A start always succeeds. Its failure, if any, follows at once.
const TRIAL_MS = 1000

interface NativeScan {
  start: (
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (problem: RadioProblem) => void,
  ) => void
  stop: () => void
}

/** `wait` holds the scan with nothing to report, as in the background. */
export type Readiness = RadioProblem | 'wait' | 'ready'

interface SharedScan {
  scan: Radio['scan']
  setReadiness: (readiness: Readiness) => void
}

type Timer = ReturnType<typeof setTimeout> | undefined

/** The one owner of the native scan. It runs while anyone listens, and a little longer. */
export function createSharedScan(native: NativeScan): SharedScan {
  const listeners = new Set<ScanListener>()
  let readiness: Readiness = 'wait'
  let problem: RadioProblem | null = null
  let startedAt: number[] = []
  let running = false
  let nextStart: Timer
  let trial: Timer
  let linger: Timer

  function report(next: RadioProblem | null): void {
    if (next === problem) return
    problem = next
    listeners.forEach((listener) => listener.onProblem(next))
  }

  function stop(): void {
    clearTimeout(nextStart)
    clearTimeout(trial)
    if (running) native.stop()
    running = false
  }

  function onAdvertisement(advertisement: Advertisement): void {
    report(null)
    for (const listener of listeners) listener.onAdvertisement(advertisement)
  }

  function retryAfter(ms: number, cause: RadioProblem): void {
    stop()
    nextStart = setTimeout(restart, ms)
    report(cause)
  }

  function restart(): void {
    stop()
    if (readiness !== 'ready' || listeners.size === 0) return
    const now = Date.now()
    startedAt = startedAt.filter(
      (at) => at <= now && now - at < STARTS_WINDOW_MS,
    )
    const [oldest = now] = startedAt
    if (startedAt.length >= MAX_STARTS) {
      return retryAfter(
        oldest + STARTS_WINDOW_MS - now,
        problem ?? 'scanFailed',
      )
    }
    startedAt.push(now)
    running = true
    nextStart = setTimeout(restart, RENEW_MS)
    trial = setTimeout(() => report(null), TRIAL_MS)
    native.start(onAdvertisement, (cause) => retryAfter(RETRY_MS, cause))
  }

  return {
    scan(listener) {
      listeners.add(listener)
      clearTimeout(linger)
      if (problem) listener.onProblem(problem)
      if (!running) restart()
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          linger = setTimeout(stop, LINGER_MS)
        }
      }
    },

    setReadiness(next) {
      readiness = next
      if (next !== 'ready') stop()
      if (next === 'wait') return
      if (next !== 'ready') return report(next)
      // These two show only when a scan is tried, so only a scan can clear them.
      if (problem !== 'locationOff' && problem !== 'scanFailed') report(null)
      if (!running) restart()
    },
  }
}
