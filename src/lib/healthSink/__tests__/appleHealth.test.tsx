import { NativeModules } from 'react-native'

import { platformHealthSink as sink } from '../platformHealthSink.ios'

const date = '2026-03-04T06:30:00.000Z'
const weight = {
  measurementId: 'm1',
  version: 1,
  takenAt: Date.parse(date),
  typedIn: false,
  metric: 'weightKg',
  value: 64.1,
}
const callback = expect.any(Function)
const answers = (...reply) => jest.fn((...args) => args.at(-1)(...reply))
const statuses = (...write) =>
  answers(null, { permissions: { read: [], write } })

let kit

beforeEach(() => {
  kit = {
    isAvailable: answers(null, true),
    initHealthKit: answers(null, 1),
    getAuthStatus: statuses(2),
    saveWeight: answers(null, 0),
    saveBodyFatPercentage: answers(null, 0),
    saveBmi: answers(null, 0),
  }
  // As on a phone, the methods are on the prototype.
  NativeModules.AppleHealthKit = Object.create(kit)
})

test('asks to write the three metrics, and to read nothing', async () => {
  kit.getAuthStatus = statuses(2, 2, 2)
  expect(await sink.requestAccess()).toBe('granted')
  const permissions = {
    read: [],
    write: ['Weight', 'BodyFatPercentage', 'BodyMassIndex'],
  }
  expect(kit.initHealthKit.mock.calls).toEqual([[{ permissions }, callback]])
  expect(kit.getAuthStatus.mock.calls).toEqual([[{ permissions }, callback]])
})

test.each([[[1, 1, 1]], [[2, 1, 2]], [[2, 2, 0]], [[]]])(
  'statuses %j are a denial, although the request succeeded',
  async (write) => {
    kit.getAuthStatus = statuses(...write)
    expect(await sink.requestAccess()).toBe('denied')
  },
)

test('asks for nothing on a device without Health', async () => {
  kit.isAvailable = answers(null, false)
  expect(await sink.requestAccess()).toBe('unavailable')
  expect(kit.initHealthKit).not.toHaveBeenCalled()
})

test.each([
  [
    'weightKg',
    64.1,
    'saveWeight',
    { value: 64100, unit: 'gram', startDate: date },
  ],
  ['bodyFatPct', 28.4, 'saveBodyFatPercentage', { value: 28.4, date }],
  ['bmi', 22.2, 'saveBmi', { value: 22.2, date }],
])('writes %s %d through %s', async (metric, value, method, input) => {
  expect(await sink.write({ ...weight, metric, value })).toBe('done')
  expect(kit[method].mock.calls).toEqual([[input, callback]])
})

test('checks the one metric before writing, and reports withdrawn permission', async () => {
  kit.getAuthStatus = statuses(1)
  expect(await sink.write(weight)).toBe('denied')
  expect(kit.getAuthStatus).toHaveBeenCalledWith(
    { permissions: { read: [], write: ['Weight'] } },
    callback,
  )
  expect(kit.saveWeight).not.toHaveBeenCalled()
})

test('rejects when the save fails', async () => {
  const cause = { message: 'Health data is inaccessible' }
  kit.saveWeight = answers(cause)
  await expect(sink.write(weight)).rejects.toHaveProperty('cause', cause)
})
