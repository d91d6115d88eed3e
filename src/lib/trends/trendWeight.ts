import { isDemo } from '@/lib/measurements/demo'
import { DAY_MS, dayNumberOf } from '@/lib/time/days'
import type { Measurement } from '@/lib/validators'

const TIME_CONSTANT_MS = 4 * DAY_MS
const WEEK_MS = 7 * DAY_MS

/** How far back a history must reach for its trend to have forgotten where it began. */
export const TREND_RUN_UP_DAYS = 45

/** Demo readings stop counting once the person has used a real scale. */
export function countedRecords(
  records: readonly Measurement[],
): readonly Measurement[] {
  return records.some(({ source }) => source === 'scale')
    ? records.filter((record) => !isDemo(record))
    : records
}

/** The trend weight at each record. Only a day's first reading moves it. */
export function trendWeights(records: readonly Measurement[]): number[] {
  let last = { day: -Infinity, takenAt: -Infinity }
  let trendKg = 0
  return records.map(({ takenAt, utcOffsetMin, weightKg }) => {
    const day = dayNumberOf(takenAt, utcOffsetMin)
    if (day > last.day) {
      const pull = 1 - Math.exp((last.takenAt - takenAt) / TIME_CONSTANT_MS)
      trendKg += pull * (weightKg - trendKg)
      last = { day, takenAt }
    }
    return trendKg
  })
}

/** How fast the trend is moving. Null without a week or more of recent readings. */
export function weeklyRateKg(
  records: readonly Measurement[],
  now: number,
): number | null {
  const latest = records.at(-1)
  if (!latest || now - latest.takenAt > 2 * WEEK_MS) return null
  // Half a day's grace, since nobody weighs at the same minute each morning.
  const before = latest.takenAt - WEEK_MS + DAY_MS / 2
  const index = records.findLastIndex(({ takenAt }) => takenAt <= before)
  const elapsedMs = latest.takenAt - (records[index]?.takenAt ?? -Infinity)
  if (elapsedMs > TREND_RUN_UP_DAYS * DAY_MS) return null
  const trend = trendWeights(records)
  return (((trend.at(-1) ?? 0) - (trend[index] ?? 0)) * WEEK_MS) / elapsedMs
}
