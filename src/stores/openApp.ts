import { openDatabase } from '@/lib/storage/database'
import type { Services } from '@/types/services'

import { type App, defineStore } from './defineStore'
import { measurementStore } from './MeasurementStore'
import { scaleStore } from './ScaleStore'
import { weighInStore } from './WeighInStore'

/** `ready` once everyone's last weights have been read, so that a weigh-in can be matched. */
export const startUpStore = defineStore(() => ({ ready: false }))

/** Opens storage and reads what Measure needs. `onDrawable` comes first, before any history is read. */
export async function openApp(
  services: Services,
  onDrawable?: (app: App) => Promise<void>,
): Promise<App> {
  const cleanUps: (() => void)[] = []
  const app: App = {
    services,
    database: await openDatabase(services.keyValue),
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    close: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
  }
  await scaleStore(app).getState().load()
  await onDrawable?.(app)

  await measurementStore(app).getState().loadRecent()
  await weighInStore(app).getState().recover()
  startUpStore(app).setState({ ready: true })
  return app
}
