import type { ReactNode } from 'react'

import { Icon } from '@/components/ui/Icon'
import { Ring } from '@/components/ui/Ring'
import { useSelect } from '@/hooks/useApp'
import { useTimeLeft } from '@/hooks/useTimeLeft'
import { scaleSearchStore, SEARCH_MS } from '@/stores/ScaleSearchStore'

/** Full before a search, and draining during it. */
export function SearchRing(): ReactNode {
  const idle = useSelect(scaleSearchStore, (state) => state.status === 'idle')
  const leftMs = useTimeLeft(
    useSelect(scaleSearchStore, (state) => state.endsAt ?? 0),
  )
  return (
    <Ring size={140} thickness={8} fraction={idle ? 1 : leftMs / SEARCH_MS}>
      <Icon name="bluetooth" size={56} color="brand" />
    </Ring>
  )
}
