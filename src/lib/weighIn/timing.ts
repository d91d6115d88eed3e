export const COUNTDOWN_MS = 10_000
export const IMPEDANCE_WAIT_MS = 8000
