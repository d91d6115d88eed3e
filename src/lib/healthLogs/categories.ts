import { heightSquaredM2 } from '@/lib/bodyComposition/basics'
import { t } from '@/lib/i18n'
import type { Body, HealthLog, LogValues } from '@/lib/validators'
import type { logs } from '@/locales/en/logs'
import type { Status, Tone } from '@/types/display'
import { round } from '@/utils/numbers'

type Category = keyof typeof logs.categories
type Prompt = keyof typeof logs.prompts

export interface Judgement {
  status?: Status
  /** What to do about a reading that may be dangerous. */
  prompt?: string
}

const ICONS = {
  low: 'arrow-down',
  healthy: 'checkmark',
  high: 'alert',
  alarm: 'alert-circle',
} as const satisfies Partial<Record<Tone, Status['icon']>>

function verdict(
  category: Category,
  tone: keyof typeof ICONS,
  prompt?: Prompt,
): Judgement {
  return {
    status: {
      label: t(`logs.categories.${category}`),
      tone,
      icon: ICONS[tone],
    },
    prompt: prompt && t(`logs.prompts.${prompt}`),
  }
}

// The limits and their sources are in docs/formulas.md.
function judgePressure(
  { systolic = 0, diastolic = 0 }: LogValues,
  body: Body,
): Judgement {
  const reaches = (top: number, bottom: number): boolean =>
    systolic >= top || diastolic >= bottom

  if (body.mode === 'pregnancy' && reaches(140, 90)) {
    return reaches(160, 110)
      ? verdict('veryHigh', 'alarm', 'maternityNow')
      : verdict('high', 'high', 'maternity')
  }
  if (reaches(181, 121)) return verdict('veryHigh', 'alarm', 'pressureUrgent')
  // Younger children are judged by height percentiles, which the app does not have.
  if (body.age < 13) return {}
  if (reaches(140, 90)) return verdict('stage2', 'high')
  if (reaches(130, 80)) return verdict('stage1', 'high')
  if (systolic >= 120) return verdict('elevated', 'high')
  if (systolic < 90 || diastolic < 60) return verdict('low', 'low')
  return verdict('normal', 'healthy')
}

function judgeOxygen({ pct = 0 }: LogValues): Judgement {
  if (pct >= 95) return verdict('normal', 'healthy')
  return pct >= 93
    ? verdict('low', 'low', 'oxygenAdvice')
    : verdict('veryLow', 'alarm', 'oxygenUrgent')
}

export function judgeLog({ type, values }: HealthLog, body: Body): Judgement {
  if (type === 'bp') return judgePressure(values, body)
  return type === 'spo2' ? judgeOxygen(values) : {}
}

export function waistToHeight(waistCm: number, body: Body): number {
  return round(waistCm / body.heightCm, 2)
}

/** The ratio says nothing in pregnancy or from a BMI of 35. */
export function judgeWaist(ratio: number, body: Body, weightKg = 0): Judgement {
  if (body.mode === 'pregnancy' || weightKg / heightSquaredM2(body) >= 35)
    return {}
  if (ratio < 0.4) return verdict('low', 'low')
  if (ratio < 0.5) return verdict('healthy', 'healthy')
  return verdict(ratio < 0.6 ? 'raised' : 'high', 'high')
}
