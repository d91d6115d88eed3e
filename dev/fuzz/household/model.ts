/** The last change to one profile or weigh-in. */
export interface Version {
  at: number
  /** Null for a profile. */
  ownerId: string | null
  /** Null once deleted. A profile's is empty. */
  value: { takenAt?: number; weightKg?: number } | null
}

/** What a phone or a backup should hold, by id. It knows nothing of pages, journals or snapshots. */
export type Model = Readonly<Record<string, Version>>

export function liveProfileIds(model: Model): string[] {
  return Object.keys(only(model, ({ ownerId, value }) => !ownerId && !!value))
}

export function liveWeighIns(model: Model): Model {
  return only(model, ({ ownerId, value }) => !!ownerId && !!value)
}

export function only(
  model: Model,
  keeps: (version: Version) => boolean,
): Model {
  return Object.fromEntries(
    Object.entries(model).filter(([, version]) => keeps(version)),
  )
}

function union(here: Model, there: Model, bringBack: boolean): Model {
  const result = { ...here }
  for (const [id, theirs] of Object.entries(there)) {
    const ours = here[id]
    if (!ours || theirs.at > ours.at) result[id] = theirs
    else if (bringBack && theirs.value && !ours.value) {
      result[id] = { ...theirs, at: Date.now() }
    }
  }
  return result
}

/** A profile outlives the other side's deletion if it has a weigh-in that changed later. */
function profilesOf(side: Model, other: Model): Model {
  const profiles = { ...only(side, ({ ownerId }) => !ownerId) }
  for (const { ownerId, at } of Object.values(liveWeighIns(side))) {
    const id = ownerId ?? ''
    const [ours, theirs] = [side[id], other[id]]
    if (
      ours &&
      theirs?.value === null &&
      theirs.at > ours.at &&
      at > theirs.at
    ) {
      profiles[id] = { ...ours, at: theirs.at + 1 }
    }
  }
  return profiles
}

/** The merge rules of docs/storage.md. */
export function mergeModels(
  here: Model,
  there: Model,
  bringBack: boolean,
): Model {
  const profiles = union(
    profilesOf(here, there),
    profilesOf(there, here),
    bringBack,
  )
  const isOwned = ({ ownerId }: Version): boolean =>
    !!profiles[ownerId ?? '']?.value
  return {
    ...profiles,
    ...union(only(here, isOwned), only(there, isOwned), bringBack),
  }
}
