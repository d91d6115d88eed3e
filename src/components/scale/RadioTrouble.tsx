import { openSettings } from 'expo-linking'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import type { RadioProblem } from '@/lib/scale/types'

/** Why the phone cannot hear any scale, and the way out. */
export function RadioTrouble({
  problem,
}: {
  problem: RadioProblem
}): ReactNode {
  const { t } = useTranslation()
  const [needsDirections, setNeedsDirections] = useState(false)
  return (
    <Notice
      tone="high"
      title={t(`scale.links.${problem}.title`)}
      message={t(`scale.links.${problem}.hint`)}
    >
      {problem === 'denied' && (
        <Button
          label={t('scale.openSettings')}
          onPress={() => openSettings().catch(() => setNeedsDirections(true))}
        />
      )}
      {needsDirections && (
        <Text variant="small" color="ink">
          {t('scale.settingsDirections')}
        </Text>
      )}
    </Notice>
  )
}
