import { test as base, expect } from '@playwright/test'
import { PNG } from 'pngjs'

import { addDays, today } from '@/lib/time/days'

import { Driver } from '../../dev/browser/Driver'
import { serveExport } from '../../dev/browser/serveExport'

export { expect }

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies
    async ({}, provide) => {
      const site = await serveExport()
      await provide(site)
      site.stop()
    },
    { scope: 'worker' },
  ],

  /** A fresh install. Any page error or logged error fails the test. */
  async app({ page, site }, provide) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.stack))
    page.on('console', (message) => {
      // The browser also logs each HTTP refusal, which the app is meant to handle.
      const refusal = message.text().startsWith('Failed to load resource')
      if (message.type() === 'error' && !refusal) errors.push(message.text())
    })
    await page.goto(site.url)
    await provide(new Driver(page))
    expect(errors).toEqual([])
  },
})

export const daysAgo = (days) => addDays(today(), -days)

export const card = (app, name) => app.role('group', name)

export const historyRows = (app) =>
  app.role('button', /\d\d:\d\d · (Scale|Manual|Demo|Estimated)/)

export const chart = (app) => app.role('img', /^Chart of/)

/** How many of the chart's pixels have this colour. A blank canvas still counts as visible. */
export async function chartPixels(app, hex) {
  const { data } = PNG.sync.read(
    await chart(app).locator('canvas').screenshot(),
  )
  const wanted = Buffer.from(hex.slice(1), 'hex')
  let count = 0
  for (let at = 0; at < data.length; at += 4) {
    if (wanted.every((part, i) => Math.abs(part - data[at + i]) < 16)) count++
  }
  return count
}

/** Makes the browser's storage refuse, or take, every write. */
export function setDiskFull(app, full) {
  return app.page.evaluate((refusing) => {
    window.realPut ??= IDBObjectStore.prototype.put
    IDBObjectStore.prototype.put = refusing
      ? () => {
          throw new DOMException('Full', 'QuotaExceededError')
        }
      : window.realPut
  }, full)
}
