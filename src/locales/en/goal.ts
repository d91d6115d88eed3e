export const goal = {
  now: 'Now',
  target: 'Target',
  targetWeight: 'Target weight',
  targetDate: 'Target date',
  activity: 'Activity',
  activities: {
    sedentary: 'Sedentary',
    light: 'Light',
    moderate: 'Moderate',
    active: 'Active',
  },
  activityHints: {
    sedentary: 'Mostly sitting, with little exercise',
    light: 'Exercise on one to three days a week',
    moderate: 'Exercise on three to five days a week',
    active: 'Hard exercise or physical work on most days',
  },
  save: 'Save goal',
  add: 'Set a new goal',
  edit: 'Edit goal',
  list: 'Goals',
  active: 'Active',
  rowTitle: '{{weight}} by {{day}}',
  rowDetail: 'From {{weight}} on {{day}}',
  deleteTitle: 'Delete this goal?',
  deleteMessage: 'Your weigh-ins stay as they are.',
  sameWeight: 'That is the weight you are starting from',
  tooLow:
    'That is under the healthy range for your height. The lowest target is {{min}}.',
  dateNotAhead: 'Choose a date after today',
  dateTooFar: 'Choose a date within {{years}} years',
  tooFastTitle: 'That pace is too fast',
  tooFast:
    'This date needs {{needed}} a week. A safe pace for you is up to {{cap}} a week.',
  useDate: 'Use {{day}} instead',
  yourPlan: 'Your plan',
  atSafePace: 'At the safe pace',
  perWeek: 'Per week',
  perDay: 'Per day',
  projected: 'Projected',
  noDate: 'No date',
  floored:
    'The plan never goes under {{calories}} a day, so the pace and the date follow from that.',
  noDeficit:
    'The plan never goes under {{calories}} a day, which leaves no deficit at this activity level. Moving more would open one.',
  progressLabel: 'Progress from the start weight',
  states: {
    onTrack: 'On track',
    ahead: 'Ahead',
    behind: 'Behind',
    pastDate: 'Date passed',
    reached: 'Goal reached',
    overshot: 'Past your goal',
  },
  progress: {
    onTrack: '{{left}} to go.',
    ahead: '{{left}} to go. Your trend weight is {{lead}} ahead of the plan.',
    behind: '{{left}} to go. Your trend weight is {{lead}} behind the plan.',
    pastDate:
      'The target date has passed with {{left}} to go. Edit the goal to pick a new one.',
    reached: 'You made it. Keep weighing in to hold it there.',
    overshot: 'You are {{left}} past your target. Ease off, or set a new goal.',
  },
  noWeightTitle: 'Weigh in first',
  noWeight: 'A plan starts from your current weight.',
  paused: {
    pregnancy: {
      title: 'The goal plan is paused',
      message:
        'Weight targets do not apply in pregnancy. Any goal is kept until you leave pregnancy mode.',
    },
    under18: {
      title: 'Goal plans start at 18',
      message:
        'Calorie targets are made for adults. A doctor or nurse can advise on weight while you are growing.',
    },
  },
}
