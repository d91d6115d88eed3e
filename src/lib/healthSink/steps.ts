import type { Measurement } from '@/lib/validators'

import type { HealthTask, SentValue } from './notes'
import { asSent, hasSentAny } from './queue'
import type { HealthMetric, HealthSink } from './types'

/** One call to the health store. */
export interface Step {
  metric: HealthMetric
  from: SentValue | undefined
  /** Undefined for a removal. */
  to: SentValue | undefined
  send: () => Promise<'done' | 'denied'>
}

function isUpToDate(sink: HealthSink, from: SentValue, to: SentValue): boolean {
  // Where a write replaces, repeating one is harmless. Elsewhere it makes a
  // second copy, so even a write whose answer was lost is not repeated.
  return sink.remove
    ? from.confirmed && from.version === to.version
    : from.value === to.value && from.takenAt === to.takenAt
}

/** The calls that bring the health store in line with a measurement, or with its absence. */
export function stepsOwed(
  sink: HealthSink,
  measurementId: string,
  task: HealthTask,
  measurement: Measurement | undefined,
): Step[] {
  const { write, remove } = sink
  return sink.metrics.flatMap((metric): Step | [] => {
    const from = task.sent[metric]
    const to = measurement && asSent(measurement, metric)
    if (to && !(from && isUpToDate(sink, from, to))) {
      const { value, takenAt, version } = to
      const typedIn = measurement.source === 'manual'
      const sent = { measurementId, version, takenAt, typedIn, metric, value }
      return { metric, from, to, send: () => write(sent) }
    }
    if (from && !to && remove) {
      return { metric, from, to, send: () => remove(measurementId, metric) }
    }
    return []
  })
}

/**
 * A task that only remembers values which cannot be removed.
 * It owes nothing, and is kept so that an undo, a move back or an edit sends no second copy.
 */
export function isDormant(
  sink: HealthSink,
  task: HealthTask,
  ownerId: string,
): boolean {
  return !sink.remove && task.place?.profileId !== ownerId && hasSentAny(task)
}
