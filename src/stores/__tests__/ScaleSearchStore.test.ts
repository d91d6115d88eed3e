import { scaleSearchStore, SEARCH_MS } from '@/stores/ScaleSearchStore'

import { createRadioScene } from '../../../dev/standIns/radioScene'
import {
  fakeTheClock,
  openBathroom,
  wait,
  withOkokScale,
} from '../../../test/scales/bathroom'
import { miV1, okokC0 } from '../../../test/scales/frames'
import { simulateScale } from '../../../test/scales/simulatedScale'

fakeTheClock()

describe('the search', () => {
  it('lists nameless scales with their live weight, in a steady order, for 15 s', async () => {
    const { search, advertise } = await openBathroom()
    await search().search()
    advertise({ deviceId: 'far', rssi: -90, ...okokC0(0, 0x24) })
    advertise({ deviceId: 'near', rssi: -50 })
    advertise({ deviceId: 'near', rssi: -50, ...okokC0(7015, 0x24) })
    advertise({ deviceId: 'far', rssi: -90, ...okokC0(0, 0x24) })
    await wait(SEARCH_MS - 1)
    expect(search().devices).toMatchObject([
      { deviceId: 'far', name: 'OKOK scale', signal: 'weak', weightKg: null },
      { deviceId: 'near', signal: 'strong', weightKg: 70.15 },
    ])
    await wait(1)
    expect(search().status).toBe('done')
  })

  it('is untouched by other devices until all are asked for', async () => {
    const { app, radio, search } = await openBathroom()
    await search().search()
    const onChange = jest.fn()
    scaleSearchStore(app).subscribe(onChange)
    createRadioScene(radio).setFlood(500)
    await wait(2000)
    expect(onChange).not.toHaveBeenCalled()
    search().setShowAll(true)
    expect(search().devices).toHaveLength(40)
  })

  it('waits out a denied permission, then gives a whole 15 s', async () => {
    const { radio, search } = await openBathroom()
    radio.setProblem('denied')
    await search().search()
    await wait(60_000)
    expect(search()).toMatchObject({ status: 'searching', problem: 'denied' })
    radio.setProblem(null)
    expect(search()).toMatchObject({
      problem: null,
      endsAt: Date.now() + SEARCH_MS,
    })
  })

  it('says when there is no radio', async () => {
    const { search } = await openBathroom([null], { radio: undefined })
    await search().search()
    expect(search().problem).toBe('noBluetooth')
  })
})

describe('pairing', () => {
  const XIAOMI = '00002a2f-0000-3512-2118-0009af100700'

  it.each([
    ['BF950', { '181b': ['2a9c'], '181d': ['2a9d'] }, 'standard_bcs'],
    [
      'BF600',
      { '181d': ['2a9d'], fff0: ['fff1', 'fff2', 'fff4'] },
      'standard_ws',
    ],
    [null, { '181b': ['2a9c', XIAOMI] }, 'xiaomi'],
    ['Chipsea-BLE', { '181b': ['2a9c', 'fa9c'] }, 'chipsea'],
    ['Renpho-Scale', { fff0: ['fff1', 'fff2'] }, 'qn'],
    [null, { fff0: ['fff1', 'fff2', 'fff4'], ae00: ['ae01'] }, 'qn'],
    [null, { fff0: ['fff1', 'fff4'] }, 'eufy'],
  ])('tells %s with %j to be %s', async (name, services, kind) => {
    const { radio, pair, scales } = await openBathroom()
    simulateScale(radio, { name, services })
    expect(await pair()).toBe(true)
    expect(scales().scale.kind).toBe(kind)
  })

  it.each([
    ['RENPHO-Scale', { '181d': ['2a9d'] }, 'Renpho'],
    ['SANITAS SBF70', { ffe0: ['ffe1'] }, 'private protocol'],
    ['Mijia Scale S800 A1AB', {}, 'encrypts'],
    ['Lamp', { fff0: ['fff1', 'fff2'] }, 'does not recognise'],
  ])('names %s as unsupported', async (name, services, reason) => {
    const { radio, pair, search, scales } = await openBathroom()
    simulateScale(radio, { name, services })
    expect(await pair()).toBe(false)
    expect(search().pairing).toMatchObject({
      status: 'unsupported',
      message: expect.stringContaining(reason),
    })
    expect(scales().link).toBe('noScale')
  })

  it('never connects to a Xiaomi scale for the standard service that it lists', async () => {
    const { radio, pair, scales } = await openBathroom()
    const scale = simulateScale(radio, { services: { '181d': ['2a9d'] } })
    await pair(miV1(14_000, 0xa2))
    await wait(5000)
    expect([scales().scale.kind, scale.connections]).toEqual(['xiaomi', 0])
  })

  it('catches a Renpho scale that was paired before its name was heard', async () => {
    const { radio, scales, weighIn } = await openBathroom()
    simulateScale(radio, {
      name: 'Renpho-Scale',
      services: { '181d': ['2a9d'] },
    })
    await scales().pair({
      kind: 'standard_ws',
      family: 'standard',
      deviceId: 'scale',
      name: 'Scale',
    })
    weighIn().setListening(true)
    await wait(1000)
    expect(scales().link).toBe('unsupported')
  })

  it('reports a failed connection', async () => {
    const { pair, search } = await openBathroom()
    expect(await pair({ serviceUuids: ['181d'] })).toBe(false)
    expect(search().pairing.status).toBe('failed')
  })
})

describe('the current scale', () => {
  const slots = [{ profileId: 'maya', slot: 3, code: 1234 }]
  const restore = ({ database }) =>
    database.write(({ core, setCore }) => {
      const times = { lastSeenAt: Date.now() + 1, updatedAt: Date.now() + 1 }
      const identity = {
        kind: 'standard_ws',
        family: 'standard',
        name: 'BF720',
      }
      const other = {
        id: 'other',
        deviceId: 'elsewhere',
        slots,
        ...identity,
        ...times,
      }
      setCore({ scales: [other, ...core().scales] })
    })

  it("stays this phone's own when a backup brings another", async () => {
    const { app, relaunch } = await withOkokScale()
    await restore(app)
    expect((await relaunch()).scales().scale.kind).toBe('chipsea')
  })

  it('is paired again after a restore, and keeps its user slots', async () => {
    const { app, radio, pair, scales } = await openBathroom()
    await restore(app)
    expect(scales().link).toBe('needsPairing')
    simulateScale(radio, { name: 'BF720', services: { '181d': ['2a9d'] } })
    await pair()
    expect(scales().scale).toMatchObject({ deviceId: 'scale', slots })
    expect(app.database.core().scales[0].deviceId).toBe('elsewhere')
  })

  it('leaves a tombstone when forgotten, and is heard no more', async () => {
    const { app, scales, weighIn, flag } = await withOkokScale()
    const { id } = scales().scale
    await scales().forget()
    await flag(70)
    expect(app.database.core()).toMatchObject({
      scales: [],
      tombstones: [{ id }],
    })
    expect([scales().link, weighIn().phase]).toEqual(['noScale', 'stepOn'])
  })

  it('shows its link on Measure', async () => {
    const { radio, scales, stand } = await withOkokScale()
    const links = [scales().link]
    for (const step of [
      () => stand(0),
      () => wait(5000),
      () => radio.setProblem('bluetoothOff'),
      () => radio.setProblem(null),
    ]) {
      await step()
      links.push(scales().link)
    }
    expect(links).toEqual([
      'waiting',
      'connected',
      'waiting',
      'bluetoothOff',
      'waiting',
    ])
  })
})
