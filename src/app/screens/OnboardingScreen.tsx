import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StepHeader } from '@/components/onboarding/StepHeader'
import { UnitsStep } from '@/components/onboarding/UnitsStep'
import { WelcomeStep } from '@/components/onboarding/WelcomeStep'
import { useActions } from '@/hooks/useApp'
import type { ProfileInput } from '@/lib/validators'
import { profileStore } from '@/stores/ProfileStore'
import type { ScreenProps } from '@/types/navigation'
import { lazyExport } from '@/components/common/lazyExport'

const ProfileForm = lazyExport(
  'ProfileForm',
  () => import('@/components/profiles/ProfileForm'),
)

/** Each step is pushed on the stack, so the system's Back works between them. */
export function OnboardingScreen({
  route,
  navigation,
}: ScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation()
  const { add } = useActions(profileStore)
  const step = route.params?.step

  async function finish(input: ProfileInput): Promise<void> {
    await add(input)
    navigation.reset({ routes: [{ name: 'ScaleSetup' }] })
  }

  if (!step) {
    return (
      <WelcomeStep
        onDone={() => navigation.push('Onboarding', { step: 'units' })}
      />
    )
  }
  if (step === 'units') {
    return (
      <UnitsStep
        onDone={() => navigation.push('Onboarding', { step: 'profile' })}
      />
    )
  }
  return (
    <ProfileForm
      header={<StepHeader step={3} title={t('onboarding.profile')} />}
      submitLabel={t('profiles.create')}
      onSave={finish}
    />
  )
}
