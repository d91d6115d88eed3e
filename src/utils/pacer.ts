const SLICE_MS = 20

/** From 0 to 1. */
export type OnProgress = (fraction: number) => void

/**
 * For long loops: awaiting the returned function lets the screen draw once a
 * slice of time has been used, and costs next to nothing otherwise.
 */
export function createPacer(): () => Promise<void> | undefined {
  let sliceEndsAt = performance.now() + SLICE_MS
  return () => {
    if (performance.now() < sliceEndsAt) return undefined
    return new Promise((resume) =>
      setTimeout(() => {
        sliceEndsAt = performance.now() + SLICE_MS
        resume()
      }),
    )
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
