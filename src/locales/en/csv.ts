export const csv = {
  refused: {
    tooLarge:
      'This file is larger than {{max}} MB. Export only your weight, or a shorter period, and try again.',
    unopened:
      'This file could not be opened. Save a copy on this phone and choose that.',
    workbook:
      'This is an Excel workbook or a similar spreadsheet, not a CSV file. Open it, save it as “CSV UTF-8” and choose that file.',
    zip: 'This is a zip archive. Unpack it first, then choose the CSV file with your weight.',
    notUtf8:
      'This file is not UTF-8 text. Open it in a spreadsheet, save it as “CSV UTF-8” and choose that file.',
    empty: 'This file is empty. Export it again from the other app.',
    noWeightColumn:
      'This file has no body weight column. It begins “{{start}}”. Choose the CSV file with your weight, or head its columns “Date” and “Weight”.',
    noDateColumn:
      'Line {{line}} names a weight column but no date column. Head the column of dates “Date” and try again.',
    rivalWeights:
      'Line {{line}} names more than one weight column. Keep one of them in each file, and import the files in turn.',
    dottedStone:
      'Line {{line}} has “{{value}}”, which could be decimal stone or stone and pounds. Write the weights like 11 st 13 lb, or put stone and pounds in two columns.',
    openQuote:
      'A quotation mark on line {{line}} is never closed, which hides the lines after it. Remove it and try again.',
    noRows:
      'This file has column names but no weigh-ins. Export it again, with a longer period.',
    allSkipped: 'No row in this file could be read. Line {{line}}: {{reason}}',
    tooManyPeople:
      'This file names more than {{max}} people. If its name column holds something else, remove that column and try again.',
  },
  skipped: {
    noDate: 'There is no date.',
    badDate:
      '“{{value}}” could not be read as a date. Write it like 2026-02-04 07:09.',
    future: '“{{value}}” is in the future.',
    noWeight: 'There is no weight.',
    badWeight:
      '“{{value}}” could not be read as a weight. Write it like 72.5 kg or 11 st 6 lb.',
    weightOutOfRange:
      'The weight “{{value}}” is not between {{min}} and {{max}}.',
    shifted:
      'There are more values than columns. Put quotation marks round any value with a comma, like "72,5".',
    otherKind: '“{{value}}” is not a weight.',
    deleted: 'This weigh-in is marked as deleted.',
    repeated: 'This repeats line {{line}}.',
  },
  withoutFat: {
    impossible:
      '“{{value}}” is not a possible body fat, so only the weight is kept.',
    unclear:
      'The body fat “{{value}}” could be a percentage or a mass, so only the weight is kept. To keep both, head its column “Body fat %” or “Fat mass” before you import.',
  },
  ask: {
    unit: 'Which unit are these weights in?',
    unitDetail: 'The file does not say. Line {{line}} has “{{value}}”.',
    dateOrder: 'Which way round are the dates?',
    dateDetail:
      'They can be read more than one way. Line {{line}} has “{{value}}”.',
    mixedOrders:
      'The file has them both ways, and dates that do not fit your choice are skipped. Line {{line}} has “{{value}}”.',
    wouldSkip: 'Skips this line',
  },
  unit: {
    kg: 'Kilograms',
    lb: 'Pounds',
    st: 'Stone',
    g: 'Grams',
    jin: 'Jin (500 g)',
  },
  amount: {
    kg: '{{value}} kg',
    lb: '{{value}} lb',
    st: '{{value}} st',
    g: '{{value}} g',
    jin: '{{value}} jin',
  },
  dateOrder: {
    dayFirst: 'Day first',
    monthFirst: 'Month first',
    yearFirst: 'Year first',
  },
  nothingToExport: 'There are no weigh-ins to export yet.',
}
