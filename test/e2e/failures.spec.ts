import { Driver } from '../../dev/browser/Driver'
import { expect, historyRows, test } from './fixtures'

// These cause page errors on purpose, so they do without the `app` fixture.
async function openTrendsWithout(pattern, { page, site }) {
  const app = new Driver(page)
  await page.goto(site.url)
  await app.setUp('none')
  await app.enterWeight('70')
  await page.route(pattern, (route) => route.abort())
  await app.tab('Trends')
  return app
}

test('a screen that fails leaves the dock working, and can be tried again', async ({
  page,
  site,
}) => {
  const app = await openTrendsWithout('**/*.js', { page, site })
  await expect(app.text('This screen could not be shown')).toBeVisible()
  await expect(app.role('tab', 'Measure')).toBeVisible()

  await page.unrouteAll()
  await app.tap('Try again')
  await expect(historyRows(app)).toHaveCount(1)
})

test('when the chart cannot load, statistics and history still work', async ({
  page,
  site,
}) => {
  const app = await openTrendsWithout('**/*.wasm', { page, site })
  await expect(app.text(/^The chart could not be drawn/)).toBeVisible()
  await expect(app.role('group', 'Min: 70.0')).toBeVisible()
  await expect(historyRows(app)).toHaveCount(1)
})
