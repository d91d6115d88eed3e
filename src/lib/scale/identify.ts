import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'
import type { Scale } from '@/lib/validators'

import type { Family } from './families/types'
import { type Link, openLink } from './link'
import { familyConnected } from './recognise'
import type { Sighting } from './sightings'
import type { Radio } from './types'

export type ScaleIdentity = Pick<Scale, 'kind' | 'family' | 'deviceId' | 'name'>

export class UnsupportedScale extends ShownError {}

async function inspect(radio: Radio, sighting: Sighting): Promise<Link> {
  const device = { deviceId: sighting.deviceId, name: sighting.name ?? '' }
  try {
    const link = await openLink(radio, device)
    link.close()
    return link
  } catch (cause) {
    throw new ShownError(t('scaleFamilies.connectFailed'), { cause })
  }
}

/** Works out what a device is, connecting to it if its advertisements leave a doubt. */
export async function identify(
  radio: Radio,
  sighting: Sighting,
): Promise<ScaleIdentity> {
  const { deviceId, name, family: advertised } = sighting
  const identity = (family: Family, kind: Scale['kind']): ScaleIdentity => ({
    deviceId,
    name: name ?? family.label(),
    family: family.id,
    kind,
  })

  const inDoubt = !advertised || advertised.mode === 'connected'
  const link = inDoubt ? await inspect(radio, sighting) : undefined
  const family = link ? familyConnected(link) : advertised
  if (family?.mode === 'broadcast') return identity(family, family.kind)
  if (family?.mode === 'unsupported')
    throw new UnsupportedScale(family.reason())
  if (family && link) return identity(family, family.kindOf(link))
  throw new UnsupportedScale(t('scaleFamilies.why.unknown'))
}
