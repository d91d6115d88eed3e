import { MAYA, TOM } from '../../dev/browser/Driver'
import { daysAgo, expect, test } from './fixtures'

async function openTool(app, tool, person = MAYA) {
  await app.setUp('none', person)
  await app.panel('Grant Pro')
  await app.enterWeight('90')
  await app.tab('Tools')
  await app.tab(tool)
}

async function addEntry(app, fields) {
  for (const [label, text] of Object.entries(fields))
    await app.field(label).fill(text)
  await app.tap('Add entry')
}

test('check 7: 90 to 80 kg in 4 weeks warns, and proposes a date 12 weeks out', async ({
  app,
}) => {
  await openTool(app, 'Goal', { ...TOM, birthDate: daysAgo(40 * 366) })
  await app.field('Target weight (kg)').fill('80')
  await app.field('Target date').fill(daysAgo(-28))

  await expect(app.text('That pace is too fast')).toBeVisible()
  await expect(app.role('group', 'Per day: 1,526 kcal')).toBeVisible()
  await app.tap(/^Use .* instead$/)
  await expect(app.field('Target date')).toHaveValue(daysAgo(-84))
  await expect(app.text('That pace is too fast')).toHaveCount(0)
})

test('check 8: 120/130 is rejected, until it is corrected', async ({ app }) => {
  await openTool(app, 'Blood pressure')
  await addEntry(app, { 'Systolic (mmHg)': '120', 'Diastolic (mmHg)': '130' })
  await expect(app.text('Systolic must exceed diastolic')).toBeVisible()
  await expect(app.text('Nothing logged yet')).toBeVisible()

  await addEntry(app, { 'Diastolic (mmHg)': '76' })
  await expect(app.role('button', /^120\/76 mmHg .* Elevated$/)).toBeVisible()
  await expect(app.field('Systolic (mmHg)')).toHaveValue('')
  await expect(app.page.getByRole('alert')).toHaveCount(0)
})

test('a goal reaches Measure and Meals, and can be edited and deleted', async ({
  app,
}) => {
  await openTool(app, 'Goal')
  await app.field('Target weight (kg)').fill('50')
  await app.tap('Save goal')
  await expect(app.text(/The lowest target is 53.5 kg/)).toBeVisible()
  await app.field('Target weight (kg)').fill('85')
  await app.tap('Save goal')

  await app.tap(/^85.0 kg by/)
  await app.field('Target weight (kg)').fill('84')
  await app.tap('Save goal')
  await app.tab('Meals')
  await addEntry(app, { Name: 'Porridge', 'Calories (kcal)': '400' })
  await expect(app.text(/kcal left of 1,\d{3} kcal$/)).toBeVisible()
  await app.tab('Measure')
  await expect(app.role('group', 'To goal: 6.0 kg')).toBeVisible()

  await app.enterWeight('83.8')
  await app.tab('Tools')
  await app.tab('Goal')
  await expect(app.text('Goal reached')).toBeVisible()
  await app.tap(/^84.0 kg by/)
  await app.tapInSheet('Delete')
  await app.text('Delete this goal?').waitFor()
  await app.tapInSheet('Delete')
  await app.sheetClosed()
  await expect(app.field('Target weight (kg)')).toHaveValue('')
})

test('water adds up, and an entry can be edited, deleted and brought back', async ({
  app,
}) => {
  await openTool(app, 'Water')
  await app.tap('Add 250 ml')
  await addEntry(app, { 'Amount (ml)': '1.500' })
  await expect(app.text(/^This could mean 1.5 or 1500/)).toBeVisible()
  await addEntry(app, { 'Amount (ml)': '1500' })
  await expect(app.text('1,750 ml')).toBeVisible()

  await app.tap(/^250 ml/)
  await app.text('Edit entry').waitFor()
  await app.field('Amount (ml)').fill('300')
  await app.tap('Save')
  await expect(app.text('1,800 ml')).toBeVisible()

  await app.tap(/^300 ml/)
  await app.tapInSheet('Delete')
  await expect(app.text('1,800 ml')).toHaveCount(0)
  await app.tap('Undo')
  await expect(app.text('1,800 ml')).toBeVisible()
})

