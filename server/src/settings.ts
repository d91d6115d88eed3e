import { z } from 'zod'

const wholeNumber = z.string().regex(/^\d+$/).transform(Number)

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('an address like postgres://user:password@host:5432/database'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('an address like smtps://user:password@host:465'),
  MAIL_FROM: z
    .string()
    .regex(/\S@\S/)
    .describe('a sender like Kinweigh <backup@example.com>'),
  PORT: wholeNumber.pipe(z.number().max(65535)).describe('a port number'),
  HOST: z.string().optional().describe('the address to listen on'),
  TRUSTED_PROXIES: wholeNumber
    .default(0)
    .describe('the number of proxies in front of the server'),
})

export type Settings = z.infer<typeof settingsSchema>

/** Throws with a line for each missing or invalid setting. Values may hold passwords, so none is quoted. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  )
  const { data, error } = settingsSchema.safeParse(given)
  if (data) return data

  const lines = Object.entries(settingsSchema.shape)
    .filter(([name]) => error.issues.some(({ path }) => path[0] === name))
    .map(
      ([name, { description }]) =>
        `${name} is ${given[name] ? 'not valid' : 'missing'}: set it to ${description}.`,
    )
  throw new Error(lines.join('\n'))
}
