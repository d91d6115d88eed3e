import { computeMetrics } from '@/lib/bodyComposition/computeMetrics'
import { ageOn, type Day, DAY_MS, dayOf } from '@/lib/time/days'
import type { Body, Measurement, Profile, Reading } from '@/lib/validators'

const PREGNANCY_MS = 40 * 7 * DAY_MS

export function bodyOn(profile: Profile, day: Day): Body {
  const { sex, heightCm, birthDate } = profile
  // Today's pregnancy says nothing about earlier years.
  const predates =
    profile.mode === 'pregnancy' && Date.parse(day) < Date.now() - PREGNANCY_MS
  const mode = predates ? 'normal' : profile.mode
  return { sex, heightCm, mode, age: Math.max(0, ageOn(birthDate, day)) }
}

export function bodyAt(profile: Profile, reading: Reading): Body {
  return bodyOn(profile, dayOf(reading.takenAt, reading.utcOffsetMin))
}

/** A whole measurement from a reading, computed for its owner on that day unless `body` says otherwise. */
export function composeMeasurement(
  id: string,
  owner: Profile,
  reading: Reading,
  body: Body = bodyAt(owner, reading),
): Measurement {
  const { basis, metrics } = computeMetrics(body, reading)
  return {
    id,
    profileId: owner.id,
    takenAt: reading.takenAt,
    utcOffsetMin: reading.utcOffsetMin,
    source: reading.source,
    weightKg: reading.weightKg,
    impedanceOhm: reading.impedanceOhm,
    placeholderImpedance: reading.placeholderImpedance,
    reportedFatPct: reading.reportedFatPct,
    basis,
    sex: body.sex,
    heightCm: body.heightCm,
    age: body.age,
    mode: body.mode,
    metrics,
    syncedToHealth: false,
    updatedAt: Date.now(),
  }
}

export type ManualEntry = Pick<
  Reading,
  'takenAt' | 'utcOffsetMin' | 'weightKg' | 'reportedFatPct'
>

export function manualReading(entry: ManualEntry): Reading {
  return {
    takenAt: entry.takenAt,
    utcOffsetMin: entry.utcOffsetMin,
    source: 'manual',
    weightKg: entry.weightKg,
    impedanceOhm: null,
    placeholderImpedance: false,
    reportedFatPct: entry.reportedFatPct,
  }
}
