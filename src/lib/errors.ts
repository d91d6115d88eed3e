import { t } from '@/lib/i18n'

/** A failure whose message is written for the user. */
export class ShownError extends Error {}

export function messageFor(error: unknown): string {
  return error instanceof ShownError ? error.message : t('common.unexpected')
}
