import { eufy } from './eufy'
import { okokLayouts } from './okok'
import { qn, qnBroadcast } from './qn'
import { standard } from './standard'
import type { Family } from './types'
import { unsupportedFamilies } from './unsupported'
import { miScaleV1, miScaleV2 } from './xiaomi'

/** The first family to claim a device has it, so those that borrow another's identifiers come first. */
export const FAMILIES: readonly Family[] = [
  ...okokLayouts,
  miScaleV1,
  miScaleV2,
  qnBroadcast,
  ...unsupportedFamilies,
  standard,
  qn,
  eufy,
]
