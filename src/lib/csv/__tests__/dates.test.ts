import { addDays, dayOf, today, utcOffsetAt } from '@/lib/time/days'

import { at, lines, read } from './reading'

const withDates = (...dates) =>
  lines('Date;Weight (kg)', ...dates.map((date) => `${date};70`))
const timesOf = ({ rows }) => rows.map((row) => row.takenAt)

test.each([
  ['2024-03-25 19:05:30', '19:05:30'],
  ['2024-03-25T19:05:30.123456Z', '19:05:30.123Z'],
  ['2024-03-25 19:05:30+0530', '19:05:30+05:30'],
  ['2024-03-25 19:05:30 -0800', '19:05:30-08:00'],
  ['2024.03.25 19:05', '19:05'],
  ['2024/3/25', '12:00'],
  ['25/03/2024 19:05', '19:05'],
  ['25.03.2024', '12:00'],
  ['25.3.2024 klo 19.05', '19:05'],
  ['3/25/24 7:05 PM', '19:05'],
  ['3/25/2024, 12:05\u202fAM', '00:05'],
  ['3/25/2024 7pm', '19:00'],
  ['3/25/2024 7:05p', '19:05'],
  ['March 25th, 2024 at 12:05:30 PM', '12:05:30'],
  ['19:05 Mar.25 2024', '19:05'],
  ['19:05 25/03/2024', '19:05'],
  ['25-Mar-24', '12:00'],
  ['Mon Mar 25 19:05:30 CET 2024', '19:05:30+01:00'],
  [
    'Mon Mar 25 2024 19:05:30 GMT-0700 (Pacific Daylight Time)',
    '19:05:30-07:00',
  ],
  ['25. März 2024 um 19:05 Uhr', '19:05'],
  ['lun. 25 mars 2024 à 12h05', '12:05'],
  ['25 de marzo de 2024 7:05 p. m.', '19:05'],
  ['25 марта 2024 г., 19:05', '19:05'],
  ['2024年3月25日 下午7:05', '19:05'],
  ['2024. 3. 25. 오후 7:05', '19:05'],
  ['2024年3月25日 19時05分30秒', '19:05:30'],
  ['2024년 3월 25일 오후 7시 5분', '19:05'],
  ['20240325', '12:00'],
  ['20240325190530', '19:05:30'],
  ['1711393530', '19:05:30Z'],
  ['1711393530250', '19:05:30.250Z'],
  ['45376', '12:00'],
  ['45376,7954861111', '19:05:30'],
])('%s is 25 March 2024 at %s', async (text, time) => {
  expect(timesOf(await read(withDates(text)))).toEqual([
    at(`2024-03-25T${time}`),
  ])
})

test('a Tuesday is not March', async () => {
  const contents = await read(withDates('mar, 6 feb 2024', 'mar. 13/02/2024'))
  expect(timesOf(contents).map((time) => dayOf(time))).toEqual([
    '2024-02-06',
    '2024-02-13',
  ])
})

test.each([
  ['2024-03-25', '19:05:30'],
  ['2024-03-25', '7:05:30 pm'],
  ['2024-03-25', '19.05.30'],
  ['2024-03-25 00:00:00', '19:05:30'],
  ['45376', '0.7954861111'],
])('joins the date %s and the time %s', async (date, time) => {
  const contents = await read(`Time,Date,kg\n${time},${date},70`)
  expect(timesOf(contents)).toEqual([at('2024-03-25T19:05:30')])
})

test.each([
  ['0.30', '00:30'],
  ['00.25', '00:25'],
  ['0.25', '06:00'],
])('%s in a column of times is %s', async (text, time) => {
  const contents = await read(`Date,Time,kg\n2024-03-25,${text},70`)
  expect(timesOf(contents)).toEqual([at(`2024-03-25T${time}`)])
})

