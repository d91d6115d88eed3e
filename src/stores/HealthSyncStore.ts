import { deliver, type Delivery } from '@/lib/healthSink/deliver'
import {
  changeSettings,
  HEALTH_SETTINGS,
  readPages,
  type Slot,
} from '@/lib/healthSink/notes'
import { isDormant } from '@/lib/healthSink/steps'
import type { HealthAccess, HealthSink } from '@/lib/healthSink/types'
import type { Measurement } from '@/lib/validators'
import { createSerial } from '@/utils/serial'

import { defineStore } from './defineStore'

// After this many failures in a row, the health store is taken to be down.
const FAILURES_IN_A_ROW = 3
// The count of waiting weigh-ins is refreshed between batches.
const BATCH_SIZE = 20

/**
 * Why sync is off. 'withdrawn': permission was taken away later. 'failed':
 * asking for it, or storing the choice, went wrong. 'unreadable': the stored
 * choice cannot be read.
 */
type HealthProblem =
  Exclude<HealthAccess, 'granted'> | 'withdrawn' | 'failed' | 'unreadable'

interface HealthSyncState {
  /** Null where there is no health store. */
  store: HealthSink['store'] | null
  /** Whether edits, moves and deletes reach values that were already written. */
  followsEdits: boolean
  /** Whose weigh-ins are written. Null while sync is off. */
  ownerId: string | null
  /** True while the system is asking for permission. */
  asking: boolean
  problem: HealthProblem | null
  /** Weigh-ins with a write or removal still owed. */
  waiting: number
  /** Asks for permission. A refusal or failure shows in `problem`. */
  turnOn: (ownerId: string) => Promise<void>
  /** Also clears `problem`. Rejects if the choice cannot be stored. */
  turnOff: () => Promise<void>
  /** For launch and for returning to the app: tries again whatever is owed. Never rejects. */
  resume: () => Promise<void>
}

interface Owed extends Slot {
  /** Differs after each change to the measurement. */
  changeKey: string
}

/** Whether editing, moving or deleting this leaves an old value for the user to remove. */
export function leavesOldValue(
  { store, followsEdits }: HealthSyncState,
  measurement: Measurement,
): boolean {
  return store !== null && !followsEdits && measurement.syncedToHealth
}

export const healthSyncStore = defineStore<HealthSyncState>((app, set, get) => {
  const { database } = app
  const sink = app.services.healthSink
  const inTurn = createSerial()
  /** Changes that failed, and wait for the next `resume`. */
  const postponed = new Set<string>()
  let nextFlush: Promise<void> | undefined
  let closed = false

  // An answer that arrives after this run has ended must not write over the next run's data.
  const write: Delivery['write'] = (change) =>
    closed ? Promise.reject(new Error('App closed')) : database.write(change)

  function setOwner(ownerId: string | null): Promise<void> {
    return write((transaction) =>
      changeSettings(transaction, { ownerId, withdrawn: false }),
    )
  }

  /** Shows what storage holds, and returns what is owed, newest first. */
  async function refresh(sink: HealthSink): Promise<Owed[]> {
    const settings = await database.readNote(HEALTH_SETTINGS).catch(() => null)
    if (!settings) set({ problem: 'unreadable' })
    else if (settings.withdrawn) set({ problem: 'withdrawn' })
    else if (get().problem === 'unreadable') set({ problem: null })

    const { profiles } = database.core()
    const owner = profiles.find(({ id }) => id === settings?.ownerId)
    if (!settings || !owner) {
      set({ ownerId: null, waiting: 0 })
      if (settings?.ownerId) await setOwner(null)
      return []
    }

    set({ ownerId: owner.id })
    const pages = await readPages(database.readNote, settings.pageCount)
    const owed = pages.flatMap(({ page, tasks }) =>
      Object.entries(tasks)
        .filter(([, task]) => !isDormant(sink, task, owner.id))
        .map(([id, { place }]) => ({
          page,
          id,
          changeKey: `${id}/${place?.updatedAt}`,
        })),
    )
    set({ waiting: owed.length })
    return owed.reverse()
  }

  async function sendOwed(sink: HealthSink): Promise<void> {
    const hasUnreadableRecords = database.measurements.hasUnreadablePages
    const delivery = { sink, write, hasUnreadableRecords }
    let failures = 0
    for (;;) {
      const owed = await refresh(sink)
      const due = owed.filter(({ changeKey }) => !postponed.has(changeKey))
      if (due.length === 0) return
      for (const each of due.slice(0, BATCH_SIZE)) {
        const outcome = await deliver(delivery, each).catch(() => 'failed')
        failures = outcome === 'done' ? 0 : failures + 1
        if (failures > 0) postponed.add(each.changeKey)
        if (failures >= FAILURES_IN_A_ROW) {
          for (const { changeKey } of due) postponed.add(changeKey)
          break
        }
      }
    }
  }

  /** Calls made during a flush share the one that follows it. */
  async function flush(): Promise<void> {
    if (!sink) return
    nextFlush ??= inTurn(() => {
      nextFlush = undefined
      // What a storage failure interrupts is still queued.
      return sendOwed(sink).catch(() => undefined)
    })
    await nextFlush
  }

  async function resume(): Promise<void> {
    await inTurn(async () => postponed.clear())
    await flush()
  }

  async function turnOff(problem: HealthProblem | null): Promise<void> {
    await setOwner(null)
    set({ ownerId: null, waiting: 0, problem })
  }

  app.onClose(database.subscribe(() => void flush()))
  app.onClose(() => (closed = true))
  // Shows the stored choice, whether or not `resume` has been called yet.
  if (sink) refresh(sink).catch(() => undefined)

  return {
    store: sink?.store ?? null,
    followsEdits: sink?.remove !== undefined,
    ownerId: null,
    asking: false,
    problem: null,
    waiting: 0,
    resume,
    turnOff: () => turnOff(null),

    async turnOn(ownerId) {
      if (!sink || get().asking) return
      set({ asking: true, problem: null })
      try {
        const access = await sink.requestAccess()
        if (access !== 'granted') return await turnOff(access)
        await setOwner(ownerId)
        set({ ownerId, problem: null })
        void resume()
      } catch {
        set({ problem: 'failed' })
      } finally {
        set({ asking: false })
      }
    },
  }
})
