import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SubmitButton } from '@/components/forms/SubmitButton'
import { Button } from '@/components/ui/Button'
import { IconBadge } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { useActions, useSelect } from '@/hooks/useApp'
import { useProfile } from '@/hooks/useHousehold'
import type { Sheet } from '@/lib/weighIn/types'
import { weighInStore } from '@/stores/WeighInStore'

import { Chooser } from './Chooser'
import { ConfirmMatch } from './ConfirmMatch'

const IMPEDANCE_ICONS = {
  waiting: 'body',
  read: 'checkmark',
  estimated: 'calculator',
  none: 'scale',
} as const

/** Keeps the last content, so that the sheet does not empty as it slides away. */
function useHeldSheet(): Sheet | null {
  const current = useSelect(weighInStore, (state) => state.sheet)
  const [held, hold] = useState(current)
  if (current && current !== held) hold(current)
  return held
}

export function WeighInSheet({
  onAddProfile,
}: {
  onAddProfile: () => unknown
}): ReactNode {
  const { t } = useTranslation()
  const { assign, saveNow, discard } = useActions(weighInStore)
  const sheet = useHeldSheet()
  const owner = useProfile(sheet?.ownerId)
  if (!sheet) return null

  const matched = owner && !sheet.question
  const impedanceLine = (
    <Row>
      <IconBadge name={IMPEDANCE_ICONS[sheet.impedance]} />
      <Text variant="small" fill>
        {t(`measure.sheet.impedance.${sheet.impedance}`)}
      </Text>
    </Row>
  )
  return (
    <>
      {matched ? (
        <ConfirmMatch sheet={sheet} owner={owner} onAssign={assign}>
          {impedanceLine}
        </ConfirmMatch>
      ) : (
        <Chooser sheet={sheet} onAssign={assign} onAddProfile={onAddProfile}>
          {impedanceLine}
        </Chooser>
      )}
      {owner && (
        <SubmitButton
          label={t(
            sheet.status === 'finishing'
              ? 'measure.sheet.finishing'
              : 'measure.sheet.saveNow',
          )}
          busy={sheet.status === 'finishing' || sheet.status === 'saving'}
          failure={sheet.error}
          submit={saveNow}
        />
      )}
      <Button label={t('measure.sheet.guest')} look="plain" onPress={discard} />
    </>
  )
}
