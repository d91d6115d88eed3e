import { TOM } from '../../dev/browser/Driver'
import { startTestServer } from '../../dev/server/testServer'
import { daysAgo, expect, historyRows, test } from './fixtures'

async function openBackup(app) {
  await app.tab('Profile')
  await app.tap(/^Backup and restore/)
}

test.describe('against the real server', () => {
  let server
  test.beforeAll(async () => (server = await startTestServer()))
  test.afterAll(() => server?.stop())

  test('check 12: after a reinstall, restoring brings back every profile and measurement', async ({
    app,
    page,
    site,
  }) => {
    await page.goto(`${site.url}?backupUrl=${server.url}`)
    await app.setUp('okok')
    await app.enterWeight('61', { date: daysAgo(70) })
    await app.enterWeight('60')
    await app.addProfile(TOM)
    await app.enterWeight('85')
    await openBackup(app)
    await app.signIn('maya@example.com', server.codeFor)
    await app.tap('Back up now')
    await expect(app.text('Last backup just now')).toBeVisible()

    await app.panel('Reinstall')
    await page.reload()
    await app.tap('Restore from a backup')
    await app.signIn('maya@example.com', server.codeFor)
    await app.tap('Restore')
    await expect(app.text('2 profiles, 3 weigh-ins and 1 scale')).toHaveCount(2)
    await app.tap('Restore now')

    await expect(app.text('Pair again')).toBeVisible()
    await app.tab('Trends')
    await expect(historyRows(app)).toContainText(['60.0 kg', '61.0 kg'])
    await app.switchTo('Tom')
    await expect(historyRows(app)).toContainText(['85.0 kg'])
  })
})

test('an offline backup can be retried, and an expired session asks to sign in again', async ({
  app,
}) => {
  await app.setUp('none')
  await openBackup(app)
  await app.signIn(' Maya@Example.com ')
  await app.panel('Server offline')
  await app.tap('Back up now')
  await expect(app.text('No connection')).toBeVisible()
  await expect(app.text('No backup yet')).toBeVisible()

  await app.panel('Server up')
  await app.tap('Retry')
  await expect(app.text('Last backup just now')).toBeVisible()

  await app.panel('Expire the session')
  await app.tap('Back up now')
  await expect(app.text(/Sign in again/)).toBeVisible()
  await expect(app.role('button', 'Send code')).toBeVisible()
})

test('a backup file needs no account, offers back what was deleted, and is refused if damaged', async ({
  app,
}) => {
  await app.setUp('none')
  await app.enterWeight('70')
  await openBackup(app)
  const file = await app.download('Save to a file')
  await app.tap('Back')
  await app.tab('Trends')
  await historyRows(app).click()
  await app.tapInSheet('Delete')
  await app.text('No weigh-ins yet').waitFor()

  await openBackup(app)
  const damaged = Buffer.from(file)
  damaged[file.length >> 1] ^= 1
  await app.pickFile('Restore from a file', 'backup.json.gz', damaged)
  await expect(app.text(/damaged/)).toBeVisible()

  await app.pickFile('Restore from a file', 'backup.json.gz', file)
  await app.role('switch', 'Bring back what was deleted here').click()
  await app.tap('Restore now')
  await app.text('Backup restored').waitFor()
  await app.tap('Back')
  await app.tab('Trends')
  await expect(historyRows(app)).toContainText(['70.0 kg'])
})
