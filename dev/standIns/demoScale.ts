import type {
  DemoScale,
  DemoWeighIn,
  ScaleEvent,
  ScaleReading,
  Stop,
} from '@/lib/scale/types'
import { IMPEDANCE_WAIT_MS } from '@/lib/weighIn/timing'
import { clamp } from '@/utils/numbers'

import { repeatFor, sendInTurn, settlingWeights } from './stepOn'

/** Between the typical woman's and man's at that weight: 530 Ω at 70 kg. */
function impedanceFor(weightKg: number): number {
  return Math.round(clamp(530 * (70 / weightKg) ** 0.4, 300, 900))
}

const heard = (reading: ScaleReading): ScaleEvent => ({
  type: 'reading',
  reading,
})
const moving = (weightKg: number): ScaleEvent =>
  heard({ weightKg, stable: false })

function eventsOf(weighIn: DemoWeighIn): ScaleEvent[] {
  const { weightKg, sendsImpedance = true, disconnects } = weighIn
  const settling = settlingWeights(weightKg).map(moving)
  if (disconnects) return [...settling.slice(0, 5), { type: 'disconnected' }]

  const locked = { weightKg, stable: true }
  const impedanceOhm = impedanceFor(weightKg)
  const standing = sendsImpedance
    ? [...repeatFor(1000, locked), { ...locked, impedanceOhm }]
    : repeatFor(IMPEDANCE_WAIT_MS, locked)
  return [...settling, ...standing.map(heard), moving(0)]
}

export function createDemoScale(): DemoScale {
  const listeners = new Set<(event: ScaleEvent) => void>()
  let stepOff: Stop | undefined

  return {
    listen(onEvent) {
      listeners.add(onEvent)
      onEvent({ type: 'status', status: 'connected' })
      return () => {
        listeners.delete(onEvent)
        if (listeners.size === 0) stepOff?.()
      }
    },

    stepOn(weighIn) {
      stepOff?.()
      stepOff = sendInTurn(eventsOf(weighIn), (event) =>
        listeners.forEach((listener) => listener(event)),
      )
    },
  }
}
