import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native'

export const fullUuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`
export const base64 = (hex) => Buffer.from(hex, 'hex').toString('base64')
export const bleError = (fields) => new Error(JSON.stringify(fields))

/** Stands in for the library's native half, so that its real JavaScript runs. */
export const native = (NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
})

const CHARACTERISTICS = [
  { id: 11, uuid: fullUuid('2a9d'), isIndicatable: true },
  { id: 12, uuid: fullUuid('2a08'), isWritableWithResponse: true },
  { id: 13, uuid: fullUuid('fff2'), isWritableWithoutResponse: true },
].map((fields) => ({ serviceUUID: fullUuid('181d'), ...fields }))

export const emit = (event, payload) => DeviceEventEmitter.emit(event, payload)

export function startPhone(os = 'android', version = 34) {
  const resolving = (value) => jest.fn(async () => value)
  Object.assign(native, {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: resolving(),
    state: resolving('PoweredOn'),
    startDeviceScan: resolving(),
    stopDeviceScan: resolving(),
    isDeviceConnected: resolving(false),
    connectToDevice: resolving({ id: 'scale' }),
    cancelDeviceConnection: resolving({ id: 'scale' }),
    discoverAllServicesAndCharacteristicsForDevice: resolving({ id: 'scale' }),
    servicesForDevice: resolving([{ id: 1, uuid: fullUuid('181d') }]),
    characteristicsForService: resolving(CHARACTERISTICS),
    writeCharacteristic: resolving({}),
    monitorCharacteristic: jest.fn(() => new Promise(() => undefined)),
    cancelTransaction: resolving(),
  })

  const phone = { granted: true }
  jest.replaceProperty(Platform, 'OS', os)
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async () => phone.granted)
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({})
  AppState.currentState = 'active'
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, onChange) => {
    phone.setAppState = (state) => onChange((AppState.currentState = state))
  })
  return phone
}
