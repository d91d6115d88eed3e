import { z } from 'zod'

import type { Quantity } from '@/lib/units/quantities'
import { SLOT_LIMITS } from '@/lib/validators'

import { amountSchema, type AmountText } from './amount'
import type { FormRules } from './types'

type Fields<Value> = Record<keyof typeof SLOT_LIMITS, Value>

export function slotForm(
  quantity: Quantity,
): FormRules<Fields<AmountText>, Fields<number>> {
  const whole = { quantity, wholeOnly: true }
  return {
    initial: { slot: [''], code: [''] },
    schema: z.object({
      slot: amountSchema({ ...whole, limits: SLOT_LIMITS.slot }),
      code: amountSchema({ ...whole, limits: SLOT_LIMITS.code }),
    }),
  }
}
