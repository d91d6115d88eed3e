import { toByteArray } from 'base64-js'
import { Platform } from 'react-native'
import type { Device } from 'react-native-ble-plx'

import { uint8 } from './bytes'
import type { Advertisement, Uuid } from './types'
import { shortUuid } from './uuid'

const MANUFACTURER_DATA = 0xff
// What iOS reports when it has no figure.
const NO_RSSI = 127

/** A scan record is a run of blocks: length, type, data. A length of 0 is padding. */
function manufacturerBlocks(record: Uint8Array): Uint8Array[] {
  const blocks: Uint8Array[] = []
  for (let at = 0; at < record.length; at += uint8(record, at) + 1) {
    const end = at + uint8(record, at) + 1
    const isWhole = end > at + 1 && end <= record.length
    if (isWhole && record[at + 1] === MANUFACTURER_DATA) {
      blocks.push(record.subarray(at + 2, end))
    }
  }
  return blocks
}

function readManufacturerData(device: Device): Uint8Array[] {
  // On Android the library keeps only the last block. On iOS the raw record is JSON.
  if (Platform.OS === 'android' && device.rawScanRecord) {
    return manufacturerBlocks(toByteArray(device.rawScanRecord))
  }
  return device.manufacturerData ? [toByteArray(device.manufacturerData)] : []
}

/** Decodes on demand, because nearly every advertisement is dropped by its device id alone. */
export class BleAdvertisement implements Advertisement {
  readonly deviceId: string
  private readonly device: Device
  private blocks?: Uint8Array[]

  constructor(device: Device) {
    this.deviceId = device.id
    this.device = device
  }

  get name(): string | null {
    return (this.device.localName ?? this.device.name)?.trim() || null
  }

  get rssi(): number | null {
    return this.device.rssi === NO_RSSI ? null : this.device.rssi
  }

  get manufacturerData(): Uint8Array[] {
    return (this.blocks ??= readManufacturerData(this.device))
  }

  get serviceData(): Record<Uuid, Uint8Array> {
    const entries = Object.entries(this.device.serviceData ?? {})
    return Object.fromEntries(
      entries.map(([uuid, data]) => [shortUuid(uuid), toByteArray(data)]),
    )
  }

  get serviceUuids(): Uuid[] {
    return this.device.serviceUUIDs?.map(shortUuid) ?? []
  }
}
