import { t } from '@/lib/i18n'

import { bytesLE, startsWith } from '../../bytes'
import { clockFieldsOf, isStored } from '../../clock'
import type { Link } from '../../link'
import type { ConnectedFamily, Visit } from '../types'
import {
  COMPOSITION,
  decodeComposition,
  decodeWeight,
  redact,
  WEIGHT,
} from './frames'
import { createJoiner } from './joiner'
import { CHANGE_COUNTER, CONTROL_POINT, openUserSlots } from './userSlots'

const NAMES = /\bS?BF ?\d{2,3}\b|UC-352/i
const BEURER_COMPANY_ID = [0x11, 0x06]
const STALE_CLOCK_MS = 2000
const BURST_GAP_MS = 1500
const RESULT_DUE_MS = 30_000
const STAY_MS = 60_000
const STAY_AFTER_RESULT_MS = 10_000

async function setClock({ find, write }: Link): Promise<void> {
  const now = new Date()
  const [year, ...rest] = clockFieldsOf(now)
  const time = [...bytesLE(year, 2), ...rest]
  const currentTime = find('2a2b')
  if (currentTime) await write(currentTime, [...time, now.getDay() || 7, 0, 0])
  else await write(find('2a08'), time)
}

async function open(visit: Visit): Promise<void> {
  const { link, emit, hangUp } = visit
  const { find, subscribe } = link
  const slots = openUserSlots(visit)
  let resultCount = 0
  let hasWeighed = false
  let cancelHangUp: (() => void) | undefined

  const join = createJoiner(Boolean(find(COMPOSITION)), (event) => {
    resultCount++
    emit(event)
    if (isStored(event.result)) return
    hasWeighed = true
    if (!cancelHangUp) return
    emit({ type: 'status', status: 'connected' })
    cancelHangUp()
    cancelHangUp = link.after(STAY_AFTER_RESULT_MS, hangUp)
  })

  async function collectStored(): Promise<void> {
    const before = resultCount
    await link.pause(BURST_GAP_MS)
    if (resultCount > before) await collectStored()
  }

  const startedAt = Date.now()
  await setClock(link)
  // The first write can wait half a minute for pairing.
  if (Date.now() - startedAt > STALE_CLOCK_MS) await setClock(link)
  const [hearsComposition, hearsWeight] = await Promise.all([
    subscribe(find(COMPOSITION), (frame) =>
      join('composition', decodeComposition(frame)),
    ),
    subscribe(find(WEIGHT), (frame) => join('weight', decodeWeight(frame))),
    subscribe(find(CHANGE_COUNTER), () => undefined),
    subscribe(find(CONTROL_POINT), slots.onAnswer),
  ])
  if (!(find(WEIGHT) ? hearsWeight : hearsComposition)) {
    throw new Error('The scale refused the subscription')
  }
  if (!find(CONTROL_POINT)) return

  await slots.consentInTurn(collectStored)
  link.after(RESULT_DUE_MS, () => {
    if (!hasWeighed) emit({ type: 'status', status: 'noResult' })
  })
  // While connected, some of these scales will not weigh anyone else.
  cancelHangUp = link.after(hasWeighed ? STAY_AFTER_RESULT_MS : STAY_MS, hangUp)
}

/** The Bluetooth Weight Scale and Body Composition services. */
export const standard: ConnectedFamily = {
  id: 'standard',
  mode: 'connected',
  label: () => t('scaleFamilies.standard'),
  kindOf: ({ find }) => (find(COMPOSITION) ? 'standard_bcs' : 'standard_ws'),
  advertises: ({ name, serviceUuids, manufacturerData }) =>
    serviceUuids.includes('181d') ||
    serviceUuids.includes('181b') ||
    NAMES.test(name ?? '') ||
    manufacturerData.some((block) => startsWith(block, BEURER_COMPANY_ID)),
  owns: ({ find }) => Boolean(find(WEIGHT) ?? find(COMPOSITION)),
  open,
  redact,
}
