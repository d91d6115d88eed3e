import { createBleRadio } from './bleRadio'
import type { Radio } from './types'

export const createPlatformRadio: () => Radio | undefined = createBleRadio
