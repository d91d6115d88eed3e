import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker'
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker'
import { fireEvent, screen } from '@testing-library/react-native'
import { Keyboard, Platform } from 'react-native'

import { profileStore } from '@/stores/ProfileStore'

import { addProfile, historyOf } from '../../../test/builders'
import {
  hosts,
  modal,
  on,
  pressBack,
  start,
  tap,
  type,
  wait,
} from '../../../test/native/phone'

const at = (text) => new Date(text).getTime()
const profilesOf = (app) => profileStore(app).getState().profiles
const weighIns = (app) => historyOf(app, profilesOf(app)[0])

const UP_TO_TODAY = {
  minimumDate: at('1900-01-01T00:00'),
  maximumDate: at('2027-01-12T23:59'),
}

/** Each answers its platform's picker, and returns what the native side was given. */
const PICKERS = {
  async android(mode, label, timestamp) {
    const dialog = mode === 'date' ? dateDialog : timeDialog
    dialog.open.mockResolvedValue({ action: `${mode}SetAction`, timestamp })
    await tap(label)
    return dialog.open.mock.lastCall[0]
  },
  async ios(mode, label, timestamp) {
    if (hosts('RNDateTimePicker').length === 0) await tap(label)
    const picker = hosts('RNDateTimePicker').find(
      ({ props }) => props.mode === mode,
    )
    const given = Object.entries(picker.props).filter(
      ([, value]) => typeof value !== 'function',
    )
    fireEvent(picker, 'change', { nativeEvent: { timestamp } })
    await wait()
    return Object.fromEntries(given)
  },
}
const pick = PICKERS[Platform.OS]

const DIALOG = {
  display: 'default',
  dialogButtons: { positive: {}, neutral: {}, negative: {} },
}
const THEMED = { accentColor: '#5643DC', themeVariant: 'light', enabled: true }

it('onboards someone born before 1970', async () => {
  const app = await start()
  await tap('I understand')
  await tap('kg', 'radio')
  await tap('cm', 'radio')
  await tap('Continue')
  await type('Name', 'Rosa')
  await tap('Female', 'radio')
  const given = await pick('date', /^Birth date/, at('1957-03-30T12:00'))
  await type('Height (cm)', '160')
  await tap('Create profile')
  await tap('Set up later')

  const opensAt = at('1992-01-21T12:00')
  expect(given).toEqual({
    ...UP_TO_TODAY,
    ...Platform.select({
      android: { ...DIALOG, value: opensAt, startOnYearSelection: true },
      ios: { ...THEMED, date: opensAt, mode: 'date', displayIOS: 'spinner' },
    }),
  })
  expect(profilesOf(app)).toMatchObject([
    { name: 'Rosa', birthDate: '1957-03-30', heightCm: 160 },
  ])
  expect(screen.getByText('Step on')).toBeOnTheScreen()
})

describe('a weight entered by hand', () => {
  async function typeWeight() {
    const app = await start(addProfile)
    await tap('Enter weight by hand')
    await type('Weight (kg)', '70,5')
    return app
  }

  it('takes its day and its time from separate pickers', async () => {
    const app = await typeWeight()
    const day = await pick('date', /^Date:/, at('2027-01-10T12:00'))
    const time = await pick('time', /^Time:/, at('2027-01-12T21:45'))
    await tap('Save')

    const [noon, now] = [at('2027-01-12T12:00'), at('2027-01-12T07:30')]
    const compact = { ...THEMED, displayIOS: 'compact' }
    expect([day, time]).toEqual(
      Platform.select({
        android: [
          {
            ...DIALOG,
            ...UP_TO_TODAY,
            value: noon,
            startOnYearSelection: false,
          },
          { ...DIALOG, value: now },
        ],
        ios: [
          {
            ...compact,
            ...UP_TO_TODAY,
            mode: 'date',
            date: noon,
            accessibilityLabel: 'Date',
          },
          { ...compact, mode: 'time', date: now, accessibilityLabel: 'Time' },
        ],
      }),
    )
    expect(await weighIns(app)).toMatchObject([
      { weightKg: 70.5, takenAt: at('2027-01-10T21:45') },
    ])
    expect(modal()).toBeUndefined()
  })

  it('is not saved by the key that puts the number pad away', async () => {
    const app = await typeWeight()
    const field = screen.getByLabelText('Weight (kg)')
    expect(field).toHaveProp('returnKeyType', 'done')
    fireEvent(field, 'submitEditing')
    await wait()
    expect(await weighIns(app)).toEqual([])
  })

  on('android')('survives Back until it is discarded', async () => {
    await typeWeight()
    await pressBack()
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
    await pressBack()
    expect(screen.getByLabelText('Weight (kg)')).toHaveDisplayValue('70,5')
    await pressBack()
    await tap('Discard')
    expect(modal()).toBeUndefined()
  })
})

it('asks before the system goes back from a changed profile', async () => {
  const goBack = Platform.select({
    android: pressBack,
    async ios() {
      const editor = hosts('RNSScreen').at(-1)
      expect(editor).toHaveProp('preventNativeDismiss', true)
      fireEvent(editor, 'nativeDismissCancelled', {
        nativeEvent: { dismissCount: 1 },
      })
      await wait()
    },
  })
  const app = await start(addProfile)
  await tap('Profile', 'tab')
  await tap(/36 years/)
  await type('Name', 'Mia')

  const hideKeyboard = jest.spyOn(Keyboard, 'dismiss')
  await goBack()
  expect(hideKeyboard).toHaveBeenCalled()
  await tap('Keep editing')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia')

  await goBack()
  await tap('Discard')
  expect(screen.queryByText('Edit profile')).toBeNull()
  expect(profilesOf(app)).toMatchObject([{ name: 'Maya' }])
})

on('android')(
  'closes a sheet on Back, and only then leaves the tab',
  async () => {
    await start(addProfile)
    await tap('Profile', 'tab')
    await tap('Maya, switch profile')
    await pressBack()
    expect(modal()).toBeUndefined()
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected()
    await pressBack()
    expect(screen.getByRole('tab', { name: 'Measure' })).toBeSelected()
  },
)

on('ios')(
  'asks for Health access only once the sheet is dismissed',
  async () => {
    const app = await start(addProfile)
    const ask = jest.spyOn(app.services.healthSink, 'requestAccess')
    await tap('Profile', 'tab')
    fireEvent(screen.getByRole('switch'), 'valueChange', true)
    await wait()

    fireEvent.press(screen.getAllByRole('button', { name: 'Maya' }).at(-1))
    await wait(2000, { dismisses: false })
    expect(modal().props.visible).toBe(false)
    expect(ask).not.toHaveBeenCalled()
    await wait()
    expect(ask).toHaveBeenCalledTimes(1)
  },
)
