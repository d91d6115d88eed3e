import { install } from '@sinonjs/fake-timers'

export async function onVirtualClock<T>(
  now: Date,
  run: (clock: ReturnType<typeof install>) => Promise<T>,
): Promise<T> {
  const clock = install({
    now,
    toFake: [
      'Date',
      // Or a slow machine would make a long loop yield to a timer that nobody runs.
      'performance',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
    ],
    loopLimit: 10_000_000,
  })
  try {
    return await run(clock)
  } finally {
    clock.uninstall()
  }
}
