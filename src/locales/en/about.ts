export const about = {
  title: 'About Kinweigh',
  version: 'Version {{version}}',
  disclaimerTitle: 'Before you weigh in',
  disclaimer:
    'Kinweigh gives wellness estimates, not a medical diagnosis. A body-composition scale passes a tiny current through you whatever mode the app is in, so do not use one if you have a pacemaker or a similar implant.',
  topics: [
    {
      title: 'What is measured',
      text: 'A scale measures your weight and, if it has working pads, your body’s electrical impedance. The other 15 metrics are worked out from those with your height, age and sex.',
    },
    {
      title: 'How close the figures are',
      text: 'Body fat can be off by several points, and may read about three higher than in the maker’s app. Its direction over weeks is more useful than any one value.',
    },
    {
      title: 'Where they come from',
      text: 'The body model is fitted to scans from the US National Health and Nutrition Examination Survey. Ranges under 18 follow the World Health Organization. Visceral fat, metabolic age, body score and body type are rules of thumb.',
    },
  ],
}

export const privacy = {
  title: 'Privacy',
  topics: [
    {
      title: 'It stays on this phone',
      text: 'Profiles, weigh-ins, goals and logs are stored only here. Kinweigh needs no account and has no analytics. The phone’s own cloud backup leaves them out, so a new phone starts empty unless you make a Kinweigh backup.',
    },
    {
      title: 'Backup is your choice',
      text: 'If you sign in and back up, our server keeps your email address and one copy of your household’s records. The copy is not end-to-end encrypted. Deleting the account erases both.',
    },
    {
      title: 'The health store',
      text: 'With health sync on, Kinweigh writes one person’s weight and body fat to Health Connect, or those and BMI to Apple Health. It reads nothing from either.',
    },
    {
      title: 'Bluetooth and location',
      text: 'Kinweigh listens for your scale only while it is open. Older versions of Android call this a location permission, but your location is never read.',
    },
    {
      title: 'Files',
      text: 'A file that you import is read on the phone. One that you export or save goes only where you send it, and anyone who has it can read it.',
    },
  ],
}
