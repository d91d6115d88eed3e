import type { AdSlot } from '@/lib/ads/types'
import type { BackupApi } from '@/lib/backup/types'
import type { Billing } from '@/lib/billing/types'
import type { Files } from '@/lib/files/types'
import type { HealthSink } from '@/lib/healthSink/types'
import type { DemoScale, Radio } from '@/lib/scale/types'
import type { SecretStore } from '@/lib/secrets/types'
import type { KeyValueStore } from '@/lib/storage/types'

/** Everything outside the app, handed in by an entry point. A screen says so when an optional one is absent. */
export interface Services {
  keyValue: KeyValueStore
  secrets: SecretStore
  files: Files
  newId: () => string
  hapticTick: () => void
  radio?: Radio
  demoScale?: DemoScale
  healthSink?: HealthSink
  billing?: Billing
  adSlot?: AdSlot
  backupApi?: BackupApi
}
