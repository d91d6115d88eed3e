export const trends = {
  metric: 'Metric',
  range: 'Range',
  ranges: { '7d': '7d', '30d': '30d', '90d': '90d', '1y': '1y', all: 'All' },
  periods: {
    '7d': 'the last 7 days',
    '30d': 'the last 30 days',
    '90d': 'the last 90 days',
    '1y': 'the last year',
    all: 'all time',
  },
  stats: { min: 'Min', max: 'Max', average: 'Average', change: 'Change' },
  goal: 'Goal {{weight}}',
  legend: {
    measured: 'Measured',
    estimated: 'Estimated',
    trend: 'Trend',
    band: 'Healthy {{low}}–{{high}}',
  },
  rate: {
    down: 'Trend weight {{trend}}, falling by {{rate}} a week',
    up: 'Trend weight {{trend}}, rising by {{rate}} a week',
    steady: 'Trend weight {{trend}}, holding steady',
    unknown:
      'Trend weight {{trend}}. Its rate shows after a week of weigh-ins.',
  },
  summary_one: 'Chart of {{metric}} over {{range}}: 1 reading, {{latest}}.',
  summary_other:
    'Chart of {{metric}} over {{range}}: {{count, number}} readings, the latest {{latest}}. {{figures}}',
  summaryFigures:
    'Lowest {{min}}, highest {{max}}, average {{average}}, change {{change}}.',
  chartFailed: 'The chart could not be drawn. The figures below still hold.',
  history: 'History',
  emptyTitle: 'No weigh-ins yet',
  emptyMessage: 'Step on the scale, or bring your history from another app.',
  weighIn: 'Weigh in',
  addByHand: 'Add by hand',
  nothingInRange: 'Nothing to chart for {{range}}',
  lastWas: 'The last weigh-in was on {{day}}.',
  notInLatest: 'The last weigh-in, on {{day}}, did not measure this.',
}
