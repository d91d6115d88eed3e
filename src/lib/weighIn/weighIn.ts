import { messageFor } from '@/lib/errors'
import type { ScaleReading } from '@/lib/scale/types'
import type { Database, Transaction } from '@/lib/storage/database'
import type { Measurement } from '@/lib/validators'

import {
  discardHeld,
  keepHeld,
  reviseSaved,
  saveHeld,
  withdrawSaved,
} from './held'
import { matchOwner } from './matching'
import { impedanceStatus, toReading } from './readings'
import { COUNTDOWN_MS, IMPEDANCE_WAIT_MS } from './timing'
import type { HeldReading, Sheet } from './types'

export interface WeighInContext {
  database: Database
  /** Its sheet changed, or it wants one shown. */
  onShow: (weighIn: WeighIn) => void
  onHide: (weighIn: WeighIn) => void
  onUnclaimed: (held: HeldReading) => void
  /** A reading changed, and may be among the unclaimed. */
  onUnclaimedChange: (held: HeldReading) => void
  onSaved: (measurement: Measurement, wasShown: boolean) => void
}

/** One locked reading on its way to being a measurement. Nothing here rejects. */
export interface WeighIn {
  sheet: () => Sheet
  /** Shows the sheet, starts both timers and writes the reading down. Called again for each correction. */
  lock: (heard: ScaleReading) => void
  /** Shows the sheet with no timer. */
  ask: () => void
  complete: (heard: ScaleReading) => void
  endImpedanceWait: () => void
  /** Makes the owner final: the one matched, unless another is given. */
  confirm: (ownerId?: string) => void
  discard: () => void
  putAside: () => Promise<void>
  stopTimers: () => void
}

type Timer = ReturnType<typeof setTimeout> | undefined

export function createWeighIn(
  context: WeighInContext,
  held: HeldReading,
): WeighIn {
  const { database } = context
  let sheet: Sheet = {
    ...held,
    ...matchOwner(database, held),
    impedance: impedanceStatus(held.reading, true),
    savesAt: null,
    status: 'open',
    error: null,
  }
  /** Named by the scale or the user, so no correction changes it. */
  let namedOwnerId = held.ownerId
  let savedFor: string | null = null
  let withdrawals = 0
  let shown = false
  let discarded = false
  let countdown: Timer
  let impedanceWait: Timer

  function update(change: Partial<Sheet>): void {
    sheet = { ...sheet, ...change }
    if (sheet.savesAt === null) clearTimeout(countdown)
    if (shown) context.onShow(weighIn)
  }

  function hide(): void {
    shown = false
    update({ savesAt: null })
    context.onHide(weighIn)
  }

  /** The reading is still in memory if this fails, and the save reports a full disk. */
  function note(change: (transaction: Transaction) => Promise<void>): void {
    database.write(change).catch(() => undefined)
  }

  /** `saving` stays the status once the record is saved. */
  async function save(): Promise<void> {
    update({ status: 'saving', savesAt: null, error: null })
    const attempt = sheet
    const round = withdrawals
    try {
      const measurement = await database.write((transaction) =>
        savedFor
          ? reviseSaved(transaction, attempt, savedFor)
          : saveHeld(transaction, attempt),
      )
      if (round !== withdrawals) return
      savedFor = attempt.ownerId
      if (measurement) context.onSaved(measurement, shown)
      hide()
    } catch (error) {
      if (round !== withdrawals) return
      update({ status: 'failed', error: messageFor(error) })
      if (!shown) context.onUnclaimed(sheet)
    }
  }

  /** Brings the disk up to date with the sheet. */
  function settle(): void {
    const current = sheet
    const isDue =
      current.status === 'finishing' && current.impedance !== 'waiting'
    if (isDue || current.status === 'saving' || savedFor) void save()
    else note((transaction) => keepHeld(transaction, current))
  }

  function withdraw(): void {
    withdrawals++
    savedFor = null
    update({ status: 'open', error: null })
    const current = sheet
    // One change, or a kill between the two would lose the reading.
    note(async (transaction) => {
      await withdrawSaved(transaction, current)
      await keepHeld(transaction, current)
    })
  }

  function restartCountdown(): void {
    clearTimeout(countdown)
    if (sheet.ownerId) countdown = setTimeout(finish, COUNTDOWN_MS)
    const savesAt = sheet.ownerId ? Date.now() + COUNTDOWN_MS : null
    shown = true
    update({ savesAt, status: 'open', error: null })
  }

  function finish(): void {
    const status = sheet.impedance === 'waiting' ? 'finishing' : 'saving'
    update({ status, savesAt: null, error: null })
    settle()
  }

  const weighIn: WeighIn = {
    sheet: () => sheet,

    lock(heard) {
      if (discarded) return
      const before = sheet
      const reading = toReading(heard, sheet.reading)
      const named = { id: sheet.id, reading, ownerId: namedOwnerId }
      const impedance = impedanceStatus(reading, heard.complete)
      const match = namedOwnerId ? {} : matchOwner(database, named)
      update({ ...match, reading, impedance })
      clearTimeout(impedanceWait)
      impedanceWait = setTimeout(weighIn.endImpedanceWait, IMPEDANCE_WAIT_MS)

      const isSaved = savedFor !== null || sheet.status === 'saving'
      if (isSaved && sheet.ownerId) return settle()
      if (isSaved) withdraw()
      if (!shown || sheet.ownerId !== before.ownerId) restartCountdown()
      settle()
    },

    ask() {
      shown = true
      discarded = false
      update({ ...matchOwner(database, sheet), status: 'open', error: null })
    },

    complete(heard) {
      if (discarded || !impedanceWait) return
      const reading = toReading(heard, sheet.reading)
      update({ reading, impedance: impedanceStatus(reading, heard.complete) })
      settle()
      context.onUnclaimedChange(sheet)
    },

    endImpedanceWait() {
      clearTimeout(impedanceWait)
      impedanceWait = undefined
      if (discarded || sheet.impedance !== 'waiting') return
      update({ impedance: impedanceStatus(sheet.reading, true) })
      if (sheet.status === 'finishing') settle()
    },

    confirm(ownerId) {
      if (sheet.status === 'saving' || !(ownerId ?? sheet.ownerId)) return
      namedOwnerId = ownerId ?? sheet.ownerId
      sheet = { ...sheet, ownerId: namedOwnerId }
      finish()
    },

    discard() {
      if (sheet.status === 'saving') return
      discarded = true
      hide()
      database
        .write((transaction) => discardHeld(transaction, sheet))
        .catch(() => context.onUnclaimed({ ...sheet, ownerId: null }))
    },

    async putAside() {
      hide()
      if (sheet.status === 'saving') return
      if (sheet.ownerId) await save()
      else context.onUnclaimed(sheet)
    },

    stopTimers() {
      clearTimeout(countdown)
      clearTimeout(impedanceWait)
    },
  }
  return weighIn
}
