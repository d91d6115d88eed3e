import type { Scale } from '@/lib/validators'

import type { ScaleUsers, Visit } from './families/types'
import { familyById, familyConnected, readBroadcast } from './recognise'
import type {
  Radio,
  RadioProblem,
  ScaleEvent,
  ScaleTransport,
  TransportStatus,
} from './types'
import { planVisits } from './visits'

const ASLEEP_AFTER_MS = 5000

async function openByFamily(visit: Visit): Promise<void> {
  const family = familyConnected(visit.link)
  if (family?.mode === 'connected') return family.open(visit)
  if (family?.mode !== 'unsupported') throw new Error('Not the paired scale')
  visit.emit({ type: 'unsupported', reason: family.reason() })
}

/** A real scale of any family: heard if it broadcasts, and connected to whenever it wakes if not. */
export function createRadioTransport(
  radio: Radio,
  scale: Pick<Scale, 'deviceId' | 'name' | 'family'>,
  users: ScaleUsers,
): ScaleTransport {
  return {
    listen(onEvent) {
      let broadcasts = familyById(scale.family)?.mode !== 'connected'
      let problem: RadioProblem | null = null
      let status: TransportStatus = 'waiting'
      let asleep: ReturnType<typeof setTimeout> | undefined

      function show(next = status): void {
        status = next
        onEvent({ type: 'status', status: problem ?? status })
      }

      function onVisitEvent(event: ScaleEvent): void {
        if (broadcasts) return
        if (event.type === 'status') show(event.status)
        else onEvent(event)
      }

      const device = { deviceId: scale.deviceId, name: scale.name }
      const plan = { radio, device, users, open: openByFamily }
      const visits = planVisits(plan, onVisitEvent)

      const stopScan = radio.scan({
        onProblem(next) {
          problem = next
          show()
        },

        onAdvertisement(advertisement) {
          // A neighbour's scale sends identical frames.
          if (advertisement.deviceId !== scale.deviceId) return
          // Some models differ by name alone, which may not have been heard at pairing.
          device.name = advertisement.name ?? device.name
          const heard = readBroadcast(advertisement)
          if (!heard) return broadcasts ? undefined : visits.knock()
          // A frame outranks the services that the scale was paired by.
          broadcasts = true
          visits.stop()
          onEvent({ type: 'reading', reading: heard.reading })
          if (status !== 'connected') show('connected')
          clearTimeout(asleep)
          asleep = setTimeout(() => show('waiting'), ASLEEP_AFTER_MS)
        },
      })

      return () => {
        stopScan()
        visits.stop()
        clearTimeout(asleep)
      }
    },
  }
}
