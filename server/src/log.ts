/** Writes one line of JSON. */
export function log(event: string, fields: Record<string, unknown> = {}): void {
  console.log(JSON.stringify({ time: new Date(), event, ...fields }))
}

/** An error and its causes, outermost first. */
export function causesOf(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : []
}

function framesOf({ stack = '', message }: Error): string[] {
  const messageLines = message.split('\n').length
  return stack
    .split('\n')
    .slice(messageLines)
    .map((frame) => frame.trim())
}

/** Leaves every message out: Drizzle's quote the query's parameters, and a mail server's can quote the mail. */
export function logFailure(event: string, error: unknown): void {
  const causes = causesOf(error)
  log(event, {
    errors: causes.map((cause) => cause.code ?? cause.constructor.name),
    stack: causes[0] && framesOf(causes[0]),
  })
}
