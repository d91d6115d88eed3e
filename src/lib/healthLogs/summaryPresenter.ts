import { t } from '@/lib/i18n'
import { addDays, type Day, DAY_MS, dayOf } from '@/lib/time/days'
import { formatDay, formatNearDay, nameMoment } from '@/lib/time/format'
import {
  type AmountPart,
  amountParts,
  formatAmount,
  formatChange,
  joinParts,
} from '@/lib/units/format'
import type { Quantities } from '@/lib/units/quantities'
import type { Body, HealthLog, LogType } from '@/lib/validators'
import type { DailyBar, LinesView, Stat } from '@/types/display'
import { sum } from '@/utils/numbers'

import {
  judgeLog,
  type Judgement,
  judgeWaist,
  waistToHeight,
} from './categories'
import { type AmountKey, LOG_KINDS } from './kinds'
import { figuresOf } from './rowPresenter'

export const SUMMARY_DAYS = 7
export const SUMMARY_READINGS = 30
const TANK_ML = 2000

export interface LogSummary extends Judgement {
  title: string
  parts: AmountPart[]
  note?: string
  stats?: Stat[]
  gauge?: { shape: 'tank' | 'ring' | 'bar'; fraction: number }
  bars?: DailyBar[]
  lines?: LinesView
}

export interface LogContext {
  /** Of one kind, oldest first. */
  logs: readonly HealthLog[]
  latest: HealthLog
  body: Body
  weightKg: number | undefined
  targetKcal: number | undefined
  quantities: Quantities
  today: Day
}

function dailyTotals({ logs, today }: LogContext, key: AmountKey): DailyBar[] {
  // A day's slack each way covers every time zone.
  const since = Date.parse(today) - (SUMMARY_DAYS + 1) * DAY_MS
  const recent = logs.slice(logs.findLastIndex(({ at }) => at < since) + 1)
  return Array.from({ length: SUMMARY_DAYS }, (_, index) => {
    const day = addDays(today, index + 1 - SUMMARY_DAYS)
    const entries = recent.filter(
      (log) => dayOf(log.at, log.utcOffsetMin) === day,
    )
    const value = sum(entries.map(({ values }) => values[key] ?? 0))
    return { label: formatDay(day, 'dayName'), value }
  })
}

/** Today's total of the kind's first field, over a week of bars. */
function totalled(context: LogContext): LogSummary & { total: number } {
  const [{ key, quantity }] = LOG_KINDS[context.latest.type].fields
  const bars = dailyTotals(context, key)
  const total = bars.at(-1)?.value ?? 0
  const parts = amountParts(total, context.quantities[quantity])
  return { title: t('dates.today'), parts, bars, total }
}

function linesOf(
  { logs, latest, quantities, today }: LogContext,
  keys: [AmountKey, ...AmountKey[]],
): LinesView | undefined {
  const shown = logs
    .filter(({ values }) => keys[0] in values)
    .slice(-SUMMARY_READINGS)
  const days = shown.map((log) =>
    formatNearDay(dayOf(log.at, log.utcOffsetMin), today),
  )
  const [from, to] = [days[0], days.at(-1)]
  if (!from || !to) return undefined
  const lines = keys.map((key) =>
    shown.map(({ at, values }) => ({ x: at, y: values[key] ?? 0 })),
  )
  const [{ quantity }] = LOG_KINDS[latest.type].fields
  return { from, to, lines, quantity: quantities[quantity] }
}

/** The latest reading with its category, over lines of the recent ones. */
function latestReading(
  context: LogContext,
  keys: [AmountKey, ...AmountKey[]],
): LogSummary {
  const { latest, body, quantities, today } = context
  const [main, pulse] = figuresOf(latest, quantities)
  const { status, prompt } = judgeLog(latest, body)
  const isRecent = dayOf(latest.at, latest.utcOffsetMin) >= addDays(today, -1)
  return {
    status,
    prompt: isRecent ? prompt : undefined,
    title: nameMoment(latest.at, latest.utcOffsetMin, today),
    parts: main?.parts ?? [],
    note: pulse && `${pulse.label} ${joinParts(pulse.parts)}`,
    lines: linesOf(context, keys),
  }
}

function girths(context: LogContext): LogSummary {
  const { logs, body, weightKg, quantities } = context
  const measured = LOG_KINDS.measurement.fields.flatMap(({ key }) => {
    const [value, before] = logs
      .flatMap(({ values }) => values[key] ?? [])
      .reverse()
    return value === undefined ? [] : { key, value, before }
  })
  const { key, value } = measured[0] ?? { key: 'waistCm', value: 0 }
  const ratio = waistToHeight(value, body)
  return {
    title: t(`logs.fields.${key}`),
    parts: amountParts(value, quantities.length),
    lines: linesOf(context, [key]),
    stats: measured.map((girth) => ({
      value: formatAmount(girth.value, quantities.length),
      label: [
        t(`logs.fields.${girth.key}`),
        ...(girth.before
          ? [formatChange(girth.before, girth.value, quantities.length)]
          : []),
      ].join(' '),
    })),
    ...(key === 'waistCm' && {
      ...judgeWaist(ratio, body, weightKg),
      note: t('logs.waistToHeight', { ratio: ratio.toFixed(2) }),
    }),
  }
}

function meals(context: LogContext): LogSummary {
  const { targetKcal, quantities } = context
  const summary = totalled(context)
  if (!targetKcal) return { ...summary, note: t('logs.noTarget') }
  const leftKcal = targetKcal - summary.total
  return {
    ...summary,
    gauge: { shape: 'bar', fraction: summary.total / targetKcal },
    note: t(leftKcal >= 0 ? 'logs.kcalLeft' : 'logs.kcalOver', {
      gap: formatAmount(Math.abs(leftKcal), quantities.kcal),
      target: formatAmount(targetKcal, quantities.kcal),
    }),
  }
}

const SUMMARIES: Record<LogType, (context: LogContext) => LogSummary> = {
  water(context) {
    const summary = totalled(context)
    const full = formatAmount(TANK_ML, context.quantities.volume)
    const gauge = { shape: 'tank', fraction: summary.total / TANK_ML } as const
    return { ...summary, gauge, note: t('logs.tank', { full }) }
  },
  measurement: girths,
  bp: (context) => latestReading(context, ['systolic', 'diastolic']),
  spo2: (context) => ({
    ...latestReading(context, ['pct']),
    gauge: { shape: 'ring', fraction: (context.latest.values.pct ?? 0) / 100 },
  }),
  meal: meals,
  exercise(context) {
    const kcal = dailyTotals(context, 'kcal').at(-1)?.value ?? 0
    const energy = formatAmount(kcal, context.quantities.kcal)
    return { ...totalled(context), note: t('logs.burned', { energy }) }
  },
}

export function presentLogSummary(context: LogContext): LogSummary {
  return SUMMARIES[context.latest.type](context)
}
