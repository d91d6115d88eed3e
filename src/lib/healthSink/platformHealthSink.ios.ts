import { NativeModules } from 'react-native'
import type { HealthPermission, HealthStatusResult } from 'react-native-health'

import {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthSink,
  type HealthValue,
} from './types'

type Callback<Result> = (error: unknown, result: Result) => void
type Method<Input, Result = unknown> = (
  input: Input,
  callback: Callback<Result>,
) => void

interface Request {
  permissions: { read: []; write: `${HealthPermission}`[] }
}

/** As the Objective-C source reads its arguments. The package's typings lack `date`. */
interface HealthKit {
  isAvailable: (callback: Callback<boolean>) => void
  initHealthKit: Method<Request>
  getAuthStatus: Method<Request, HealthStatusResult>
  saveWeight: Method<{ value: number; unit: 'gram'; startDate: string }>
  saveBodyFatPercentage: Method<{ value: number; date: string }>
  saveBmi: Method<{ value: number; date: string }>
}

const SHARING_AUTHORIZED = 2

const PERMISSIONS = {
  weightKg: 'Weight',
  bodyFatPct: 'BodyFatPercentage',
  bmi: 'BodyMassIndex',
} as const

function call<Result>(
  start: (kit: HealthKit, callback: Callback<Result>) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    // The package's own export copies the module, which leaves its methods behind on the prototype.
    start(NativeModules.AppleHealthKit, (cause, result) =>
      cause
        ? reject(new Error('HealthKit failed', { cause }))
        : resolve(result),
    ),
  )
}

function requestFor(metrics: readonly HealthMetric[]): Request {
  const write = metrics.map((metric) => PERMISSIONS[metric])
  return { permissions: { read: [], write } }
}

async function mayWrite(metrics: readonly HealthMetric[]): Promise<boolean> {
  const { permissions } = await call<HealthStatusResult>((kit, done) =>
    kit.getAuthStatus(requestFor(metrics), done),
  )
  // The statuses come in no particular order, so they can only be counted.
  const allowed = permissions.write.filter(
    (each) => each === SHARING_AUTHORIZED,
  )
  return allowed.length === metrics.length
}

function save({ metric, value, takenAt }: HealthValue): Promise<unknown> {
  const date = new Date(takenAt).toISOString()
  return call((kit, done) => {
    switch (metric) {
      case 'weightKg': {
        // Without a unit the library takes pounds.
        const grams = Math.round(value * 1000)
        return kit.saveWeight(
          { value: grams, unit: 'gram', startDate: date },
          done,
        )
      }
      case 'bodyFatPct':
        return kit.saveBodyFatPercentage({ value, date }, done)
      case 'bmi':
        return kit.saveBmi({ value, date }, done)
    }
  })
}

export const platformHealthSink: HealthSink | undefined = {
  store: 'appleHealth',
  metrics: HEALTH_METRICS,

  async requestAccess() {
    const available = await call<boolean>((kit, done) => kit.isAvailable(done))
    if (!available) return 'unavailable'
    // This succeeds whatever the user chooses.
    await call((kit, done) =>
      kit.initHealthKit(requestFor(HEALTH_METRICS), done),
    )
    return (await mayWrite(HEALTH_METRICS)) ? 'granted' : 'denied'
  },

  async write(value) {
    if (!(await mayWrite([value.metric]))) return 'denied'
    await save(value)
    return 'done'
  },
}
