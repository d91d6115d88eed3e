export const COUNTDOWN_MS = 10_000
export const IMPEDANCE_WAIT_MS = 8000
/** A flagged weight that comes again within this long is the same stand. */
export const FLAGGED_SILENCE_MS = 10_000
export const SILENCE_MS = 3000
