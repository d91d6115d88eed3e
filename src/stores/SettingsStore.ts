import { nextChangeAt } from '@/lib/storage/entries'
import type { ThemeChoice, Units } from '@/lib/validators'

import { defineStore, followDatabase } from './defineStore'

interface SettingsState {
  units: Units
  theme: ThemeChoice
  hasUnreadableRecords: boolean
  setUnits: (units: Partial<Units>) => Promise<void>
  setTheme: (theme: ThemeChoice) => Promise<void>
}

export const settingsStore = defineStore<SettingsState>((app, set) => ({
  ...followDatabase(app, set, ({ core, measurements, logs }) => ({
    units: core().units,
    theme: core().theme,
    hasUnreadableRecords:
      measurements.hasUnreadablePages() || logs.hasUnreadablePages(),
  })),

  setUnits: (change) =>
    app.database.write(({ core, setCore }) => {
      const { units } = core()
      const updatedAt = nextChangeAt({ id: 'units', ...units })
      setCore({ units: { ...units, ...change, updatedAt } })
    }),

  setTheme: (theme) => app.database.write(({ setCore }) => setCore({ theme })),
}))
