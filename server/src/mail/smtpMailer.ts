import { createTransport } from 'nodemailer'

import { LIMITS } from '../limits'
import type { Settings } from '../settings'
import type { Mailer } from './types'

// Nodemailer would wait for minutes, long after the app has given up.
const TIMEOUT_MS = 10_000

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from: MAIL_FROM,
        to: email,
        subject: 'Your Kinweigh sign-in code',
        text: [
          `Your Kinweigh sign-in code is ${code}`,
          `It works once, for ${LIMITS.codeLifeSeconds / 60} minutes.`,
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      })
    },
    close: () => transport.close(),
  }
}
