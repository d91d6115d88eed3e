import {
  AppState,
  type Permission,
  PermissionsAndroid,
  Platform,
} from 'react-native'
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx'

import { BleAdvertisement } from './bleAdvertisement'
import { openBleConnection } from './bleConnection'
import { createSharedScan, type Readiness } from './sharedScan'
import type { Radio, RadioProblem } from './types'

const ANDROID_12 = 31

// iOS drops repeated advertisements by default, and Android listens a tenth of the time.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency }

const READINESS: Record<State, Readiness> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'noBluetooth',
  [State.Resetting]: 'wait',
  [State.Unknown]: 'wait',
}

const SCAN_PROBLEMS: Partial<Record<BleErrorCode, RadioProblem>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothUnsupported]: 'noBluetooth',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
}

function needsLocation(): boolean {
  return Platform.OS === 'android' && Platform.Version < ANDROID_12
}

function androidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return []
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS
  // The library reads each result's name, which counts as connecting.
  return needsLocation()
    ? [ACCESS_FINE_LOCATION]
    : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
}

/** Android's adapter state never tells of a missing permission. */
async function isPermitted(): Promise<boolean> {
  const checks = androidPermissions().map((permission) =>
    PermissionsAndroid.check(permission),
  )
  return (await Promise.all(checks)).every(Boolean)
}

export function createBleRadio(): Radio {
  let created: BleManager | undefined
  let adapterState = State.Unknown
  let onStateKnown = (): void => undefined
  // On iOS the state stays unknown until the permission prompt is answered.
  const stateKnown = new Promise<void>((resolve) => (onStateKnown = resolve))

  const shared = createSharedScan({
    start(onAdvertisement, onFailure) {
      // Most broadcast scales list no service, so there is nothing to filter by.
      manager()
        .startDeviceScan(null, SCAN_OPTIONS, (error, device) => {
          if (error) onFailure(SCAN_PROBLEMS[error.errorCode] ?? 'scanFailed')
          else if (device) onAdvertisement(new BleAdvertisement(device))
        })
        .catch(() => onFailure('scanFailed'))
    },

    stop() {
      manager()
        .stopDeviceScan()
        .catch(() => undefined)
    },
  })

  async function checkReadiness(): Promise<void> {
    const permitted = await isPermitted()
    if (AppState.currentState === 'background') shared.setReadiness('wait')
    else shared.setReadiness(permitted ? READINESS[adapterState] : 'denied')
  }

  /** Built on first use, because building it raises the permission prompt on iOS. */
  function manager(): BleManager {
    if (created) return created
    created = new BleManager()
    created.onStateChange((state) => {
      adapterState = state
      if (state !== State.Unknown) onStateKnown()
      void checkReadiness()
    }, true)
    AppState.addEventListener('change', () => void checkReadiness())
    return created
  }

  return {
    needsLocation: needsLocation(),

    async requestPermission() {
      if (!(await isPermitted())) {
        await PermissionsAndroid.requestMultiple(androidPermissions())
      }
      manager()
      await stateKnown
      await checkReadiness()
    },

    scan(listener) {
      manager()
      return shared.scan(listener)
    },

    connect: (deviceId, onDisconnect) =>
      openBleConnection(manager(), deviceId, onDisconnect),
  }
}
