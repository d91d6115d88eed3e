import { NativeModules, Platform } from 'react-native'

const native = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  requestPermission: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByUuids: jest.fn(),
}

// The library's own JavaScript runs, and picks its native module as it loads.
NativeModules.HealthConnect = native
const select = jest
  .spyOn(Platform, 'select')
  .mockImplementation((options) => options.android ?? options.default)
const sink = jest.requireActual(
  '../platformHealthSink.android',
).platformHealthSink
select.mockRestore()

const WEIGHT = { accessType: 'write', recordType: 'Weight' }
const BODY_FAT = { accessType: 'write', recordType: 'BodyFat' }
const time = '2026-03-04T06:30:00.000Z'
const weight = {
  measurementId: 'm1',
  version: 1772605812345,
  takenAt: Date.parse(time),
  typedIn: false,
  metric: 'weightKg',
  value: 70.35,
}
const coded = (code) => Object.assign(new Error(code), { code })

beforeEach(() => {
  Object.values(native).forEach((method) => method.mockReset())
  native.getSdkStatus.mockResolvedValue(3)
})

test('asks to write weight and body fat, and for nothing else', async () => {
  native.requestPermission.mockResolvedValue([BODY_FAT, WEIGHT])
  expect(await sink.requestAccess()).toBe('granted')
  expect(native.initialize).toHaveBeenCalledTimes(1)
  expect(native.requestPermission.mock.calls).toEqual([[[WEIGHT, BODY_FAT]]])
})

test.each([
  ['nothing', []],
  ['weight only', [WEIGHT]],
  ['reading body fat', [WEIGHT, { ...BODY_FAT, accessType: 'read' }]],
])('a grant of %s is a denial', async (_, granted) => {
  native.requestPermission.mockResolvedValue(granted)
  expect(await sink.requestAccess()).toBe('denied')
})

test.each([
  [1, 'unavailable'],
  [2, 'needsUpdate'],
])('status %i is %s, and raises no dialog', async (status, access) => {
  native.getSdkStatus.mockResolvedValue(status)
  expect(await sink.requestAccess()).toBe(access)
  expect(native.requestPermission).not.toHaveBeenCalled()
})

test('initialises, then writes a scale weight in kilograms at its own time', async () => {
  expect(await sink.write(weight)).toBe('done')
  expect(native.initialize.mock.invocationCallOrder[0]).toBeLessThan(
    native.insertRecords.mock.invocationCallOrder[0],
  )
  expect(native.insertRecords).toHaveBeenCalledWith([
    {
      recordType: 'Weight',
      time,
      weight: { value: 70.35, unit: 'kilograms' },
      metadata: {
        clientRecordId: 'm1:weightKg',
        clientRecordVersion: 1772605812345,
        recordingMethod: 1,
        device: { type: 3 },
      },
    },
  ])
})

test('writes typed body fat from 0 to 100, as a manual entry', async () => {
  await sink.write({
    ...weight,
    typedIn: true,
    metric: 'bodyFatPct',
    value: 28.4,
  })
  expect(native.insertRecords).toHaveBeenCalledWith([
    {
      recordType: 'BodyFat',
      time,
      percentage: 28.4,
      metadata: {
        clientRecordId: 'm1:bodyFatPct',
        clientRecordVersion: 1772605812345,
        recordingMethod: 3,
      },
    },
  ])
})

test('removes by client record id', async () => {
  expect(await sink.remove('m1', 'weightKg')).toBe('done')
  await sink.remove('m1', 'bodyFatPct')
  expect(native.deleteRecordsByUuids.mock.calls).toEqual([
    ['Weight', [], ['m1:weightKg']],
    ['BodyFat', [], ['m1:bodyFatPct']],
  ])
})

test.each([
  ['insertRecords', () => sink.write(weight)],
  ['deleteRecordsByUuids', () => sink.remove('m1', 'weightKg')],
])(
  '%s tells withdrawn permission from other failures',
  async (method, call) => {
    native[method].mockRejectedValueOnce(coded('PERMISSION_ERROR'))
    expect(await call()).toBe('denied')
    native[method].mockRejectedValueOnce(coded('SERVICE_UNAVAILABLE'))
    await expect(call()).rejects.toThrow('SERVICE_UNAVAILABLE')
  },
)
