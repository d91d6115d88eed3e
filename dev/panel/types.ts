import type { LaunchStore } from '@/stores/LaunchStore'
import type { Services } from '@/types/services'

import type { StandIns } from '../services'

export interface PanelProps extends StandIns {
  services: Services
  launch: LaunchStore
}
