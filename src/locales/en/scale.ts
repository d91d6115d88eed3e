const STAND_STILL = 'Stand still, bare feet on the pads'

export const scale = {
  title: 'Find your scale',
  whyPermission:
    'Kinweigh needs Bluetooth permission to hear your scale, and uses it for nothing else.',
  whyLocation:
    'This version of Android needs location permission before any app can hear a Bluetooth scale. Kinweigh never reads where you are.',
  search: 'Search',
  searchAgain: 'Search again',
  wakeIt: 'Step on your scale to wake it',
  pickYours:
    'Tap your scale. If a weight shows here, check that it matches the display.',
  noneFound: 'No scale found',
  tips: {
    wake: 'Stand on it during the search: most scales are silent while asleep',
    near: 'Keep the phone close, and check the scale’s batteries',
    otherApp: 'Close the maker’s own app, which may be holding on to it',
  },
  signals: { strong: 'Strong', fair: 'Fair', weak: 'Weak' },
  showing: 'Showing {{weight}}',
  showAll: 'Show all devices',
  yours: 'Your scale',
  demo: 'Demo scale',
  demoHint: 'Try everything with no hardware',
  later: 'Set up later',
  forget: 'Forget',
  forgetTitle: 'Forget {{name}}?',
  forgetMessage: 'Your weigh-ins stay, and you can pair it again at any time.',
  demoLeft: {
    title_one: 'Delete 1 demo weigh-in?',
    title_other: 'Delete {{count, number}} demo weigh-ins?',
    message:
      'Your scale is paired, so you no longer need the made-up readings.',
    keep: 'Keep',
  },
  openSettings: 'Open settings',
  settingsDirections:
    'Settings cannot be opened from here. Open them yourself, find Kinweigh, and allow Bluetooth or Nearby devices.',
  pill: '{{status}}. Open scale setup',
  links: {
    noScale: {
      title: 'Pair a scale',
      hint: 'With a scale paired, weigh-ins save by themselves',
    },
    needsPairing: {
      title: 'Pair again',
      hint: 'Your scale came from a backup. Pair it once with this phone.',
    },
    waiting: { title: 'Waiting for scale', hint: STAND_STILL },
    connecting: { title: 'Connecting…', hint: STAND_STILL },
    connected: { title: '{{name}}', hint: STAND_STILL },
    bonding: {
      title: 'Pairing…',
      hint: 'Accept the phone’s pairing request, and press SET on the scale',
    },
    bondFailed: {
      title: 'Pairing failed',
      hint: 'The scale did not accept this phone. Wake it, press SET when the phone asks to pair, and Kinweigh will try again.',
    },
    connectFailed: {
      title: 'Could not connect',
      hint: 'The scale did not answer. Move closer and close the maker’s own app; Kinweigh keeps trying.',
    },
    learning: {
      title: '{{name}}',
      hint: 'Weigh in barefoot now, so that the scale learns who you are. It can take 20 seconds.',
    },
    noResult: {
      title: 'No reading yet',
      hint: 'The scale sends nothing when it cannot tell who stood on it. Choose yourself at the top of this screen, then weigh in barefoot.',
    },
    unsupported: {
      title: 'Not supported',
      hint: 'Kinweigh cannot read this scale reliably.',
    },
    noBluetooth: {
      title: 'No Bluetooth',
      hint: 'Bluetooth scales cannot be reached from here. You can still enter weights by hand or import them.',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      hint: 'Turn it on, and Kinweigh carries on by itself.',
    },
    denied: {
      title: 'Permission needed',
      hint: 'Bluetooth permission was denied, so Kinweigh cannot hear your scale. Allow it in your phone’s settings, then come back.',
    },
    locationOff: {
      title: 'Location is off',
      hint: 'This version of Android finds Bluetooth scales only while Location is on. Kinweigh never reads where you are.',
    },
    scanFailed: {
      title: 'Bluetooth is busy',
      hint: 'The phone would not start a search. Kinweigh keeps trying; turning Bluetooth off and on can help.',
    },
  },
  slot: {
    title: 'Users on the scale',
    blocked:
      'The scale will not send weigh-ins for {{name}} until this is fixed.',
    fix: 'Fix this',
    problems: {
      wrongCode: {
        title: 'Wrong code',
        message:
          'The scale no longer accepts the code saved for {{name}}. Changing its batteries can erase its users. Registering again takes a new slot.',
      },
      noFreeSlot: {
        title: 'No free slot',
        message:
          'The scale has no room for {{name}}. Delete a user in the scale’s own menu, then register again.',
      },
      notRegistered: {
        title: 'Not registered',
        message:
          'The scale did not give {{name}} a slot. Wake it, then register again.',
      },
    },
    register: 'Register again',
    enter: 'Or use a slot you have',
    explain:
      'This scale keeps each person in a numbered slot, guarded by a code of up to four digits. The maker’s app or the scale’s display shows both.',
    slot: 'Slot',
    code: 'Code',
    skip: 'Not now',
  },
  help: {
    title: "My scale isn't working",
    introTitle: 'Record a weigh-in for us',
    intro:
      'Kinweigh can record what your scale sends, as a file to attach to a bug report. It holds the scale’s own messages, weights included, and nothing from your profiles.',
    choose: 'Choose the device',
    frames_one: '1 message',
    frames_other: '{{count, number}} messages',
    recording: {
      title: 'Recording {{name}}',
      message: 'Weigh in barefoot, note what the display shows, and step off.',
    },
    recorded: {
      title: 'The recording is ready',
      message: 'Send it with the scale’s model and the weight that it showed.',
    },
    silent: {
      title: 'Nothing was heard',
      message: 'Wake the scale first, or choose another device.',
    },
    stop: 'Stop recording',
    share: 'Share recording',
    again: 'Start again',
  },
}
