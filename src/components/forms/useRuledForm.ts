import {
  type AnyFormApi,
  createFormHook,
  revalidateLogic,
} from '@tanstack/react-form'
import { use } from 'react'

import { useTask } from '@/hooks/useTask'
import type { FormRules } from '@/lib/forms/types'

import { DraftContext } from './draft'
import { contexts, inputsOf } from './formContext'
import { DayField, MomentField, SegmentsField } from './pickedFields'
import { AmountField, TextField } from './textFields'

const { useAppForm } = createFormHook({
  ...contexts,
  fieldComponents: {
    AmountField,
    DayField,
    MomentField,
    SegmentsField,
    TextField,
  },
  formComponents: {},
})

/** A form that follows its rules and, when they are met, saves their result. A failed save keeps the text. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the form's type has a dozen inferred parameters
export function useRuledForm<Values extends object, Result>(
  { initial, schema }: FormRules<Values, Result>,
  save: (result: Result) => Promise<unknown>,
) {
  const { busy, failure, run } = useTask()
  const draft = use(DraftContext)
  const form = useAppForm({
    defaultValues: initial,
    // One validator for changes and submits, so that fixing one field clears a message on another.
    validationLogic: revalidateLogic({ mode: 'change' }),
    validators: { onDynamic: schema },
    canSubmitWhenInvalid: true,
    listeners: {
      onMount: ({ formApi }: { formApi: AnyFormApi }) =>
        draft?.forEach((value, name) => formApi.setFieldValue(name, value)),
      onChange: ({ fieldApi }) =>
        draft?.set(fieldApi.name, fieldApi.state.value),
    },
    onSubmit: ({ value }) =>
      run(async () => {
        await save(schema.parse(value))
        draft?.clear()
      }),
    onSubmitInvalid({ value, formApi }) {
      const [name] = schema.safeParse(value).error?.issues[0]?.path ?? []
      inputsOf(formApi).get(String(name))?.focus()
    },
  })
  const submit = (): void => void form.handleSubmit()
  return { form, saving: { busy, failure, submit } }
}
