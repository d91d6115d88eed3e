import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useConfirm } from '@/components/common/Confirm'
import { BackHeader, Screen } from '@/components/common/Screen'
import { ScaleSearch } from '@/components/scale/ScaleSearch'
import { SearchRing } from '@/components/scale/SearchRing'
import { Button } from '@/components/ui/Button'
import { Column } from '@/components/ui/Layout'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { ToggleRow } from '@/components/ui/ToggleRow'
import { useActions, useApp, useSelect } from '@/hooks/useApp'
import type { FoundDevice } from '@/lib/scale/views'
import { measurementStore } from '@/stores/MeasurementStore'
import { scaleSearchStore } from '@/stores/ScaleSearchStore'
import { scaleStore } from '@/stores/ScaleStore'
import { toastStore } from '@/stores/ToastStore'
import type { ScreenProps } from '@/types/navigation'

function PairedScale(): ReactNode {
  const { t } = useTranslation()
  const scale = useSelect(scaleStore, (state) => state.scale)
  const { forget } = useActions(scaleStore)
  const confirm = useConfirm()
  if (!scale) return null

  const askToForget = (): unknown =>
    confirm({
      title: t('scale.forgetTitle', { name: scale.name }),
      message: t('scale.forgetMessage'),
      yes: t('scale.forget'),
      action: forget,
    })
  return (
    <RowGroup>
      <ListRow
        icon="scale"
        title={scale.name}
        detail={t('scale.yours')}
        trailing={
          <Button
            label={t('scale.forget')}
            look="plainDanger"
            onPress={askToForget}
          />
        }
      />
    </RowGroup>
  )
}

export function ScaleSetupScreen({
  navigation,
}: ScreenProps<'ScaleSetup'>): ReactNode {
  const { t } = useTranslation()
  const { demoScale, radio } = useApp().app.services
  const { pair, setShowAll, reset } = useActions(scaleSearchStore)
  const { pairDemo } = useActions(scaleStore)
  const { findDemoReadings, removeAll } = useActions(measurementStore)
  const { attempt } = useActions(toastStore)
  const searched = useSelect(
    scaleSearchStore,
    (state) => state.status !== 'idle' && !state.problem,
  )
  const showAll = useSelect(scaleSearchStore, (state) => state.showAll)
  const confirm = useConfirm()
  const inOnboarding = navigation.getState().routes[0]?.name !== 'Home'

  useEffect(() => reset, [reset])

  function finish(): void {
    if (inOnboarding) navigation.reset({ routes: [{ name: 'Home' }] })
    else if (navigation.isFocused()) navigation.goBack()
  }

  async function pick({ deviceId }: FoundDevice): Promise<void> {
    if (!(await pair(deviceId))) return
    const demoReadings = await findDemoReadings()
    if (demoReadings.length > 0) {
      await confirm({
        title: t('scale.demoLeft.title', { count: demoReadings.length }),
        message: t('scale.demoLeft.message'),
        yes: t('common.delete'),
        no: t('scale.demoLeft.keep'),
        action: () => removeAll(demoReadings),
      })
    }
    finish()
  }

  return (
    <Screen
      header={<BackHeader title={t('scale.title')} />}
      footer={
        inOnboarding && (
          <Button label={t('scale.later')} look="plain" onPress={finish} />
        )
      }
    >
      <PairedScale />
      <Column centered>
        <SearchRing />
      </Column>
      <ScaleSearch onPick={pick} />
      {(radio || demoScale) && (
        <RowGroup>
          {searched && (
            <ToggleRow
              icon="list"
              title={t('scale.showAll')}
              value={showAll}
              onChange={setShowAll}
            />
          )}
          {demoScale && (
            <ListRow
              icon="flask"
              title={t('scale.demo')}
              detail={t('scale.demoHint')}
              onPress={() => attempt(() => pairDemo().then(finish))}
            />
          )}
          {radio && (
            <ListRow
              icon="help-buoy"
              title={t('scale.help.title')}
              onPress={() => navigation.navigate('ScaleHelp')}
            />
          )}
        </RowGroup>
      )}
    </Screen>
  )
}
