import { z } from 'zod'

import { t } from '@/lib/i18n'
import { amountDigits, formatAmount, unitLabels } from '@/lib/units/format'
import type { Quantity } from '@/lib/units/quantities'
import { readNumber } from '@/lib/units/readNumber'
import { isWithin, type Limits } from '@/lib/validators'
import { round } from '@/utils/numbers'

/** What was typed: one box, or two for stone and pounds or feet and inches. */
export type AmountText = string[]

export interface AmountRule {
  quantity: Quantity
  limits: Limits
  /** The stored value being edited. Left as it was shown, it stays exact. */
  original?: number | null
  wholeOnly?: boolean
}

export function amountText({ quantity, original }: AmountRule): AmountText {
  return typeof original === 'number'
    ? amountDigits(original, quantity)
    : unitLabels(quantity).map(() => '')
}

const isBlank = (text: AmountText): boolean => text.join('').trim() === ''

/** Rounded inwards, so that both stated limits are accepted. */
export function statedLimits({
  quantity,
  limits,
}: AmountRule): Record<keyof Limits, string> {
  const step = quantity.factor / 10 ** quantity.decimals
  const state = (limit: number, inwards: (steps: number) => number): string =>
    formatAmount(inwards(round(limit / step, 6)) * step, quantity)
  return {
    min: state(limits.min, Math.ceil),
    max: state(limits.max, Math.floor),
  }
}

/** People type the unit as well, and leave one box of a pair empty. */
function readBox(text: string, unit: string): number[] {
  const typed = text.trim().toLowerCase()
  if (typed === '') return [0]
  const suffix = typed.endsWith(unit.toLowerCase()) ? unit.length : 0
  return readNumber(typed.slice(0, typed.length - suffix))
}

/** The stored value, or what is wrong with the text. */
function readAmount(text: AmountText, rule: AmountRule): number | string {
  const { quantity, limits, original } = rule
  if (isBlank(text)) return t('forms.required')
  if (typeof original === 'number' && text.join() === amountText(rule).join()) {
    return original
  }

  const units = unitLabels(quantity)
  const boxes = text.map((box, index) => readBox(box, units[index] ?? ''))
  const unclear = boxes.findIndex((readings) => readings.length === 0)
  if (unclear >= 0)
    return t('forms.notANumber', { text: text[unclear]?.trim() })

  const [smalls = [], larges = [0]] = boxes.reverse()
  // "5.10" feet usually means 5 ft 10 in, not 5.1 ft.
  if (!larges.every(Number.isInteger)) {
    return t('forms.wholeFirst', { first: units[0], second: units[1] })
  }
  const size = quantity.larger?.size ?? 0
  const fitsBeside = (small: number): boolean => small >= 0 && small < size
  if (larges[0] !== 0 && !smalls.some(fitsBeside)) {
    return t('forms.remainder', { size, unit: units[1] })
  }

  const [value, other] = larges
    .flatMap((large) => smalls.map((small) => large * size + small))
    .filter((each) => isWithin(round(each * quantity.factor, 4), limits))
  if (value === undefined) return t('forms.outOfRange', statedLimits(rule))
  if (other !== undefined) return t('forms.ambiguous', { value, other })
  if (rule.wholeOnly && !Number.isInteger(value)) return t('forms.wholeNumber')
  return round(value * quantity.factor, 4)
}

function toStored(
  text: AmountText,
  rule: AmountRule,
  context: z.RefinementCtx,
): number {
  const result = readAmount(text, rule)
  if (typeof result === 'number') return result
  context.addIssue(result)
  return z.NEVER
}

const boxesSchema = z.array(z.string())

export function amountSchema(rule: AmountRule): z.ZodType<number, AmountText> {
  return boxesSchema.transform((text, context) => toStored(text, rule, context))
}

export function optionalAmountSchema(
  rule: AmountRule,
): z.ZodType<number | null, AmountText> {
  return boxesSchema.transform((text, context) =>
    isBlank(text) ? null : toStored(text, rule, context),
  )
}
