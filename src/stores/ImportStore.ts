import type { Answers, ImportStage, Owners } from '@/lib/csv/types'

/** No action rejects: a failure lands in `error`, on the step that can try again. */
export interface ImportState {
  stage: ImportStage
  fileName: string | null
  /** From 0 to 1 while reading, importing or undoing. */
  progress: number
  error: string | null
  owners: Owners
  pick: () => Promise<void>
  answer: (answer: Answers) => Promise<void>
  /** Null leaves the person out. */
  assign: (personKey: string, profileId: string | null) => void
  confirmPeople: () => Promise<void>
  /** To the previous question, or to the start. */
  back: () => void
  confirm: () => Promise<void>
  undo: () => Promise<void>
  /** Forgets the file, for when the screen closes. */
  reset: () => void
}
