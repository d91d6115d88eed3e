import { t } from '@/lib/i18n'
import { timeOf } from '@/lib/time/days'
import { type AmountPart, amountParts, joinParts } from '@/lib/units/format'
import type { Quantities } from '@/lib/units/quantities'
import type { Body, HealthLog } from '@/lib/validators'
import type { RecordRowView } from '@/types/display'

import { judgeLog } from './categories'
import { LOG_KINDS } from './kinds'

interface LogFigure {
  label: string
  parts: AmountPart[]
}

/** An entry's amounts in the form's order. Blood pressure reads as one: 118/76. */
export function figuresOf(
  { type, values }: HealthLog,
  quantities: Quantities,
): LogFigure[] {
  return LOG_KINDS[type].fields.flatMap(({ key, quantity }) => {
    const value = values[key]
    if (value === undefined || key === 'diastolic') return []
    const parts =
      key === 'systolic'
        ? [{ value: `${value}/${values.diastolic}`, unit: t('units.mmHg') }]
        : amountParts(value, quantities[quantity])
    return { label: t(`logs.fields.${key}`), parts }
  })
}

export function presentLogRow(
  log: HealthLog,
  body: Body,
  quantities: Quantities,
): RecordRowView {
  const labelled = log.type === 'measurement'
  const amounts = figuresOf(log, quantities).map(({ label, parts }) =>
    labelled ? `${label} ${joinParts(parts)}` : joinParts(parts),
  )
  const { name } = log.values
  const [first = '', ...others] = amounts
  return {
    icon: LOG_KINDS[log.type].icon,
    title: name ?? first,
    detail: [timeOf(log.at, log.utcOffsetMin), ...others].join(' · '),
    value: name && first,
    note: judgeLog(log, body).status?.label,
  }
}
