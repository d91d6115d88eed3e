import { isWithin } from '@/lib/validators'

const IMPEDANCE_OHM = { min: 150, max: 1200 }

/** Outside the range lie zeros and error codes. */
export function usableImpedance(ohm: number): number | undefined {
  return isWithin(ohm, IMPEDANCE_OHM) ? ohm : undefined
}

/** In whole grams, because 70.2 − 70.1 is more than 0.1 in floating point. */
export function gramsApart(aKg: number, bKg: number): number {
  return Math.abs(Math.round(aKg * 1000) - Math.round(bKg * 1000))
}
