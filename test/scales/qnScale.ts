import { bytesLE, toHex } from '@/lib/scale/bytes'

import { qnFrame, qnWeight } from './frames'
import { simulateScale } from './simulatedScale'

export const QN_SERVICES = {
  ffe0: { notify: 'ffe1', commands: 'ffe3', clock: 'ffe4' },
  fff0: { notify: 'fff1', commands: 'fff2', clock: 'fff2' },
}

/** A classic QN scale. It sends no weight until it has had the unit and both clock writes, in that order. */
export function simulateQnScale(
  radio,
  { service = 'ffe0', divisor = 100, unit = 1, helloLength = 15 } = {},
) {
  const { notify, commands, clock } = QN_SERVICES[service]
  const services = { [service]: [...new Set([notify, commands, clock])] }
  const hello = Array(helloLength - 4)
    .fill(0)
    .with(7, divisor === 100 ? 0x07 : 0x06)
  let steps = 0

  const scale = simulateScale(radio, { name: 'QN-Scale', services }, (peer) => {
    const say = (frame) => setTimeout(() => peer.send(notify, frame), 50)
    steps = 0
    return {
      onSubscribe: () => say(qnFrame(0x12, ...hello)),
      onWrite(uuid, bytes) {
        const seconds = bytesLE(Math.floor(Date.now() / 1000) - 946_684_800, 4)
        const [to, expected = []] =
          [
            [commands, qnFrame(0x13, unit, 0x10, 0, 0, 0)],
            [clock, [0x02, ...seconds]],
            [commands, qnFrame(0x20, ...seconds)],
          ][steps] ?? []
        if (uuid !== to || toHex(bytes) !== toHex(expected)) return
        if (++steps === 2) say(qnFrame(0x14, 0, 0, 1, 0, 0, 0, 0))
      },
    }
  })

  return Object.assign(scale, {
    show(kg, stable = false, ohm = 0) {
      if (steps === 3)
        scale.peer?.send(notify, qnWeight(kg * divisor, stable, ohm))
    },
  })
}
