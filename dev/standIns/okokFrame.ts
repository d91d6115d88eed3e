import { bytesLE } from '@/lib/scale/bytes'

/** What most OKOK scales send in place of an impedance. */
export const PLACEHOLDER_OHM = 600

const MODEL = [0x0a, 0x01]
const ADDRESS = [0x02, 0, 0, 0, 0, 0x01]
const HUNDREDTHS_OF_KG = 0x24

/** The manufacturer data of the commonest OKOK layout. */
export function okokFrame(
  weightKg: number,
  stable = false,
  ohm = 0,
): Uint8Array {
  return Uint8Array.of(
    0xc0,
    0x01,
    ...bytesLE(Math.round(weightKg * 100), 2).reverse(),
    ...bytesLE(Math.round(ohm * 10), 2).reverse(),
    ...MODEL,
    HUNDREDTHS_OF_KG | Number(stable),
    ...ADDRESS,
  )
}
