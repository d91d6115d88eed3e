export const settings = {
  household: 'Household',
  preferences: 'Preferences',
  devices: 'Devices',
  data: 'Your data',
  about: 'About',
  weightUnit: 'Weight unit',
  heightUnit: 'Height unit',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  scale: 'Scale',
  noScale: 'None paired',
  export: 'Export CSV',
  exportHint: 'Everyone’s weigh-ins, for a spreadsheet',
  unreadable:
    'Some records on this phone could not be read, and are left out here. They have not been changed. Reopen the app, or restore a backup to bring them back.',
  deleteAll: {
    row: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This removes {{what}} from this phone, with every goal and setting. It cannot be undone.',
    unreadable:
      'This removes every record from this phone for good. Afterwards you can restore a backup, if you have one.',
    serverCopy: 'Also delete my account and its backup',
    yes: 'Delete everything',
  },
}

export const health = {
  row: 'Health sync',
  stores: { healthConnect: 'Health Connect', appleHealth: 'Apple Health' },
  off: 'Write weigh-ins to {{store}}',
  on: 'Weigh-ins by {{name}} go to {{store}}',
  waiting_one: '1 weigh-in is waiting for {{store}}',
  waiting_other: '{{count, number}} weigh-ins are waiting for {{store}}',
  whosePhone: 'Whose phone is this?',
  explain: {
    healthConnect:
      'Health Connect describes one person, so only their weight and body fat are written, from now on. It has no place for BMI. Demo readings are never sent.',
    appleHealth:
      'Apple Health describes one person, so only their weight, body fat and BMI are written, from now on. Demo readings are never sent.',
  },
  problems: {
    denied:
      'Permission was denied, so sync is off. Allow Kinweigh to write each kind of value in {{store}}, then turn it on again.',
    withdrawn:
      'Permission was withdrawn in {{store}}, so sync is off. Turn it on to ask again.',
    unavailable: 'This device has no health store.',
    needsUpdate:
      'Health Connect is missing or out of date. Install or update it from the Play Store, then turn sync on again.',
    failed: 'Sync could not be turned on. Try again.',
    unreadable:
      'The sync settings on this phone could not be read, so sync is off.',
  },
}
