import type { ReactNode } from 'react'

import { useSelect } from '@/hooks/useApp'
import { startUpStore } from '@/stores/openApp'

/** For what needs the last weigh-ins, which are read just after the first screen is drawn. */
export function WhenReady({ children }: { children: ReactNode }): ReactNode {
  return useSelect(startUpStore, (state) => state.ready) && children
}
