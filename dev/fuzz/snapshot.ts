import assert from 'node:assert/strict'
import { gunzipSync, gzipSync } from 'node:zlib'

import { buf as crc32 } from 'crc-32'
import fc from 'fast-check'

import { type Contents, readContents } from '@/lib/backup/contents'
import { restore } from '@/lib/backup/restore'
import {
  closingLine,
  type Snapshot,
  SnapshotError,
} from '@/lib/backup/snapshot/format'
import { readSnapshot } from '@/lib/backup/snapshot/readSnapshot'
import { writeSnapshot } from '@/lib/backup/snapshot/writeSnapshot'
import { openDatabase } from '@/lib/storage/database'
import { isLive } from '@/lib/storage/entries'
import { dayOf } from '@/lib/time/days'

import { createMemoryKeyValue } from '../standIns/memoryKeyValue'

const AT = Date.UTC(2026, 0, 15)
const person = {
  name: 'Zoë',
  sex: 'female',
  birthDate: '1990-05-17',
  heightCm: 170,
  mode: 'normal',
  avatarColor: '#5643DC',
  createdAt: AT,
  updatedAt: AT,
}
// prettier-ignore
const weighIn = [AT, AT, 60, 0, 71.78, 557, 0, null, 0, 0, 170, 35, 0, 0, 24.8, 35, 44.3, 33.1, 2.3, 14.3, 47.4, 33, 6, 1469, 27, 46.6, 63.6, 100, 'balanced']

// prettier-ignore
const SOUND = {
  kinweighBackup: 1,
  createdAt: AT,
  household: {
    profiles: [{ id: 'p1', ...person }, { id: 'p2', ...person }],
    scales: [{ id: 's1', kind: 'chipsea', deviceId: 'AA', name: '', lastSeenAt: AT, slots: [], updatedAt: AT }],
    goals: [{ id: 'g1', profileId: 'p1', startWeightKg: 72, targetWeightKg: 68, targetDate: '2026-06-01', activityLevel: 'light', createdAt: AT, updatedAt: AT }],
    tombstones: [{ id: 'p3', deletedAt: AT + 1 }],
    units: { weight: 'st', height: 'ftIn', updatedAt: AT },
  },
  'm/p1/2026-01': [['m1', ...weighIn], ['m2', AT]],
  'm/p2/2026-01': [['m3', ...weighIn]],
  'l/p1/water/2026-01': [['l1', AT, AT, 0, { ml: 250 }]],
}

/** A document in the snapshot's layout, with a checksum that is right whatever it holds. */
export function seal(document: object): Uint8Array {
  const members = Object.entries(document).map(
    ([name, value]) => `${JSON.stringify(name)}:${JSON.stringify(value)},\n`,
  )
  const body = `{${members.join('')}`
  return gzipSync(body + closingLine(crc32(Buffer.from(body))))
}

type Tree = Record<string, unknown>

function slotsOf(tree: Tree): [Tree, string][] {
  return Object.entries(tree).flatMap(([key, value]): [Tree, string][] => [
    [tree, key],
    ...(value && typeof value === 'object' ? slotsOf(value as Tree) : []),
  ])
}

// prettier-ignore
const oddName = fc.constantFrom(
  'p1', 'p2', 'p3', 'm1', 'm2', 'g1', 'deletedAt', 'core', 'pending', 'constructor', '',
  'm/p1/2026-02', 'm/p1/2026-01.1', 'm/p3/2026-01', 'm/p1/water/2026-01', 'l/p2/bp/2026-01', 'l/p1/2026-01', 'm/../2026-01',
)
const anywhere = fc.noBias(fc.nat())

/** Values are replaced and members renamed, as a faulty or foreign writer might. */
const resealed = fc
  .array(
    fc.tuple(
      anywhere,
      fc.option(oddName, { freq: 2 }),
      fc.oneof(oddName, fc.double(), fc.jsonValue({ maxDepth: 2 })),
    ),
    { maxLength: 3 },
  )
  .map((edits) => {
    const document: Tree = JSON.parse(JSON.stringify(SOUND))
    for (const [place, name, value] of edits) {
      const slots = slotsOf(document)
      const [tree, key] = slots[place % slots.length] ?? [{}, '']
      const old = tree[key]
      if (name !== null) delete tree[key]
      tree[name ?? key] = name === null ? structuredClone(value) : old
    }
    return { file: seal(document), isResealed: true }
  })

/** Bytes are overwritten, cut or inserted, in the packed file or beneath the gzip. */
const corrupted = fc
  .tuple(
    fc.constantFrom('packed', 'unpacked', 'repacked'),
    anywhere,
    fc.oneof(fc.nat(2), fc.nat(2000)),
    fc.uint8Array({ maxLength: 3 }),
  )
  .map(([form, place, cut, inserted]) => {
    const bytes = [
      ...(form === 'packed' ? seal(SOUND) : gunzipSync(seal(SOUND))),
    ]
    bytes.splice(place % bytes.length, cut, ...inserted)
    const file = Uint8Array.from(bytes)
    return {
      file: form === 'repacked' ? gzipSync(file) : file,
      isResealed: false,
    }
  })

async function checkRestores(contents: Snapshot): Promise<void> {
  const keyValue = createMemoryKeyValue()
  async function restoreAndRestart(from: Contents): Promise<Contents> {
    await restore(
      await openDatabase(keyValue),
      { contents: from },
      false,
      () => undefined,
    )
    const database = await openDatabase(keyValue)
    const stored = await readContents(database)
    assert.ok(
      !database.measurements.hasUnreadablePages() &&
        !database.logs.hasUnreadablePages(),
    )
    return stored
  }

  const stored = await restoreAndRestart(contents)
  const owners = stored.household.profiles.map(({ id }) => id)
  const weighIns = [...stored.measurements.values()].flat().filter(isLive)
  const logs = [...stored.logs.values()].flat().filter(isLive)
  for (const ids of [owners, weighIns.map(({ id }) => id)]) {
    assert.equal(new Set(ids).size, ids.length)
  }
  for (const { profileId } of [
    ...weighIns,
    ...logs,
    ...stored.household.goals,
  ]) {
    assert.ok(owners.includes(profileId))
  }
  // Every list groups its records by day.
  for (const record of [...weighIns, ...logs]) {
    assert.ok(
      dayOf('at' in record ? record.at : record.takenAt, record.utcOffsetMin),
    )
  }

  const disk = new Map(keyValue.data)
  await restoreAndRestart(await readSnapshot(await writeSnapshot(stored)))
  assert.deepEqual(keyValue.data, disk)
}

/** A file is refused by name, or restores to a store that opens whole. Corruption never changes what is read. */
export const property = fc.asyncProperty(
  fc.oneof(resealed, corrupted),
  async ({ file, isResealed }) => {
    const snapshot = await readSnapshot(file).catch((error) => {
      if (!(error instanceof SnapshotError)) throw error
    })
    if (!snapshot) return
    if (isResealed) await checkRestores(snapshot)
    else assert.deepEqual(snapshot, await readSnapshot(seal(SOUND)))
  },
)
