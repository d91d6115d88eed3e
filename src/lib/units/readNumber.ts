const PLAIN = /^(\d+([.,]\d*)?|[.,]\d+)$/
const GROUPED =
  /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/** Chinese, Japanese, Arabic and Persian keypads type their own digits and marks. */
function toAscii(text: string): string {
  if (!/[^ -~]/.test(text)) return text
  return text
    .replace(/[\uff10-\uff19\u0660-\u0669\u06f0-\u06f9]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\uff0e\u066b]/g, '.')
    .replace(/\uff0c/g, ',')
    .replace(/\u2212/g, '-')
}

/**
 * Every value that a typed number could mean, with either decimal mark: none
 * for "7o", one for "72,5" or "1,234.5", and two for "1.500".
 */
export function readNumber(text: string): number[] {
  const signed = toAscii(text.trim())
  const sign = signed[0] === '-' ? -1 : 1
  const digits = sign < 0 || signed[0] === '+' ? signed.slice(1) : signed
  const values: number[] = []
  if (PLAIN.test(digits)) values.push(sign * Number(digits.replace(',', '.')))
  const grouped = GROUPED.exec(digits)
  if (grouped?.[1]) {
    const whole = grouped[1].replace(/\D/g, '')
    values.push(sign * Number(`${whole}.${grouped[3] ?? 0}`))
  }
  return values.filter(Number.isFinite)
}
