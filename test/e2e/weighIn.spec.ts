import { MAYA, TOM } from '../../dev/browser/Driver'
import {
  card,
  daysAgo,
  expect,
  historyRows,
  setDiskFull,
  test,
} from './fixtures'

const cardNames = (app) => app.page.getByRole('heading', { level: 3 })

async function couple(app, mayaKg, tomKg) {
  await app.setUp('okok')
  await app.enterWeight(mayaKg)
  await app.addProfile(TOM)
  await app.enterWeight(tomKg)
  await app.switchTo('Maya')
}

test('check 2: a demo weigh-in of 70.0 kg locks, saves and shows a BMI of 24.2', async ({
  app,
}) => {
  await app.setUp('demo')
  await app.startDemo('70.0')

  await expect(app.text('Measuring…')).toBeVisible()
  await expect(app.text('Locked')).toBeVisible()
  await expect(card(app, 'BMI')).toContainText('24.2')
  await expect(cardNames(app)).toHaveCount(16)
  await expect(app.text('Demo reading')).toBeVisible()
})

test('check 3: 84.2 kg goes to the 85 kg profile with no question and no tap', async ({
  app,
}) => {
  await couple(app, '60', '85')
  await app.standOnOkok('84.2')

  await expect(app.text('Saving for Tom')).toBeVisible()
  await expect(card(app, 'Weight')).toContainText('84.2 kg')
  await expect(app.role('heading', 'Tom')).toBeVisible()
})

test('check 4: 70.5 kg between profiles at 70 and 71 opens the chooser', async ({
  app,
}) => {
  await couple(app, '70', '71')
  await app.standOnOkok('70.5')

  await expect(app.text('Who is this?')).toBeVisible()
  await expect(app.text('Two people are close to this weight')).toBeVisible()
  await app.tapInSheet(/^Tom/)
  await expect(app.role('heading', 'Tom')).toBeVisible()
})

test('check 11: pregnancy mode shows weight and BMI, and hides fat and muscle', async ({
  app,
}) => {
  await app.setUp('demo')
  await app.tab('Profile')
  await app.tap(/^Maya \d+ years/)
  await app.choose(/^Pregnancy/)
  await app.tap('Save')
  await app.tab('Measure')
  await app.startDemo('78')
  await app.tap('Save now')

  await expect(cardNames(app)).toHaveText(['Weight', 'BMI', 'BMR'])
  await expect(card(app, 'BMI')).toContainText('27.0')
  await expect(app.text('High')).toHaveCount(0)
})

test('OKOK bytes end in a Report that is still there after a reload', async ({
  app,
  page,
}) => {
  await app.setUp('okok')
  await app.standOnOkok('79.96')
  await app.tap('Save now')
  await expect(
    app.text(/estimated from weight, height, age and sex/),
  ).toBeVisible()

  await page.reload()
  await app.tap(/^Last weigh-in/)
  await expect(card(app, 'Weight')).toContainText('80.0 kg')
  await expect(cardNames(app)).toHaveCount(16)
})

test('a reading that locked before the app was killed is not lost', async ({
  app,
  page,
}) => {
  await couple(app, '70', '71')
  await app.standOnOkok('70.5')
  await app.text('Who is this?').waitFor()
  await page.reload()

  await expect(app.text('Who was this?')).toBeVisible()
  await app.tap('Save or discard')
  await app.tapInSheet(/^Maya/)
  await expect(card(app, 'Weight')).toContainText('70.5 kg')
})

test('one tap reassigns a reading, and a guest is not saved', async ({
  app,
}) => {
  await couple(app, '60', '85')
  await app.standOnOkok('61')
  await app.tapInSheet('Tom')
  await expect(app.role('heading', 'Tom')).toBeVisible()

  await app.standOnOkok('99')
  await app.tap("Guest, don't save")
  await app.tab('Trends')
  await expect(historyRows(app)).toContainText(['61.0 kg', '85.0 kg'])
})

test('a stranger’s reading waits while their profile is made', async ({
  app,
}) => {
  await app.setUp('okok')
  await app.enterWeight('60')
  await app.standOnOkok('88')
  await app.tapInSheet(/^Add profile/)
  await app.fillProfile(TOM)
  await app.tapInSheet(/^Tom/)

  await expect(card(app, 'Weight')).toContainText('88.0 kg')
  await expect(app.role('heading', 'Tom')).toBeVisible()
})

test('with no impedance the Report has four cards', async ({ app }) => {
  await app.setUp('demo')
  await app.panel('No impedance')
  await app.startDemo('70')
  await app.tap('Save now')

  await expect(app.text('Finishing…')).toBeVisible()
  await expect(cardNames(app)).toHaveText([
    'Weight',
    'BMI',
    'Ideal weight',
    'BMR',
  ])
})

test('a disconnect while measuring saves nothing', async ({ app }) => {
  await app.setUp('demo')
  await app.panel('Drops the link')
  await app.startDemo('70')

  await expect(app.text('Connection lost. Nothing was saved.')).toBeVisible()
  await expect(app.text('Step on')).toBeVisible()
  await expect(app.text('Your first weigh-in will appear here')).toBeVisible()
})

test('a weigh-in that cannot be written stays on the sheet until it can', async ({
  app,
}) => {
  await app.setUp('demo')
  await setDiskFull(app, true)
  await app.startDemo('70')
  await app.tap('Save now')
  await expect(app.text(/^Could not save/)).toBeVisible()

  await setDiskFull(app, false)
  await app.tap('Try again')
  await expect(card(app, 'Weight')).toContainText('70.0 kg')
})

test('a child gets a typical weight, and no visceral fat or metabolic age', async ({
  app,
}) => {
  await app.setUp('demo', {
    ...MAYA,
    birthDate: daysAgo(14 * 366),
    heightCm: '160',
  })
  await app.startDemo('51')
  await app.tap('Save now')

  await expect(card(app, 'Typical weight')).toContainText('50.9 kg')
  await expect(card(app, 'Visceral fat')).toContainText('From age 18')
  await expect(card(app, 'Metabolic age')).toContainText('From age 18')
})

test('pairing a real scale offers to delete the demo readings, and it can be forgotten', async ({
  app,
}) => {
  await app.setUp('demo')
  await app.startDemo('70')
  await app.tap('Save now')
  await app.tap('Back')
  await app.tap(/Open scale setup$/)
  await app.tap('Search')
  await app.tap(/^OKOK scale/)
  await expect(app.text('Delete 1 demo weigh-in?')).toBeVisible()
  await app.tapInSheet('Delete')
  await expect(app.text('Your first weigh-in will appear here')).toBeVisible()

  await app.tap(/Open scale setup$/)
  await app.tap('Forget')
  await app.tapInSheet('Forget')
  await app.tap('Back')
  await expect(app.text('Pair a scale')).toBeVisible()
})
