import { z } from 'zod'

import type { Database, Note, Transaction } from '@/lib/storage/database'
import { idSchema, instantSchema } from '@/lib/validators'

import { HEALTH_METRICS } from './types'

const settingsSchema = z.object({
  /** Whose phone this is. Null while sync is off. */
  ownerId: idSchema.nullable(),
  /** Sync went off because permission was taken away. */
  withdrawn: z.boolean(),
  pageCount: z.int().nonnegative(),
})

const sentSchema = z.object({
  value: z.number(),
  takenAt: instantSchema,
  version: z.number(),
  /** False from just before a write until the health store has answered. */
  confirmed: z.boolean(),
  failedRemovals: z.number().optional(),
})

const taskSchema = z.object({
  /** Where the measurement is filed. Null when there is nothing more to write, as after a delete. */
  place: z
    .object({
      profileId: idSchema,
      takenAt: instantSchema,
      updatedAt: instantSchema,
    })
    .nullable(),
  /** What the health store holds for it. What is owed is the difference from the record. */
  sent: z.partialRecord(z.enum(HEALTH_METRICS), sentSchema.optional()),
})

/** Tasks by measurement id. */
const pageSchema = z.record(idSchema, taskSchema)

type HealthSettings = z.infer<typeof settingsSchema>
export type SentValue = z.infer<typeof sentSchema>
export type HealthTask = z.infer<typeof taskSchema>
type Tasks = z.infer<typeof pageSchema>

/** A task's position in the queue, which stays the same for as long as the task exists. */
export interface Slot {
  page: Note<Tasks>
  id: string
}

export const HEALTH_SETTINGS: Note<HealthSettings> = {
  name: 'health',
  schema: settingsSchema,
  initial: { ownerId: null, withdrawn: false, pageCount: 0 },
}

export function queuePage(index: number): Note<Tasks> {
  return { name: `health/${index}`, schema: pageSchema, initial: {} }
}

export function readerIn(transaction: Transaction): Database['readNote'] {
  return (note) => transaction.updateNote(note, (value) => value)
}

/** Passes over unreadable pages, so that they hold nothing else up and are never overwritten. */
export async function readPages(
  read: Database['readNote'],
  pageCount: number,
): Promise<{ page: Note<Tasks>; tasks: Tasks }[]> {
  const results = await Promise.all(
    Array.from({ length: pageCount }, (_, index) => {
      const page = queuePage(index)
      return read(page).then(
        (tasks) => [{ page, tasks }],
        () => [],
      )
    }),
  )
  return results.flat()
}

export async function changeSettings(
  transaction: Transaction,
  change: Partial<HealthSettings>,
): Promise<void> {
  await transaction.updateNote(HEALTH_SETTINGS, (settings) => ({
    ...settings,
    ...change,
  }))
}

/** Null takes the task out of the queue. */
export async function putTask(
  transaction: Transaction,
  { page, id }: Slot,
  task: HealthTask | null,
): Promise<void> {
  await transaction.updateNote(page, (stored) => {
    const tasks = { ...stored }
    if (task) tasks[id] = task
    else delete tasks[id]
    return tasks
  })
}
