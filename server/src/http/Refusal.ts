import type { ContentfulStatusCode } from 'hono/utils/http-status'

/** Ends a request with a message that is written for the user. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message)
  }
}
