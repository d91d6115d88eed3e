export type Stop = () => void

/** Lower case, and four digits for one on Bluetooth's base UUID: `181d`. */
export type Uuid = string

export interface Advertisement {
  deviceId: string
  name: string | null
  rssi: number | null
  /** One entry per block, each starting with its two company-id bytes. */
  manufacturerData: Uint8Array[]
  serviceData: Record<Uuid, Uint8Array>
  serviceUuids: Uuid[]
}

/** Why the phone cannot scan. The radio resumes by itself once the cause is gone. */
export type RadioProblem =
  'noBluetooth' | 'bluetoothOff' | 'denied' | 'locationOff' | 'scanFailed'

export interface ScanListener {
  onAdvertisement: (advertisement: Advertisement) => void
  /** Null once scanning works again. */
  onProblem: (problem: RadioProblem | null) => void
}

export interface Characteristic {
  service: Uuid
  uuid: Uuid
  notifies: boolean
  writable: boolean
}

/** An access that needs the system's pairing dialog first fails with a `BondError`. */
export interface Connection {
  characteristics: Characteristic[]
  write: (to: Characteristic, bytes: Uint8Array) => Promise<void>
  subscribe: (
    to: Characteristic,
    onValue: (bytes: Uint8Array) => void,
    onError: (error: Error) => void,
  ) => void
  close: () => void
}

/** The phone's Bluetooth. It knows nothing about scales. */
export interface Radio {
  /** Android 11 and older file scanning under the location permission. */
  needsLocation: boolean
  /** Shows the system's prompt if it is due. A refusal reaches `scan` as `denied`. */
  requestPermission: () => Promise<void>
  /** Any number of listeners share one scan. */
  scan: (listener: ScanListener) => Stop
  /** Connects and discovers. `onDisconnect` is not called after `close`. */
  connect: (deviceId: string, onDisconnect: () => void) => Promise<Connection>
}

/** What one frame says. */
export interface ScaleReading {
  weightKg: number
  /** The scale's own flag: this is the weight on its display. */
  stable: boolean
  impedanceOhm?: number
  /** The scale sent a constant in place of an impedance. */
  placeholderImpedance?: boolean
  bodyFatPct?: number
  /** No impedance will follow, so there is nothing to wait for. */
  complete?: boolean
}

/** A finished weighing, which the scale may have kept since an earlier day. */
export interface ScaleResult extends ScaleReading {
  /** `YYYY-MM-DDTHH:mm:ss` by the scale's clock, which has no zone. */
  clock?: string
  slot?: number
}

export type TransportStatus =
  | RadioProblem
  /** The scale is asleep or out of range, which is not an error. */
  | 'waiting'
  | 'connecting'
  /** The phone is asking to pair, and the scale may want its SET button pressed. */
  | 'bonding'
  | 'bondFailed'
  | 'connectFailed'
  | 'connected'
  /** A new user slot needs one barefoot weigh-in to learn its person. */
  | 'learning'
  /** The scale sent nothing, as when it cannot tell which of its users stood on it. */
  | 'noResult'

export type ScaleEvent =
  /** A weight of 0 means that the platform is empty. */
  | { type: 'reading'; reading: ScaleReading }
  | { type: 'result'; result: ScaleResult }
  /** The latest result again, with the body composition that followed it. */
  | { type: 'composition'; result: ScaleResult }
  | { type: 'disconnected' }
  | { type: 'status'; status: TransportStatus }
  /** Its frames show a model that cannot be read. `reason` is a sentence for the user. */
  | { type: 'unsupported'; reason: string }

/** One paired scale, as a stream of events. */
export interface ScaleTransport {
  listen: (onEvent: (event: ScaleEvent) => void) => Stop
}

export interface DemoWeighIn {
  weightKg: number
  /** True unless given. */
  sendsImpedance?: boolean
  /** Drops the connection before the reading settles. */
  disconnects?: boolean
}

export interface DemoScale extends ScaleTransport {
  stepOn: (weighIn: DemoWeighIn) => void
}
