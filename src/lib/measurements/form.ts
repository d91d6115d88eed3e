import { z } from 'zod'

import {
  amountSchema,
  type AmountText,
  amountText,
  optionalAmountSchema,
} from '@/lib/forms/amount'
import { momentSchema, type MomentText, momentText } from '@/lib/forms/moment'
import type { FormRules } from '@/lib/forms/types'
import { utcOffsetAt } from '@/lib/time/days'
import type { Quantities } from '@/lib/units/quantities'
import { LIMITS, type Measurement, type Profile } from '@/lib/validators'

import type { ManualEntry } from './compose'

interface EntryValues {
  weight: AmountText
  bodyFat: AmountText
  moment: MomentText
}

export function measurementForm(
  quantities: Quantities,
  owner: Profile,
  original?: Measurement,
): FormRules<EntryValues, ManualEntry> {
  const at = original?.takenAt ?? Date.now()
  const moment = { at, utcOffsetMin: original?.utcOffsetMin ?? utcOffsetAt(at) }
  const weight = {
    quantity: quantities.weight,
    limits: LIMITS.weightKg,
    original: original?.weightKg,
  }
  const bodyFat = {
    quantity: quantities.percent,
    limits: LIMITS.bodyFatPct,
    original: original?.reportedFatPct,
  }
  return {
    initial: {
      weight: amountText(weight),
      bodyFat: amountText(bodyFat),
      moment: momentText(moment),
    },
    schema: z
      .object({
        weight: amountSchema(weight),
        bodyFat: optionalAmountSchema(bodyFat),
        moment: momentSchema(moment, owner.birthDate),
      })
      .transform((entry) => ({
        takenAt: entry.moment.at,
        utcOffsetMin: entry.moment.utcOffsetMin,
        weightKg: entry.weight,
        reportedFatPct: entry.bodyFat,
      })),
  }
}
