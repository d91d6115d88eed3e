import { toHex, uint16LE } from '@/lib/scale/bytes'

import { compositionFrame, timeBytes, weightFrame } from './frames'
import { simulateScale } from './simulatedScale'

const SERVICES = {
  '1805': ['2a2b'],
  '181d': ['2a9d'],
  '181b': ['2a9c'],
  '181c': ['2a9f', '2a99', '2a85', '2a8c', '2a8e'],
  ffff: ['0001', '0004', '0006'],
}
const BEFORE_MEASURING = ['2a85', '2a8c', '2a8e', '0004', '2a99', '0006']

/** A Beurer BF720. It answers only once its clock is set, and weighs only for a described user who consented. */
export function simulateSlotScale(radio, capacity = 8) {
  const users = new Map()
  let visit

  function send(peer, slot, { kg, ohm, at }) {
    peer.send('2a9d', weightFrame({ kg, at, slot, heightCm: 170 }))
    peer.send('2a9c', compositionFrame({ others: true, ohm }))
  }

  function control(peer, request) {
    const answer = (...bytes) => peer.send('2a9f', [0x20, request[0], ...bytes])
    if (request[0] === 1 && request.length === 3) {
      if (users.size >= capacity) return answer(4)
      users.set(users.size + 1, { code: uint16LE(request, 1), stored: [] })
      return answer(1, users.size)
    }
    const user = users.get(request[1])
    if (request[0] !== 2 || user?.code !== uint16LE(request, 2))
      return answer(5)
    Object.assign(visit, { slot: request[1], written: [] })
    answer(1)
    // Lost to this connection if the app moves on to the next user too soon.
    setTimeout(() => {
      if (scale.peer !== peer || visit.slot !== request[1]) return
      for (const weighing of user.stored.splice(0))
        send(peer, visit.slot, weighing)
    }, 800)
  }

  const scale = simulateScale(
    radio,
    { name: 'BF720', services: SERVICES },
    (peer) => {
      visit = { hasClock: false, subscribed: false, slot: null, written: [] }
      return {
        onSubscribe: () => (visit.subscribed = true),
        onWrite(uuid, bytes) {
          const now = [...timeBytes(Date.now()), new Date().getDay() || 7, 0, 0]
          if (uuid === '2a2b') {
            visit.hasClock = !visit.subscribed && toHex(bytes) === toHex(now)
          } else if (uuid !== '2a9f') visit.written.push(uuid)
          else if (visit.hasClock) control(peer, bytes)
        },
      }
    },
  )

  return Object.assign(scale, {
    users,
    weigh(kg, ohm = 500) {
      if (scale.peer && visit.written.join() === BEFORE_MEASURING.join()) {
        send(scale.peer, visit.slot, { kg, ohm, at: Date.now() })
      }
    },
  })
}
