import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Bullets } from '@/components/ui/Bullets'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Failure } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { useApp, useWholeState } from '@/hooks/useApp'
import type { FoundDevice } from '@/lib/scale/views'
import { scaleSearchStore } from '@/stores/ScaleSearchStore'

import { FoundDevices } from './FoundDevices'
import { RadioTrouble } from './RadioTrouble'

const TIPS = {
  wake: 'footsteps',
  near: 'phone-portrait',
  otherApp: 'close-circle',
} as const

/** Every state of a search, from asking permission to its results. */
export function ScaleSearch({
  onPick,
}: {
  onPick: (device: FoundDevice) => void
}): ReactNode {
  const { t } = useTranslation()
  const { status, problem, devices, pairing, search } =
    useWholeState(scaleSearchStore)
  const needsLocation = useApp().app.services.radio?.needsLocation
  const again = (
    <Button label={t('scale.searchAgain')} look="secondary" onPress={search} />
  )

  if (problem) {
    return (
      <>
        <RadioTrouble problem={problem} />
        {problem !== 'noBluetooth' && again}
      </>
    )
  }
  if (status === 'idle') {
    return (
      <>
        <Text color="inkSoft" centered>
          {t(needsLocation ? 'scale.whyLocation' : 'scale.whyPermission')}
        </Text>
        <Button label={t('scale.search')} onPress={search} />
      </>
    )
  }
  return (
    <>
      {status === 'done' && devices.length === 0 ? (
        <Card>
          <Text variant="heading" level={2}>
            {t('scale.noneFound')}
          </Text>
          <Bullets icons={TIPS} textOf={(key) => t(`scale.tips.${key}`)} />
        </Card>
      ) : (
        <Text color="inkSoft" centered>
          {t(devices.length === 0 ? 'scale.wakeIt' : 'scale.pickYours')}
        </Text>
      )}
      <FoundDevices onPick={onPick} />
      <Failure message={pairing?.message} />
      {status === 'done' && again}
    </>
  )
}
