import { TOM } from '../../dev/browser/Driver'
import { card, daysAgo, expect, test } from './fixtures'

async function healthValues(app) {
  await app.tap(/^Developer panel/)
  const text = await app.role('group', 'Health store').innerText()
  await app.tap(/^Developer panel/)
  return text.match(/\w+=[\d.]+/g) ?? []
}

async function turnOnHealthSync(app) {
  await app.tab('Profile')
  await app.role('switch', 'Health sync').click()
  await app.tapInSheet('Maya')
  await app.sheetClosed()
}

test('check 9: with sync on, a weigh-in puts weight and body fat in the health store', async ({
  app,
}) => {
  await app.setUp('okok')
  await turnOnHealthSync(app)
  await expect(app.role('switch', 'Health sync')).toBeChecked()
  await app.tab('Measure')
  await app.standOnOkok('70.5')
  await app.tap('Save now')
  const [fatPct] = (await card(app, 'Body fat').innerText()).match(/\d+\.\d/)

  await expect
    .poll(() => healthValues(app))
    .toEqual(['weightKg=70.5', `bodyFatPct=${Number(fatPct)}`])

  await app.tap('Back')
  await app.addProfile(TOM)
  await app.enterWeight('88')
  expect(await healthValues(app)).toHaveLength(2)
})

test('denied health access leaves the switch off, and says why', async ({
  app,
}) => {
  await app.setUp('none')
  await app.panel('Denies')
  await turnOnHealthSync(app)

  await expect(app.text(/^Permission was denied, so sync is off/)).toBeVisible()
  await expect(app.role('switch', 'Health sync')).not.toBeChecked()
})

test('a failed health write goes through at the next launch', async ({
  app,
  page,
}) => {
  await app.setUp('none')
  await app.panel('Writes fail')
  await turnOnHealthSync(app)
  await app.enterWeight('70')
  await app.tab('Profile')
  await expect(
    app.text('1 weigh-in is waiting for Health Connect'),
  ).toBeVisible()

  await page.reload()
  await expect.poll(() => healthValues(app)).toEqual(['weightKg=70'])
})

test('units and theme apply everywhere, and last', async ({ app, page }) => {
  await app.setUp('none')
  await app.enterWeight('63.49')
  await app.tab('Profile')
  await app.choose('st')
  await app.choose('Dark')
  await app.choose('ft-in')
  await expect(app.text(/5 ft 7 in$/)).toBeVisible()

  await page.reload()
  await expect(app.role('group', 'Weight: 10 st 0.0 lb')).toBeVisible()
  await expect(page.getByRole('main').locator('..')).toHaveCSS(
    'background-color',
    'rgb(7, 9, 20)',
  )
})

test('a corrected height can recompute history', async ({ app }) => {
  await app.setUp('none')
  await app.enterWeight('64')
  await app.tab('Profile')
  await app.tap(/^Maya \d+ years/)
  await app.field('Height (cm)').fill('160')
  await app.tap('Save')
  await app.tap('Recompute history')

  await app.tab('Measure')
  await expect(app.role('group', 'BMI: 25.0')).toBeVisible()
})

test('deleting a profile names what goes with it, and the last one returns to onboarding', async ({
  app,
}) => {
  await app.setUp('none')
  await app.addProfile(TOM)
  await app.enterWeight('88', { date: daysAgo(90) })
  await app.enterWeight('87')
  await app.tab('Profile')
  await app.tap(/^Tom \d+ years/)
  await app.field('Name').fill('Thomas')
  await app.tap('Delete profile')
  await expect(app.text('Delete Tom and 2 weigh-ins?')).toBeVisible()
  await app.tapInSheet('Delete')
  await expect(app.role('button', 'Maya, switch profile')).toBeVisible()
  await expect(app.role('button', /^Tom/)).toHaveCount(0)

  await app.tap(/^Maya \d+ years/)
  await app.tap('Delete profile')
  await app.tapInSheet('Delete')
  await expect(app.text('One scale, the whole household')).toBeVisible()
})

test('deleting all data returns to onboarding for good', async ({
  app,
  page,
}) => {
  await app.setUp('demo')
  await app.enterWeight('70')
  await app.tab('Profile')
  await app.tap('Delete all data')
  await expect(app.text(/^This removes 1 profile and 1 weigh-in/)).toBeVisible()
  await app.tap('Delete everything')

  await expect(app.text('One scale, the whole household')).toBeVisible()
  await page.reload()
  await app.setUp('none')
  await expect(app.text('Your first weigh-in will appear here')).toBeVisible()
})
