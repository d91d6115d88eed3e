import { changedAt } from './entries'
import { type Month, type Page, pageNameOf } from './pages'
import type { Entry, StoredRecord } from './types'

// A month of daily weigh-ins fits one page, and no page is much over 6 KB.
const PAGE_ENTRIES = 36

/** A month being changed. It decides which page each entry is on, and never writes to an unreadable one. */
export interface MonthDraft<T> {
  month: Month<T>
  /** The pages to write, by name. */
  changed: Map<string, Page<T>>
  get: (id: string) => Entry<T> | undefined
  put: (entry: Entry<T>) => void
  take: (id: string) => void
  /** Empties every page, unreadable ones included. */
  clear: () => void
}

export function openMonthDraft<T extends StoredRecord>(
  monthName: string,
  stored: Month<T>,
): MonthDraft<T> {
  const month = new Map(stored)
  const changed = new Map<string, Page<T>>()
  const pageNames = new Map<string, string>()
  let roomFrom = 0

  /** The draft's own copy of a page. */
  function edit(pageName: string): Page<T> {
    let page = changed.get(pageName)
    if (!page) {
      page = new Map(month.get(pageName))
      changed.set(pageName, page)
      month.set(pageName, page)
    }
    return page
  }

  function pageWithRoom(): string {
    for (; ; roomFrom++) {
      const name = pageNameOf(monthName, roomFrom)
      const page = month.get(name)
      if (page !== null && (page?.size ?? 0) < PAGE_ENTRIES) return name
    }
  }

  function get(id: string): Entry<T> | undefined {
    const pageName = pageNames.get(id)
    return pageName ? month.get(pageName)?.get(id) : undefined
  }

  function take(id: string): void {
    const pageName = pageNames.get(id)
    if (pageName) edit(pageName).delete(id)
    pageNames.delete(id)
  }

  // Of two copies the older one goes, or it would come back once the newer had moved away.
  for (const [pageName, page] of stored) {
    page?.forEach((entry, id) => {
      const twin = get(id)
      if (twin && changedAt(twin) >= changedAt(entry)) {
        edit(pageName).delete(id)
        return
      }
      if (twin) take(id)
      pageNames.set(id, pageName)
    })
  }

  return {
    month,
    changed,
    get,
    take,

    put(entry) {
      const pageName = pageNames.get(entry.id) ?? pageWithRoom()
      pageNames.set(entry.id, pageName)
      edit(pageName).set(entry.id, entry)
    },

    clear() {
      for (const pageName of month.keys()) edit(pageName).clear()
      pageNames.clear()
    },
  }
}
