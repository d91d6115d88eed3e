import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BackHeader } from '@/components/common/Screen'
import { Row } from '@/components/ui/Layout'
import { Radius } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'

const STEPS = [1, 2, 3]

export function StepHeader({
  step,
  title,
}: {
  step: number
  title?: string
}): ReactNode {
  const { t } = useTranslation()
  const { brand, hairline } = useColors()
  return (
    <>
      <Row
        accessible
        role="img"
        aria-label={t('onboarding.step', { step, steps: STEPS.length })}
        gap="small"
      >
        {STEPS.map((each) => (
          <View
            key={each}
            style={[
              styles.part,
              { backgroundColor: each <= step ? brand : hairline },
            ]}
          />
        ))}
      </Row>
      {title && <BackHeader title={title} />}
    </>
  )
}

const styles = StyleSheet.create({
  part: { flex: 1, height: 4, borderRadius: Radius.pill },
})
