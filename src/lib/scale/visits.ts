import type { ScaleUsers, Visit } from './families/types'
import { type Link, openLink } from './link'
import type { Radio, ScaleEvent, TransportStatus } from './types'

const RECONNECT_MS = 2000
const BOND_AGAIN_MS = 10_000
const REST_MS = 30_000

interface VisitPlan {
  radio: Radio
  device: { deviceId: string; name: string }
  users: ScaleUsers
  open: (visit: Visit) => Promise<void>
}

interface Visits {
  /** Call when the scale is heard advertising: connects, unless it is too soon. */
  knock: () => void
  stop: () => void
}

/** Connects to one scale again and again, slower after each failure. */
export function planVisits(
  { radio, device, users, open }: VisitPlan,
  onEvent: (event: ScaleEvent) => void,
): Visits {
  let link: Link | undefined
  let nextAt = 0
  let failures = 0
  let greeting = false
  let stopped = false

  const show = (status: TransportStatus): void =>
    onEvent({ type: 'status', status })

  async function visit(): Promise<void> {
    let restingStatus: TransportStatus = 'waiting'
    let restMs = RECONNECT_MS
    let bonding = false

    function hangUp(forMs = REST_MS): void {
      restMs = forMs
      link?.close()
    }

    function emit(event: ScaleEvent): void {
      if (event.type === 'unsupported') hangUp(Infinity)
      if (event.type === 'status') {
        restingStatus = event.status === 'noResult' ? 'noResult' : 'waiting'
      }
      onEvent(event)
    }

    nextAt = Infinity
    show('connecting')
    try {
      link = await openLink(radio, device, (isBonding) => {
        bonding = isBonding
        show(bonding ? 'bonding' : 'connected')
      })
      if (stopped) return link.close()
      show('connected')
      greeting = true
      await open({ link, users, emit, hangUp })
      greeting = false
      failures = 0
      if (!stopped) await link.closed
    } catch {
      failures++
      const backOffMs = Math.min(REST_MS, RECONNECT_MS * 2 ** (failures - 1))
      // One failure is ordinary: the scale may have just gone to sleep.
      restingStatus = failures > 1 ? 'connectFailed' : 'waiting'
      if (bonding) restingStatus = 'bondFailed'
      restMs = Math.max(restMs, backOffMs, bonding ? BOND_AGAIN_MS : 0)
    }
    link?.close()
    greeting = false
    nextAt = Date.now() + restMs
    onEvent({ type: 'disconnected' })
    show(restingStatus)
  }

  return {
    knock() {
      if (!stopped && Date.now() >= nextAt) void visit()
    },

    stop() {
      stopped = true
      // A greeting is seen through. The pairing dialog itself sends the app to
      // the background, and a registration cut short would waste a user slot.
      if (!greeting) link?.close()
    },
  }
}
