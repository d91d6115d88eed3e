import type { Body } from '@/lib/validators'

import { ADULT_AGE, yearsOver50 } from './basics'

/** How fat-free mass and fat divide up. The metrics and their healthy ranges use the same shares. */
interface Shares {
  water: number
  bone: number
  protein: number
  /** Skeletal muscle's share of fat-free mass, used under 18. */
  youthSkeletal: number
  /** Visceral levels per 10 kg of fat per square metre. */
  visceralFactor: number
  /** The share of fat that lies under the skin. */
  subcutaneous: number
}

export function sharesFor(body: Body): Shares {
  const { age } = body
  const male = body.sex === 'male'
  const young = Math.max(0, ADULT_AGE - age)
  const water = 0.73 + 0.0035 * young
  const bone = male
    ? 0.0447 - 0.0002 * young
    : 0.0499 - 0.0005 * young - 0.00024 * yearsOver50(body)
  const visceralFactor = 3.8 + (male ? 0.24 : 0.11) * Math.min(age, 60)
  return {
    water,
    bone,
    protein: 1 - water - bone,
    youthSkeletal: male ? 0.5 + 0.01 * (age - 10) : 0.475 + 0.005 * (age - 10),
    visceralFactor,
    subcutaneous: 1 - 0.008 * visceralFactor,
  }
}
