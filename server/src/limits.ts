const MINUTE = 60
const HOUR = 60 * MINUTE
const DAY = 24 * HOUR

export const MEGABYTE = 1024 * 1024

export const LIMITS = {
  codeDigits: 6,
  codeLifeSeconds: 10 * MINUTE,
  codeTries: 5,
  tokenLifeSeconds: 90 * DAY,
  backupBytes: 32 * MEGABYTE,
  inflatedBytes: 512 * MEGABYTE,
  jsonBytes: 4096,
}

/** How many requests each window allows. */
export const RATES = {
  // A household or an office shares one address.
  codesPerClient: { requests: 300, windowSeconds: 15 * MINUTE },
  signInsPerClient: { requests: 1500, windowSeconds: 15 * MINUTE },
  codesPerEmail: { requests: 5, windowSeconds: 15 * MINUTE },
  // Every new code brings new tries, so this is what bounds patient guessing.
  dailyCodesPerEmail: { requests: 20, windowSeconds: DAY },
}
