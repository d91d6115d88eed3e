import { t } from '@/lib/i18n'
import type { Scale } from '@/lib/validators'
import type { Status, Tone } from '@/types/display'

import type { RadioProblem } from './types'
import type { LinkStatus } from './views'

const TONES: Record<LinkStatus, Tone> = {
  noScale: 'brand',
  needsPairing: 'brand',
  waiting: 'neutral',
  connecting: 'neutral',
  bonding: 'brand',
  connected: 'healthy',
  learning: 'healthy',
  noResult: 'high',
  bondFailed: 'high',
  connectFailed: 'high',
  unsupported: 'high',
  noBluetooth: 'high',
  bluetoothOff: 'high',
  denied: 'high',
  locationOff: 'high',
  scanFailed: 'high',
}

const RADIO_PROBLEMS: readonly LinkStatus[] = [
  'noBluetooth',
  'bluetoothOff',
  'denied',
  'locationOff',
  'scanFailed',
] satisfies RadioProblem[]

export function isRadioProblem(link: LinkStatus): link is RadioProblem {
  return RADIO_PROBLEMS.includes(link)
}

export function presentLink(link: LinkStatus, scale: Scale | null): Status {
  if (scale?.kind === 'demo') {
    return { label: t('scale.demo'), icon: 'flask', tone: 'healthy' }
  }
  const tone = TONES[link]
  return {
    tone,
    icon: tone === 'high' ? 'warning' : 'bluetooth',
    label: t(`scale.links.${link}.title`, { name: scale?.name }),
  }
}
