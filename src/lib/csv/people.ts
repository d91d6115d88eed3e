import type { Profile } from '@/lib/validators'

import { nameKey, namesInFile, readName } from './names'
import type { WrittenRow } from './readRow'
import type { FilePerson, FileRow, Owners } from './types'

/** Feet and inches make a height differ a little between apps. */
const SAME_HEIGHT_CM = 1

interface Roll {
  /** Counts a row for its person, and gives that person's key. */
  count: (
    written: WrittenRow,
    row: Pick<FileRow, 'takenAt' | 'weightKg'>,
  ) => string
  people: () => FilePerson[]
}

/** Gathers the people in a file, in the order in which they appear. */
export function createRoll(): Roll {
  const nameKeys = new Map<string, string>()
  const entries = new Map<string, { person: FilePerson; latestAt: number }>()
  return {
    people: () => Array.from(entries.values(), ({ person }) => person),

    count({ nameText, heightCm }, { takenAt, weightKg }) {
      const name = readName(nameText)
      if (!nameKeys.has(name)) nameKeys.set(name, nameKey(name))
      const key = name ? `name:${nameKeys.get(name)}` : `height:${heightCm}`
      const entry = entries.get(key) ?? {
        person: {
          key,
          name: name || null,
          heightCm,
          count: 0,
          latestWeightKg: 0,
        },
        latestAt: takenAt,
      }
      entries.set(key, entry)
      entry.person.count++
      if (takenAt >= entry.latestAt) {
        entry.latestAt = takenAt
        entry.person.latestWeightKg = weightKg
      }
      return key
    },
  }
}

function ownerOf(
  { name, heightCm }: FilePerson,
  isAlone: boolean,
  profiles: readonly Profile[],
): { profile?: Profile; isSure: boolean } {
  if (name !== null) {
    const isNamed = (each: { name: string }): boolean =>
      nameKey(each.name) === nameKey(name)
    const profile = namesInFile(profiles).find(isNamed)?.profile
    const hasNamesake = profiles.filter(isNamed).length > 1
    return { profile, isSure: profile !== undefined && !hasNamesake }
  }
  const fitting = profiles.filter((profile) =>
    heightCm === null
      ? isAlone
      : Math.abs(profile.heightCm - heightCm) <= SAME_HEIGHT_CM,
  )
  if (fitting.length !== 1) return { isSure: false }
  return { profile: fitting[0], isSure: isAlone && profiles.length === 1 }
}

/** A name settles whose rows are whose, as does there being nobody else. A height only suggests it. */
export function matchPeople(
  people: readonly FilePerson[],
  profiles: readonly Profile[],
): { owners: Owners; isSettled: boolean } {
  const owners: Owners = {}
  let isSettled = true
  for (const person of people) {
    const { profile, isSure } = ownerOf(person, people.length === 1, profiles)
    if (profile) owners[person.key] = profile.id
    isSettled &&= isSure
  }
  return { owners, isSettled }
}
