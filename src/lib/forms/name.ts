import { z } from 'zod'

import { t } from '@/lib/i18n'

export function nameSchema(max: number): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, t('forms.nameRequired'))
    .refine((name) => [...name].length <= max, t('forms.nameTooLong', { max }))
}
