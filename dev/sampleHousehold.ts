import { AVATAR_COLORS } from '@/constants/Palette'
import { composeMeasurement } from '@/lib/measurements/compose'
import { addDays, localDate, today, utcOffsetAt } from '@/lib/time/days'
import type { Profile, Reading } from '@/lib/validators'
import type { App } from '@/stores/defineStore'
import { round } from '@/utils/numbers'
import { createPacer } from '@/utils/pacer'

// prettier-ignore
const PEOPLE = [
  { name: 'Maya', sex: 'female', birthDate: '1986-05-17', heightCm: 170, weightKg: 70, impedanceOhm: 560 },
  { name: 'Tom', sex: 'male', birthDate: '1983-11-02', heightCm: 182, weightKg: 90, impedanceOhm: 460 },
  { name: 'Ines', sex: 'female', birthDate: '2005-02-23', heightCm: 163, weightKg: 54, impedanceOhm: 650 },
  { name: 'Leo', sex: 'male', birthDate: '2003-08-09', heightCm: 181, weightKg: 77, impedanceOhm: 480 },
  { name: 'Rosa', sex: 'female', birthDate: '1957-03-30', heightCm: 160, weightKg: 62, impedanceOhm: 600 },
  { name: 'Walter', sex: 'male', birthDate: '1954-12-12', heightCm: 178, weightKg: 99, impedanceOhm: 450 },
] as const

type Person = (typeof PEOPLE)[number]

export interface HouseholdSize {
  people: number
  days: number
  perDay: number
}

export const SMALL_HOUSEHOLD: HouseholdSize = {
  people: 4,
  days: 365,
  perDay: 1,
}
export const LARGE_HOUSEHOLD: HouseholdSize = {
  people: 6,
  days: 3650,
  perDay: 1,
}

/** A slow loss with seasons and daily noise; the same on every run. */
function sampleReading(person: Person, daysAgo: number, turn: number): Reading {
  const noise =
    Math.sin(daysAgo ** 2 * person.heightCm + turn) * Math.cos(daysAgo / 3)
  const drift = 0.05 * Math.sin(daysAgo / 90) + 0.02 * Math.sin(daysAgo / 410)
  const morning = localDate(addDays(today(), -daysAgo), '07:15').getTime()
  const takenAt = morning + round(noise * 900) * 1000 + turn * 3_600_000
  return {
    takenAt,
    utcOffsetMin: utcOffsetAt(takenAt),
    source: 'scale',
    weightKg: round(person.weightKg * (1 + drift) + 0.4 * noise, 2),
    impedanceOhm: round(person.impedanceOhm - 12 * noise),
    placeholderImpedance: false,
    reportedFatPct: null,
  }
}

/** Adds invented people, with weigh-ins up to yesterday. */
export function addSampleHousehold(
  { database, services }: App,
  { people, days, perDay }: HouseholdSize,
): Promise<void> {
  const pause = createPacer()
  const colors = Object.values(AVATAR_COLORS)
  return database.write(async ({ core, setCore, measurements }) => {
    for (const [index, person] of PEOPLE.slice(0, people).entries()) {
      const { name, sex, birthDate, heightCm } = person
      const profile: Profile = {
        id: services.newId(),
        name,
        sex,
        birthDate,
        heightCm,
        mode: 'normal',
        avatarColor:
          colors[(index * 3) % colors.length] ?? AVATAR_COLORS.violet,
        createdAt: Date.now(),
        updatedAt: Date.now(),
      }
      setCore({ profiles: [...core().profiles, profile] })
      for (let count = 0; count < days * perDay; count++) {
        const daysAgo = days - Math.floor(count / perDay)
        const reading = sampleReading(person, daysAgo, count % perDay)
        await measurements.save(
          composeMeasurement(services.newId(), profile, reading),
        )
        await pause()
      }
    }
  })
}
