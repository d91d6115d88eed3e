import { useKeepAwake } from 'expo-keep-awake'

/** A locked phone stops scanning, and whoever is on the scale cannot tap it. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  return null
}
