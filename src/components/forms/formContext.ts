import { createFormHookContexts, useStore } from '@tanstack/react-form'
import type { TextInput } from 'react-native'

export const contexts = createFormHookContexts()

type Focusable = Pick<TextInput, 'focus'>

const inputsByForm = new WeakMap<object, Map<string, Focusable | null>>()

/** A form's inputs by field name, so that a refused submit can focus the first one at fault. */
export function inputsOf(form: {
  store: object
}): Map<string, Focusable | null> {
  const inputs = inputsByForm.get(form.store) ?? new Map()
  inputsByForm.set(form.store, inputs)
  return inputs
}

export interface BoundField<Value> {
  value: Value
  /** Held back until the field has been left or the form submitted. */
  error: string | undefined
  onChange: (value: Value) => void
  onBlur: () => void
  onSubmit: () => void
  register: (input: Focusable | null) => void
}

export function useBoundField<Value>(): BoundField<Value> {
  const field = contexts.useFieldContext<Value>()
  const { form } = field
  const { value, meta } = useStore(field.store, (state) => state)
  const submitted = useStore(
    form.store,
    (state) => state.submissionAttempts > 0,
  )
  const issue: { message: string } | undefined = meta.errors[0]
  return {
    value,
    error: submitted || meta.isBlurred ? issue?.message : undefined,
    onChange: field.handleChange,
    onBlur() {
      field.handleBlur()
      void form.validate('change')
    },
    onSubmit: () => void form.handleSubmit(),
    register: (input) => void inputsOf(form).set(field.name, input),
  }
}
