import { scaleRecordingStore } from '@/stores/ScaleRecordingStore'

import { replayCapture } from '../../../dev/replay/replayCapture'
import { parseCapture } from '../../../dev/standIns/capturePlayer'
import { fakeTheClock, openBathroom, wait } from '../../../test/scales/bathroom'
import { okokC0 } from '../../../test/scales/frames'
import { simulateScale } from '../../../test/scales/simulatedScale'
import { simulateSlotScale } from '../../../test/scales/slotScale'

fakeTheClock()

async function record({ app }, name, during) {
  const { start, share } = scaleRecordingStore(app).getState()
  start({ deviceId: 'scale', name })
  await during()
  await share()
  jest.useRealTimers()
  return parseCapture(app.services.files.shared[0].content)
}

it("shares one device's broadcasts as a capture that replays", async () => {
  const room = await openBathroom()
  const capture = await record(room, 'OKOK scale', async () => {
    room.advertise({ deviceId: 'neighbour', ...okokC0(9000, 0x25) })
    await room.flag(70, 1000, 450)
  })
  expect(capture.frames).toHaveLength(4)
  expect(await replayCapture(capture)).toMatchObject([
    { weightKg: 70, impedanceOhm: 450 },
  ])
})

it("leaves out the profile that a slot scale repeats, and keeps the scale's reading", async () => {
  const room = await openBathroom()
  const scale = simulateSlotScale(room.radio)
  await room.pair()
  room.weighIn().setListening(false)
  const capture = await record(room, 'BF720', async () => {
    await wait(5000)
    scale.weigh(70, 480)
    await wait()
  })

  expect(capture.person).toBeUndefined()
  // The last four bytes were BMI and height.
  expect(capture.frames.find(({ uuid }) => uuid === '2a9d').hex).toMatch(
    /0{8}$/,
  )
  expect(await room.weights(room.people[0])).toEqual([70])
  expect(await replayCapture(capture)).toMatchObject([
    { weightKg: 70, impedanceOhm: 480 },
  ])
})

it('listens to an unknown device without writing to it or reading its user data', async () => {
  const room = await openBathroom()
  const services = { ffb0: ['ffb2'], '181c': ['2a85'] }
  const scale = simulateScale(room.radio, { name: 'Hoffen', services })
  const capture = await record(room, 'Hoffen', async () => {
    await wait(12_000)
    scale.peer.send('ffb2', [0xfa, 0x01])
  })
  expect(scale.log).toEqual(['subscribe ffb2'])
  expect(capture.frames).toMatchObject([{ uuid: 'ffb2', hex: 'fa01' }])
})

it('says what is wrong with a file that is not a capture', () => {
  expect(() => parseCapture('{"device":{},"frames":[]}')).toThrow('startedAt')
})
