import { Palette } from '@/constants/Palette'

import { chartPixels, daysAgo, expect, historyRows, test } from './fixtures'

const CSV = [
  'Date;Weight (kg);Body fat (%)',
  `${daysAgo(20)} 07:00;72,5;30,1`,
  `${daysAgo(12)} 07:00;400;`,
  `${daysAgo(10)} 07:00;71,4;`,
  `${daysAgo(2)} 07:00;70,9;29,5`,
].join('\r\n')

async function openImport(app) {
  await app.setUp('none')
  await app.tab('Trends')
  await app.tap('Import history')
}

test('a file is previewed, imported, undone, imported again and charted', async ({
  app,
}) => {
  await openImport(app)
  await app.pickFile('Choose a file', 'weights.csv', CSV)
  await expect(app.text('Line 3')).toBeVisible()
  await expect(app.role('img', /^Chart of the entries/)).toBeVisible()
  await app.tap('Import 3 weigh-ins')
  await app.tap('Undo')
  await expect(app.text('Import undone')).toBeVisible()

  await app.pickFile('Choose a file', 'weights.csv', CSV)
  await app.tap('Import 3 weigh-ins')
  await app.tap('See trends')
  await expect(historyRows(app)).toContainText([
    '70.9 kg',
    '71.4 kg',
    '72.5 kg',
  ])
  await expect
    .poll(() => chartPixels(app, Palette.light.brand))
    .toBeGreaterThan(200)

  await app.tab('Profile')
  await app.tap(/^Import history/)
  await app.pickFile('Choose a file', 'weights.csv', CSV)
  await expect(app.text('Nothing new to import')).toBeVisible()
})

test('it asks what the file leaves open, and never guesses', async ({
  app,
}) => {
  await openImport(app)
  await app.pickFile(
    'Choose a file',
    'weights.csv',
    'Date,Weight\n03/04/2024,154\n',
  )
  await app.tap(/^Pounds/)
  await app.tap(/^Month first/)
  await app.tap('Import 1 weigh-in')
  await app.tap('See trends')
  await expect(historyRows(app)).toHaveAccessibleName(/^4 Mar 2024 .* 69.9 kg$/)
})

test('a zip is refused with what to do', async ({ app }) => {
  await openImport(app)
  await app.pickFile('Choose a file', 'export.zip', 'PK\x03\x04 and so on')
  await expect(app.page.getByRole('alert')).toContainText(/zip/i)
})
