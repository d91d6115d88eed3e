import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common/Confirm'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { useActions, useSelect } from '@/hooks/useApp'
import { useToday } from '@/hooks/useClock'
import { useProfile, useQuantities } from '@/hooks/useHousehold'
import { useStack } from '@/hooks/useStack'
import { nameMoment } from '@/lib/time/format'
import { formatAmount } from '@/lib/units/format'
import { scaleStore } from '@/stores/ScaleStore'
import { weighInStore } from '@/stores/WeighInStore'

/** Locked readings that are not saved yet, one at a time. */
export function UnclaimedNotice(): ReactNode {
  const { t } = useTranslation()
  const unclaimed = useSelect(weighInStore, (state) => state.unclaimed)
  const { claim, discardUnclaimed } = useActions(weighInStore)
  const { weight } = useQuantities()
  const today = useToday()
  const confirm = useConfirm()
  const [first] = unclaimed
  if (!first) return null

  const count = unclaimed.length
  const { weightKg, takenAt, utcOffsetMin } = first.reading
  const discardAll = t('measure.unclaimed.discardAll', { total: count })
  return (
    <Notice
      tone="brand"
      title={t(
        first.ownerId ? 'measure.unclaimed.unsaved' : 'measure.unclaimed.title',
      )}
      message={t('measure.unclaimed.message', {
        count,
        weight: formatAmount(weightKg, weight),
        when: nameMoment(takenAt, utcOffsetMin, today),
      })}
    >
      <Button
        label={t('measure.unclaimed.choose')}
        onPress={() => claim(first.id)}
      />
      {count > 1 && (
        <Button
          label={discardAll}
          look="plain"
          onPress={() =>
            confirm({
              title: discardAll,
              message: t('measure.unclaimed.discardMessage'),
              yes: t('forms.discard'),
              action: async () => discardUnclaimed(),
            })
          }
        />
      )}
    </Notice>
  )
}

/** Someone whom the scale has turned down. */
export function SlotNotice(): ReactNode {
  const { t } = useTranslation()
  const problem = useSelect(scaleStore, (state) => state.slotProblems[0])
  const profile = useProfile(problem?.profileId)
  const stack = useStack()
  if (!problem || !profile) return null
  return (
    <Notice
      tone="high"
      title={t(`scale.slot.problems.${problem.kind}.title`)}
      message={t('scale.slot.blocked', { name: profile.name })}
    >
      <Button
        label={t('scale.slot.fix')}
        onPress={() => stack.navigate('ScaleSlot', problem)}
      />
    </Notice>
  )
}
