import type { Day } from '@/lib/time/days'

export interface PickerBoxProps {
  mode: 'date' | 'time'
  label: string
  /** `YYYY-MM-DD` or `HH:mm`; empty when nothing is chosen. */
  value: string
  invalid: boolean
  /** Where an empty picker opens. */
  opensAt?: Day
  min?: Day
  max?: Day
  onChange: (value: string) => void
  onBlur: () => void
  register?: (input: { focus: () => void } | null) => void
}
