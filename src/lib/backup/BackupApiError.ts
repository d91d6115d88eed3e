import { ShownError } from '@/lib/errors'

/**
 * - `offline`: no answer in time
 * - `signedOut`: the token is no longer good
 * - `stale`: the server's backup is not the one being replaced
 * - `refused`: any other refusal, with the server's own message
 */
type BackupApiProblem = 'offline' | 'signedOut' | 'stale' | 'refused'

export class BackupApiError extends ShownError {
  readonly problem: BackupApiProblem

  constructor(problem: BackupApiProblem, message: string) {
    super(message)
    this.problem = problem
  }
}
