import { z } from 'zod'

import { LIMITS } from '../limits'
import { MESSAGES } from '../messages'

const email = z
  .string(MESSAGES.badEmail)
  .trim()
  .toLowerCase()
  .max(254, MESSAGES.badEmail)
  .pipe(z.email(MESSAGES.badEmail))

// A code pasted from the mail often brings spaces with it.
const code = z
  .string(MESSAGES.badCode)
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .regex(/^\d+$/, MESSAGES.badCode)
  .length(LIMITS.codeDigits, MESSAGES.badCode)

export const codeRequestSchema = z.object({ email }, MESSAGES.badJson)
export const signInRequestSchema = z.object({ email, code }, MESSAGES.badJson)
