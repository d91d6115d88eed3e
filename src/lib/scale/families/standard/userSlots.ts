import { type Profile, SLOT_LIMITS, type UserSlot } from '@/lib/validators'

import { bytesLE } from '../../bytes'
import type { Visit } from '../types'

export const CONTROL_POINT = '2a9f'
export const CHANGE_COUNTER = '2a99'

const REGISTER = 0x01
const CONSENT = 0x02
const ANSWER = 0x20
const SUCCESS = 1
const FAILED = 4
const REGISTER_WAIT_MS = 30_000
const CONSENT_WAIT_MS = 5000
const ACTIVITY_LEVEL = 3

/** Beurer and Sanitas keep two more characteristics in a service of their own. */
const VENDORS = [
  {
    names: /BF ?(105|720|915|950)|SBF ?7[2367]/i,
    service: 'ffff',
    activity: '0004',
    measure: '0006',
  },
  {
    names: /BF ?(450|500)/i,
    service: 'ffff',
    activity: 'fff2',
    measure: 'fff4',
  },
  {
    names: /BF ?(600|788|850)/i,
    service: 'fff0',
    activity: 'fff3',
    measure: 'fff4',
  },
]

interface UserSlots {
  onAnswer: (frame: Uint8Array) => void
  /** `collect` resolves once a user's stored readings have arrived. */
  consentInTurn: (collect: () => Promise<void>) => Promise<void>
}

/** The User Data service. A scale that has it sends nothing until a user has consented. */
export function openUserSlots({ link, users, emit }: Visit): UserSlots {
  const vendor = VENDORS.find(({ names }) => names.test(link.name))
  const waiting = new Map<number | undefined, (answer: Uint8Array) => void>()

  /** The result code and what follows it. Empty when there was no answer. */
  async function ask(request: number[], waitMs: number): Promise<number[]> {
    const answer = new Promise<Uint8Array>((resolve) =>
      waiting.set(request[0], resolve),
    )
    if (!(await link.write(link.find(CONTROL_POINT), request))) {
      throw new Error('The scale refused the request')
    }
    return [...((await Promise.race([answer, link.pause(waitMs)])) ?? [])]
  }

  async function register(profileId: string): Promise<UserSlot | undefined> {
    const code = Math.floor(Math.random() * (SLOT_LIMITS.code.max + 1))
    const [result, slot] = users.mayRegister(profileId)
      ? await ask([REGISTER, ...bytesLE(code, 2)], REGISTER_WAIT_MS)
      : []
    if (result !== SUCCESS || slot === undefined) {
      const kind = result === FAILED ? 'noFreeSlot' : 'notRegistered'
      users.report({ profileId, kind })
      return undefined
    }
    await users.keepSlot({ profileId, slot, code })
    return { profileId, slot, code }
  }

  async function consent({
    profileId,
    slot,
    code,
  }: UserSlot): Promise<boolean> {
    const request = [CONSENT, slot, ...bytesLE(code, 2)]
    // The first request can overtake the subscription.
    const result =
      (await ask(request, CONSENT_WAIT_MS))[0] ??
      (await ask(request, CONSENT_WAIT_MS))[0]
    if (result === undefined) throw new Error('The scale did not answer')
    if (result !== SUCCESS) users.report({ profileId, kind: 'wrongCode' })
    return result === SUCCESS
  }

  async function writeToVendor(
    characteristic: 'activity' | 'measure',
    value: number,
  ): Promise<void> {
    if (!vendor) return
    await link.write(link.find(vendor[characteristic], vendor.service), [value])
  }

  /** Scales differ in which of these they take, so a refusal is passed over. */
  async function describe({
    birthDate,
    sex,
    heightCm,
  }: Profile): Promise<void> {
    const [year = 0, ...monthAndDay] = birthDate.split('-').map(Number)
    await link.write(link.find('2a85'), [...bytesLE(year, 2), ...monthAndDay])
    await link.write(link.find('2a8c'), [sex === 'male' ? 0 : 1])
    await link.write(link.find('2a8e'), bytesLE(Math.round(heightCm), 2))
    await writeToVendor('activity', ACTIVITY_LEVEL)
    await link.write(link.find(CHANGE_COUNTER), [1, 0, 0, 0])
  }

  return {
    onAnswer(frame) {
      if (frame[0] === ANSWER) waiting.get(frame[1])?.(frame.subarray(2))
    },

    async consentInTurn(collect) {
      for (const { profile, slot: saved, weighsNext } of users.turns()) {
        const slot = saved ?? (await register(profile.id))
        if (!slot || !(await consent(slot))) continue
        await describe(profile)
        if (weighsNext) await writeToVendor('measure', 0)
        else await collect()
        if (!saved) emit({ type: 'status', status: 'learning' })
      }
    },
  }
}
