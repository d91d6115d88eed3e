import type { Body, Sex } from '@/lib/validators'

/** Inclusive lower and upper limits. */
export type Range = readonly [number, number]

interface Reference {
  fromAge: number
  bmi: Range
  referenceBmi: number
  fatPct: Range
  /** Fat-free mass per square metre of height. */
  fatFreeIndex: Range
  skeletalPct?: Range
  /** The lower fat limit for athletes, and for figures that did not come from this model. */
  publishedFatLow?: number
}

// Sources are in docs/formulas.md.
// prettier-ignore
const REFERENCES: Record<Sex, [Reference, ...Reference[]]> = {
  male: [
    { fromAge: 10, bmi: [13.9, 18.8], referenceBmi: 16.7, fatPct: [17, 28], fatFreeIndex: [11.5, 13.9] },
    { fromAge: 11, bmi: [14.2, 19.5], referenceBmi: 17.2, fatPct: [16, 28], fatFreeIndex: [11.4, 14.6] },
    { fromAge: 12, bmi: [14.7, 20.4], referenceBmi: 17.9, fatPct: [16, 27], fatFreeIndex: [11.8, 15.5] },
    { fromAge: 13, bmi: [15.2, 21.3], referenceBmi: 18.6, fatPct: [15, 26], fatFreeIndex: [12.4, 16.5] },
    { fromAge: 14, bmi: [15.7, 22.2], referenceBmi: 19.4, fatPct: [14, 24], fatFreeIndex: [13.1, 17.5] },
    { fromAge: 15, bmi: [16.3, 23.1], referenceBmi: 20.1, fatPct: [14, 23], fatFreeIndex: [13.9, 18.4] },
    { fromAge: 16, bmi: [16.7, 23.9], referenceBmi: 20.8, fatPct: [13, 22], fatFreeIndex: [14.5, 19] },
    { fromAge: 17, bmi: [17.1, 24.6], referenceBmi: 21.4, fatPct: [13, 23], fatFreeIndex: [14.8, 19.3] },
    { fromAge: 18, bmi: [18.5, 24.9], referenceBmi: 22, fatPct: [14, 24], fatFreeIndex: [15.7, 19.8], skeletalPct: [39, 53], publishedFatLow: 8 },
    { fromAge: 40, bmi: [18.5, 24.9], referenceBmi: 22, fatPct: [15, 26], fatFreeIndex: [15.1, 19.5], skeletalPct: [37, 50], publishedFatLow: 11 },
    { fromAge: 60, bmi: [18.5, 24.9], referenceBmi: 22, fatPct: [18, 28], fatFreeIndex: [14.7, 18.6], skeletalPct: [35, 47], publishedFatLow: 13 },
  ],
  female: [
    { fromAge: 10, bmi: [13.7, 19.4], referenceBmi: 16.9, fatPct: [20, 32], fatFreeIndex: [10.1, 13.8] },
    { fromAge: 11, bmi: [14.1, 20.3], referenceBmi: 17.6, fatPct: [20, 32], fatFreeIndex: [10.8, 14.5] },
    { fromAge: 12, bmi: [14.7, 21.3], referenceBmi: 18.4, fatPct: [20, 32], fatFreeIndex: [11.5, 15] },
    { fromAge: 13, bmi: [15.2, 22.3], referenceBmi: 19.2, fatPct: [20, 33], fatFreeIndex: [11.9, 15.4] },
    { fromAge: 14, bmi: [15.7, 23.1], referenceBmi: 19.9, fatPct: [21, 34], fatFreeIndex: [12.2, 15.7] },
    { fromAge: 15, bmi: [16, 23.8], referenceBmi: 20.5, fatPct: [21, 34], fatFreeIndex: [12.4, 15.9] },
    { fromAge: 16, bmi: [16.3, 24.3], referenceBmi: 20.9, fatPct: [22, 35], fatFreeIndex: [12.5, 16] },
    { fromAge: 17, bmi: [16.4, 24.6], referenceBmi: 21.2, fatPct: [23, 36], fatFreeIndex: [12.4, 16] },
    { fromAge: 18, bmi: [18.5, 24.9], referenceBmi: 22, fatPct: [24, 37], fatFreeIndex: [13.1, 16.6], skeletalPct: [29, 40], publishedFatLow: 21 },
    { fromAge: 40, bmi: [18.5, 24.9], referenceBmi: 22, fatPct: [24, 38], fatFreeIndex: [12.7, 16.3], skeletalPct: [27, 38], publishedFatLow: 23 },
    { fromAge: 60, bmi: [18.5, 24.9], referenceBmi: 22, fatPct: [28, 40], fatFreeIndex: [12.5, 15.7], skeletalPct: [24, 35], publishedFatLow: 24 },
  ],
}

export function referenceFor({ sex, age }: Body): Reference {
  const rows = REFERENCES[sex]
  return rows.findLast((row) => age >= row.fromAge) ?? rows[0]
}
