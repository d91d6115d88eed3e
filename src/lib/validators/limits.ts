export interface Limits {
  min: number
  max: number
}

/** Inclusive limits on what the app accepts from a scale, a form or a file. */
export const LIMITS = {
  weightKg: { min: 5, max: 250 },
  bodyFatPct: { min: 2, max: 75 },
  heightCm: { min: 100, max: 250 },
  age: { min: 10, max: 100 },
  nameLength: { min: 1, max: 30 },
} satisfies Record<string, Limits>

export function isWithin(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max
}
