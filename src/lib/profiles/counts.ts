import { t } from '@/lib/i18n'

const KINDS = ['profiles', 'measurements', 'logs', 'goals', 'scales'] as const

type Counts = Partial<Record<(typeof KINDS)[number], number>>

/** "2 profiles, 142 weigh-ins and 1 goal". Empty when there is nothing. */
export function listCounts(counts: Counts, first?: string): string {
  const items = KINDS.flatMap((kind) => {
    const count = counts[kind]
    return count ? t(`counts.${kind}`, { count }) : []
  })
  const all = first ? [first, ...items] : items
  return all.length < 2
    ? all.join()
    : t('common.and', { first: all.slice(0, -1).join(', '), last: all.at(-1) })
}
