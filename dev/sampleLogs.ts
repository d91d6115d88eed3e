import { blankLog } from '@/lib/healthLogs/form'
import { addDays, localDate, today } from '@/lib/time/days'
import type { LogType, LogValues } from '@/lib/validators'
import type { App } from '@/stores/defineStore'
import { round } from '@/utils/numbers'
import { createPacer } from '@/utils/pacer'

interface Habit {
  type: LogType
  time: string
  everyDays: number
  /** `around` gives a whole number near a middle value. */
  values: (around: (middle: number, spread: number) => number) => LogValues
}

// prettier-ignore
const HABITS: Habit[] = [
  { type: 'water', time: '18:00', everyDays: 1, values: (around) => ({ ml: 50 * around(32, 10) }) },
  { type: 'meal', time: '19:00', everyDays: 1, values: (around) => ({ name: 'Dinner', kcal: around(700, 200) }) },
  { type: 'exercise', time: '17:00', everyDays: 2, values: (around) => ({ name: 'Brisk walk', minutes: around(40, 15), kcal: around(200, 75) }) },
  { type: 'bp', time: '08:00', everyDays: 3, values: (around) => ({ systolic: around(117, 7), diastolic: around(75, 4), pulse: around(66, 6) }) },
  { type: 'spo2', time: '08:05', everyDays: 7, values: (around) => ({ pct: around(97, 2), pulse: around(66, 6) }) },
  { type: 'measurement', time: '07:30', everyDays: 30, values: (around) => ({ waistCm: around(79, 2), hipCm: around(99, 1), chestCm: around(92, 1), armCm: around(29, 1), thighCm: around(56, 1) }) },
]

/** Adds invented entries of every kind for the first profile, up to yesterday. */
export function addSampleLogs(
  { database, services }: App,
  days: number,
): Promise<void> {
  const pause = createPacer()
  return database.write(async ({ core, logs }) => {
    const [owner] = core().profiles
    if (!owner) return
    for (const { type, time, everyDays, values } of HABITS) {
      for (let daysAgo = 1; daysAgo <= days; daysAgo += everyDays) {
        const at = localDate(addDays(today(), -daysAgo), time).getTime()
        await logs.save({
          ...blankLog(owner, type, at),
          id: services.newId(),
          updatedAt: at,
          values: values((middle, spread) =>
            round(middle + spread * Math.sin(daysAgo ** 2)),
          ),
        })
        await pause()
      }
    }
  })
}
