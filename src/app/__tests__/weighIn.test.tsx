import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo, AppState, Platform } from 'react-native'
import { BleManager } from 'react-native-ble-plx'
import { trigger } from 'react-native-haptic-feedback'

import { createBleRadio } from '@/lib/scale/bleRadio'
import { profileStore } from '@/stores/ProfileStore'

import { okokFrame } from '../../../dev/standIns/okokFrame'
import { addProfile, historyOf } from '../../../test/builders'
import {
  modal,
  on,
  pressBack,
  setAppState,
  start,
  tap,
  type,
  wait,
} from '../../../test/native/phone'
import { emit, native, startPhone } from '../../../test/scales/nativeBle'
import { simulateSlotScale } from '../../../test/scales/slotScale'

const keepAwake = globalThis.expo.modules.ExpoKeepAwake

const isOn = (begin, end) => begin.mock.calls.length > end.mock.calls.length
const activity = () => ({
  scanning: isOn(native.startDeviceScan, native.stopDeviceScan),
  awake: isOn(keepAwake.activate, keepAwake.deactivate),
})
const weighIns = (app) =>
  historyOf(app, profileStore(app).getState().profiles[0])

async function search() {
  await tap(/^Pair a scale/)
  await tap('Search')
}

describe('with a broadcast scale, through the Bluetooth library', () => {
  let app

  async function advertise(...reading) {
    const frame = okokFrame(...reading)
    const device = {
      id: 'scale',
      rssi: -58,
      manufacturerData: Buffer.from(frame).toString('base64'),
      rawScanRecord: Buffer.from([frame.length + 1, 0xff, ...frame]).toString(
        'base64',
      ),
    }
    act(() => emit('ScanEvent', [null, device]))
    await wait()
  }

  async function stepOn() {
    await advertise(64)
    await advertise(70, true, 520)
  }

  beforeEach(async () => {
    startPhone(Platform.OS, Platform.select({ android: 34, ios: '18.0' }))
    // The whole app listens, not only the radio.
    AppState.addEventListener.mockRestore()
    app = await start(addProfile, { radio: createBleRadio() })
    await search()
    await advertise(0)
    await tap(/^OKOK scale/)
  })

  afterEach(() => new BleManager().destroy())

  it('goes from the lock through the sheet to the Report', async () => {
    await stepOn()
    expect(trigger.mock.calls).toEqual([['impactMedium']])
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Locked 70\.0\skg$/),
    )
    expect(screen.getByText('Saving for Maya')).toBeOnTheScreen()

    await tap('Save now')
    await wait()
    expect(modal()).toBeUndefined()
    expect(screen.getByRole('heading', { name: 'Body fat' })).toBeOnTheScreen()
    expect(await weighIns(app)).toMatchObject([
      { weightKg: 70, impedanceOhm: 520 },
    ])
    expect(activity()).toEqual({ scanning: true, awake: true })
  })

  it('stops listening in the background, and resumes on return', async () => {
    await setAppState('inactive')
    expect(activity()).toEqual({ scanning: true, awake: true })
    await setAppState('background')
    expect(activity()).toEqual({ scanning: false, awake: false })
    await setAppState('active')
    expect(activity()).toEqual({ scanning: true, awake: true })
    await stepOn()
    expect(screen.getByText('Saving for Maya')).toBeOnTheScreen()
  })

  it('stays awake for a recording, which also stops scanning in the background', async () => {
    await tap(/Open scale setup$/)
    await tap("My scale isn't working")
    await tap(/^OKOK scale/)
    expect(activity()).toEqual({ scanning: true, awake: true })
    await setAppState('background')
    expect(activity().scanning).toBe(false)
    await setAppState('active')
    expect(activity().scanning).toBe(true)
  })

  on('android')('keeps the reading when Back closes its sheet', async () => {
    await stepOn()
    await pressBack()
    expect(modal()).toBeUndefined()
    expect(await weighIns(app)).toMatchObject([{ weightKg: 70 }])
  })
})

it('mends a wrong code on a scale with user slots', async () => {
  const app = await start(addProfile)
  const scale = simulateSlotScale(app.services.radio)
  await search()
  await tap(/^BF720/)
  await wait(2000)

  const user = scale.users.get(1)
  user.code = (user.code + 1) % 10_000
  act(() => app.services.radio.dropConnections())
  await wait(10_000)
  await tap('Fix this')
  expect(screen.getByRole('heading', { name: 'Wrong code' })).toBeOnTheScreen()

  await type('Slot', '1')
  await type('Code', String(user.code))
  await tap('Save')
  await wait(2000)
  act(() => scale.weigh(70))
  await wait()
  expect(screen.queryByText('Wrong code')).toBeNull()
  expect(screen.getByText('Saving for Maya')).toBeOnTheScreen()
  expect(scale.users.size).toBe(1)
})
