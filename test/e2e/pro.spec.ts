import Papa from 'papaparse'

import { MAYA, TOM } from '../../dev/browser/Driver'
import { chart, daysAgo, expect, historyRows, test } from './fixtures'

async function openPaywall(app) {
  await app.setUp('none')
  await app.tab('Tools')
  await app.tap('Unlock with Pro')
  await app.role('radio', /^Yearly/).waitFor()
}

test('check 6: an entry from 40 days ago is in History, not on the 30d chart, and All opens the Paywall', async ({
  app,
}) => {
  await app.setUp('none')
  await app.enterWeight('75', { date: daysAgo(40) })
  await app.tab('Trends')

  await expect(historyRows(app)).toContainText(['75.0 kg'])
  await expect(app.text('Nothing to chart for the last 30 days')).toBeVisible()
  await app.choose('All, needs Pro')
  await expect(app.role('heading', 'See your whole history')).toBeVisible()
})

test('check 10: three measurements export as a header and three rows', async ({
  app,
}) => {
  await app.setUp('none', { ...MAYA, name: 'Zoë, "Z"' })
  await app.panel('Grant Pro')
  for (const days of [2, 1, 0])
    await app.enterWeight(`7${days}`, { date: daysAgo(days) })
  await app.tab('Profile')

  const text = String(await app.download(/^Export CSV/))
  expect(text).toMatch(/^\uFEFFdate,profile,weight_kg,bmi,/)
  const { data } = Papa.parse(text.trim())
  expect(data.map((row) => row.slice(1, 3))).toEqual([
    ['profile', 'weight_kg'],
    ['Zoë, "Z"', '72'],
    ['Zoë, "Z"', '71'],
    ['Zoë, "Z"', '70'],
  ])
})

test('a purchase carries on with what was tapped, and removes the ads', async ({
  app,
}) => {
  await app.setUp('none')
  await app.enterWeight('75', { date: daysAgo(40) })
  await expect(app.text('Advertisement')).toHaveCount(0)
  await app.tap(/^Last weigh-in/)
  await expect(app.text('Advertisement')).toHaveCount(1)
  await app.tap('Back')
  await app.tab('Trends')
  await expect(app.text('Advertisement')).toHaveCount(1)

  await app.choose('All, needs Pro')
  await app.tap('Start 7-day free trial')
  await expect(chart(app)).toHaveAccessibleName(/over all time: 1 reading/)
  await expect(app.text('Advertisement')).toHaveCount(0)
})

test('a third profile needs Pro', async ({ app }) => {
  await app.setUp('none')
  await app.addProfile(TOM)
  await app.tab('Profile')
  await app.tap(/^Add profile 2 of 2/)
  await app.choose(/^Lifetime/)
  await app.tap('Buy lifetime')
  await expect(app.role('heading', 'Add profile')).toBeVisible()
})

test('a cancelled purchase says nothing, and an offline one can be retried', async ({
  app,
}) => {
  await openPaywall(app)
  await app.panel('Purchase cancelled')
  await app.tap('Start 7-day free trial')
  await expect(app.role('button', 'Start 7-day free trial')).toBeEnabled()
  await expect(app.page.getByRole('alert')).toHaveCount(0)

  await app.panel('Store offline')
  await app.tap('Start 7-day free trial')
  await expect(app.text('No connection')).toBeVisible()
  await app.panel('Purchase completes')
  await app.tap('Retry')
  await expect(app.text('Weigh in first')).toBeVisible()
})

test('a purchase is restored after a reinstall, and survives being offline', async ({
  app,
}) => {
  await openPaywall(app)
  await app.tap('Restore purchases')
  await expect(
    app.text('There is no active purchase to restore.'),
  ).toBeVisible()

  await app.panel('Grant Pro', 'Reinstall')
  await openPaywall(app)
  await app.tap('Restore purchases')
  await expect(app.text('Weigh in first')).toBeVisible()

  await app.panel('Store offline', 'Relaunch')
  await app.tab('Tools')
  await expect(app.text('Weigh in first')).toBeVisible()
})

test('when Pro lapses with four profiles, all four keep weighing in', async ({
  app,
}) => {
  await app.panel('Replace with 4 people × 1 year', 'Grant Pro')
  await app.tab('Trends')
  await app.choose('1y')
  await app.panel('Expire Pro in 3 s')
  await expect(app.role('radio', '30d')).toBeChecked()

  await app.tab('Profile')
  await expect(app.text(/^Pro ended on .* Nothing was deleted/)).toBeVisible()
  await expect(app.role('button', /\d+ years · /)).toHaveCount(4)
  await app.tap(/^Add profile/)
  await expect(app.role('heading', 'Add the whole household')).toBeVisible()
  await app.tap('Close')

  await app.tap(/^Scale/)
  await app.tap(/^Demo scale/)
  await app.tab('Measure')
  await app.startDemo('77')
  await expect(app.text('Saving for Leo')).toBeVisible()
})
