// Loaded as one, since they share the backup and CSV libraries.
export { AboutScreen } from './AboutScreen'
export { BackupScreen } from './BackupScreen'
export { ImportScreen } from './ImportScreen'
export { PrivacyScreen } from './PrivacyScreen'
export { ProfileScreen } from './ProfileScreen'
