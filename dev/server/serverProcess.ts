import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

const START_TIMEOUT_MS = 60_000

export interface ServerProcess {
  url: string
  /** Everything that the process has printed. */
  output: () => string
  /** The newest code that the console mailer printed for an address. */
  codeFor: (email: string) => string
  /** Sends SIGTERM and gives the exit code. */
  stop: () => Promise<number | null>
}

/** Runs the real server on a free loopback port. Rejects with its output if it does not start. */
export async function startServerProcess(
  settings: Record<string, string>,
  entry = 'dev/server/index.ts',
): Promise<ServerProcess> {
  // Unlike a pipe, a file holds a request's lines by the time that its answer arrives.
  const folder = mkdtempSync(path.join(tmpdir(), 'kinweigh-server-'))
  const outputPath = path.join(folder, 'output.log')
  const file = openSync(outputPath, 'a')
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    cwd: path.join(__dirname, '../..'),
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      TRUSTED_PROXIES: '',
      ...settings,
    },
    stdio: ['ignore', file, file],
  })
  closeSync(file)

  let finalOutput: string | undefined
  const output = (): string => finalOutput ?? readFileSync(outputPath, 'utf8')
  const exited = once(child, 'exit').then(() => {
    finalOutput = output()
    rmSync(folder, { recursive: true })
    return child.exitCode
  })

  function stop(): Promise<number | null> {
    child.kill()
    return exited
  }

  function codeFor(email: string): string {
    const start = `Sign-in code for ${email.trim().toLowerCase()}: `
    const line = output()
      .split('\n')
      .findLast((text) => text.startsWith(start))
    if (!line) throw new Error(`No code has been sent to ${email}.`)
    return line.slice(start.length)
  }

  const deadline = Date.now() + START_TIMEOUT_MS
  while (finalOutput === undefined && Date.now() < deadline) {
    const port = output().match(/"listening","port":(\d+)/)?.[1]
    if (port) return { url: `http://127.0.0.1:${port}`, output, codeFor, stop }
    await sleep(25)
  }
  throw new Error(`The server exited with code ${await stop()}:\n${output()}`)
}
