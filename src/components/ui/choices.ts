export interface Choice<Value extends string> {
  value: Value
  label: string
  /** Shows a padlock. It can still be tapped, which opens the Paywall. */
  locked?: boolean
}

/** One of several, whatever the control looks like. */
export interface ChoiceProps<Value extends string> {
  label: string
  choices: readonly Choice<Value>[]
  value: string
  onChange: (value: Value) => void
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }))
}
