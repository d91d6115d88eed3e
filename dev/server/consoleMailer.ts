import type { Mailer } from '../../server/src/mail/types'

export const consoleMailer: Mailer = {
  sendCode: async (email, code) =>
    console.log(`Sign-in code for ${email}: ${code}`),
}
