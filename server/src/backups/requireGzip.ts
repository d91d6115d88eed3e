import { createGunzip } from 'node:zlib'

import { Refusal } from '../http/Refusal'
import { LIMITS, MEGABYTE } from '../limits'
import { MESSAGES } from '../messages'

/** Inflates off the main thread and keeps nothing, so that a truncated or damaged file cannot replace a good backup. */
export function requireGzip(bytes: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    const gunzip = createGunzip({ chunkSize: MEGABYTE / 2 })
    const refuse = (): void => reject(new Refusal(400, MESSAGES.notGzip))
    let inflatedBytes = 0
    gunzip.on('data', (chunk: Buffer) => {
      inflatedBytes += chunk.length
      if (inflatedBytes <= LIMITS.inflatedBytes) return
      gunzip.destroy()
      reject(new Refusal(413, MESSAGES.inflatesTooFar))
    })
    gunzip.on('error', refuse)
    // zlib takes no input at all for a whole file.
    gunzip.on('end', bytes.length > 0 ? resolve : refuse)
    gunzip.end(bytes)
  })
}
