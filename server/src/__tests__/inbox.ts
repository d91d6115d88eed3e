import { once } from 'node:events'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

/** A loopback mail server that wants a login. While `refusing`, it rejects each mail and quotes it in the error. */
export async function startInbox() {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong login'), {
        user: username,
      }),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream)
      inbox.mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        raw,
      })
      done(
        inbox.refusing
          ? new Error(`Refused: ${raw.match(/code is .*/)}`)
          : null,
      )
    },
  })
  const listener = smtp.listen(0, '127.0.0.1')
  await once(listener, 'listening')

  const inbox = {
    url: `smtp://kinweigh:p%40ss@127.0.0.1:${listener.address().port}`,
    mails: [],
    refusing: false,
    codeFor: (email) =>
      inbox.mails
        .findLast(({ to }) => to.includes(email))
        .raw.match(/code is (\d+)/)[1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  }
  return inbox
}
