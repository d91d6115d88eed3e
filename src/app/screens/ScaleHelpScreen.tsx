import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { KeepAwake } from '@/components/common/KeepAwake'
import { BackHeader, Screen } from '@/components/common/Screen'
import { SubmitButton } from '@/components/forms/SubmitButton'
import { RadioTrouble } from '@/components/scale/RadioTrouble'
import { ScaleSearch } from '@/components/scale/ScaleSearch'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { ListRow, RowGroup } from '@/components/ui/ListRow'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { useActions, useSelect, useWholeState } from '@/hooks/useApp'
import { useTask } from '@/hooks/useTask'
import { isRadioProblem } from '@/lib/scale/linkPresenter'
import { scaleRecordingStore } from '@/stores/ScaleRecordingStore'
import { scaleSearchStore } from '@/stores/ScaleSearchStore'
import { scaleStore } from '@/stores/ScaleStore'

function ChooseDevice(): ReactNode {
  const { t } = useTranslation()
  const scale = useSelect(scaleStore, (state) => state.scale)
  const { setShowAll, reset } = useActions(scaleSearchStore)
  const { start } = useActions(scaleRecordingStore)

  // A scale that needs help may not be recognised as one.
  useEffect(() => {
    reset()
    setShowAll(true)
    return reset
  }, [setShowAll, reset])

  return (
    <>
      <Notice
        title={t('scale.help.introTitle')}
        message={t('scale.help.intro')}
      />
      <Section title={t('scale.help.choose')}>
        {scale && scale.kind !== 'demo' && (
          <RowGroup>
            <ListRow
              icon="scale"
              title={scale.name}
              detail={t('scale.yours')}
              onPress={() => start(scale)}
            />
          </RowGroup>
        )}
        <ScaleSearch onPick={start} />
      </Section>
    </>
  )
}

function Recording(): ReactNode {
  const { t } = useTranslation()
  const { status, deviceName, frameCount, link, stop, share, reset } =
    useWholeState(scaleRecordingStore)
  const { run, ...sharing } = useTask()
  const outcome = frameCount > 0 ? 'recorded' : 'silent'
  const step = status === 'recording' ? status : outcome

  return (
    <EmptyState
      icon={step === 'recording' ? 'radio' : 'document-text'}
      title={t(`scale.help.${step}.title`, { name: deviceName })}
      message={t(`scale.help.${step}.message`)}
    >
      <Text variant="number" centered>
        {t('scale.help.frames', { count: frameCount })}
      </Text>
      {step === 'recording' && <KeepAwake />}
      {step === 'recording' && isRadioProblem(link) && (
        <RadioTrouble problem={link} />
      )}
      {step === 'recorded' && (
        <SubmitButton
          {...sharing}
          label={t('scale.help.share')}
          submit={() => run(share)}
        />
      )}
      {step === 'recording' ? (
        <Button label={t('scale.help.stop')} onPress={stop} />
      ) : (
        <Button label={t('scale.help.again')} look="plain" onPress={reset} />
      )}
    </EmptyState>
  )
}

export function ScaleHelpScreen(): ReactNode {
  const { t } = useTranslation()
  const idle = useSelect(
    scaleRecordingStore,
    (state) => state.status === 'idle',
  )
  const { reset } = useActions(scaleRecordingStore)

  useEffect(() => reset, [reset])

  return (
    <Screen header={<BackHeader title={t('scale.help.title')} />}>
      {idle ? <ChooseDevice /> : <Recording />}
    </Screen>
  )
}
