import { fromByteArray, toByteArray } from 'base64-js'
import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  type BleError,
  BleErrorCode,
  type BleManager,
  type Characteristic as BleCharacteristic,
  type Subscription,
} from 'react-native-ble-plx'

import { BondError } from './link'
import type { Characteristic, Connection } from './types'
import { shortUuid } from './uuid'

// The library has no timeout of its own.
const CONNECT_TIMEOUT_MS = 10_000

const WANTS_BOND = [
  BleATTErrorCode.InsufficientAuthentication,
  BleATTErrorCode.InsufficientEncryptionKeySize,
  BleATTErrorCode.InsufficientEncryption,
]

function translate(error: BleError): Error {
  // Android files a disconnect's reason under the same field.
  const wantsBond =
    error.errorCode !== BleErrorCode.DeviceDisconnected &&
    (WANTS_BOND.some((code) => code === error.attErrorCode) ||
      error.androidErrorCode === BleAndroidErrorCode.AuthFail)
  return wantsBond ? new BondError(error.message) : error
}

async function discover(
  manager: BleManager,
  deviceId: string,
): Promise<Map<Characteristic, BleCharacteristic>> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId)
  const services = await manager.servicesForDevice(deviceId)
  const lists = await Promise.all(services.map((one) => one.characteristics()))
  return new Map(
    lists.flat().map((native) => [
      {
        service: shortUuid(native.serviceUUID),
        uuid: shortUuid(native.uuid),
        notifies: native.isNotifiable || native.isIndicatable,
        writable:
          native.isWritableWithResponse || native.isWritableWithoutResponse,
      },
      native,
    ]),
  )
}

export async function openBleConnection(
  manager: BleManager,
  deviceId: string,
  onDisconnect: () => void,
): Promise<Connection> {
  const subscriptions: Subscription[] = []
  let isOpen = true

  function release(): void {
    isOpen = false
    subscriptions.splice(0).forEach((subscription) => subscription.remove())
  }

  function close(): void {
    if (!isOpen) return
    release()
    // Cancelling a connection that has already died rejects.
    manager.cancelDeviceConnection(deviceId).catch(() => undefined)
  }

  await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS })
  // Only now: Android also sends this event for a failed connect, and for the connection before.
  subscriptions.push(
    manager.onDeviceDisconnected(deviceId, () => {
      release()
      onDisconnect()
    }),
  )
  const natives = await discover(manager, deviceId).catch((error: unknown) => {
    close()
    throw error
  })

  function nativeOf(characteristic: Characteristic): BleCharacteristic {
    const native = natives.get(characteristic)
    if (!native || !isOpen) throw new Error('Not on an open connection')
    return native
  }

  return {
    characteristics: [...natives.keys()],
    close,

    async write(to, bytes) {
      const native = nativeOf(to)
      const value = fromByteArray(bytes)
      const writing = native.isWritableWithResponse
        ? native.writeWithResponse(value)
        : native.writeWithoutResponse(value)
      await writing.catch((error: BleError) => Promise.reject(translate(error)))
    },

    subscribe(to, onValue, onError) {
      const subscription = nativeOf(to).monitor((error, changed) => {
        if (!isOpen || error?.errorCode === BleErrorCode.OperationCancelled) {
          return
        }
        if (error) onError(translate(error))
        else if (changed?.value) onValue(toByteArray(changed.value))
      })
      subscriptions.push(subscription)
    },
  }
}
