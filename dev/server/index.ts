import { runServer } from '../../server/src/runServer'
import { consoleMailer } from './consoleMailer'
import { devDatabaseUrl, devServerPort } from './defaults'

void runServer(
  {
    ...process.env,
    DATABASE_URL: devDatabaseUrl(),
    PORT: devServerPort(),
    // Required of every server, though the console mailer reads neither.
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'kinweigh@unused.invalid',
  },
  () => consoleMailer,
)
