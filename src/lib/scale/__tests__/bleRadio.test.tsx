import { PermissionsAndroid } from 'react-native'

import {
  base64,
  bleError,
  emit,
  fullUuid,
  native,
  startPhone,
} from '../../../../test/scales/nativeBle'
import { createBleRadio } from '../bleRadio'
import { toHex } from '../bytes'
import { BondError } from '../link'

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms)
const starts = () => native.startDeviceScan.mock.calls.length

async function scanning(radio = createBleRadio()) {
  const heard = []
  const problems = []
  const stop = radio.scan({
    onAdvertisement: (advertisement) => heard.push(advertisement),
    onProblem: (problem) => problems.push(problem),
  })
  await wait()
  return { radio, heard, problems, stop }
}

beforeEach(() => jest.useFakeTimers())

afterEach(async () => {
  const { BleManager } = await import('react-native-ble-plx')
  await new BleManager().destroy()
  jest.clearAllTimers()
  jest.restoreAllMocks()
})

describe('permission', () => {
  it.each([
    [30, true, ['ACCESS_FINE_LOCATION']],
    [31, false, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])(
    'is asked for by Android level %i',
    async (level, needsLocation, names) => {
      startPhone('android', level).granted = false
      const radio = createBleRadio()
      await radio.requestPermission()
      expect(radio.needsLocation).toBe(needsLocation)
      expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([
        [names.map((name) => `android.permission.${name}`)],
      ])
    },
  )

  it('is checked again on return from the settings', async () => {
    const phone = Object.assign(startPhone(), { granted: false })
    const { problems } = await scanning()
    expect([problems, starts()]).toEqual([['denied'], 0])
    phone.granted = true
    phone.setAppState('active')
    await wait()
    expect([problems, starts()]).toEqual([['denied', null], 1])
  })

  it('is not prompted for on iOS until first use, and its answer is awaited', async () => {
    startPhone('ios', '18.0')
    native.state.mockResolvedValue('Unknown')
    const radio = createBleRadio()
    expect(native.createClient).not.toHaveBeenCalled()
    const onAnswer = jest.fn()
    void radio.requestPermission().then(onAnswer)
    await wait(20_000)
    expect(onAnswer).not.toHaveBeenCalled()
    emit('StateChangeEvent', 'Unauthorized')
    expect((await scanning(radio)).problems).toEqual(['denied'])
    expect(onAnswer).toHaveBeenCalled()
  })
})

describe('the scan', () => {
  it('is one unfiltered, low-latency scan that outlasts a quick stop and start', async () => {
    startPhone()
    const { radio, stop } = await scanning()
    stop()
    await wait(5000)
    const both = [await scanning(radio), await scanning(radio)]
    await wait(20_000)
    expect(native.startDeviceScan.mock.calls).toEqual([
      [null, { allowDuplicates: true, scanMode: 2 }],
    ])
    expect(native.stopDeviceScan).not.toHaveBeenCalled()
    both.forEach((each) => each.stop())
    await wait(10_000)
    expect(native.stopDeviceScan).toHaveBeenCalledTimes(1)
  })

  it('stops in the background, and starts at most four times in 30 s', async () => {
    const phone = startPhone()
    await scanning()
    for (const state of Array(6).fill(['background', 'active']).flat()) {
      phone.setAppState(state)
      await wait(1000)
    }
    expect([starts(), native.stopDeviceScan.mock.calls.length]).toEqual([4, 4])
    await wait(18_000)
    expect(starts()).toBe(5)
  })

  it('is stopped and started every four minutes', async () => {
    startPhone()
    await scanning()
    await wait(8 * 60_000)
    expect([starts(), native.stopDeviceScan.mock.calls.length]).toEqual([3, 2])
  })

  it('waits for Bluetooth to be switched on', async () => {
    startPhone()
    native.state.mockResolvedValue('PoweredOff')
    const { problems } = await scanning()
    emit('StateChangeEvent', 'Resetting')
    await wait()
    expect(starts()).toBe(0)
    emit('StateChangeEvent', 'PoweredOn')
    await wait()
    expect([problems, starts()]).toEqual([['bluetoothOff', null], 1])
  })

  it.each([
    [601, 'locationOff'],
    [600, 'scanFailed'],
  ])(
    'reports error %i as %s until a retry works',
    async (errorCode, problem) => {
      startPhone('android', 30)
      const { problems } = await scanning()
      for (let failure = 0; failure < 2; failure++) {
        emit('ScanEvent', [bleError({ errorCode }).message, null])
        await wait(10_000)
      }
      await wait(1000)
      expect([problems, starts()]).toEqual([[problem, null], 3])
    },
  )

  it.each([
    [
      'android',
      base64('020106' + '03ffc001' + '03ff4c00' + '0000' + '09ff01'),
      ['c001', '4c00'],
    ],
    ['ios', btoa('{"kCBAdvDataIsConnectable":0}'), ['4c00']],
  ])('reads an advertisement on %s', async (os, rawScanRecord, blocks) => {
    startPhone(os)
    const { heard } = await scanning()
    emit('ScanEvent', [
      null,
      {
        id: 'scale',
        name: 'Cached',
        localName: 'MIBFS',
        rawScanRecord,
        manufacturerData: base64('4c00'),
        serviceData: { [fullUuid('181b')]: base64('0204') },
        serviceUUIDs: [fullUuid('181b').toUpperCase()],
      },
    ])
    const [{ name, manufacturerData, serviceData, serviceUuids }] = heard
    expect(manufacturerData.map(toHex)).toEqual(blocks)
    expect([name, toHex(serviceData['181b']), serviceUuids]).toEqual([
      'MIBFS',
      '0204',
      ['181b'],
    ])
  })
})

describe('a connection', () => {
  async function connected() {
    startPhone('ios')
    const [onDisconnect, onValue, onError] = [jest.fn(), jest.fn(), jest.fn()]
    const connection = await createBleRadio().connect('scale', onDisconnect)
    const [weight, clock, commands] = connection.characteristics
    const subscribe = () => connection.subscribe(weight, onValue, onError)
    return {
      connection,
      clock,
      commands,
      subscribe,
      onDisconnect,
      onValue,
      onError,
    }
  }

  it('has a timeout, and writes with a response where it can', async () => {
    const { connection, clock, commands } = await connected()
    await connection.write(clock, Uint8Array.of(1, 2))
    await connection.write(commands, Uint8Array.of(0xff))
    expect(clock).toMatchObject({
      service: '181d',
      uuid: '2a08',
      writable: true,
    })
    expect(native.connectToDevice.mock.calls).toEqual([
      ['scale', { timeout: 10_000 }],
    ])
    expect(native.writeCharacteristic.mock.calls).toEqual([
      [12, 'AQI=', true, expect.any(String)],
      [13, '/w==', false, expect.any(String)],
    ])
  })

  it('delivers values, and nothing once it is closed', async () => {
    const { connection, subscribe, onValue, onDisconnect } = await connected()
    subscribe()
    const [[id, transaction]] = native.monitorCharacteristic.mock.calls
    const notify = () =>
      emit('ReadEvent', [null, { value: base64('00b036') }, transaction])
    notify()
    native.cancelDeviceConnection.mockRejectedValue(
      bleError({ errorCode: 205 }),
    )
    connection.close()
    notify()
    emit('DisconnectionEvent', [null, { id: 'scale' }])
    await wait()

    expect(id).toBe(11)
    expect(onValue.mock.calls.flat().map(toHex)).toEqual(['00b036'])
    expect(native.cancelTransaction.mock.calls).toEqual([[transaction]])
    expect(native.cancelDeviceConnection.mock.calls).toEqual([['scale']])
    expect(onDisconnect).not.toHaveBeenCalled()
  })

  it('reports a disconnect once, and ignores a cancelled monitor', async () => {
    const { subscribe, onDisconnect, onError } = await connected()
    native.monitorCharacteristic.mockRejectedValue(bleError({ errorCode: 2 }))
    subscribe()
    await wait()
    for (const id of ['other', 'scale', 'scale'])
      emit('DisconnectionEvent', [null, { id }])
    expect(onDisconnect).toHaveBeenCalledTimes(1)
    expect(onError).not.toHaveBeenCalled()
  })

  it.each([
    [{ errorCode: 401, attErrorCode: 5 }, true],
    [{ errorCode: 401, attErrorCode: 15 }, true],
    [{ errorCode: 401, androidErrorCode: 0x89 }, true],
    [{ errorCode: 401, attErrorCode: 3 }, false],
  ])('takes %j as a call for pairing: %s', async (fields, wantsBond) => {
    const { connection, clock } = await connected()
    native.writeCharacteristic.mockRejectedValue(bleError(fields))
    const error = await connection
      .write(clock, Uint8Array.of(0))
      .catch((cause) => cause)
    expect(error instanceof BondError).toBe(wantsBond)
  })

  it('is cancelled when discovery fails', async () => {
    startPhone()
    native.servicesForDevice.mockRejectedValue(bleError({ errorCode: 300 }))
    await expect(createBleRadio().connect('scale', jest.fn())).rejects.toThrow()
    expect(native.cancelDeviceConnection).toHaveBeenCalledWith('scale')
  })
})
