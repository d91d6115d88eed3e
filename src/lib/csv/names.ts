import type { Profile } from '@/lib/validators'

/** What a spreadsheet would run as a formula, and what would look like an escaped one. */
export const FORMULA = /^'*[=+\-@\t\r]/

/** Takes off the apostrophe that keeps a name from being run as a formula. */
export function readName(cell: string): string {
  const name = cell.trim()
  return name[0] === "'" && FORMULA.test(name) ? name.slice(1) : name
}

/** The same for names that differ only in case, spacing or how an accent is stored. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()
}

/** Each profile with its name in a file. Namesakes are numbered, so that they stay two people. */
export function namesInFile(
  profiles: readonly Profile[],
): { profile: Profile; name: string }[] {
  const taken = new Set<string>()
  return profiles.map((profile) => {
    let { name } = profile
    for (let number = 2; taken.has(nameKey(name)); number++) {
      name = `${profile.name} (${number})`
    }
    taken.add(nameKey(name))
    return { profile, name }
  })
}
