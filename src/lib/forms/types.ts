import type { ZodType } from 'zod'

/** A form without its screen: what it starts with, and how its text becomes a result. */
export interface FormRules<Values, Result> {
  initial: Values
  schema: ZodType<Result, Values>
}

/** What has been typed and not yet saved, by field name. */
export type FormDraft = Map<string, unknown>
