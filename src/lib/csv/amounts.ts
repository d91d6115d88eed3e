import { KG_PER_LB, LB_PER_STONE } from '@/lib/units/convert'
import { readNumber } from '@/lib/units/readNumber'
import { round } from '@/utils/numbers'

import { dictionary, fold, squash } from './cells'
import type { MassUnit } from './types'

export type Unit = MassUnit | 'stLb' | 'percent'

const KG_PER: Record<MassUnit, number> = {
  kg: 1,
  lb: KG_PER_LB,
  st: KG_PER_LB * LB_PER_STONE,
  g: 0.001,
  jin: 0.5,
}

export const MASS_UNITS = Object.keys(KG_PER) as MassUnit[]

const unitWords = dictionary<Unit>({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, Kilogramm, kilogrammes, кг, 公斤, 千克, キロ',
  lb: 'lb, lbs, pound, pounds, libras, livres, libbre, фунты, 磅, ポンド',
  st: 'st, stone, stones, 英石',
  stLb: 'st lb, st lbs, stone lb, stone lbs, stone pounds, stones pounds, stone and pounds, stones and pounds',
  g: 'g, gram, grams, Gramm, grammes, 克',
  jin: 'jin, 斤, 市斤',
  percent: 'pct, perc, percent, percentage, Prozent',
})

const AMOUNT = /^([-+]?[\d.,]+(?:['’ ]\d{3}[\d.,]*)*)(?:e([-+]?\d+))?(\D*)$/
const STONE_AND_POUNDS =
  /^(\d{1,2}) ?(st[a-z]*[.:+, ]*|[-: ])(\d{1,2}(?:[.,]\d+)?) ?(lbs?|pounds?|st(?:\W?lbs?)?)?\.?$/
/** Fitdays writes the healthy range after a value: 73.4(54.7-73.7)kg. */
const RANGE = /\([\d.,]+[-~][\d.,]+\)/
const LONGEST_AMOUNT = 40

export interface Amount {
  /** Two for "73.350", where only the limits can tell a decimal mark from a thousands mark. */
  values: number[]
  unit: Exclude<Unit, 'stLb'> | undefined
}

export function unitNamed(text: string): Unit | undefined {
  if (text === '') return undefined
  return fold(text) === '%' ? 'percent' : unitWords(squash(text))?.key
}

export function toKg(value: number, unit: MassUnit): number {
  return unit === 'kg' ? value : round(value * KG_PER[unit], 3)
}

function readStoneAndPounds(text: string, stated?: Unit): Amount | null {
  const [, stone, between = '', rest, suffix] =
    STONE_AND_POUNDS.exec(text) ?? []
  const isStone =
    between.startsWith('st') ||
    suffix?.startsWith('st') ||
    stated?.startsWith('st')
  const pounds = rest ? readNumber(rest)[0] : undefined
  return isStone && pounds !== undefined && pounds <= LB_PER_STONE
    ? { values: [Number(stone) * LB_PER_STONE + pounds], unit: 'lb' }
    : null
}

/** A number with the unit beside it, or else the `stated` one. Null for anything else. */
export function readAmount(cell: string, stated?: Unit): Amount | null {
  const text = fold(cell).replace(RANGE, '')
  if (text.length > LONGEST_AMOUNT) return null
  const match = AMOUNT.exec(text)
  if (!match) return readStoneAndPounds(text, stated)

  const unit = match[3] ? unitNamed(match[3]) : stated
  if (match[3] && !unit) return null
  const numbers = readNumber(match[1] ?? '')
  if (numbers.length === 0) return null
  const values = match[2] ? [Number(`${numbers[0]}e${match[2]}`)] : numbers
  if (unit !== 'stLb') return { values, unit }
  // "11.7" could be 11.7 stone or 11 stone 7.
  return values.every(Number.isInteger) ? { values, unit: 'st' } : null
}
