import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'

const HERMES_MAGIC = 'c61fbc03c103191f'
const NOT_FOR_RELEASE =
  /^\/(dev|test|server)\/|^\/src\/.*(\/__tests__\/|\.web\.tsx?$)/

/** Checks one platform's export by the list of modules in its source map. */
export function checkBundle(folder: string, platform: 'ios' | 'android'): void {
  const read = (name: string): Buffer => readFileSync(path.join(folder, name))
  const { fileMetadata } = JSON.parse(read('metadata.json').toString())
  const bundle: string = fileMetadata[platform].bundle
  assert.equal(
    read(bundle).toString('hex', 0, 8),
    HERMES_MAGIC,
    `The ${platform} bundle is not Hermes bytecode`,
  )

  const sources: string[] = JSON.parse(read(`${bundle}.map`).toString()).sources
  // Finding these also shows that paths are spelt as the pattern below expects.
  for (const source of [
    '/index.ts',
    `/src/lib/healthSink/platformHealthSink.${platform}.ts`,
  ]) {
    assert.ok(
      sources.includes(source),
      `The ${platform} bundle lacks ${source}`,
    )
  }
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source))
  assert.deepEqual(
    strays,
    [],
    `The ${platform} bundle holds ${strays.join(', ')}`,
  )
}
