import { healthSyncStore } from '@/stores/HealthSyncStore'
import { measurementStore } from '@/stores/MeasurementStore'

import { createMemoryHealthSink } from '../dev/standIns/memoryHealthSink'
import { addMeasurement, addProfile, historyOf, launch } from './builders'

export const STORES = ['healthConnect', 'appleHealth']

/** Maya's phone with health sync on, which Tom also weighs in on. */
export async function syncedPhone(store = 'healthConnect') {
  const sink = createMemoryHealthSink({ store })
  const app = await launch({ healthSink: sink })
  const phone = {
    app,
    sink,
    disk: app.services.keyValue,
    maya: await addProfile(app),
    tom: await addProfile(app, { name: 'Tom', sex: 'male' }),
    sync: () => healthSyncStore(phone.app).getState(),
    records: () => measurementStore(phone.app).getState(),
    history: () => historyOf(phone.app, phone.maya),
    held: (metric) =>
      sink.values
        .filter((each) => each.metric === metric)
        .map(({ value }) => value),

    /** Waits for a change and for the writes that it sets off, without asking for a retry. */
    async after(change) {
      const result = await change
      for (let turn = 0; turn < 5; turn++)
        await new Promise((resume) => setTimeout(resume))
      return result
    },

    weigh: (fields, who = phone.maya) =>
      phone.after(addMeasurement(phone.app, who, fields)),

    /** Holds the health store's calls up, and returns the way to let them go. */
    stall() {
      let release
      const gate = new Promise((resolve) => (release = resolve))
      sink.beforeChange = () => gate
      return () => phone.after(release())
    },

    async relaunch() {
      phone.app.close()
      phone.app = await launch(app.services)
      await phone.sync().resume()
    },
  }
  await phone.sync().turnOn(phone.maya.id)
  return phone
}
