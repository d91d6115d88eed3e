import { about, privacy } from './about'
import { backup } from './backup'
import { backupErrors } from './backupErrors'
import { common, counts, dates, forms, units } from './common'
import { csv } from './csv'
import { goal } from './goal'
import { importing } from './importing'
import { logs } from './logs'
import { measure } from './measure'
import { measurements, metrics, report } from './metrics'
import { paywall } from './paywall'
import { onboarding, profiles } from './profiles'
import { scale } from './scale'
import { scaleFamilies } from './scaleFamilies'
import { health, settings } from './settings'
import { storage } from './storage'
import { trends } from './trends'

export const en = {
  about,
  backup,
  backupErrors,
  common,
  counts,
  csv,
  dates,
  forms,
  goal,
  health,
  importing,
  logs,
  measure,
  measurements,
  metrics,
  onboarding,
  paywall,
  privacy,
  profiles,
  report,
  scale,
  scaleFamilies,
  settings,
  storage,
  trends,
  units,
}
