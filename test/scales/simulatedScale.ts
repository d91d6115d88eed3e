import { toHex } from '@/lib/scale/bytes'
import { BondError } from '@/lib/scale/link'

/**
 * A scale that advertises until it is connected to. `behave` gives its handlers
 * for one connection. Every access is logged, and `dropAt` hangs up on that one.
 */
export function simulateScale(
  radio,
  { name = null, services },
  behave = () => ({}),
) {
  const scale = {
    log: [],
    connections: 0,
    peer: null,
    dropAt: null,
    bonded: true,
  }
  const serviceUuids = Object.keys(services)
  const announce = () =>
    scale.peer || radio.advertise({ deviceId: 'scale', name, serviceUuids })

  function onConnect(peer) {
    const handlers = behave(peer)
    const access = (entry, handle) => {
      if (!scale.bonded) throw new BondError()
      if (scale.log.push(entry) === scale.dropAt) peer.hangUp()
      else handle()
    }
    scale.peer = peer
    scale.connections++
    return {
      onSubscribe: ({ uuid }) =>
        access(`subscribe ${uuid}`, () => handlers.onSubscribe?.(uuid)),
      onWrite: ({ uuid }, bytes) =>
        access(`${uuid} ${toHex(bytes)}`, () =>
          handlers.onWrite?.(uuid, bytes),
        ),
      onClose: () => (scale.peer = null),
    }
  }

  radio.offer({ deviceId: 'scale', services, onConnect })
  setInterval(announce, 100)
  return scale
}
