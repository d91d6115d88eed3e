import { type HealthLog, healthLogSchema } from '@/lib/validators'

import { storedSchema } from './storedSchema'
import type { RowFormat } from './types'

const schema = storedSchema(healthLogSchema)

export function logSeries(log: Pick<HealthLog, 'profileId' | 'type'>): string {
  return `${log.profileId}/${log.type}`
}

// Positions in a row are part of the stored format: only append.
export const logRows: RowFormat<HealthLog> = {
  prefix: 'l',
  schema,
  seriesOf: logSeries,
  timeOf: (log) => log.at,
  toRow: (log) => [log.id, log.updatedAt, log.at, log.utcOffsetMin, log.values],

  fromRow([id, updatedAt, at, utcOffsetMin, values], series) {
    const [profileId, type] = series.split('/')
    return schema.parse({
      id,
      profileId,
      type,
      at,
      utcOffsetMin,
      values,
      updatedAt,
    })
  },
}
