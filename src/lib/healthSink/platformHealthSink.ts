import type { HealthSink } from './types'

/** Only iOS and Android have a health store, each in a file of its own. */
export const platformHealthSink: HealthSink | undefined = undefined
