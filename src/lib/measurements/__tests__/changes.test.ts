import { quantitiesFor } from '@/lib/units/quantities'
import { measurementStore } from '@/stores/MeasurementStore'

import { addMeasurement, addProfile, launch } from '../../../../test/builders'
import { measurementForm } from '../form'

test.each(['lb', 'st'])(
  'a record from another time zone, saved unchanged in %s, is the same record',
  async (weight) => {
    const app = await launch()
    const maya = await addProfile(app)
    const taken = {
      takenAt: Date.parse('2025-03-09T06:30:17Z'),
      utcOffsetMin: -480,
      weightKg: 73.35,
    }
    const stored = await addMeasurement(app, maya, taken)

    const { initial, schema } = measurementForm(
      quantitiesFor({ weight, height: 'cm' }),
      maya,
      stored,
    )
    expect(initial.moment).toEqual({ day: '2025-03-08', time: '22:30' })
    const saved = await measurementStore(app)
      .getState()
      .edit(stored, schema.parse(initial))

    expect(saved).toEqual({ ...stored, updatedAt: saved.updatedAt })
  },
)

test('an old weigh-in moves without today’s pregnancy, and never to before a birth', async () => {
  const app = await launch()
  const { move } = measurementStore(app).getState()
  const old = await addMeasurement(app, await addProfile(app), {
    takenAt: Date.UTC(2012, 0, 5),
  })

  const child = await addProfile(app, { birthDate: '2015-01-01' })
  await expect(move(old, child.id)).rejects.toThrow(
    /before the profile’s birth date/,
  )
  const expecting = await addProfile(app, { mode: 'pregnancy' })
  expect(await move(old, expecting.id)).toMatchObject({
    mode: 'normal',
    basis: 'impedance',
  })
})
