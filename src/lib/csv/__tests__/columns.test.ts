import { at, figuresOf, lines, read } from './reading'

const NOON = at('2024-03-25T12:00')
const withColumns = (header, row) => `Date;${header}\n2024-03-25;${row}`

test.each([
  ['Weight (kg);Body Fat (%)', '80;25', 80, 25],
  ['WEIGHT_KG;bodyFatPct', '80,5;25,5', 80.5, 25.5],
  ['Weight in pounds;% Body Fat', '176.4;25', 80.014, 25],
  ['Weight;Body Fat', '176.4 lbs;25 %', 80.014, 25],
  ['Weight (lb);Fat mass (lb)', '200;50', 90.718, 25],
  ['Weight (lb);Fat mass', '200;50', 90.718, 25],
  ['Weight (lb)', '80 kg', 80, null],
  ['Weight;Body Fat', '80(55.5-75)kg;25(21-33)%', 80, 25],
  ['Weight;Unit', '200;lbs', 90.718, null],
  ['Weight (st)', '12.5', 79.379, null],
  ['Weight', '12st 7lb', 79.379, null],
  ['Weight', '12 st 7', 79.379, null],
  ['Weight(st:lb)', '12:7.0', 79.379, null],
  ['Stone;Pounds', '12;7', 79.379, null],
  ['Weight (lb);Weight (st)', '175;12.5', 79.379, null],
  ['Weight (kg);St;Lb', '80;12;8', 80, null],
  ['weight grams', '80.250', 80.25, null],
  ['Weight (kg)', '80.250', 80.25, null],
  ['Weight (kg)', '8.025E+01', 80.25, null],
  ['体重（斤）;体脂率', '１６０;25', 80, 25],
  ['体重(kg);体脂肪量(kg);体脂肪(%)', '80;21;25', 80, 25],
  ['Poids (kg);Gras (kg)', '80;20', 80, 25],
  ['Gewicht (kg);KÖRPERFETT', '80;25,0 %', 80, 25],
  ['Вес, кг;Жир, %', '80;25', 80, 25],
  ['kg;Body fat', '80;0.25', 80, 25],
  ['kg;Body fat', '80;0.0', 80, null],
  ['kg;Body fat', '80;- -', 80, null],
  ['Day;Weight (kg)', '17;80', 80, null],
  ['Goal weight (kg);Weight trend;Weight (kg)', '70;79;80', 80, null],
  ['Weight (kg);Visceral Fat;Fat-free Body Weight(kg)', '80;9;60', 80, null],
  ['Weight (kg);Fat;Carbs', '80;60;200', 80, null],
  ['Gewicht (kg);Fett;Kohlenhydrate', '80;60;200', 80, null],
  ['Gewicht (kg);KFA', '80;25', 80, 25],
  ['Morning weight (kg)', '80', 80, null],
  ['Weight & Body Mass (kg);Actual Fat %', '80;25', 80, 25],
  ['Metric;Unit;Amount', 'Weight;lbs;200', 90.718, null],
])('%s with %s is %d kg and %p %% fat', async (header, row, kg, fat) => {
  const contents = await read(withColumns(header, row))
  expect(figuresOf(contents)).toEqual([[NOON, kg, fat]])
  expect(contents.withoutFat).toEqual([])
})

test.each([
  ['Weight (kg)', '', 'There is no weight'],
  ['Weight (kg)', '7o', '“7o” could not be read as a weight'],
  ['Weight (kg)', '70 oz', '“70 oz” could not be read as a weight'],
  ['Weight (kg)', '4.9', 'not between 5 kg and 250 kg'],
  ['Weight (lb)', '600', 'not between 11.1 lb and 551.1 lb'],
  ['Weight (st:lb)', '11.7', '“11.7” could not be read as a weight'],
])('under %s, %j is skipped: %s', async (header, cell, reason) => {
  const { skipped } = await read(
    `${withColumns(header, cell)}\n2024-03-26;80 kg`,
  )
  expect(skipped).toEqual([
    { line: 2, reason: expect.stringContaining(reason) },
  ])
})

