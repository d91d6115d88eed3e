const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED = /^([1-9]\d{0,2}([.,'\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/**
 * Every value that a typed number could mean, with either decimal mark: none
 * for "7o", one for "72,5" or "1,234.5", and two for "1.500".
 */
export function readNumber(text: string): number[] {
  const trimmed = text.trim()
  const sign = /^[-−]/.test(trimmed) ? -1 : 1
  const digits = trimmed.replace(/^[-−+]/, '')
  const values: number[] = []
  if (PLAIN.test(digits)) values.push(Number(digits.replace(',', '.')))
  const [, whole, , fraction = '0'] = GROUPED.exec(digits) ?? []
  if (whole) values.push(Number(`${whole.replace(/\D/g, '')}.${fraction}`))
  return values.map((value) => sign * value)
}