// prettier-ignore
test.each(['2023-02-29', '2024-03-25 25:00', '2024-03-25 07:61', '2024-03-25 09:58.0', '03-25', '1.71139E+12', '0024-03-25', '2024-03-25T19:05+99:00', 'soon'])(
  'skips %s and says why',
  async (text) => {
    const { rows, skipped } = await read(withDates('2024-03-24', text))
    expect(rows).toHaveLength(1)
    expect(skipped).toEqual([
      { line: 3, reason: expect.stringContaining(`“${text}” could not be read as a date`) },
    ])
  },
)

test('takes today with no time, but nothing later', async () => {
  const { rows, skipped } = await read(withDates(today(), addDays(today(), 1)))
  expect(rows.map((row) => dayOf(row.takenAt))).toEqual([today()])
  expect(rows[0].takenAt).toBeLessThanOrEqual(Date.now())
  expect(skipped[0].reason).toMatch('is in the future')
})

test('keeps a written offset, but shows UTC on the local clock', async () => {
  const { rows } = await read(
    withDates('2024-03-25T19:05+09:00', '2024-03-25T19:05Z'),
  )
  expect(rows.map((row) => row.utcOffsetMin)).toEqual([
    540,
    utcOffsetAt(rows[1].takenAt),
  ])
})

describe('the order of day and month', () => {
  test('is settled by any one row', async () => {
    const contents = await read(withDates('04/02/2024', '13/01/2024'))
    expect(timesOf(contents)[0]).toBe(at('2024-02-04T12:00'))
  })

  test.each([
    ['Date (dd/mm/yyyy)', '04/02/2024', '02-04'],
    ['Datum (TT.MM.JJ)', '04.02.24', '02-04'],
    ['Date [MM/DD/YY]', '04/02/24', '04-02'],
    ['Date (dd/mm/yyyy)', '04/13/2024', '04-13'],
  ])('under %s, %s is 2024-%s', async (header, date, day) => {
    const contents = await read(`${header},kg\n${date},70`)
    expect(timesOf(contents)).toEqual([at(`2024-${day}T12:00`)])
  })

  test('is not asked when it makes no difference', async () => {
    expect((await read(withDates('03/03/2024'))).rows).toHaveLength(1)
  })

  test('is otherwise asked, with a value from the file', async () => {
    const file = withDates('03/03/2024', '04/02/2024')
    const { question } = await read(file)
    expect(question.detail).toMatch('Line 3 has “04/02/2024”')
    expect(question.choices.map((choice) => choice.example)).toEqual([
      expect.stringMatching(/^4 Feb/),
      expect.stringMatching(/^2 Apr/),
    ])
    const contents = await read(file, question.choices[1].answer)
    expect(timesOf(contents)[1]).toBe(at('2024-04-02T12:00'))
  })

  test('may put a short year first', async () => {
    const { question } = await read(withDates('24/03/25'))
    expect(question.choices.map((choice) => choice.label)).toEqual([
      'Day first',
      'Year first',
    ])
  })

  test('is asked when rows disagree, and the others are skipped', async () => {
    const file = withDates('13/01/2024', '01/14/2024')
    expect((await read(file)).question.detail).toMatch('both ways')
    const { rows, skipped } = await read(file, { dateOrder: 'monthFirst' })
    expect([rows[0].line, skipped[0].line]).toEqual([3, 2])
  })
})

describe('a date on a line of its own', () => {
  test('applies to the times under it', async () => {
    const contents = await read(
      lines(
        'Time,Weight,',
        '" 25 Mar 2024",',
        '9:40 PM,70 kg,',
        '6:10 AM,69 kg,',
      ),
    )
    expect(timesOf(contents)).toEqual([
      at('2024-03-25T21:40'),
      at('2024-03-25T06:10'),
    ])
    expect(contents.skipped).toEqual([])
  })

  test('does not reach past a misspelt one', async () => {
    const { rows, skipped } = await read(
      lines(
        'Time,Weight',
        '25 Mar 2024',
        '9:40,70 kg',
        '24 Mqr 2024',
        '6:10,69 kg',
      ),
    )
    expect(rows.map((row) => row.line)).toEqual([3])
    expect(skipped.map((row) => row.line)).toEqual([4, 5])
  })
})
