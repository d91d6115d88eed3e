import { z } from 'zod'

import type { Note, Transaction } from '@/lib/storage/database'
import { idSchema, instantSchema, type Measurement } from '@/lib/validators'

import { HEALTH_METRICS, type HealthMetric } from './types'

const taskSchema = z.object({
  measurementId: idSchema,
  profileId: idSchema,
  takenAt: instantSchema,
  version: z.number(),
  /** What is still owed, by metric: a value to write, or null to remove the old one. */
  owed: z.partialRecord(z.enum(HEALTH_METRICS), z.number().nullable()),
  failures: z.number(),
})

const syncSchema = z.object({
  /** Null while sync is off. */
  ownerId: idSchema.nullable(),
  tasks: z.array(taskSchema),
})

export type HealthTask = z.infer<typeof taskSchema>
export type HealthSync = z.infer<typeof syncSchema>

export const HEALTH_SYNC: Note<HealthSync> = {
  name: 'health',
  schema: syncSchema,
  initial: { ownerId: null, tasks: [] },
}

function valueOf(of: Measurement, metric: HealthMetric): number | null {
  return metric === 'weightKg' ? of.weightKg : of.metrics[metric]
}

export async function queueForHealth(
  transaction: Transaction,
  before: Measurement | undefined,
  after: Measurement | undefined,
): Promise<void> {
  await transaction.updateNote(HEALTH_SYNC, (sync) => {
    if (before || after?.profileId !== sync.ownerId) return sync
    if (after.source === 'demo') return sync
    const owed = Object.fromEntries(
      HEALTH_METRICS.map((metric) => [metric, valueOf(after, metric)]).filter(
        ([, value]) => value !== null,
      ),
    )
    const { id: measurementId, profileId, takenAt, updatedAt: version } = after
    const task = {
      measurementId,
      profileId,
      takenAt,
      version,
      owed,
      failures: 0,
    }
    return { ...sync, tasks: [...sync.tasks, task] }
  })
}
