import { z } from 'zod'

import {
  amountSchema,
  amountText,
  optionalAmountSchema,
} from '@/lib/forms/amount'
import { momentSchema, momentText } from '@/lib/forms/moment'
import { nameSchema } from '@/lib/forms/name'
import type { FormRules } from '@/lib/forms/types'
import { t } from '@/lib/i18n'
import { utcOffsetAt } from '@/lib/time/days'
import type { Moment } from '@/lib/time/format'
import type { Quantities } from '@/lib/units/quantities'
import type {
  HealthLogInput,
  LogType,
  LogValues,
  Profile,
} from '@/lib/validators'

import { LOG_KINDS } from './kinds'

const NAME_LENGTH = 60

/** By field name: the kind's amounts, `moment`, and `name` where it has one. */
type LogText = Record<string, unknown>

export function blankLog(
  owner: Profile,
  type: LogType,
  at = Date.now(),
): HealthLogInput {
  return {
    profileId: owner.id,
    type,
    at,
    utcOffsetMin: utcOffsetAt(at),
    values: {},
  }
}

/** `entry` is the log being edited, or a blank one that gives the type and the time. */
export function logForm(
  quantities: Quantities,
  owner: Profile,
  entry: HealthLogInput,
): FormRules<LogText, HealthLogInput> {
  const { fields, named, problem } = LOG_KINDS[entry.type]
  const initial: LogText = {}
  const shape: Record<string, z.ZodType> = {}

  if (named) {
    initial.name = entry.values.name ?? ''
    shape.name = nameSchema(NAME_LENGTH)
  }
  for (const field of fields) {
    const quantity = quantities[field.quantity]
    const original = entry.values[field.key]
    const rule = {
      quantity,
      limits: field,
      original,
      wholeOnly: quantity.decimals === 0,
    }
    initial[field.key] = amountText(rule)
    shape[field.key] = field.optional
      ? optionalAmountSchema(rule)
      : amountSchema(rule)
  }
  initial.moment = momentText(entry)
  shape.moment = momentSchema(entry, owner.birthDate)

  const schema = z.object(shape).transform(({ moment, ...given }, context) => {
    const values: LogValues = Object.fromEntries(
      Object.entries(given).filter(([, value]) => value !== null),
    )
    const found = problem?.(values)
    if (found) {
      const message = t(`logs.problems.${found}`)
      context.addIssue({ code: 'custom', message, path: [fields[0].key] })
    }
    const { at, utcOffsetMin } = moment as Moment
    return { profileId: owner.id, type: entry.type, at, utcOffsetMin, values }
  })
  return { initial, schema }
}
