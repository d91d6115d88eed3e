import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

import type { Database } from '@/lib/storage/database'
import type { Services } from '@/types/services'

/** One run of the app: what every store is built from. */
export interface App {
  services: Services
  database: Database
  /** Registers clean-up, such as stopping a timer, for when this run ends. */
  onClose: (cleanUp: () => void) => void
  close: () => void
}

/** Gives an app's one instance of a store. */
export type StoreOf<State> = (app: App) => StoreApi<State>

type SetState<State> = StoreApi<State>['setState']

/** A store is built when first asked for, so start-up pays only for what Measure uses. */
export function defineStore<State>(
  build: (app: App, set: SetState<State>, get: () => State) => State,
): StoreOf<State> {
  const stores = new WeakMap<App, StoreApi<State>>()
  return (app) => {
    const store =
      stores.get(app) ?? createStore<State>((set, get) => build(app, set, get))
    stores.set(app, store)
    return store
  }
}

/** Reads part of a store's state from the database, now and whenever it changes. */
export function followDatabase<Part extends object>(
  app: App,
  set: (part: NoInfer<Part>) => void,
  read: (database: Database) => Part,
): Part {
  let current = read(app.database)
  app.onClose(
    app.database.subscribe(() => {
      const next = read(app.database)
      if (!shallow(current, next)) set((current = next))
    }),
  )
  return current
}
