import { type ReactNode, use } from 'react'
import { useTranslation } from 'react-i18next'

import { DraftContext, useAskToDiscard } from '@/components/forms/draft'
import { OtherProfiles } from '@/components/profiles/OtherProfiles'
import { Button } from '@/components/ui/Button'
import { Row } from '@/components/ui/Layout'
import { Failure, Notice } from '@/components/ui/Notice'
import { useActions, useSelect } from '@/hooks/useApp'
import { useProfile } from '@/hooks/useHousehold'
import { useMeasurementChanges } from '@/hooks/useMeasurementChanges'
import { useStack } from '@/hooks/useStack'
import { useTask } from '@/hooks/useTask'
import { type ManualEntry, manualReading } from '@/lib/measurements/compose'
import type { Measurement, Profile } from '@/lib/validators'
import { healthSyncStore, leavesOldValue } from '@/stores/HealthSyncStore'
import { measurementStore } from '@/stores/MeasurementStore'
import { profileStore } from '@/stores/ProfileStore'
import { sheetStore } from '@/stores/SheetStore'

import { MeasurementForm } from './MeasurementForm'

export function AddSheet({ owner }: { owner: Profile }): ReactNode {
  const { add } = useActions(measurementStore)
  const { close } = useActions(sheetStore)

  async function save(entry: ManualEntry): Promise<void> {
    await add(owner.id, manualReading(entry))
    await close()
  }

  return <MeasurementForm owner={owner} onSave={save} />
}

interface EditSheetProps {
  measurement: Measurement
  from: 'history' | 'report'
}

export function EditSheet({ measurement, from }: EditSheetProps): ReactNode {
  const { t } = useTranslation()
  const { edit, move, remove } = useMeasurementChanges()
  const { close } = useActions(sheetStore)
  const { choose } = useActions(profileStore)
  const staysInHealth = useSelect(healthSyncStore, (state) =>
    leavesOldValue(state, measurement),
  )
  const owner = useProfile(measurement.profileId)
  const stack = useStack()
  const moving = useTask()
  const draft = use(DraftContext)
  const askToDiscard = useAskToDiscard()
  if (!owner) return null

  function showReport(profileId: string): void {
    choose(profileId)
    stack.navigate('Report', { profileId, measurementId: measurement.id })
  }

  async function openReport(): Promise<void> {
    if (await askToDiscard(draft))
      await close().then(() => showReport(measurement.profileId))
  }

  async function moveTo(profile: Profile): Promise<void> {
    if (!(await askToDiscard(draft))) return
    await move(measurement, profile)
    if (from === 'report') showReport(profile.id)
    await close()
  }

  return (
    <>
      <MeasurementForm
        owner={owner}
        original={measurement}
        onSave={(entry) => edit(measurement, entry).then(() => close())}
      />
      <OtherProfiles
        title={t('measurements.move')}
        besides={owner}
        onChoose={(profile) => moving.run(() => moveTo(profile))}
      />
      <Failure message={moving.failure} />
      {staysInHealth && <Notice message={t('measurements.removeInHealth')} />}
      <Row centered wrap>
        {from === 'history' && (
          <Button
            label={t('measurements.openReport')}
            icon="document-text-outline"
            look="plain"
            onPress={openReport}
          />
        )}
        <Button
          label={t('common.delete')}
          icon="trash-outline"
          look="plainDanger"
          onPress={() => close().then(() => remove(measurement))}
        />
      </Row>
    </>
  )
}
