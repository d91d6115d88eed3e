import { openDatabase } from '@/lib/storage/database'
import type { Services } from '@/types/services'

import type { App } from './defineStore'
import { measurementStore } from './MeasurementStore'
import { weighInStore } from './WeighInStore'

/** Opens storage and reads what Measure needs. */
export async function openApp(services: Services): Promise<App> {
  const cleanUps: (() => void)[] = []
  const app: App = {
    services,
    database: await openDatabase(services.keyValue),
    onClose: (cleanUp) => cleanUps.push(cleanUp),
    close: () => cleanUps.splice(0).forEach((cleanUp) => cleanUp()),
  }
  await measurementStore(app).getState().loadRecent()
  await weighInStore(app).getState().recover()
  return app
}
