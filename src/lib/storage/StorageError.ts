import { ShownError } from '@/lib/errors'
import { t } from '@/lib/i18n'

type StorageProblem = 'unreadable' | 'newerFormat' | 'writeFailed' | 'tooLarge'

export class StorageError extends ShownError {
  readonly problem: StorageProblem

  constructor(problem: StorageProblem, cause?: unknown) {
    super(t(`storage.${problem}`), { cause })
    this.problem = problem
  }
}

/** Runs a disk step, and names its failure in the user's words. */
export async function orFail<T>(
  problem: StorageProblem,
  step: () => Promise<T>,
): Promise<T> {
  try {
    return await step()
  } catch (cause) {
    throw cause instanceof StorageError
      ? cause
      : new StorageError(problem, cause)
  }
}
