export const HEALTH_METRICS = ['weightKg', 'bodyFatPct', 'bmi'] as const

export type HealthMetric = (typeof HEALTH_METRICS)[number]

export type HealthAccess = 'granted' | 'denied' | 'unavailable' | 'needsUpdate'

export interface HealthValue {
  measurementId: string
  /** Rises with every edit of the measurement. */
  version: number
  takenAt: number
  /** Entered by hand, not read from a scale. */
  typedIn: boolean
  metric: HealthMetric
  value: number
}

/** The phone's health store. One value a call, so that a retry repeats only what failed. */
export interface HealthSink {
  store: 'healthConnect' | 'appleHealth'
  /** The metrics that this store has a record type for. */
  metrics: readonly HealthMetric[]
  /** 'granted' only when every one of those metrics may be written. */
  requestAccess: () => Promise<HealthAccess>
  /** Resolves 'denied' when permission has been withdrawn, and rejects on any other failure. */
  write: (value: HealthValue) => Promise<'done' | 'denied'>
  /**
   * Absent where a written value can be neither removed nor replaced. Where it
   * is present, writing a higher version replaces the earlier one.
   */
  remove?: (
    measurementId: string,
    metric: HealthMetric,
  ) => Promise<'done' | 'denied'>
}
