import { MAYA } from '../../dev/browser/Driver'
import { daysAgo, expect, historyRows, setDiskFull, test } from './fixtures'

test('check 1: a new profile starts at "Step on" with no history', async ({
  app,
}) => {
  await app.onboard({ ...MAYA, heightCm: '170' })
  await app.tap('Set up later')

  await expect(app.text('Step on')).toBeVisible()
  await app.tab('Trends')
  await expect(app.text('No weigh-ins yet')).toBeVisible()
  await expect(historyRows(app)).toHaveCount(0)
})

test('check 5: denied Bluetooth gives the reason, a settings link and the demo', async ({
  app,
}) => {
  await app.panel('Deny permission')
  await app.onboard()
  await app.tap('Search')

  await expect(app.text(/Bluetooth permission was denied/)).toBeVisible()
  await expect(app.role('button', /^Demo scale/)).toBeVisible()
  await app.tap('Open settings')
  await expect(app.text(/Open them yourself/)).toBeVisible()
})

test('a search carries on by itself when Bluetooth comes back on', async ({
  app,
}) => {
  await app.panel('Radio off')
  await app.onboard()
  await app.tap('Search')
  await expect(app.text('Bluetooth is off')).toBeVisible()

  await app.panel('Radio on', 'Stand on it')
  await expect(
    app.role('button', /^OKOK scale Showing 70.0 kg Strong/),
  ).toBeVisible()
})

test('a search that finds nothing ends after 15 s, and can show every device', async ({
  app,
}) => {
  await app.panel('Nothing nearby', '500 adverts a second')
  await app.onboard()
  await app.tap('Search')
  await expect(app.text('No scale found')).toBeVisible({ timeout: 25_000 })

  await app.role('switch', 'Show all devices').click()
  await expect(app.role('button', /^Speaker 0/)).toBeVisible()
  await app.panel('OKOK nearby', 'Quiet')
  await app.tap('Search again')
  await expect(app.role('button', /^OKOK scale/)).toBeVisible()
})

test('a recording of a scale holds its frames and no profile data', async ({
  app,
}) => {
  await app.setUp('okok')
  await app.tap(/Open scale setup$/)
  await app.tap("My scale isn't working")
  await app.tap(/^OKOK scale Your scale/)
  await app.standOnOkok('81.3')
  await expect(app.text(/^\d\d messages$/)).toBeVisible()
  await app.tap('Stop recording')

  const text = String(await app.download('Share recording'))
  expect(JSON.parse(text).frames[0]).toMatchObject({ via: 'manufacturerData' })
  expect(text).not.toMatch(/Maya|1990|person/)
})

test('the profile form names each mistake, and keeps what was typed', async ({
  app,
}) => {
  await app.tap('I understand')
  await app.choose('ft-in')
  await app.tap('Continue')
  await app.field('Birth date').fill(daysAgo(400))
  await app.field('Height (ft)').fill('9')
  await app.tap('Create profile')

  await expect(app.field('Name')).toBeFocused()
  await expect(app.page.getByRole('alert')).toContainText([
    'Enter a name',
    'Choose female or male',
    'Kinweigh is for ages 10 to 100',
    'Enter between 3 ft 4 in and 8 ft 2 in',
  ])

  await app.tap('Back')
  await app.tap('Keep editing')
  await expect(app.field('Height (ft)')).toHaveValue('9')
})

test('a failed save keeps the form and can be tried again', async ({ app }) => {
  await app.tap('I understand')
  await app.tap('Continue')
  await app.field('Name').waitFor()
  await setDiskFull(app, true)
  await app.fillProfile(MAYA)
  await expect(app.text(/^Could not save/)).toBeVisible()

  await setDiskFull(app, false)
  await app.tap('Try again')
  await app.tap('Set up later')
  await expect(app.role('button', 'Maya, switch profile')).toBeVisible()
})

test('records that cannot be read are reported, and left as they are', async ({
  app,
  page,
}) => {
  await app.setUp('none')
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype
    window.repair = () => (IDBObjectStore.prototype.get = get)
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Busy', 'UnknownError')
    }
  })
  await page.reload()
  await expect(app.text('Your records could not be opened')).toBeVisible()

  await page.evaluate(() => void window.repair())
  await app.tap('Try again')
  await expect(app.role('button', 'Maya, switch profile')).toBeVisible()
})
