import fc from 'fast-check'

import { property } from '../../../dev/fuzz/household'

it('keeps each acknowledged record exactly once through random use, kills and disk faults', () =>
  fc.assert(property, { seed: 1, numRuns: 60 }))
