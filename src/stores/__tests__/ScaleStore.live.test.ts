import { settingsStore } from '@/stores/SettingsStore'

import { fakeTheClock, openBathroom, wait } from '../../../test/scales/bathroom'
import { eufyFrame } from '../../../test/scales/frames'
import { QN_SERVICES, simulateQnScale } from '../../../test/scales/qnScale'
import { simulateScale } from '../../../test/scales/simulatedScale'

fakeTheClock()

describe.each(Object.keys(QN_SERVICES))('a QN scale on %s', (service) => {
  async function withQnScale({ dropAt, weight = 'kg', ...model } = {}) {
    const room = await openBathroom()
    const scale = Object.assign(
      simulateQnScale(room.radio, { service, ...model }),
      { dropAt },
    )
    await settingsStore(room.app).getState().setUnits({ weight })
    await room.pair()
    await wait(5000)
    return { ...room, scale }
  }

  it.each([
    {},
    { divisor: 10 },
    { weight: 'lb', unit: 2 },
    ...[1, 2, 3, 4, 5].map((dropAt) => ({ dropAt })),
  ])('is greeted and read once, given %j', async (options) => {
    const { scale, history, people } = await withQnScale(options)
    scale.show(60)
    for (let repeat = 0; repeat < 4; repeat++) {
      scale.show(81.2, true, 512)
      await wait(200)
    }
    await wait(10_000)
    expect(await history(people[0])).toMatchObject([
      { weightKg: 81.2, impedanceOhm: 512 },
    ])
    expect(scale.log).toContain(`${QN_SERVICES[service].commands} 1f05151049`)
  })

  it('discards the reading when the link drops before the lock', async () => {
    const { scale, weighIn } = await withQnScale()
    scale.show(60)
    scale.peer.hangUp()
    await wait()
    expect(weighIn()).toMatchObject({ phase: 'stepOn', connectionLost: true })
  })

  it('is named as unsupported, and left alone, if its firmware is newer', async () => {
    const { scale, scales } = await withQnScale({ helloLength: 18 })
    await wait(120_000)
    expect(scales()).toMatchObject({
      link: 'unsupported',
      unsupportedReason: expect.stringContaining('newer firmware'),
    })
    expect(scale).toMatchObject({ connections: 2, peer: null })
  })
})

it('gives a eufy scale its unit and the time, and reads it', async () => {
  const { radio, pair, history, people } = await openBathroom()
  const scale = simulateScale(radio, {
    name: 'eufy T9146',
    services: { fff0: ['fff1', 'fff4'] },
  })
  await pair()
  await wait(1000)
  expect(scale.log).toEqual([
    'subscribe fff4',
    'fff1 fd370001000000000000cb',
    'fff1 f107eb010c071e00',
  ])
  scale.peer.send('fff4', eufyFrame(75.7, 0, 427))
  await wait(10_000)
  expect(await history(people[0])).toMatchObject([
    { weightKg: 75.7, impedanceOhm: 427 },
  ])
})
