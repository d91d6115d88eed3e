import type { ReactNode } from 'react'

import { useSelect } from '@/hooks/useApp'
import { sheetStore } from '@/stores/SheetStore'

import { SheetModal } from './SheetModal'

/** Mounts the modal only while there is a sheet, so that start-up does not run its code. */
export function SheetHost(): ReactNode {
  const needed = useSelect(sheetStore, (state) => state.sheets.length > 0)
  return needed && <SheetModal />
}
