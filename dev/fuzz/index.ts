import fc from 'fast-check'

const TARGETS = {
  frames: () => import('./frames'),
  weighIn: () => import('./weighIn'),
  csv: () => import('./csv'),
  snapshot: () => import('./snapshot'),
  household: () => import('./household'),
  healthSync: () => import('./healthSync'),
}

async function main([name = '', seconds = '60']: string[]): Promise<void> {
  if (!(name in TARGETS) || !(Number(seconds) > 0)) {
    throw new Error(
      `Usage: npm run fuzz -- ${Object.keys(TARGETS).join('|')} [seconds]`,
    )
  }
  const { property } = await TARGETS[name as keyof typeof TARGETS]()
  const result = await fc.check(property as fc.IRawProperty<unknown>, {
    numRuns: Number.MAX_SAFE_INTEGER,
    interruptAfterTimeLimit: Number(seconds) * 1000,
  })
  if (result.failed)
    throw new Error(fc.defaultReportMessage(result), {
      cause: result.errorInstance,
    })
  console.log(`${name}: ${result.numRuns} runs, no fault`)
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message, error.cause ?? '')
  process.exitCode = 1
})
