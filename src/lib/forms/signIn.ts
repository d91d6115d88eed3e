import { z } from 'zod'

import { t } from '@/lib/i18n'

import type { FormRules } from './types'

type OneField = FormRules<{ text: string }, { text: string }>

export function emailForm(known: string | null): OneField {
  return {
    initial: { text: known ?? '' },
    schema: z.object({
      text: z
        .string()
        .trim()
        .pipe(z.email(t('backup.badEmail'))),
    }),
  }
}

export function codeForm(): OneField {
  // A code pasted from an email often carries spaces.
  const digits = z.string().transform((text) => text.replace(/[\s-]/g, ''))
  return {
    initial: { text: '' },
    schema: z.object({
      text: digits.pipe(z.string().regex(/^\d{6}$/, t('backup.badCode'))),
    }),
  }
}
