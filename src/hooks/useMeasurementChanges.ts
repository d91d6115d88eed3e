import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/shallow'

import type { ManualEntry } from '@/lib/measurements/compose'
import type { Measurement, Profile } from '@/lib/validators'
import { healthSyncStore, leavesOldValue } from '@/stores/HealthSyncStore'
import { measurementStore } from '@/stores/MeasurementStore'
import { toastStore } from '@/stores/ToastStore'

import { useApp } from './useApp'

interface MeasurementChanges {
  edit: (measurement: Measurement, entry: ManualEntry) => Promise<void>
  move: (measurement: Measurement, to: Profile) => Promise<void>
  remove: (measurement: Measurement) => void
}

/** Changes to a saved weigh-in, each followed by a toast that says what happened. */
export function useMeasurementChanges(): MeasurementChanges {
  const { t } = useTranslation()
  const { app } = useApp()

  return useMemo(() => {
    const store = measurementStore(app).getState()
    const { say, attempt } = toastStore(app).getState()

    function report(
      before: Measurement,
      message: string,
      undo?: () => Promise<unknown>,
    ): void {
      const stays = leavesOldValue(healthSyncStore(app).getState(), before)
      say(stays ? t('measurements.staysInHealth', { message }) : message, undo)
    }

    return {
      async edit(measurement, entry) {
        if (shallow(measurement, { ...measurement, ...entry })) return
        await store.edit(measurement, entry)
        report(measurement, t('measurements.saved'))
      },
      async move(measurement, to) {
        await store.move(measurement, to.id)
        report(measurement, t('measurements.moved', { name: to.name }))
      },
      remove: (measurement) =>
        attempt(async () => {
          await store.remove(measurement)
          report(measurement, t('measurements.removed'), () =>
            store.undoRemove(measurement),
          )
        }),
    }
  }, [app, t])
}
