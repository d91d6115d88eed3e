import { createSmtpMailer } from './mail/smtpMailer'
import { runServer } from './runServer'

await runServer(process.env, createSmtpMailer)
