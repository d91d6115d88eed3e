import { messageFor } from '@/lib/errors'
import { t } from '@/lib/i18n'

import { defineStore } from './defineStore'

const TOAST_MS = 5000

export interface Toast {
  id: number
  message: string
  action?: { label: string; run: () => void }
}

interface ToastState {
  toasts: Toast[]
  say: (message: string, undo?: () => Promise<unknown>) => void
  /** For work with no place of its own to show a failure: a toast names it and offers a retry. */
  attempt: (work: () => Promise<unknown>) => void
}

export const toastStore = defineStore<ToastState>((_app, set, get) => {
  let lastId = 0

  function show(
    message: string,
    label: string,
    work?: () => Promise<unknown>,
  ): void {
    const id = ++lastId
    const dismiss = (): void =>
      set({ toasts: get().toasts.filter((toast) => toast.id !== id) })
    const action = work && {
      label,
      run() {
        dismiss()
        attempt(work)
      },
    }
    set({ toasts: [...get().toasts, { id, message, action }] })
    setTimeout(dismiss, TOAST_MS)
  }

  function attempt(work: () => Promise<unknown>): void {
    work().catch((error) => show(messageFor(error), t('common.tryAgain'), work))
  }

  return {
    toasts: [],
    say: (message, undo) => show(message, t('common.undo'), undo),
    attempt,
  }
})