test('the other logs each summarise their entries, and keep them', async ({
  app,
  page,
}) => {
  await openTool(app, 'Measurements')
  await addEntry(app, {})
  await expect(app.text('Enter at least one measurement')).toBeVisible()
  await addEntry(app, { 'Waist (cm)': '88,5' })
  await expect(app.text('Waist-to-height ratio 0.52')).toBeVisible()
  await expect(app.text('Raised')).toBeVisible()

  await app.tab('SpO2')
  await addEntry(app, { 'Blood oxygen (%)': '91' })
  await expect(
    app.text(/measure again now. If it stays this low/),
  ).toBeVisible()

  await app.tab('Exercise')
  await addEntry(app, { Name: '<b>Swim</b>', 'Duration (min)': '45' })
  await app.role('button', /^<b>Swim<\/b>/).waitFor()
  await page.reload()
  await app.tab('Tools')
  await app.tab('Exercise')
  await expect(app.role('img', /^The last seven days: .* 45$/)).toBeVisible()
})

test('what was typed survives a look at another tool, and goes once it is saved', async ({
  app,
}) => {
  await openTool(app, 'Meals')
  await app.field('Name').fill('Soup')
  for (const tool of ['Water', 'Meals']) await app.tab(tool)
  await addEntry(app, { 'Calories (kcal)': '300' })
  await expect(app.role('button', /^Soup/)).toBeVisible()

  for (const tool of ['Water', 'Meals']) await app.tab(tool)
  await expect(app.field('Name')).toHaveValue('')
})

test('a form left open overnight saves under the new day, and a chosen day is kept', async ({
  app,
  page,
}) => {
  await page.clock.install()
  await openTool(app, 'Water')
  await app.field('Amount (ml)').fill('400')
  await page.clock.fastForward('24:00:00')
  await expect(app.field('Date')).toHaveValue(daysAgo(-1))
  await app.tap('Add entry')
  await expect(
    app.role('img', /^The last seven days: .* 0, \w+ 400$/),
  ).toBeVisible()

  await app.field('Date').fill(daysAgo(0))
  await page.clock.fastForward('05:00')
  await app.tap('Add 250 ml')
  await expect(
    app.role('img', /^The last seven days: .* 250, \w+ 400$/),
  ).toBeVisible()
})

test('a goal keeps its direction when its first weigh-in is corrected, or its target is edited', async ({
  app,
}) => {
  await openTool(app, 'Goal')
  await app.field('Target weight (kg)').fill('93')
  await app.tap('Save goal')
  await app.tab('Trends')
  await app.tap(/^Today/)
  await app.field('Weight (kg)').fill('99')
  await app.tap('Save')
  await app.tab('Tools')
  await expect(app.text('6.0 kg to go.')).toBeVisible()

  await app.enterWeight('104')
  await app.tab('Tools')
  await app.tap(/^93.0 kg by .* From 99.0 kg/)
  await app.field('Target weight (kg)').fill('101')
  await app.tap('Save goal')
  await expect(app.text('3.0 kg to go.')).toBeVisible()
})

test('pregnancy does not turn an old blood pressure into an emergency', async ({
  app,
}) => {
  await openTool(app, 'Blood pressure', { ...MAYA, mode: 'Pregnancy' })
  const reading = { 'Systolic (mmHg)': '162', 'Diastolic (mmHg)': '95' }
  await addEntry(app, { ...reading, Date: daysAgo(700) })
  await expect(app.role('button', /High, stage 2$/)).toBeVisible()
  await expect(app.text(/maternity/)).toHaveCount(0)

  await addEntry(app, reading)
  await expect(app.text(/maternity/)).toBeVisible()
})

test('the goal plan is paused in pregnancy', async ({ app }) => {
  await openTool(app, 'Goal', { ...MAYA, mode: 'Pregnancy' })
  await expect(app.text('The goal plan is paused')).toBeVisible()
})
