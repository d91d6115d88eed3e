import { existsSync } from 'node:fs'
import path from 'node:path'

export const PHONE = { width: 390, height: 844 }

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter)
  const onPath = folders.flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  )
  const found =
    process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file))
  if (!found)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    )
  return found
}
