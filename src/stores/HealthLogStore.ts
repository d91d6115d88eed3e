import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import { profileIn } from '@/lib/measurements/changes'
import type { Transaction } from '@/lib/storage/database'
import { logSeries } from '@/lib/storage/logRows'
import type { Table } from '@/lib/storage/table'
import type { Series } from '@/lib/storage/types'
import {
  type HealthLog,
  type HealthLogInput,
  LOG_TYPES,
} from '@/lib/validators'

import { defineStore, followDatabase } from './defineStore'

interface HealthLogState {
  /** By `logSeries`: one for each profile and type. */
  series: Record<string, Series<HealthLog>>
  load: Table<HealthLog>['load']
  add: (input: HealthLogInput) => Promise<HealthLog>
  edit: (log: HealthLog, input: HealthLogInput) => Promise<HealthLog>
  remove: (log: HealthLog) => Promise<void>
  undoRemove: (log: HealthLog) => Promise<void>
}

function save(
  transaction: Transaction,
  log: HealthLog,
  previous?: HealthLog,
): Promise<HealthLog> {
  const profileId = profileIn(transaction, log.profileId).id
  return transaction.logs.save({ ...log, profileId }, previous)
}

export const healthLogStore = defineStore<HealthLogState>((app, set) => {
  const { database, services } = app

  return {
    series: followDatabase(
      app,
      (series) => set({ series }),
      ({ core, logs }) =>
        Object.fromEntries(
          core()
            .profiles.flatMap(({ id }) =>
              LOG_TYPES.map((type) => logSeries({ profileId: id, type })),
            )
            .map((name) => [name, logs.series(name)]),
        ),
    ),
    load: database.logs.load,
    remove: (log) => database.write(({ logs }) => logs.remove(log)),

    add: (input) =>
      database.write((transaction) =>
        save(transaction, {
          ...input,
          id: services.newId(),
          updatedAt: Date.now(),
        }),
      ),

    edit: (log, input) =>
      database.write(async (transaction) => {
        if (!(await transaction.logs.find(log)))
          throw new ShownError(t('logs.gone'))
        return save(transaction, { ...log, ...input }, log)
      }),

    undoRemove: (log) =>
      database.write(async (transaction) => {
        if (await transaction.logs.isRemoved(log)) await save(transaction, log)
      }),
  }
})
