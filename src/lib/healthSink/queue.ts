import type { Transaction } from '@/lib/storage/database'
import type { Measurement } from '@/lib/validators'

import {
  changeSettings,
  HEALTH_SETTINGS,
  type HealthTask,
  putTask,
  queuePage,
  readerIn,
  readPages,
  type SentValue,
} from './notes'
import { HEALTH_METRICS, type HealthMetric } from './types'

// A save rewrites one page, however long the queue is.
const PAGE_TASKS = 24

/** A metric as it stands once the health store has it. Undefined when it was not computed. */
export function asSent(
  measurement: Measurement,
  metric: HealthMetric,
): SentValue | undefined {
  const { weightKg, metrics, takenAt, updatedAt: version } = measurement
  const value = metric === 'weightKg' ? weightKg : metrics[metric]
  if (value === null) return undefined
  return { value, takenAt, version, confirmed: true }
}

/** A finished task leaves the queue, and the record's flag then stands for what was sent. */
function sentEarlier(measurement?: Measurement): HealthTask['sent'] {
  if (!measurement?.syncedToHealth) return {}
  return Object.fromEntries(
    HEALTH_METRICS.map((metric) => [metric, asSent(measurement, metric)]),
  )
}

export function hasSentAny({ sent }: HealthTask): boolean {
  return Object.values(sent).some(Boolean)
}

/** Notes that a measurement was added, changed or deleted, if that concerns the health store. */
export async function queueForHealth(
  transaction: Transaction,
  before: Measurement | undefined,
  after: Measurement | undefined,
): Promise<void> {
  const measurement = after ?? before
  if (!measurement || measurement.source === 'demo') return
  const { id } = measurement

  const read = readerIn(transaction)
  // The weigh-in matters more than its copy, so an unreadable note must not fail the save.
  const settings = await read(HEALTH_SETTINGS).catch(() => null)
  if (!settings) return
  const { ownerId, pageCount } = settings
  const pages = await readPages(read, pageCount)
  const queued = pages.find(({ tasks }) => Object.hasOwn(tasks, id))

  const { profileId, takenAt, updatedAt } = measurement
  const task: HealthTask = {
    place: after ? { profileId, takenAt, updatedAt } : null,
    sent: queued?.tasks[id]?.sent ?? sentEarlier(before),
  }
  if (after?.profileId !== ownerId && !hasSentAny(task)) {
    if (queued) await putTask(transaction, { page: queued.page, id }, null)
    return
  }

  const home =
    queued ?? pages.find(({ tasks }) => Object.keys(tasks).length < PAGE_TASKS)
  if (!home) await changeSettings(transaction, { pageCount: pageCount + 1 })
  const page = home?.page ?? queuePage(pageCount)
  await putTask(transaction, { page, id }, task)
}
