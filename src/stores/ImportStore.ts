import { matchPeople } from '@/lib/csv/people'
import { type ImportPlan, planImport } from '@/lib/csv/planImport'
import { nextQuestion } from '@/lib/csv/questions'
import { readSheet, type Sheet } from '@/lib/csv/readSheet'
import { resolveSheet } from '@/lib/csv/resolveSheet'
import { saveImport, undoImport } from '@/lib/csv/saveImport'
import type {
  Answers,
  FileContents,
  ImportStage,
  Owners,
} from '@/lib/csv/types'
import { messageFor } from '@/lib/errors'
import type { Measurement } from '@/lib/validators'
import { type OnProgress, stretch } from '@/utils/pacer'

import { defineStore } from './defineStore'
import { measurementStore } from './MeasurementStore'

/** No action rejects: a failure lands in `error`, on the step that can try again. */
interface ImportState {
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
  /** From the preview to the people, even if the file left no doubt about them. */
  changePeople: () => void
  /** To the previous question, or to the start. */
  back: () => void
  confirm: () => Promise<void>
  undo: () => Promise<void>
  /** Forgets the file, for when the screen closes. A save under way still finishes. */
  reset: () => void
}

/** A stage that waits for the user, with what is needed to go on from it. */
interface Stop {
  stage: ImportStage
  owners?: Owners
  asking?: { sheet: Sheet; answers: Answers }
  contents?: FileContents
  plan?: ImportPlan
  saved?: Measurement[]
}

const START: Stop = { stage: { step: 'idle' } }
const BLANK = { ...START, fileName: null, progress: 0, error: null, owners: {} }

/** Everyone in the file has a profile or is left out, and someone has a profile. */
export function selectCanConfirmPeople({
  stage,
  owners,
}: ImportState): boolean {
  if (stage.step !== 'people') return false
  const chosen = stage.people.map(({ key }) => owners[key])
  return !chosen.includes(undefined) && chosen.some(Boolean)
}

export const importStore = defineStore<ImportState>((app, set, get) => {
  const { database, services } = app
  /** The stops so far, for going back. */
  let trail: Stop[] = []
  /** The work under way. Forgetting it drops its result. */
  let job: symbol | null = null
  const here = (): Stop => trail.at(-1) ?? START

  /** Shows `meanwhile` until the work gives the next stop, or null to stay. */
  async function go(
    meanwhile: ImportStage,
    work: (onProgress: OnProgress) => Promise<Stop | null>,
  ): Promise<void> {
    if (job) return
    const mine = (job = Symbol())
    set({ stage: meanwhile, progress: 0, error: null })
    let stop: Stop | null = null
    let error: string | null = null
    try {
      stop = await work((progress) => job === mine && set({ progress }))
    } catch (cause) {
      error = messageFor(cause)
    }
    if (job !== mine) return
    job = null
    // There is no going back past a save or an undo.
    if (stop) trail = stop.asking || stop.contents ? [...trail, stop] : [stop]
    set({ stage: here().stage, owners: stop?.owners ?? get().owners, error })
  }

  function peopleStop(contents: FileContents): Stop {
    return { stage: { step: 'people', people: contents.people }, contents }
  }

  async function toPreview(
    contents: FileContents,
    owners: Owners,
    onProgress: OnProgress,
  ): Promise<Stop> {
    const plan = await planImport(
      contents,
      owners,
      database.measurements,
      onProgress,
    )
    const { preview } = plan
    return { stage: { step: 'preview', preview }, owners, contents, plan }
  }

  async function toNextQuestion(
    sheet: Sheet,
    answers: Answers,
    onProgress: OnProgress,
  ): Promise<Stop> {
    const question = nextQuestion(sheet, answers)
    if (question) {
      return {
        stage: { step: 'question', question },
        asking: { sheet, answers },
      }
    }
    const contents = await resolveSheet(
      sheet,
      answers,
      stretch(onProgress, 0, 0.6),
    )
    const { owners, isSettled } = matchPeople(
      contents.people,
      database.core().profiles,
    )
    return isSettled
      ? toPreview(contents, owners, stretch(onProgress, 0.6, 1))
      : { ...peopleStop(contents), owners }
  }

  function returnTo(stops: Stop[]): void {
    trail = stops
    job = null
    set(stops.length > 0 ? { stage: here().stage, error: null } : BLANK)
  }

  const loadRecent = (): Promise<void> =>
    measurementStore(app).getState().loadRecent()

  return {
    ...BLANK,

    pick: () =>
      go(get().stage, async (onProgress) => {
        const picking = job
        const file = await services.files.pick()
        if (!file || job !== picking) return null
        trail = []
        set({ ...BLANK, stage: { step: 'reading' }, fileName: file.name })
        const sheet = await readSheet(file, stretch(onProgress, 0, 0.6))
        return toNextQuestion(sheet, {}, stretch(onProgress, 0.6, 1))
      }),

    async answer(answer) {
      const { asking } = here()
      if (!asking) return
      const answers = { ...asking.answers, ...answer }
      await go({ step: 'reading' }, (onProgress) =>
        toNextQuestion(asking.sheet, answers, onProgress),
      )
    },

    assign: (personKey, profileId) =>
      set({ owners: { ...get().owners, [personKey]: profileId } }),

    async confirmPeople() {
      const { contents } = here()
      if (!contents || !selectCanConfirmPeople(get())) return
      await go({ step: 'reading' }, (onProgress) =>
        toPreview(contents, get().owners, onProgress),
      )
    },

    changePeople() {
      const { contents } = here()
      if (!contents || job) return
      returnTo([...trail.filter((stop) => stop.asking), peopleStop(contents)])
    },

    back() {
      if (get().stage.step === 'reading') returnTo(trail)
      else if (!job) returnTo(trail.slice(0, -1))
    },

    async confirm() {
      const { plan } = here()
      if (!plan?.preview.count) return
      await go(
        { step: 'importing', preview: plan.preview },
        async (onProgress) => {
          const saved = await saveImport(
            database,
            plan,
            services.newId,
            onProgress,
          )
          await loadRecent()
          return { stage: { step: 'done', count: saved.length }, saved }
        },
      )
    },

    async undo() {
      const { saved } = here()
      if (!saved) return
      const count = saved.length
      await go({ step: 'undoing', count }, async (onProgress) => {
        await undoImport(database, saved, onProgress)
        await loadRecent()
        return { stage: { step: 'undone', count } }
      })
    },

    reset: () => returnTo([]),
  }
})
