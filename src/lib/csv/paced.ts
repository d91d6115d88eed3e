import { createPacer, type OnProgress } from '@/utils/pacer'

/** Runs a step for each item in order, letting the screen draw between slices. */
export async function forEachPaced<T>(
  items: readonly T[],
  step: (item: T) => void | Promise<unknown>,
  onProgress?: OnProgress,
): Promise<void> {
  const pause = createPacer()
  let done = 0
  for (const item of items) {
    // Awaiting only real promises spares a turn of the queue for every row.
    const running = step(item)
    if (running) await running
    done++
    const paused = pause()
    if (!paused) continue
    onProgress?.(done / items.length)
    await paused
  }
}
