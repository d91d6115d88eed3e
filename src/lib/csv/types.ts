import type { ManualEntry } from '@/lib/measurements/compose'
import type { Day } from '@/lib/time/days'
import type { WeightUnit } from '@/lib/validators'

export type MassUnit = WeightUnit | 'g' | 'jin'
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst'

/** What the user has said about a file, where the file itself leaves it open. */
export interface Answers {
  unit?: MassUnit
  dateOrder?: DateOrder
}

/** A question in the user's words. Each choice shows what it makes of a value from the file. */
export interface Question {
  kind: keyof Answers
  title: string
  detail: string
  choices: { label: string; example: string; answer: Answers }[]
}

export interface FileRow extends ManualEntry {
  line: number
  /** False when the file gives only the day. */
  hasTime: boolean
  /** The `key` of a `FilePerson`. */
  person: string
}

export interface SkippedRow {
  line: number
  reason: string
}

/** Someone in a file. A file that tells nobody apart has one, with no name or height. */
export interface FilePerson {
  key: string
  name: string | null
  heightCm: number | null
  count: number
  latestWeightKg: number
}

export interface FileContents {
  rows: FileRow[]
  skipped: SkippedRow[]
  /** Rows that keep their weight, but whose body fat could not be read. */
  withoutFat: SkippedRow[]
  people: FilePerson[]
}

/** A profile id by `FilePerson.key`. Null leaves the person out; absent is not yet chosen. */
export type Owners = Record<string, string | null | undefined>

export interface ImportPreview extends Pick<
  FileContents,
  'skipped' | 'withoutFat'
> {
  /** How many weigh-ins the import would add. */
  count: number
  alreadyThere: number
  /** Rows of people who were left out. */
  leftOut: number
  /** Of the weigh-ins to add; null when there are none. */
  span: { from: Day; to: Day } | null
  /** One line per profile, oldest first, thinned for a small chart. */
  series: {
    profileId: string
    count: number
    points: { takenAt: number; weightKg: number }[]
  }[]
}

export type ImportStage =
  | { step: 'idle' }
  | { step: 'reading' }
  | { step: 'question'; question: Question }
  | { step: 'people'; people: FilePerson[] }
  | { step: 'preview' | 'importing'; preview: ImportPreview }
  | { step: 'done' | 'undoing' | 'undone'; count: number }
