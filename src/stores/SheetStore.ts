import type { ReactNode } from 'react'

import type { FormDraft } from '@/lib/forms/types'

import { defineStore } from './defineStore'

interface Sheet {
  title: string
  content: ReactNode
  /**
   * - `menu` closes on any tap outside it.
   * - `form` ignores the backdrop, so that a stray tap loses no typing.
   * - `prompt` draws its own heading, and only its owner closes it.
   */
  kind: 'menu' | 'form' | 'prompt'
  /** Called when the user dismisses the sheet, or presses Back on a prompt. */
  onCancel?: () => void
}

interface OpenSheet extends Sheet {
  id: number
  draft: FormDraft
}

/** iOS can freeze when one modal opens as another closes, so every sheet shares one. */
interface SheetState {
  /** The last one shows; those under it keep their state. */
  sheets: OpenSheet[]
  /** False while the last sheet slides away. */
  visible: boolean
  open: (sheet: Sheet) => number
  /** Closes the top sheet by default. Resolves once it has left the screen. */
  close: (id?: number) => Promise<void>
  markHidden: () => void
}

export const sheetStore = defineStore<SheetState>((_app, set, get) => {
  const waiting: (() => void)[] = []
  const release = (): void => waiting.splice(0).forEach((resume) => resume())
  const showing = (): OpenSheet[] => (get().visible ? get().sheets : [])
  let lastId = 0

  return {
    sheets: [],
    visible: false,

    open(sheet) {
      set({
        sheets: [...showing(), { ...sheet, id: ++lastId, draft: new Map() }],
        visible: true,
      })
      release()
      return lastId
    },

    async close(id = showing().at(-1)?.id) {
      const rest = showing().filter((sheet) => sheet.id !== id)
      if (rest.length === showing().length) return
      if (rest.length > 0) return set({ sheets: rest })
      set({ visible: false })
      await new Promise<void>((resume) => waiting.push(resume))
    },

    markHidden() {
      if (!get().visible) set({ sheets: [] })
      release()
    },
  }
})
