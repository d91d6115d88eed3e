export interface ExportState {
  busy: boolean
  /** From 0 to 1 while the file is being written. */
  progress: number
  error: string | null
  /** Never rejects: a failure, or having nothing to export, lands in `error`. */
  exportCsv: () => Promise<void>
}
