import { writeCsv } from '@/lib/csv/writeCsv'
import { messageFor } from '@/lib/errors'
import { today } from '@/lib/time/days'

import { defineStore } from './defineStore'

interface ExportState {
  busy: boolean
  /** From 0 to 1 while the file is being written. */
  progress: number
  error: string | null
  /** Never rejects: a failure, or having nothing to export, lands in `error`. */
  exportCsv: () => Promise<void>
}

export const exportStore = defineStore<ExportState>(
  ({ database, services }, set, get) => ({
    busy: false,
    progress: 0,
    error: null,

    async exportCsv() {
      // Android rejects a second share while one is open.
      if (get().busy) return
      set({ busy: true, progress: 0, error: null })
      try {
        const content = await writeCsv(
          database.core().profiles,
          database.measurements,
          (progress) => set({ progress }),
        )
        const name = `kinweigh-${today()}.csv`
        await services.files.share({ name, mimeType: 'text/csv', content })
      } catch (error) {
        set({ error: messageFor(error) })
      } finally {
        set({ busy: false })
      }
    },
  }),
)
