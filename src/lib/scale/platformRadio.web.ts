import type { Radio } from './types'

/** Browsers cannot listen to advertisements, which is how most scales report. */
export const createPlatformRadio = (): Radio | undefined => undefined
