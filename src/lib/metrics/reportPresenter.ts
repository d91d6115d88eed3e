import { isAdult, isAthlete } from '@/lib/bodyComposition/basics'
import { chooseBasis } from '@/lib/bodyComposition/basis'
import { t } from '@/lib/i18n'
import { mayCompare } from '@/lib/measurements/demo'
import type { BodyType, Measurement } from '@/lib/validators'

import {
  type MetricCardView,
  presentCard,
  type ReportContext,
} from './cardPresenter'
import {
  METRIC_GROUPS,
  METRIC_KEYS,
  type MetricGroup,
  METRICS,
  needsOnlyWeight,
} from './table'

export interface TilesView {
  score: number
  verdict: string
  bodyType: BodyType
}

interface ReportView {
  /** What the figures rest on, where it is anything but a plain measurement. */
  notices: string[]
  tiles: TilesView | null
  sections: { group: MetricGroup; cards: MetricCardView[] }[]
}

function noticesFor(measurement: Measurement): string[] {
  const { basis, source } = measurement
  if (basis === 'weightOnly') {
    const chosen = chooseBasis(measurement, measurement)
    const reason = chosen.kind === 'weightOnly' ? chosen.reason : 'noImpedance'
    const typedIn = reason === 'noImpedance' && source === 'manual'
    return [t(`report.weightOnly.${typedIn ? 'typedIn' : reason}`)]
  }
  return [
    basis !== 'impedance' && t(`report.${basis}`),
    isAthlete(measurement) && t('report.athlete'),
    !isAdult(measurement) && t('report.youth'),
  ].filter((notice) => notice !== false)
}

function verdictFor(score: number): string {
  if (score >= 90) return t('report.score.healthy')
  return t(score >= 70 ? 'report.score.close' : 'report.score.outside')
}

export function presentReport(context: ReportContext): ReportView {
  const { measurement } = context
  const { bodyScore: score, bodyType, idealWeightKg } = measurement.metrics
  const shown = METRIC_KEYS.filter((key) =>
    key === 'idealWeightKg'
      ? idealWeightKg !== null
      : measurement.basis !== 'weightOnly' || needsOnlyWeight(key),
  )
  const earlier = context.earlier.filter((each) =>
    mayCompare(measurement, each),
  )
  return {
    notices: noticesFor(measurement),
    tiles:
      score !== null && bodyType
        ? { score, bodyType, verdict: verdictFor(score) }
        : null,
    sections: METRIC_GROUPS.map((group) => ({
      group,
      cards: shown
        .filter((key) => METRICS[key].group === group)
        .map((key) => presentCard(key, { ...context, earlier })),
    })).filter(({ cards }) => cards.length > 0),
  }
}
