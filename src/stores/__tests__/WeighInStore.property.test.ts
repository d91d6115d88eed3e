import fc from 'fast-check'

import { property } from '../../../dev/fuzz/weighIn'

it('keeps each lock exactly once, however scale, user, disk and a kill interleave', async () => {
  await expect(
    fc.assert(property, { seed: 11, numRuns: 60 }),
  ).resolves.toBeUndefined()
})
