import type {
  Advertisement,
  Characteristic,
  Connection,
  Radio,
  RadioProblem,
  ScanListener,
  Stop,
  Uuid,
} from '@/lib/scale/types'

// A real device repeats itself this often, so a scan that starts now hears what was just sent.
const REPEAT_MS = 50

/** A device's end of one connection. */
export interface Peer {
  /** False if nobody is subscribed. */
  send: (characteristic: Uuid, bytes: Iterable<number>) => boolean
  hangUp: () => void
}

/** Throwing from either handler refuses that access. */
interface PeerHandlers {
  onWrite?: (to: Characteristic, bytes: Uint8Array) => void
  onSubscribe?: (to: Characteristic) => void
  onClose?: () => void
}

interface ConnectableDevice {
  deviceId: string
  services: Record<Uuid, Uuid[]>
  onConnect: (peer: Peer) => PeerHandlers
}

export interface StandInRadio extends Radio {
  setProblem: (problem: RadioProblem | null) => void
  advertise: (fields: Partial<Advertisement> & { deviceId: string }) => void
  /** Lets a device be connected to, until the result is called. */
  offer: (device: ConnectableDevice) => Stop
  dropConnections: () => void
}

function connectTo(
  device: ConnectableDevice,
  onEnd: (byDevice: boolean) => void,
): { connection: Connection; peer: Peer } {
  const subscribers = new Map<Uuid, (bytes: Uint8Array) => void>()
  let isOpen = true

  function end(byDevice: boolean): void {
    if (!isOpen) return
    isOpen = false
    handlers.onClose?.()
    onEnd(byDevice)
  }

  const peer: Peer = {
    send(characteristic, bytes) {
      const subscriber = isOpen ? subscribers.get(characteristic) : undefined
      subscriber?.(Uint8Array.from(bytes))
      return subscriber !== undefined
    },
    hangUp: () => end(true),
  }
  const handlers = device.onConnect(peer)

  const connection: Connection = {
    characteristics: Object.entries(device.services).flatMap(
      ([service, uuids]) =>
        uuids.map((uuid) => ({
          service,
          uuid,
          notifies: true,
          writable: true,
        })),
    ),
    async write(to, bytes) {
      if (isOpen) handlers.onWrite?.(to, bytes)
      if (!isOpen) throw new Error('The device disconnected')
    },
    subscribe(to, onValue, onError) {
      try {
        if (isOpen) handlers.onSubscribe?.(to)
        subscribers.set(to.uuid, onValue)
      } catch (error) {
        onError(error as Error)
      }
    },
    close: () => end(false),
  }
  return { connection, peer }
}

/** Bluetooth with nothing but made-up devices in range. */
export function createStandInRadio(): StandInRadio {
  const listeners = new Set<ScanListener>()
  const devices = new Map<string, ConnectableDevice>()
  const peers = new Map<string, Peer>()
  let onAir: { advertisement: Advertisement; at: number }[] = []
  let problem: RadioProblem | null = null

  const stillOnAir = (): typeof onAir =>
    onAir.filter(({ at }) => Date.now() - at < REPEAT_MS).slice(-8)
  const dropConnections = (): void => peers.forEach((peer) => peer.hangUp())

  return {
    needsLocation: false,
    requestPermission: async () => undefined,
    dropConnections,

    scan(listener) {
      const missed = stillOnAir()
      listeners.add(listener)
      if (problem) listener.onProblem(problem)
      void Promise.resolve().then(() => {
        for (const { advertisement } of missed) {
          if (listeners.has(listener)) listener.onAdvertisement(advertisement)
        }
      })
      return () => listeners.delete(listener)
    },

    async connect(deviceId, onDisconnect) {
      const device = devices.get(deviceId)
      if (!device || problem || peers.has(deviceId)) {
        throw new Error('The device did not answer')
      }
      const { connection, peer } = connectTo(device, (byDevice) => {
        peers.delete(deviceId)
        if (byDevice) onDisconnect()
      })
      peers.set(deviceId, peer)
      return connection
    },

    setProblem(next) {
      if (next === problem) return
      problem = next
      onAir = []
      listeners.forEach((listener) => listener.onProblem(next))
      if (next) dropConnections()
    },

    advertise(fields) {
      if (problem) return
      const advertisement = {
        name: null,
        rssi: -58,
        manufacturerData: [],
        serviceData: {},
        serviceUuids: [],
        ...fields,
      }
      onAir = [...stillOnAir(), { advertisement, at: Date.now() }]
      for (const listener of [...listeners])
        listener.onAdvertisement(advertisement)
    },

    offer(device) {
      devices.set(device.deviceId, device)
      return () => {
        devices.delete(device.deviceId)
        peers.get(device.deviceId)?.hangUp()
      }
    },
  }
}
