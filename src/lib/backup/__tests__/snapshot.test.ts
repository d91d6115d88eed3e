import { gunzipSync, gzipSync } from 'node:zlib'

import fc from 'fast-check'

import { addHistory, addWater, JUNE } from '@/lib/storage/__tests__/helpers'

import { property, seal } from '../../../../dev/fuzz/snapshot'
import { addMeasurement, addProfile, launch } from '../../../../test/builders'
import { readContents } from '../contents'
import { readSnapshot } from '../snapshot/readSnapshot'
import { writeSnapshot } from '../snapshot/writeSnapshot'

let app, maya, contents, file, document, june

const problemWith = (bytes) =>
  readSnapshot(bytes).then(
    () => null,
    ({ problem }) => problem,
  )

beforeEach(async () => {
  app = await launch()
  maya = await addProfile(app, { name: 'Zoë "🐘",\n' })
  await addMeasurement(app, maya, { takenAt: JUNE })
  await addWater(app, maya)
  contents = await readContents(app.database)
  file = await writeSnapshot(contents)
  document = JSON.parse(gunzipSync(file))
  june = `m/${maya.id}/2025-06`
})

it('is one gzipped JSON document, with the same rows as on disk', () => {
  expect(document).toMatchObject({
    kinweighBackup: 1,
    household: { profiles: [maya] },
    [june]: JSON.parse(app.services.keyValue.data.get(`g1/${june}`)),
    crc32: expect.any(Number),
  })
})

it('reads back what was written, also after being unpacked', async () => {
  const expected = { ...contents, createdAt: document.createdAt }
  expect(await readSnapshot(file)).toEqual(expected)
  expect(await readSnapshot(gunzipSync(file))).toEqual(expected)
})

it('reads back a month too full for one line', async () => {
  await addHistory(app, maya, 2000, { everyMs: 60_000 })
  const full = await readContents(app.database)
  const { measurements } = await readSnapshot(await writeSnapshot(full))
  expect(measurements.get(june)).toEqual(full.measurements.get(june))
})

it('refuses a flipped bit in any byte, unless the contents come out the same', async () => {
  const passed = []
  for (let index = 0; index < file.length; index++) {
    const flipped = file.with(index, file[index] ^ (1 << (index % 8)))
    if (await problemWith(flipped)) continue
    expect(await readSnapshot(flipped)).toEqual(await readSnapshot(file))
    passed.push(index)
  }
  // Only gzip's date and system bytes, and the odd spare bit, carry no contents.
  expect(passed.length).toBeLessThan(20)
})

describe('refuses by name', () => {
  const text = () => gunzipSync(file).toString()
  const bomb = (start) => gzipSync(start + ' '.repeat(20_000_000))

  it.each([
    ['damaged', 'a cut-off file', () => file.subarray(0, -40)],
    [
      'damaged',
      'a cut-off unpacked file',
      () => Buffer.from(text().replace(/"crc32.*\n/, '')),
    ],
    [
      'damaged',
      'a changed figure in a sound gzip',
      () => gzipSync(text().replace('"ml":250', '"ml":251')),
    ],
    [
      'damaged',
      'a missing month',
      () => gzipSync(text().replace(/"m\/.*\n/, '')),
    ],
    [
      'damaged',
      'a row that is no record',
      () => seal({ kinweighBackup: 1, [june]: [['id', 1, 2]] }),
    ],
    [
      'damaged',
      'a record in the wrong month',
      () => resealed({ [`m/${maya.id}/2025-07`]: document[june] }),
    ],
    [
      'damaged',
      'a member that names another storage key',
      () => resealed({ core: [] }),
    ],
    ['newerVersion', 'version 2', () => resealed({ kinweighBackup: 2 })],
    ['tooLarge', 'a file over 32 MB', () => new Uint8Array(32 * 2 ** 20 + 1)],
    ['tooLarge', 'a gzip bomb', () => bomb('')],
    [
      'tooLarge',
      'a gzip bomb that opens as a backup does',
      () => bomb('{"kinweighBackup":1,\n'),
    ],
    ['notABackup', 'an empty file', () => new Uint8Array()],
    ['notABackup', 'other JSON', () => Buffer.from('{"weights":[70]}')],
    ['notABackup', 'another gzip file', () => gzipSync('date,weight\n')],
  ])('%s: %s', async (problem, _name, make) => {
    expect(await problemWith(make())).toBe(problem)
  })
})

function resealed(changes) {
  const members = { ...document, ...changes }
  delete members.crc32
  return seal(members)
}

it('leaves out records whose profile is not in the backup', async () => {
  const { measurements } = await readSnapshot(
    resealed({ 'm/nobody/2025-06': document[june] }),
  )
  expect([...measurements.keys()]).toEqual([june])
})

it('refuses, or restores soundly, whatever it is given', () =>
  fc.assert(property, { seed: 1, numRuns: 500 }))
