import { createStore, type StoreApi } from 'zustand/vanilla'

import { messageFor } from '@/lib/errors'
import type { Services } from '@/types/services'
import { inBatches } from '@/utils/batches'
import { createSerial } from '@/utils/serial'

import type { App } from './defineStore'
import { openApp } from './openApp'

export interface RunningApp {
  app: App
  /** Counts the runs, so that each gets screens of its own. */
  number: number
  /** Opens storage again and rebuilds every store. */
  restart: () => Promise<void>
}

interface LaunchState extends Pick<RunningApp, 'restart'> {
  running: RunningApp | null
  failure: string | null
  /** The user's last resort when storage cannot be read: deletes it, and starts empty. */
  startAfresh: () => Promise<void>
}

export type LaunchStore = StoreApi<LaunchState>

/** Launches the app. It is shown once storage is open and `ready` has settled. */
export function createLaunchStore(
  services: Services,
  ready: Promise<void>,
): LaunchStore {
  const { keyValue } = services
  const inTurn = createSerial()
  let runs = 0

  async function show(app: App): Promise<void> {
    await ready
    store.setState({ running: { app, number: ++runs, restart }, failure: null })
    // Lets the screen draw before more is read.
    await new Promise((resume) => setTimeout(resume))
  }

  function launch(prepare?: () => Promise<void>): Promise<void> {
    return inTurn(async () => {
      store.getState().running?.app.close()
      store.setState({ running: null })
      try {
        await prepare?.()
        await openApp(services, show)
      } catch (error) {
        store.setState({ running: null, failure: messageFor(error) })
      }
    })
  }

  const restart = (): Promise<void> => launch()
  const store = createStore<LaunchState>(() => ({
    running: null,
    failure: null,
    restart,
    startAfresh: () =>
      launch(async () =>
        inBatches(await keyValue.getAllKeys(), (key) =>
          keyValue.removeItem(key),
        ),
      ),
  }))
  void restart()
  return store
}
