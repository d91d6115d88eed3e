import { t } from '@/lib/i18n'
import { round } from '@/utils/numbers'

import type { Quantity } from './quantities'

/** A number and its unit, kept apart so that they can be set in different sizes. */
export interface AmountPart {
  value: string
  unit: string
}

/** One label for each number of an amount. */
export function unitLabels({ unit, larger }: Quantity): string[] {
  const label = unit ? t(`units.${unit}`) : ''
  return larger ? [t(`units.${larger.unit}`), label] : [label]
}

function shown(stored: number, { factor, decimals }: Quantity): number {
  return round(stored / factor, decimals)
}

/** The digits alone, as a form field holds them. */
export function amountDigits(stored: number, quantity: Quantity): string[] {
  const { decimals, larger } = quantity
  // Rounded before splitting, so that it never reads "9 st 14 lb".
  const total = shown(stored, quantity)
  if (!larger) return [total.toFixed(decimals)]
  const wholes = Math.floor(total / larger.size)
  return [String(wholes), (total - wholes * larger.size).toFixed(decimals)]
}

export function amountParts(stored: number, quantity: Quantity): AmountPart[] {
  const units = unitLabels(quantity)
  return amountDigits(stored, quantity).map((digits, index) => ({
    value: Number(digits) < 1000 ? digits : formatCount(Number(digits)),
    unit: units[index] ?? '',
  }))
}

export function formatCount(value: number): string {
  return t('common.number', { value })
}

export function joinParts(parts: readonly AmountPart[]): string {
  return parts.map(({ value, unit }) => `${value} ${unit}`.trim()).join(' ')
}

export function formatAmount(stored: number, quantity: Quantity): string {
  return joinParts(amountParts(stored, quantity))
}

/** For an axis or a limit, where one unit goes without saying. */
export function formatBare(stored: number, quantity: Quantity): string {
  const bare = quantity.larger ? quantity : { ...quantity, unit: undefined }
  return formatAmount(stored, bare)
}

/** The size of a difference, which is too small to give in stone or feet. */
export function formatGap(difference: number, quantity: Quantity): string {
  return formatAmount(Math.abs(difference), { ...quantity, larger: undefined })
}

export function formatSigned(difference: number, quantity: Quantity): string {
  const gap = formatGap(difference, quantity)
  if (shown(Math.abs(difference), quantity) === 0) return gap
  return `${difference > 0 ? '+' : '−'}${gap}`
}

/** Taken between the values as shown, so that the sum on screen adds up. */
export function formatChange(
  from: number,
  to: number,
  quantity: Quantity,
): string {
  const difference = shown(to, quantity) - shown(from, quantity)
  return formatSigned(difference * quantity.factor, quantity)
}