test.each([
  ['kg;Body fat', '80;250', 'not a possible body fat'],
  ['kg;Body fat', '80;#REF!', 'not a possible body fat'],
  [
    'kg;weight trend;body fat;body fat trend',
    '80;80;20;20',
    'a percentage or a mass',
  ],
])(
  '%s with %s keeps the weight and says why not the fat',
  async (header, row, reason) => {
    const contents = await read(withColumns(header, row))
    expect(figuresOf(contents)).toEqual([[NOON, 80, null]])
    expect(contents.withoutFat[0].reason).toMatch(reason)
  },
)

test('skips what the other app has marked as deleted', async () => {
  const { rows, skipped } = await read(
    lines('Date,kg,Deleted', '2024-03-25,80,false', '2024-03-26,180,TRUE'),
  )
  expect(rows.map((row) => row.weightKg)).toEqual([80])
  expect(skipped).toEqual([
    { line: 3, reason: expect.stringContaining('marked as deleted') },
  ])
})

describe('stone with a dot', () => {
  const inStone = (...weights) =>
    lines('Date,Stone', ...weights.map((weight) => `2024-03-25,${weight}`))

  test.each(['11.9', '11.90', '11.09'])(
    'is refused when 11.13 stands beside %s',
    async (other) => {
      await expect(read(inStone('12', '11.13', other))).rejects.toThrow(
        'Line 3 has “11.13”, which could be decimal stone or stone and pounds',
      )
    },
  )

  test('is decimal when any value cannot be pounds', async () => {
    const { rows } = await read(inStone('11.13', '11.2', '11.27'))
    expect(rows[0].weightKg).toBe(70.679)
  })
})

describe('the unit', () => {
  test('is asked when nothing gives it, offering those that fit', async () => {
    const file = lines(
      'Date,Recorded',
      '2024-03-25,300',
      '2024-03-26,30',
      '2024-03-27,301',
    )
    const { question } = await read(file)
    expect(question.choices.map((choice) => choice.example)).toEqual([
      '300 lb',
      '300 jin',
    ])
    expect((await read(file, { unit: 'lb' })).rows[0].weightKg).toBe(136.078)
  })

  test.each([
    [
      'a line above the header',
      '#Units: lbs\n\n#date;weight\n2024-03-25;200',
      90.718,
    ],
    ['a row below the header', 'Date,Weight\n,[lb]\n2024-03-25,200', 90.718],
    [
      'two cells below one header',
      'Date,Weight,\n,st,lb\n2024-03-25,14,4',
      90.718,
    ],
    [
      'stone in a cell beside pounds',
      'Date,Weight,lbs\n2024-03-25,14 st,4',
      90.718,
    ],
    [
      'a known header',
      'dateTime,weight,bone,comment,hip,muscle,water\n2024-03-25,200',
      200,
    ],
  ])('comes from %s, whatever was answered', async (_, file, kg) => {
    const contents = await read(file, { unit: 'st' })
    expect(figuresOf(contents)).toEqual([[NOON, kg, null]])
    expect(contents.skipped).toEqual([])
  })
})

test('an offset column puts UTC times on their own clock', async () => {
  const { rows } = await read(
    lines(
      'com.samsung.health.weight,1,3',
      'start_time,weight,time_offset',
      '2024-03-25 23:30:00.000,80,UTC+0100,',
    ),
  )
  expect(rows).toMatchObject([
    { takenAt: at('2024-03-25T23:30Z'), utcOffsetMin: 60, weightKg: 80 },
  ])
})

describe('people', () => {
  test('are told apart by name, however it is typed', async () => {
    const { people } = await read(
      lines(
        'Date,Family Members,kg',
        '2024-03-26,Zoé,60',
        '2024-03-25, ZOE\u0301,61',
        '2024-03-25,Tom,90',
      ),
    )
    expect(people).toMatchObject([
      { name: 'Zoé', count: 2, latestWeightKg: 60 },
      { name: 'Tom', count: 1, latestWeightKg: 90 },
    ])
  })

  test('are told apart by height only where the app does so', async () => {
    const rows = ['2024-03-25,60,161', '2024-03-26,90,182']
    const zepp = await read(
      lines('time,weight,height,fatRate,bodyWaterRate,muscleRate', ...rows),
    )
    expect(zepp.people.map((person) => person.heightCm)).toEqual([161, 182])
    expect((await read(lines('Date,kg,Height', ...rows))).people).toHaveLength(
      1,
    )
  })
})
