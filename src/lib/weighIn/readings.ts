import { str as crc32 } from 'crc-32'

import type { ScaleReading, ScaleResult } from '@/lib/scale/types'
import { utcOffsetAt } from '@/lib/time/days'
import type { Reading } from '@/lib/validators'
import { round } from '@/utils/numbers'

import { FLAGGED_SILENCE_MS } from './timing'
import type { Sheet } from './types'

const DATED_PREFIX = 'scale-'

export function toReading(
  heard: ScaleReading,
  { takenAt, source }: Pick<Reading, 'takenAt' | 'source'>,
): Reading {
  return {
    takenAt,
    utcOffsetMin: utcOffsetAt(takenAt),
    source,
    weightKg: round(heard.weightKg, 3),
    impedanceOhm: heard.impedanceOhm ?? null,
    placeholderImpedance: !heard.impedanceOhm && !!heard.placeholderImpedance,
    reportedFatPct: heard.bodyFatPct ?? null,
  }
}

export function impedanceStatus(
  reading: Reading,
  isComplete = false,
): Sheet['impedance'] {
  if (reading.impedanceOhm) return 'read'
  if (reading.placeholderImpedance) return 'estimated'
  if (!isComplete) return 'waiting'
  return reading.reportedFatPct ? 'read' : 'none'
}

/** A result with a date gets the same id whenever it is sent, on any phone, and so is saved once. */
export function datedId({ clock, slot, weightKg }: ScaleResult): string | null {
  if (!clock) return null
  const rest = crc32(`${clock}/${slot}/${round(weightKg, 3)}`) >>> 0
  return `${DATED_PREFIX}${clock.replace(/\D/g, '')}-${rest.toString(36)}`
}

/** Results can arrive in one burst, so only the scale's own times and users tell two of one weight apart. */
export function areSeparateStands(a: ScaleResult, b: ScaleResult): boolean {
  const apartMs =
    a.clock && b.clock ? Math.abs(Date.parse(a.clock) - Date.parse(b.clock)) : 0
  const namesBoth = a.slot !== undefined && b.slot !== undefined
  return apartMs >= FLAGGED_SILENCE_MS || (namesBoth && a.slot !== b.slot)
}

export function isDatedId(id: string): boolean {
  return id.startsWith(DATED_PREFIX)
}
