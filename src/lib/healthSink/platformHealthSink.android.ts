import {
  deleteRecordsByUuids,
  DeviceType,
  getSdkStatus,
  type HealthConnectRecord,
  initialize,
  insertRecords,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect'

import type { HealthMetric, HealthSink, HealthValue } from './types'

// Health Connect has no BMI record, and asking for an unknown type crashes the app.
const METRICS = ['weightKg', 'bodyFatPct'] as const

const TYPED_IN = {
  recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
}
const FROM_SCALE = {
  recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
  device: { type: DeviceType.TYPE_SCALE },
}

function recordTypeOf(metric: HealthMetric): 'Weight' | 'BodyFat' {
  return metric === 'weightKg' ? 'Weight' : 'BodyFat'
}

function clientIdOf(measurementId: string, metric: HealthMetric): string {
  return `${measurementId}:${metric}`
}

function toRecord(of: HealthValue): HealthConnectRecord {
  const { metric, value } = of
  const recordType = recordTypeOf(metric)
  const time = new Date(of.takenAt).toISOString()
  const metadata = {
    clientRecordId: clientIdOf(of.measurementId, metric),
    clientRecordVersion: of.version,
    ...(of.typedIn ? TYPED_IN : FROM_SCALE),
  }
  // The library reads any unit it does not know, 'kg' included, as grams.
  return recordType === 'Weight'
    ? { recordType, time, metadata, weight: { value, unit: 'kilograms' } }
    : { recordType, time, metadata, percentage: value }
}

async function change(
  call: () => Promise<unknown>,
): Promise<'done' | 'denied'> {
  try {
    await initialize()
    await call()
    return 'done'
  } catch (error) {
    if ((error as { code?: string }).code === 'PERMISSION_ERROR')
      return 'denied'
    throw error
  }
}

export const platformHealthSink: HealthSink | undefined = {
  store: 'healthConnect',
  metrics: METRICS,

  async requestAccess() {
    const status = await getSdkStatus()
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unavailable'
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'needsUpdate'
    await initialize()
    const wanted = METRICS.map(recordTypeOf)
    const granted = await requestPermission(
      wanted.map((recordType) => ({ accessType: 'write', recordType })),
    )
    const writable = granted
      .filter(({ accessType }) => accessType === 'write')
      .map(({ recordType }) => recordType)
    return wanted.every((type) => writable.includes(type))
      ? 'granted'
      : 'denied'
  },

  write: (value) => change(() => insertRecords([toRecord(value)])),

  remove: (measurementId, metric) =>
    change(() =>
      deleteRecordsByUuids(
        recordTypeOf(metric),
        [],
        [clientIdOf(measurementId, metric)],
      ),
    ),
}
