import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'

import { parseCapture } from '../standIns/capturePlayer'
import { replayCapture } from './replayCapture'

async function replayFile(file: string): Promise<void> {
  // npm runs scripts from the project's root, wherever it was called.
  const json = await readFile(resolve(process.env.INIT_CWD ?? '', file), 'utf8')
  const saved = await replayCapture(parseCapture(json))
  const weighIns = saved.map(({ weightKg, impedanceOhm, metrics }) => ({
    weightKg,
    impedanceOhm,
    metrics,
  }))
  console.log(JSON.stringify({ file, weighIns }))
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s replay -- FILE...')
    process.exitCode = 2
  }
  for (const file of files) {
    await replayFile(file).catch((error: Error) => {
      console.error(`${file}: ${error.message}`)
      process.exitCode = 1
    })
  }
}

void main(process.argv.slice(2))
