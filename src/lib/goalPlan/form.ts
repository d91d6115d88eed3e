import { z } from 'zod'

import {
  amountSchema,
  type AmountText,
  amountText,
  statedLimits,
} from '@/lib/forms/amount'
import { daySchema } from '@/lib/forms/moment'
import type { FormRules } from '@/lib/forms/types'
import { t } from '@/lib/i18n'
import { addDays } from '@/lib/time/days'
import type { Quantities } from '@/lib/units/quantities'
import { ACTIVITY_LEVELS, type Goal, LIMITS } from '@/lib/validators'

import { type Aim, lowestTargetKg, type Start } from './plan'

const SUGGESTED_DAYS = 12 * 7
const MOST_YEARS = 10
const SMALLEST_CHANGE_KG = 0.1

interface GoalValues extends Omit<Aim, 'targetWeightKg'> {
  targetWeightKg: AmountText
}

export function goalForm(
  quantities: Quantities,
  { body, weightKg, today }: Start,
  original?: Goal,
): FormRules<GoalValues, Aim> {
  const target = {
    quantity: quantities.weight,
    limits: LIMITS.weightKg,
    original: original?.targetWeightKg,
  }
  const healthy = { ...LIMITS.weightKg, min: lowestTargetKg(body) }
  return {
    initial: {
      targetWeightKg: amountText(target),
      targetDate: original?.targetDate ?? addDays(today, SUGGESTED_DAYS),
      activityLevel: original?.activityLevel ?? 'light',
    },
    schema: z.object({
      targetWeightKg: amountSchema(target).pipe(
        z
          .number()
          .refine(
            (kg) =>
              kg === target.original ||
              Math.abs(kg - weightKg) >= SMALLEST_CHANGE_KG,
            t('goal.sameWeight'),
          )
          .refine(
            (kg) => kg >= weightKg || kg >= healthy.min,
            t('goal.tooLow', statedLimits({ ...target, limits: healthy })),
          ),
      ),
      targetDate: daySchema()
        .refine((day) => day > today, t('goal.dateNotAhead'))
        .refine(
          (day) => day <= addDays(today, MOST_YEARS * 366),
          t('goal.dateTooFar', { years: MOST_YEARS }),
        ),
      activityLevel: z.enum(ACTIVITY_LEVELS),
    }),
  }
}
