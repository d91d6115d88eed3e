import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'

import { createApp } from '@/app/createApp'
import { createDeviceServices } from '@/app/deviceServices'
import { openApp } from '@/stores/openApp'

import { createHeadlessServices } from '../../dev/standIns/headlessServices'
import { createMemoryHealthSink } from '../../dev/standIns/memoryHealthSink'
import { createStandInRadio } from '../../dev/standIns/standInRadio'

const STEP_MS = 250

let launch

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 7, 30) }))

afterEach(async () => {
  launch?.getState().running?.app.close()
  // A scan outlives its last listener by a few seconds.
  await jest.runOnlyPendingTimersAsync()
  await AsyncStorage.clear()
  jest.clearAllTimers()
  jest.clearAllMocks()
})

/** Declares a test on that platform alone. */
export const on = (os) => (Platform.OS === os ? it : () => undefined)

export const hosts = (type) =>
  screen.UNSAFE_root.findAll((node) => node.type === type)

export const modal = () => hosts('RCTModalHostView')[0]

/** Lets time pass. iOS reports each hidden modal as dismissed, unless that is held back. */
export async function wait(ms = 3 * STEP_MS, { dismisses = true } = {}) {
  for (let passed = 0; passed < ms; passed += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS))
    if (dismisses && modal()?.props.visible === false)
      await act(async () => modal().props.onDismiss())
  }
}

/** Starts the app as the release entry does, on what `prepare` stored in an earlier run. */
export async function start(prepare, standIns = {}) {
  const services = {
    ...createDeviceServices(),
    files: createHeadlessServices().files,
    healthSink: createMemoryHealthSink(),
    radio: createStandInRadio(),
    ...standIns,
  }
  const earlier = await openApp(services)
  await prepare?.(earlier)
  earlier.close()

  const { Root, ...created } = createApp(services)
  launch = created.launch
  render(<Root />)
  await wait()
  return launch.getState().running.app
}

/** The last match is the one in front. */
export async function tap(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1))
  await wait()
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await wait(STEP_MS)
}

/** An open dialog takes Android's Back before the activity sees it. */
export async function pressBack() {
  if (modal()) fireEvent(modal(), 'requestClose')
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'))
  await wait()
}

export async function setAppState(state) {
  act(() => DeviceEventEmitter.emit('appStateDidChange', { app_state: state }))
  await wait()
}

/** Gives a size to whatever waits for one before it draws. */
export async function layOut() {
  const layout = { x: 0, y: 0, width: 316, height: 190 }
  const waiting = hosts('View').filter(({ props }) => props.onLayout)
  await act(async () => {
    for (const { props } of waiting)
      props.onLayout({ nativeEvent: { layout }, persist: () => undefined })
  })
  await wait()
}
