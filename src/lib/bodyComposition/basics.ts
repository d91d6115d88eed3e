import type { Body } from '@/lib/validators'

export const ADULT_AGE = 18

export function isAdult({ age }: Pick<Body, 'age'>): boolean {
  return age >= ADULT_AGE
}

/** Athlete mode has no effect before adulthood. */
export function isAthlete(body: Body): boolean {
  return body.mode === 'athlete' && isAdult(body)
}

export function yearsOver50({ age }: Body): number {
  return Math.max(0, age - 50)
}

export function heightSquaredM2({ heightCm }: Body): number {
  return (heightCm / 100) ** 2
}

/** Mifflin-St Jeor. */
export function basalKcal(body: Body, weightKg: number): number {
  const bySex = body.sex === 'male' ? 5 : -161
  return 10 * weightKg + 6.25 * body.heightCm - 5 * body.age + bySex
}
