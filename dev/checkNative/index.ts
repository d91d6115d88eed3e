import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { checkAndroidProject } from './androidProject'
import { checkBundle } from './bundle'
import { ROOT, runExpo } from './expoCli'
import { checkIosProject } from './iosProject'

const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'src/assets']
const PLATFORMS = ['ios', 'android'] as const

/** Each part works in an empty folder of its own. */
const PARTS: Record<string, (folder: string) => Promise<void>> = {
  async projects(folder) {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(ROOT, input), path.join(folder, input), {
        recursive: true,
      })
    }
    symlinkSync(
      path.join(ROOT, 'node_modules'),
      path.join(folder, 'node_modules'),
    )
    runExpo(folder, [
      'prebuild',
      '--no-install',
      '--template',
      path.join(ROOT, 'node_modules/expo/template.tgz'),
    ])
    await checkAndroidProject(path.join(folder, 'android'))
    checkIosProject(path.join(folder, 'ios'))
  },

  async bundles(folder) {
    const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform])
    runExpo(ROOT, [
      'export',
      ...platforms,
      '--source-maps',
      '--output-dir',
      folder,
    ])
    for (const platform of PLATFORMS) checkBundle(folder, platform)
  },
}

async function main(asked: string[]): Promise<void> {
  const names = Object.keys(PARTS)
  for (const name of asked.length > 0 ? asked : names) {
    const check = PARTS[name]
    if (!check) throw new Error(`Choose from: ${names.join(', ')}`)
    console.log(`Checking the iOS and Android ${name}…`)
    const folder = mkdtempSync(path.join(tmpdir(), 'kinweigh-'))
    try {
      await check(folder)
    } finally {
      rmSync(folder, { recursive: true, force: true })
    }
  }
  console.log('All as expected.')
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error)
  process.exitCode = 1
})
