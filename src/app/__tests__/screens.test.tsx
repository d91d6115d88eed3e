import { render, screen } from '@testing-library/react-native'
import { Appearance, AppRegistry, StyleSheet } from 'react-native'

import { addSampleHousehold } from '../../../dev/sampleHousehold'
import { addSampleLogs } from '../../../dev/sampleLogs'
import { createLocalBilling } from '../../../dev/standIns/localBilling'
import { createMemoryBackup } from '../../../dev/standIns/memoryBackup'
import {
  hosts,
  layOut,
  on,
  start,
  tap,
  type,
  wait,
} from '../../../test/native/phone'

const DAYS = 10

async function startWithHistory({ pro = true, ...standIns } = {}) {
  const billing = createLocalBilling()
  if (pro) await billing.purchase('lifetime')
  return start(
    async (app) => {
      await addSampleHousehold(app, { people: 2, days: DAYS, perDay: 1 })
      await addSampleLogs(app, DAYS)
    },
    { billing, ...standIns },
  )
}

async function expectShown(text) {
  await layOut()
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen()
  // A browser draws text that is outside any Text. A phone reports an error.
  const stray = hosts('View')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string')
  expect(stray).toEqual([])
}

it('draws the chart with its labels and the goal', async () => {
  await startWithHistory()
  await tap('Tools', 'tab')
  await type('Target weight (kg)', '69')
  await tap('Save goal')
  await tap('Trends', 'tab')
  await expectShown(/^History/)

  const labels = hosts('skText').map(({ props }) => props.text)
  expect(labels).toContainEqual(expect.stringMatching(/^Goal 69\.0\skg$/))
  expect(labels).toContainEqual(expect.stringMatching(/^\d+ Jan$/))
  const line = hosts('skPath').find(({ props }) => props.strokeWidth === 2.5)
  expect(line.props.path.countPoints()).toBe(DAYS)
})

it('opens a Report from History', async () => {
  await startWithHistory()
  await tap('Trends', 'tab')
  await tap(/^Yesterday/)
  await tap('Open report')
  await expectShown('Body score')
})

on('android')('gives a unit the line height of its number', async () => {
  await startWithHistory()
  await tap(/^Last weigh-in/)
  const heights = screen
    .getAllByText(/^\d+\.\d kg$/)[0]
    .findAll((node) => node.type === 'Text')
    .map(({ props }) => StyleSheet.flatten(props.style).lineHeight)
  expect(heights).toEqual([30, 30])
})

it('shows every log with its entries', async () => {
  await startWithHistory()
  await tap('Tools', 'tab')
  for (const [tool, entry] of [
    ['Water', /^[\d,]{5} ml$/],
    ['Measurements', /Waist \d+/],
    ['Blood pressure', /^\d+\/\d+ mmHg/],
    ['SpO2', /^9\d ?%/],
    ['Meals', 'Dinner'],
    ['Exercise', 'Brisk walk'],
  ]) {
    await tap(tool, 'tab')
    await expectShown(entry)
  }
})

it('unlocks a tool through the Paywall', async () => {
  await startWithHistory({ pro: false })
  await tap('Tools', 'tab')
  await tap('Unlock with Pro')
  await expectShown('$19.99')
  await tap(/^Start/)
  await expectShown('Save goal')
})

it("shows the settings, and hands the theme to the phone's own dialogs", async () => {
  const setScheme = jest.spyOn(Appearance, 'setColorScheme')
  await startWithHistory()
  await tap('Profile', 'tab')
  await tap('Dark', 'radio')
  await tap('System', 'radio')
  expect(setScheme.mock.calls.flat()).toEqual([
    'unspecified',
    'dark',
    'unspecified',
  ])
  const [toggle] = [...hosts('RCTSwitch'), ...hosts('AndroidSwitch')]
  expect(toggle).toHaveProp(
    'accessibilityLabel',
    expect.stringMatching(/health/i),
  )

  for (const [row, text] of [
    ['About Kinweigh', 'What is measured'],
    ['Privacy', 'Files'],
  ]) {
    await tap(row)
    await expectShown(text)
    await tap('Back')
  }
  await tap('Delete all data')
  await tap('Delete everything')
  await expectShown('I understand')
})

it('backs up, and previews a restore', async () => {
  const onCode = jest.fn()
  await startWithHistory({ backupApi: createMemoryBackup({ onCode }) })
  await tap('Profile', 'tab')
  await tap(/^Backup and restore/)
  await type('Email', 'maya@example.com')
  await tap('Send code')
  await type('Code', onCode.mock.lastCall[0])
  await tap('Sign in')
  await tap('Back up now')
  await tap('Restore')
  await expectShown(/2 profiles, 20 weigh-ins/)
})

it('imports a file', async () => {
  const app = await startWithHistory()
  app.services.files.offer(
    'weights.csv',
    'Date,Name,Weight (kg)\n2024-03-01,Maya,71\n2024-03-02,Maya,70.5',
  )
  await tap('Profile', 'tab')
  await tap(/^Import history/)
  await tap('Choose a file')
  await wait()
  await expectShown('2 new weigh-ins')
  await tap('Import 2 weigh-ins')
  await expectShown('See trends')
})

it('starts from the development entry, with its panel', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent')
  await import('../../../dev')
  const Entry = register.mock.lastCall[1]()
  render(<Entry />)
  await wait()
  await tap('Developer panel')
  await expectShown('Grant Pro')
  await expectShown('I understand')
})
