export const MINUTE_MS = 60_000
export const DAY_MS = 86_400_000

/** A calendar day with no zone, as `YYYY-MM-DD`. */
export type Day = string

/** Minutes that this phone's zone is ahead of UTC at that instant. */
export function utcOffsetAt(instant: number): number {
  return 0 - new Date(instant).getTimezoneOffset()
}

/** `YYYY-MM-DDTHH:mm` on a clock at that offset. */
function wallClock(instant: number, utcOffsetMin: number): string {
  return new Date(instant + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 16)
}

export function dayOf(
  instant: number,
  utcOffsetMin = utcOffsetAt(instant),
): Day {
  return wallClock(instant, utcOffsetMin).slice(0, 10)
}

/** `HH:mm`. */
export function timeOf(
  instant: number,
  utcOffsetMin = utcOffsetAt(instant),
): string {
  return wallClock(instant, utcOffsetMin).slice(11)
}

/** Days since 1970 on a clock at that offset: `dayOf` for loops over long histories. */
export function dayNumberOf(
  instant: number,
  utcOffsetMin = utcOffsetAt(instant),
): number {
  return Math.floor((instant + utcOffsetMin * MINUTE_MS) / DAY_MS)
}

export function today(): Day {
  return dayOf(Date.now())
}

export function addDays(day: Day, days: number): Day {
  return dayOf(Date.parse(day) + days * DAY_MS, 0)
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** That day and time on this phone's clock. */
export function localDate(day: Day, time = '12:00'): Date {
  return new Date(`${day}T${time}:00`)
}

/** Completed years. */
export function ageOn(birthDate: Day, day: Day): number {
  const years = Number(day.slice(0, 4)) - Number(birthDate.slice(0, 4))
  return day.slice(5) < birthDate.slice(5) ? years - 1 : years
}
