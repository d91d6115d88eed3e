export const storage = {
  unreadable:
    'Kinweigh could not read its records on this phone. They have been left untouched.',
  newerFormat:
    'These records were saved by a newer version of Kinweigh. Update the app to open them.',
  writeFailed:
    'Could not save. Check that this phone has free space, then try again.',
  tooLarge: 'This is more than Kinweigh can store. Nothing was changed.',
  profileGone: 'This profile was deleted.',
  measurementGone: 'This weigh-in was deleted',
}
