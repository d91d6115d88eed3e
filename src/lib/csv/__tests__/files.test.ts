import fc from 'fast-check'
import { zipSync } from 'fflate'

import { property } from '../../../../dev/fuzz/csv'
import { readSheet } from '../readSheet'
import { lines, read } from './reading'

const weightsByLine = ({ rows }) => rows.map((row) => [row.line, row.weightKg])

test.each([
  ['an empty file', '\ufeff\r\n,,\r\n', 'is empty'],
  ['an old workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], 'Excel workbook'],
  [
    'a workbook',
    zipSync({ 'xl/workbook.xml': new Uint8Array(1) }),
    'Excel workbook',
  ],
  ['a zip', zipSync({ 'BODY/BODY.csv': new Uint8Array(1) }), 'zip archive'],
  ['Latin-1', Buffer.from('Datum;Gewicht;Körperfett', 'latin1'), 'not UTF-8'],
  ['a step count', 'Date,Steps\n2024-03-25,90', 'no body weight column'],
  ['a gym log', 'Date,Weight,Reps\n2024-03-25,90,5', 'no body weight column'],
  ['weights with no dates', 'Weight,BMI\n90,25', 'no date column'],
  [
    'a column per person',
    'Date,Weight (Maya),Weight (Tom)',
    'more than one weight column',
  ],
  [
    'a column per time of day',
    'Date,Morning weight,Evening weight',
    'more than one weight column',
  ],
  ['a bare header', 'Date,Weight\n', 'no weigh-ins'],
  ['unreadable rows only', 'Date,kg\n03-25,70', 'Line 2: “03-25”'],
  [
    'a stray quotation mark',
    'Date,kg,Note\n2024-03-25,70,"oh\n2024-03-26,71,',
    'on line 2 is never closed',
  ],
])('refuses %s', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message)
})

test('refuses more than 50 MB unread', async () => {
  const file = { name: 'big.csv', sizeBytes: 50 * 2 ** 20 + 1, read: jest.fn() }
  await expect(readSheet(file)).rejects.toThrow('larger than 50 MB')
  expect(file.read).not.toHaveBeenCalled()
})

test('counts lines as an editor does', async () => {
  const contents = await read(
    'My weight\r\n\r\nDate, Note, kg\r2024-03-25, "two\r\nlines, and a comma", 70\n,,\n2024-03-26,,71',
  )
  expect(weightsByLine(contents)).toEqual([
    [4, 70],
    [7, 71],
  ])
})

test('reads each section by its own header, and only those with weights', async () => {
  const contents = await read(
    lines(
      'Body',
      'Date,kg',
      '2024-03-25,70',
      '',
      'Foods',
      'Date,Calories In',
      '2024-03-25,150',
      'lb,Date',
      '200,2024-03-26',
    ),
  )
  expect(weightsByLine(contents)).toEqual([
    [3, 70],
    [9, 90.718],
  ])
  expect(contents.skipped).toEqual([])
})

test.each([
  'Start date,2024-03-26',
  'Start date,1 Mar',
  'Day,30',
  ',,,Start date,Goal date',
  ',,,Date,Weight',
])('reads on past the note %s', async (note) => {
  const contents = await read(
    lines('Date,kg', '2024-03-25,70', note, '2024-03-26,71'),
  )
  expect(weightsByLine(contents)).toEqual([
    [2, 70],
    [4, 71],
  ])
})

test('passes over a section with digits in its header', async () => {
  const contents = await read(
    lines('Date,kg', '2024-03-25,70', 'Date,10k steps', '2024-03-25,80'),
  )
  expect(weightsByLine(contents)).toEqual([[2, 70]])
})

test('takes no weigh-in from a summary above the table', async () => {
  const contents = await read(
    lines(
      'Start date,Current weight (kg)',
      '2020-01-01,70',
      'Date,kg',
      '2024-03-25,70',
    ),
  )
  expect(weightsByLine(contents)).toEqual([[4, 70]])
})

test('reads rows that a spreadsheet saved as single cells', async () => {
  const contents = await read(
    lines('"Date,""Weight (kg)"""', '"""Mar 25, 2024"",70.5"'),
  )
  expect(weightsByLine(contents)).toEqual([[2, 70.5]])
})

test('skips a row that an unquoted decimal comma has shifted', async () => {
  const contents = await read(
    lines('Date,kg,Note', '2024-03-25,70,5,', '2024-03-26,70.5,late, dressed'),
  )
  expect(weightsByLine(contents)).toEqual([[3, 70.5]])
  expect(contents.skipped[0].reason).toMatch('more values than columns')
})

describe('a file of many chunks', () => {
  const note = `"${'a note\r\n'.repeat(9)}"`
  const rows = Array.from(
    { length: 3000 },
    (_, n) => `2024-03-25,${note},${50 + (n % 99)}`,
  )

  test('loses no row at a chunk’s edge', async () => {
    const contents = await read(['Date,Note,kg', ...rows].join('\r\n'))
    expect(weightsByLine(contents)).toEqual(
      rows.map((_, n) => [2 + 10 * n, 50 + (n % 99)]),
    )
  })

  test('is refused at a quotation mark that never closes', async () => {
    const file = `Date,kg\n"${'2024-03-25,70\n'.repeat(30_000)}`
    await expect(read(file)).rejects.toThrow('on line 2 is never closed')
  })
})

test('reads any spelling of a history, and survives damage to it', async () => {
  await fc.assert(property, { seed: 8, numRuns: 300 })
})
