import { Palette } from '@/constants/Palette'
import { nameDay } from '@/lib/time/format'

import { TOM } from '../../dev/browser/Driver'
import {
  card,
  chart,
  chartPixels,
  daysAgo,
  expect,
  historyRows,
  test,
} from './fixtures'

async function withHistory(app) {
  await app.setUp('none')
  await app.enterWeight('72', { date: daysAgo(20) })
  await app.enterWeight('71,5', { date: daysAgo(10) })
  await app.enterWeight('70')
}

test('the chart draws, with its statistics and a crosshair', async ({
  app,
  page,
}) => {
  const wasmRequests = []
  page.on(
    'request',
    (request) => request.url().endsWith('.wasm') && wasmRequests.push(request),
  )
  await withHistory(app)
  expect(wasmRequests).toHaveLength(0)
  await app.tab('Trends')

  await expect
    .poll(() => chartPixels(app, Palette.light.brand))
    .toBeGreaterThan(250)
  await expect(chart(app)).toHaveAccessibleName(
    /3 readings, the latest 70.0 kg. Lowest 70.0, highest 72.0, average 71.2, change −2.0 kg/,
  )
  await expect(
    app.text(/^Trend weight 70.1 kg, falling by 1.0 kg a week/),
  ).toBeVisible()

  const { x, y, width } = await chart(app).boundingBox()
  await page.mouse.move(x + width * 0.6, y + 80)
  await page.mouse.down()
  await page.mouse.move(x + width * 0.25, y + 80, { steps: 10 })
  await expect(app.text('72.0 kg')).toHaveCount(2)
  await page.mouse.up()
  await expect(app.text('72.0 kg')).toHaveCount(1)
})

test('each of the 16 metrics has a chart', async ({ app }) => {
  await app.panel('Replace with 4 people × 1 year')
  await app.tab('Trends')
  const metrics = app.role('tablist', 'Metric').getByRole('tab')
  await expect(metrics).toHaveCount(16)

  for (const metric of await metrics.all()) {
    await metric.click()
    await expect(chart(app)).toHaveAccessibleName(
      new RegExp(
        `^Chart of ${await metric.innerText()} over the last 30 days: 29 readings`,
      ),
    )
  }
  await app.tab('Body fat')
  await expect
    .poll(() => chartPixels(app, Palette.light.fat))
    .toBeGreaterThan(250)
})

test('History scrolls back past the months that were in memory', async ({
  app,
  page,
}) => {
  await app.panel('Replace with 4 people × 1 year')
  await app.tab('Trends')
  await historyRows(app).first().hover()
  await expect(async () => {
    await page.mouse.wheel(0, 30_000)
    await expect(app.text(nameDay(daysAgo(365), daysAgo(0)))).toBeVisible({
      timeout: 300,
    })
  }).toPass()
})

test('an edit reaches the statistics and Measure at once', async ({ app }) => {
  await withHistory(app)
  await app.tab('Trends')
  await app.tap(/^Today/)
  await app.field('Weight (kg)').fill('69')
  await app.tap('Save')

  await expect(app.role('group', 'Min: 69.0')).toBeVisible()
  await app.tab('Measure')
  await expect(app.role('group', 'Weight: 69.0 kg')).toBeVisible()
})

test('a swipe deletes, and Undo brings it back', async ({ app, page }) => {
  await withHistory(app)
  await app.tab('Trends')
  await historyRows(app).first().hover()
  const { x, y, width } = await historyRows(app).first().boundingBox()
  await page.mouse.move(x + width - 20, y + 20)
  await page.mouse.down()
  await page.mouse.move(x + 60, y + 20, { steps: 12 })
  await page.mouse.up()

  await expect(historyRows(app)).toHaveCount(2)
  await expect(app.role('group', 'Min: 71.5')).toBeVisible()
  await app.tap('Undo')
  await expect(historyRows(app)).toHaveCount(3)
})

test('a weigh-in moves to another profile from its Report, and is recomputed', async ({
  app,
}) => {
  await app.setUp('none')
  await app.addProfile(TOM)
  await app.switchTo('Maya')
  await app.enterWeight('81')
  await app.tap(/^Last weigh-in/)
  await expect(card(app, 'BMI')).toContainText('28.0')

  await app.tap('Edit, move or delete')
  await app.field('Weight (kg)').fill('18')
  await app.tapInSheet('Tom')
  await app.tapInSheet('Discard')
  await expect(app.role('heading', 'Tom')).toBeVisible()
  await expect(card(app, 'BMI')).toContainText('25.0')

  await app.sheetClosed()
  await app.tap('Edit, move or delete')
  await app.tapInSheet('Delete')
  await expect(app.text('This weigh-in was deleted')).toBeVisible()
  await app.tap('Undo')
  await expect(card(app, 'BMI')).toContainText('25.0')

  await app.tap('Back')
  await app.switchTo('Maya')
  await expect(app.text('Your first weigh-in will appear here')).toBeVisible()
})

test('bad input gets a message in the user’s unit, and stays as typed', async ({
  app,
}) => {
  await app.setUp('none')
  await app.tab('Profile')
  await app.choose('lb')
  await app.tab('Trends')
  await app.tap('Add by hand')
  await app.field('Weight (lb)').fill('900')
  await app.field('Body fat (%)').fill('7o')
  await app.field('Date').fill(daysAgo(-1))
  await app.tap('Save')

  await expect(app.page.getByRole('alert')).toContainText([
    'Enter between 11.1 lb and 551.1 lb',
    '“7o” is not a number',
    'This date is in the future',
  ])
  await app.tapInSheet('Close')
  await app.tapInSheet('Keep editing')
  await expect(app.field('Body fat (%)')).toHaveValue('7o')
})

for (const [timezoneId, date, shown] of [
  ['America/Los_Angeles', '2025-11-02', '2 Nov 2025'],
  ['Pacific/Auckland', '2025-09-28', '28 Sep 2025'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId })

    test('an entry on the evening that the clocks change stays on its day', async ({
      app,
      page,
    }) => {
      await app.setUp('none')
      await app.tap('Enter weight by hand')
      await app.field('Weight (kg)').fill('70')
      await app.field('Date').fill(date)
      await app.field('Time').fill('23:30')
      await app.tap('Save')
      await app.sheetClosed()

      await page.reload()
      await app.tab('Trends')
      await expect(historyRows(app)).toHaveAccessibleName(
        `${shown} 23:30 · Manual 70.0 kg`,
      )
    })
  })
}
