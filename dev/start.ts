import { existsSync } from 'node:fs'

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently'

import { devServerPort } from './server/defaults'

// Expo would look only in dev/, which is the project that it starts.
if (existsSync('.env')) process.loadEnvFile('.env')

const commands: ConcurrentlyCommandInput[] = [
  {
    name: 'app',
    command: 'expo start dev --web --dev-client --port 8081',
    // Expo shows its QR code and reads keys only when it has the terminal itself.
    raw: true,
  },
]

if (process.env.DATABASE_URL) {
  process.env.EXPO_PUBLIC_BACKUP_URL ||= `http://localhost:${devServerPort()}`
  commands.push({
    name: 'server',
    command: 'node --import tsx dev/server/index.ts',
  })
} else {
  const place = process.env.EXPO_PUBLIC_BACKUP_URL || 'an in-memory backup'
  console.log(
    `DATABASE_URL is not set, so no backup server starts: the app uses ${place}.`,
  )
}

// Expo takes Ctrl-C as a key and exits, so whichever ends first ends the other.
const { result } = concurrently(commands, {
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
})
result.catch(() => {
  process.exitCode = 1
})
