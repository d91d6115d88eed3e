import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase'
import { type ServerProcess, startServerProcess } from './serverProcess'

export interface TestServer extends Omit<ServerProcess, 'stop'> {
  database: ScratchDatabase
  /** Ends the server and drops its database. */
  stop: () => Promise<void>
}

/** The real server with the console mailer and a database of its own, for Jest, Playwright and benchmarks. */
export async function startTestServer(
  settings: Record<string, string> = {},
): Promise<TestServer> {
  const database = await createScratchDatabase()
  try {
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      ...settings,
    })
    return {
      ...server,
      database,
      stop: () => server.stop().then(database.drop),
    }
  } catch (error) {
    await database.drop()
    throw error
  }
}
