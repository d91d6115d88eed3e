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

/** Reports one part of a job as the stretch from `from` to `to` of the whole. */
export function stretch(
  onProgress: OnProgress,
  from: number,
  to: number,
): OnProgress {
  return (fraction) => onProgress(from + fraction * (to - from))
}
