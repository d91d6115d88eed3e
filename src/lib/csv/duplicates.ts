import { dayNumberOf, MINUTE_MS } from '@/lib/time/days'
import type { Measurement } from '@/lib/validators'

import { forEachPaced } from './paced'
import type { FileRow } from './types'

/** Wide enough for a weight that was rounded to a tenth, or went through pounds. */
const SAME_WEIGHT_KG = 0.051

type WeighIn = Pick<Measurement, 'takenAt' | 'utcOffsetMin' | 'weightKg'>

/** A place in time. Two weigh-ins less than 1 apart on it were taken together. */
type Axis = (weighIn: WeighIn) => number

const minute: Axis = ({ takenAt }) => takenAt / MINUTE_MS
/** A file with no zone gives other instants once the phone has travelled, but the same clock. */
const clockMinute: Axis = (weighIn) => minute(weighIn) + weighIn.utcOffsetMin
const day: Axis = ({ takenAt, utcOffsetMin }) =>
  dayNumberOf(takenAt, utcOffsetMin)

async function indexBy(
  axis: Axis,
  stored: readonly WeighIn[],
): Promise<(row: WeighIn) => boolean> {
  const slots = new Map<number, WeighIn[]>()
  await forEachPaced(stored, (weighIn) => {
    const slot = Math.floor(axis(weighIn))
    if (!slots.get(slot)?.push(weighIn)) slots.set(slot, [weighIn])
  })
  return (row) => {
    const at = axis(row)
    const isSame = (weighIn: WeighIn): boolean =>
      Math.abs(weighIn.weightKg - row.weightKg) <= SAME_WEIGHT_KG &&
      Math.abs(axis(weighIn) - at) < 1
    return [0, -1, 1].some((step) =>
      slots.get(Math.floor(at) + step)?.some(isSame),
    )
  }
}

/** Tells whether a row is among these: the same weight within a minute, or on the day if it has no time. */
export async function recogniser(
  stored: readonly WeighIn[],
): Promise<(row: FileRow) => boolean> {
  if (stored.length === 0) return () => false
  const atInstant = await indexBy(minute, stored)
  const atClock = await indexBy(clockMinute, stored)
  const onDay = await indexBy(day, stored)
  return (row) => atInstant(row) || (row.hasTime ? atClock(row) : onDay(row))
}
