import { toHex } from './bytes'
import { type Capture, CAPTURE_FORMAT, type CaptureFrame } from './capture'
import { clockFieldsOf, readClock } from './clock'
import { FAMILIES } from './families'
import type { ScaleUsers, Visit } from './families/types'
import { familyConnected } from './recognise'
import { type Sighting, withAdvertisement } from './sightings'
import type { Advertisement, Radio, ScaleEvent, Uuid } from './types'
import { planVisits } from './visits'

// Birth date, sex, height and the rest of a profile live here.
const USER_DATA_SERVICE = '181c'
// Connecting can silence a device's broadcasts, so an unknown one is heard out first.
const LISTEN_FIRST_MS = 10_000
// A device's fixed data comes in a few blocks. More than that is data that changes.
const MAX_FIXED_PAYLOADS = 3

interface RecorderContext {
  radio: Radio
  device: { deviceId: string; name: string }
  users: ScaleUsers
  onEvent: (event: ScaleEvent) => void
  onFrame: (count: number) => void
}

function withoutProfile(characteristic: Uuid, frame: Uint8Array): Uint8Array {
  return FAMILIES.reduce(
    (bytes, family) =>
      (family.mode === 'connected' && family.redact?.(characteristic, bytes)) ||
      bytes,
    frame,
  )
}

/** A known family is greeted, since it may send nothing otherwise. Any other device is only listened to. */
async function open(visit: Visit): Promise<void> {
  const { link } = visit
  const family = familyConnected(link)
  if (family?.mode === 'connected') {
    const emit: Visit['emit'] = (event) =>
      event.type === 'unsupported' ? undefined : visit.emit(event)
    return family.open({ ...visit, emit })
  }
  const sources = link.characteristics.filter(
    ({ notifies, service }) => notifies && service !== USER_DATA_SERVICE,
  )
  await Promise.all(sources.map((to) => link.subscribe(to, () => undefined)))
}

/** Records what one device sends, and nothing that is written to it. The result stops it. */
export function startRecording(context: RecorderContext): () => Capture {
  const { radio, device, users, onEvent } = context
  const startedAt = Date.now()
  const payloads = new Set<string>()
  const capture: Capture = {
    format: CAPTURE_FORMAT,
    startedAt: readClock(clockFieldsOf(new Date(startedAt))) ?? '',
    device: { name: null },
    frames: [],
  }
  const atMs = (): number => Math.max(0, Date.now() - startedAt)
  let sighting: Sighting | undefined
  let stopped = false

  function add(frame: CaptureFrame): void {
    if (stopped) return
    if (frame.via !== 'characteristic') payloads.add(frame.hex)
    context.onFrame(capture.frames.push(frame))
  }

  const connect: Radio['connect'] = async (deviceId, onDisconnect) => {
    const connection = await radio.connect(deviceId, onDisconnect)
    const services: Record<Uuid, Uuid[]> = {}
    for (const { service, uuid } of connection.characteristics) {
      // A replay has no user slots to consent for.
      if (service !== USER_DATA_SERVICE) (services[service] ??= []).push(uuid)
    }
    capture.device.services = services
    return {
      ...connection,
      subscribe(to, onValue, onError) {
        const record = (bytes: Uint8Array): void => {
          const hex = toHex(withoutProfile(to.uuid, bytes))
          add({ atMs: atMs(), via: 'characteristic', uuid: to.uuid, hex })
          onValue(bytes)
        }
        connection.subscribe(to, record, onError)
      },
    }
  }

  const plan = { radio: { ...radio, connect }, device, users, open }
  const visits = planVisits(plan, onEvent)

  function isWorthConnecting({ family, mayBeScale }: Sighting): boolean {
    if (family && family.mode !== 'unsupported')
      return family.mode === 'connected'
    if (payloads.size > MAX_FIXED_PAYLOADS) return false
    return mayBeScale || atMs() > LISTEN_FIRST_MS
  }

  function onAdvertisement(advertisement: Advertisement): void {
    if (advertisement.deviceId !== device.deviceId) return
    sighting = withAdvertisement(sighting, advertisement)
    capture.device.name = sighting.name
    for (const block of advertisement.manufacturerData) {
      add({ atMs: atMs(), via: 'manufacturerData', hex: toHex(block) })
    }
    for (const [uuid, data] of Object.entries(advertisement.serviceData)) {
      add({ atMs: atMs(), via: 'serviceData', uuid, hex: toHex(data) })
    }
    if (isWorthConnecting(sighting)) visits.knock()
  }

  const stopScan = radio.scan({
    onAdvertisement,
    onProblem: (problem) =>
      onEvent({ type: 'status', status: problem ?? 'waiting' }),
  })

  return () => {
    stopped = true
    stopScan()
    visits.stop()
    return capture
  }
}
