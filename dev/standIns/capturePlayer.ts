import { z } from 'zod'

import {
  type Capture,
  type CaptureFrame,
  captureSchema,
} from '@/lib/scale/capture'
import type { Stop, Uuid } from '@/lib/scale/types'
import { shortUuid } from '@/lib/scale/uuid'

import type { Peer, StandInRadio } from './standInRadio'

const ADVERTISE_EVERY_MS = 100
const STAY_AWAKE_MS = 40_000

function fromHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16))
}

export function parseCapture(json: string): Capture {
  const parsed = captureSchema.safeParse(JSON.parse(json))
  if (parsed.success) return parsed.data
  throw new Error(`Not a capture:\n${z.prettifyError(parsed.error)}`)
}

/** Puts a capture's device on the air, starting now. It goes back to sleep after its last frame. */
export function playCapture(
  radio: StandInRadio,
  { device, frames }: Capture,
  deviceId: string,
): Stop {
  const services = Object.fromEntries(
    Object.entries(device.services ?? {}).map(([service, uuids]) => [
      shortUuid(service),
      uuids.map(shortUuid),
    ]),
  )
  const serviceUuids = Object.keys(services)
  const identity = { deviceId, name: device.name ?? null, serviceUuids }
  const stops: Stop[] = []
  /** Like a real scale, it keeps what nobody was there to hear. */
  let unsent: { uuid: Uuid; bytes: Uint8Array }[] = []
  let peer: Peer | undefined

  function after(ms: number, run: () => void): void {
    const timer = setTimeout(run, ms)
    stops.push(() => clearTimeout(timer))
  }

  function flush(): void {
    unsent = unsent.filter(({ uuid, bytes }) => !peer?.send(uuid, bytes))
  }

  function play(frame: CaptureFrame): void {
    const bytes = fromHex(frame.hex)
    if (frame.via === 'manufacturerData') {
      return radio.advertise({ ...identity, manufacturerData: [bytes] })
    }
    const uuid = shortUuid(frame.uuid)
    if (frame.via === 'serviceData') {
      return radio.advertise({ ...identity, serviceData: { [uuid]: bytes } })
    }
    unsent.push({ uuid, bytes })
    flush()
  }

  function becomeConnectable(): void {
    const announce = (): void => (peer ? undefined : radio.advertise(identity))
    const announcing = setInterval(announce, ADVERTISE_EVERY_MS)
    const withdraw = radio.offer({
      deviceId,
      services,
      onConnect(connected) {
        peer = connected
        return {
          onSubscribe: () => after(0, flush),
          onClose: () => (peer = undefined),
        }
      },
    })
    stops.push(withdraw, () => clearInterval(announcing))
    announce()
  }

  const stop: Stop = () => stops.splice(0).forEach((each) => each())
  if (device.services) becomeConnectable()
  for (const frame of frames) after(frame.atMs, () => play(frame))
  after(lastFrameMs(frames) + STAY_AWAKE_MS, stop)
  return stop
}

export function lastFrameMs(frames: CaptureFrame[]): number {
  return frames.reduce((last, { atMs }) => Math.max(last, atMs), 0)
}
