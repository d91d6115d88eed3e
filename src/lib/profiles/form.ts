import { z } from 'zod'

import { AVATAR_COLORS } from '@/constants/Palette'
import { amountSchema, type AmountText, amountText } from '@/lib/forms/amount'
import { daySchema } from '@/lib/forms/moment'
import { nameSchema } from '@/lib/forms/name'
import type { FormRules } from '@/lib/forms/types'
import { t } from '@/lib/i18n'
import { ageOn, today } from '@/lib/time/days'
import type { Quantities } from '@/lib/units/quantities'
import {
  isWithin,
  LIMITS,
  type Mode,
  MODES,
  type Profile,
  type ProfileInput,
  SEXES,
} from '@/lib/validators'

interface ProfileValues extends Omit<ProfileInput, 'sex' | 'heightCm'> {
  /** Empty until chosen: a default would quietly give the wrong formulas. */
  sex: string
  heightCm: AmountText
}

export function modesFor(sex: string): Mode[] {
  return MODES.filter((mode) => mode !== 'pregnancy' || sex === 'female')
}

function unusedColor(household: readonly Profile[]): string {
  const taken = household.map((profile) => profile.avatarColor)
  const free = Object.values(AVATAR_COLORS).find((hex) => !taken.includes(hex))
  return free ?? AVATAR_COLORS.violet
}

export function profileForm(
  quantities: Quantities,
  household: readonly Profile[],
  original?: Profile,
): FormRules<ProfileValues, ProfileInput> {
  const height = {
    quantity: quantities.height,
    limits: LIMITS.heightCm,
    original: original?.heightCm,
  }
  return {
    initial: {
      avatarColor: original?.avatarColor ?? unusedColor(household),
      name: original?.name ?? '',
      sex: original?.sex ?? '',
      birthDate: original?.birthDate ?? '',
      heightCm: amountText(height),
      mode: original?.mode ?? 'normal',
    },
    schema: z.object({
      avatarColor: z.string(),
      name: nameSchema(LIMITS.nameLength.max),
      sex: z.string().pipe(z.enum(SEXES, t('profiles.sexRequired'))),
      birthDate: daySchema()
        .refine((day) => day <= today(), t('forms.futureDate'))
        .refine(
          (day) =>
            day === original?.birthDate ||
            isWithin(ageOn(day, today()), LIMITS.age),
          t('profiles.ageOutOfRange', LIMITS.age),
        ),
      heightCm: amountSchema(height),
      mode: z.enum(MODES),
    }),
  }
}

/** Whether past weigh-ins were computed from something that has now been corrected. */
export function changesBody(before: Profile, after: ProfileInput): boolean {
  const fields = ['sex', 'birthDate', 'heightCm'] as const
  return fields.some((field) => before[field] !== after[field])
}
