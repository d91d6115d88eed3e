import { mayCompare } from '@/lib/measurements/demo'
import { gramsApart } from '@/lib/scale/readings'
import type { Database } from '@/lib/storage/database'
import type { Measurement } from '@/lib/validators'
import { sum } from '@/utils/numbers'

import type { Candidate, HeldReading, Match } from './types'

const CLOSE_GRAMS = 3000
const RECENT_COUNT = 3

/** Newest first. Demo readings say nothing about a real weigh-in, nor does a record about itself. */
function recentOf(
  records: readonly Measurement[],
  { id, reading }: HeldReading,
): Measurement[] {
  const recent: Measurement[] = []
  for (let at = records.length; at-- > 0 && recent.length < RECENT_COUNT;) {
    const record = records[at]
    if (!record || record.id === id) continue
    if (mayCompare(reading, record)) recent.push(record)
  }
  return recent
}

function medianKg(recent: Measurement[]): number {
  const sorted = recent.map(({ weightKg }) => weightKg).sort((a, b) => a - b)
  const middle = sorted.length === RECENT_COUNT ? sorted.slice(1, 2) : sorted
  return sum(middle) / middle.length
}

/** Finds a reading's owner by weight, unless it already has one: a scale that names its user is believed. */
export function matchOwner(database: Database, held: HeldReading): Match {
  const { profiles } = database.core()
  const { weightKg } = held.reading

  const ranked = profiles.map(({ id }) => {
    const recent = recentOf(database.measurements.series(id).records, held)
    const [last] = recent
    const candidate: Candidate = {
      profileId: id,
      close: last
        ? gramsApart(last.weightKg, weightKg) <= CLOSE_GRAMS
        : profiles.length === 1,
      last: last ? { weightKg: last.weightKg, takenAt: last.takenAt } : null,
    }
    const offKg = last
      ? Math.abs(medianKg(recent) - weightKg)
      : Number.MAX_VALUE
    return { candidate, offKg }
  })
  ranked.sort(
    (a, b) =>
      Number(b.candidate.close) - Number(a.candidate.close) ||
      a.offKg - b.offKg,
  )

  const candidates = ranked.map(({ candidate }) => candidate)
  const close = candidates.filter((candidate) => candidate.close)
  const owner =
    candidates.find(({ profileId }) => profileId === held.ownerId) ??
    (close.length === 1 ? close[0] : undefined)
  if (owner) return { ownerId: owner.profileId, question: null, candidates }
  const question = close.length > 0 ? 'severalClose' : 'nobodyClose'
  return { ownerId: null, question, candidates }
}
