import { DAY_MS } from '@/lib/time/days'
import { profileStore } from '@/stores/ProfileStore'

import {
  fakeTheClock,
  fillDisk,
  openBathroom,
  wait,
} from '../../../test/scales/bathroom'
import { simulateSlotScale } from '../../../test/scales/slotScale'

fakeTheClock()

const GREETING = [
  /^2a2b eb07010c071e00020000$/,
  /^subscribe 2a9c$/,
  /^subscribe 2a9d$/,
  /^subscribe 2a99$/,
  /^subscribe 2a9f$/,
  /^2a9f 01....$/,
  /^2a9f 0201....$/,
  /^2a85 c6070511$/,
  /^2a8c 01$/,
  /^2a8e aa00$/,
  /^0004 03$/,
  /^2a99 01000000$/,
  /^0006 00$/,
]

async function withSlotScale({ last, capacity, ...settings } = {}) {
  const room = await openBathroom(last)
  const scale = Object.assign(simulateSlotScale(room.radio, capacity), settings)
  await room.pair()

  async function reconnect(ms = 10_000) {
    room.radio.dropConnections()
    await wait(ms)
  }
  const requests = (opcode) =>
    scale.log.filter((entry) => entry.startsWith(`2a9f ${opcode}`))
  return { ...room, scale, reconnect, requests }
}

it('registers, consents, describes the person and asks for a weigh-in', async () => {
  const { scale, scales, history, people } = await withSlotScale()
  await wait(1000)
  expect(scale.log).toEqual(GREETING.map((step) => expect.stringMatching(step)))
  expect(scales().link).toBe('learning')

  scale.weigh(70, 480)
  await wait(10_000)
  expect(await history(people[0])).toMatchObject([
    { weightKg: 70, impedanceOhm: 480 },
  ])
  // It has hung up, so that the scale can weigh by itself.
  await wait(20_000)
  expect(scale.peer).toBeNull()
})

it.each(GREETING.map((_, index) => index + 1))(
  'recovers with one slot when the link drops at step %i',
  async (dropAt) => {
    const { scale, scales, weights, people } = await withSlotScale({ dropAt })
    await wait(5000)
    scale.weigh(70)
    await wait(10_000)
    expect(await weights(people[0])).toEqual([70])
    expect(scale.users.size).toBe(1)
    expect(scales().slotProblems).toEqual([])
  },
)

it("collects everyone's stored readings, and believes the slot over the weight", async () => {
  const { app, scale, reconnect, requests, weighIn, weights, people } =
    await withSlotScale({ last: [60, 85] })
  for (const person of [people[1], people[0]]) {
    await wait(5000)
    profileStore(app).getState().choose(person.id)
  }
  await wait(5000)
  scale.users.get(1).stored.push({ kg: 84, at: Date.now() - DAY_MS })
  scale.users.get(2).stored.push({ kg: 61, at: Date.now() - DAY_MS })
  await reconnect()

  expect(await weights(people[0])).toEqual([60, 84])
  expect(await weights(people[1])).toEqual([85, 61])
  expect(requests('01')).toHaveLength(2)
  scale.weigh(61)
  await wait()
  expect(weighIn().sheet.ownerId).toBe(people[0].id)
})

describe('a wrong code', () => {
  async function refused() {
    const room = await withSlotScale()
    await wait(1000)
    const user = room.scale.users.get(1)
    user.code = (user.code + 1) % 10_000
    for (let round = 0; round < 3; round++) await room.reconnect()
    return { ...room, profileId: room.people[0].id, code: user.code }
  }

  it('is shown, and neither sent again nor replaced unasked', async () => {
    const { scales, requests, profileId } = await refused()
    expect(scales().slotProblems).toEqual([{ profileId, kind: 'wrongCode' }])
    expect([requests('01').length, requests('02').length]).toEqual([1, 2])
  })

  it.each([
    [
      'typing it in',
      ({ scales, profileId, code }) =>
        scales().enterSlot({ profileId, slot: 1, code }),
    ],
    [
      'registering again',
      ({ scales, profileId }) => scales().registerAgain(profileId),
    ],
  ])('is mended by %s', async (_, mend) => {
    const room = await refused()
    await mend(room)
    await wait(2000)
    room.scale.weigh(70)
    await wait()
    expect(room.scales().slotProblems).toEqual([])
    expect(room.weighIn().phase).toBe('locked')
  })

  it('goes with the profile', async () => {
    const { app, scales, profileId } = await refused()
    await profileStore(app).getState().remove(profileId)
    expect(scales().slotProblems).toEqual([])
  })

  it('refuses a code that no scale can hold', async () => {
    const { scales, profileId } = await refused()
    await expect(
      scales().enterSlot({ profileId, slot: 1, code: 10_000 }),
    ).rejects.toThrow('9999')
  })
})

it('shows a full scale, and asks it only once', async () => {
  const { scales, reconnect, requests } = await withSlotScale({ capacity: 0 })
  for (let round = 0; round < 3; round++) await reconnect()
  expect(scales().slotProblems).toMatchObject([{ kind: 'noFreeSlot' }])
  expect(requests('01')).toHaveLength(1)
})

it('does not fill the scale with users while their codes cannot be saved', async () => {
  const room = await withSlotScale()
  fillDisk(room)
  await wait(120_000)
  expect(room.scale.users.size).toBe(2)
  expect(room.scales().slotProblems).toMatchObject([{ kind: 'notRegistered' }])
})

it('waits for the pairing dialog, though that sends the app to the background', async () => {
  const { scale, scales, weighIn } = await withSlotScale({ bonded: false })
  await wait(1000)
  expect(scales().link).toBe('bonding')
  weighIn().setListening(false)
  await wait(20_000)
  scale.bonded = true
  await wait(3000)
  expect(scales().scale.slots).toHaveLength(1)
  expect(scale.peer).toBeNull()
})

it.each([
  ['pairing never finishes', false, 'bondFailed'],
  ['no result comes', true, 'noResult'],
])('says so when %s', async (_, bonded, link) => {
  const { scales } = await withSlotScale({ bonded })
  await wait(32_000)
  expect(scales().link).toBe(link)
})
