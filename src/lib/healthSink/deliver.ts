import type { Database, Transaction } from '@/lib/storage/database'
import { measurementRows } from '@/lib/storage/measurementRows'
import { monthNameOf } from '@/lib/storage/pages'
import { StorageError } from '@/lib/storage/StorageError'
import type { Measurement } from '@/lib/validators'

import {
  changeSettings,
  HEALTH_SETTINGS,
  type HealthTask,
  putTask,
  readerIn,
  type SentValue,
  type Slot,
} from './notes'
import { asSent } from './queue'
import { isDormant, stepsOwed, type Step } from './steps'
import { HEALTH_METRICS, type HealthMetric, type HealthSink } from './types'

// Removing a record that the user has already deleted there fails every time.
const REMOVAL_TRIES = 5

type Outcome = 'done' | 'denied' | 'failed'

export interface Delivery {
  sink: HealthSink
  write: Database['write']
  hasUnreadableRecords: () => boolean
}

async function taskIn(
  transaction: Transaction,
  { page, id }: Slot,
): Promise<HealthTask | undefined> {
  return (await readerIn(transaction)(page))[id]
}

function withSent(task: HealthTask, step: Step, value?: SentValue): HealthTask {
  return { ...task, sent: { ...task.sent, [step.metric]: value } }
}

async function closeTask(
  transaction: Transaction,
  slot: Slot,
  task: HealthTask,
  measurement: Measurement | undefined,
): Promise<void> {
  if (!measurement) return putTask(transaction, slot, null)
  const sent = HEALTH_METRICS.filter((metric) => task.sent[metric])
  const inDoubt = sent.some((metric) => !task.sent[metric]?.confirmed)
  const leftBehind = sent.some((metric) => !asSent(measurement, metric))
  // The flag can tell neither of these, so the task stays dormant to prevent a second copy.
  const dormant = inDoubt || leftBehind ? { ...task, place: null } : null
  await putTask(transaction, slot, dormant)
  if (inDoubt) return

  // Filed, not saved: `updatedAt` stays, so a restore still lets a real edit win.
  await transaction.measurements.file(
    monthNameOf(measurementRows, measurement),
    [{ ...measurement, syncedToHealth: true }],
  )
}

/** Notes the next call before it is made, or closes the task when none is left. */
async function beginStep(
  transaction: Transaction,
  { sink, hasUnreadableRecords }: Delivery,
  slot: Slot,
  failed: ReadonlySet<HealthMetric>,
): Promise<Step | undefined> {
  const { ownerId } = await readerIn(transaction)(HEALTH_SETTINGS)
  const task = await taskIn(transaction, slot)
  if (!task || !ownerId) return undefined

  let measurement: Measurement | undefined
  if (task.place?.profileId === ownerId) {
    // `find` reads only the fields that say where a record is filed.
    const address = { ...task.place, id: slot.id } as Measurement
    measurement = await transaction.measurements.find(address)
    if (!measurement) {
      if (hasUnreadableRecords()) throw new StorageError('unreadable')
      // A restore deleted or refiled it, and a restore sends nothing.
      await putTask(transaction, slot, null)
      return undefined
    }
  }

  const steps = stepsOwed(sink, slot.id, task, measurement)
  const step = steps.find(({ metric }) => !failed.has(metric))
  if (step?.to) {
    const unconfirmed = { ...step.to, confirmed: false }
    await putTask(transaction, slot, withSent(task, step, unconfirmed))
  }
  if (steps.length > 0 || isDormant(sink, task, ownerId)) return step

  await closeTask(transaction, slot, task, measurement)
  return undefined
}

async function endStep(
  transaction: Transaction,
  slot: Slot,
  step: Step,
  outcome: Outcome,
): Promise<void> {
  if (outcome === 'denied') {
    await changeSettings(transaction, { ownerId: null, withdrawn: true })
  }
  // Read again: the measurement may have been edited during the call.
  const task = await taskIn(transaction, slot)
  if (!task) return

  if (outcome === 'failed' && step.from && !step.to) {
    const failedRemovals = (step.from.failedRemovals ?? 0) + 1
    const held =
      failedRemovals < REMOVAL_TRIES
        ? { ...step.from, failedRemovals }
        : undefined
    return putTask(transaction, slot, withSent(task, step, held))
  }
  const held = outcome === 'done' ? step.to : step.from
  return putTask(transaction, slot, withSent(task, step, held))
}

/** Sends what one measurement owes, a metric at a time. One that fails does not hold up the others. */
export async function deliver(
  delivery: Delivery,
  slot: Slot,
): Promise<Outcome> {
  const { write } = delivery
  const failed = new Set<HealthMetric>()
  for (;;) {
    const step = await write((transaction) =>
      beginStep(transaction, delivery, slot, failed),
    )
    if (!step) return failed.size > 0 ? 'failed' : 'done'
    const outcome = await step.send().catch(() => 'failed' as const)
    await write((transaction) => endStep(transaction, slot, step, outcome))
    if (outcome === 'denied') return outcome
    if (outcome === 'failed') failed.add(step.metric)
  }
}
