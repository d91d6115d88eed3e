import { createPacer, type OnProgress } from './pacer'

const BATCH_SIZE = 8

/**
 * Runs an I/O step for every item, a few at a time. It rejects only once the
 * failing batch has settled, so nothing is still under way when it does.
 */
export async function inBatches<T>(
  items: readonly T[],
  step: (item: T) => Promise<unknown>,
  onProgress?: OnProgress,
): Promise<void> {
  const pause = createPacer()
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const running = items.slice(start, start + BATCH_SIZE).map(step)
    await Promise.allSettled(running)
    await Promise.all(running)
    onProgress?.((start + running.length) / items.length)
    await pause()
  }
}
