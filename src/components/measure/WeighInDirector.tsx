import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { KeepAwake } from '@/components/common/KeepAwake'
import { useActions, useSelect } from '@/hooks/useApp'
import { useForeground } from '@/hooks/useForeground'
import { useStack } from '@/hooks/useStack'
import type { Measurement } from '@/lib/validators'
import { scaleStore } from '@/stores/ScaleStore'
import { sheetStore } from '@/stores/SheetStore'
import { weighInStore } from '@/stores/WeighInStore'

import { WeighInSheet } from './WeighInSheet'

// Long enough to see the dial turn green.
const SHEET_DELAY_MS = 400

/** A Report over Measure keeps listening, so the next person can step straight on. */
export type WeighInPlace = 'measure' | 'report' | 'elsewhere'

/** Ties the weigh-in to the screens: listens on Measure, raises the sheet, then opens the Report. */
export function WeighInDirector({ place }: { place: WeighInPlace }): ReactNode {
  const { t } = useTranslation()
  const stack = useStack()
  const { open, close } = useActions(sheetStore)
  const { setListening, putAside, claim } = useActions(weighInStore)
  const readingId = useSelect(weighInStore, (state) => state.sheet?.id)
  const measuring = useSelect(
    weighInStore,
    (state) => state.phase === 'measuring',
  )
  const lastSaved = useSelect(weighInStore, (state) => state.lastSaved)
  const hasScale = useSelect(scaleStore, (state) => !!state.scale)
  const listening = useForeground() && place !== 'elsewhere'
  const sheetGone = useRef(Promise.resolve())
  const awaitsProfile = useRef<string>(undefined)

  useEffect(() => {
    setListening(listening)
    if (!listening || !awaitsProfile.current) return
    claim(awaitsProfile.current)
    awaitsProfile.current = undefined
  }, [listening, setListening, claim])

  const showMeasure = useEffectEvent(() => {
    if (place === 'report') stack.navigate('Home', undefined, { pop: true })
  })
  useEffect(() => {
    if (measuring || readingId) showMeasure()
  }, [measuring, readingId])

  useEffect(() => {
    if (!readingId) return undefined
    let sheetId = 0
    function leaveForProfile(): Promise<void> {
      awaitsProfile.current = readingId
      const gone = close(sheetId)
      putAside()
      return gone
    }
    const timer = setTimeout(() => {
      sheetId = open({
        title: t('measure.sheet.title'),
        kind: 'prompt',
        content: <WeighInSheet onAddProfile={leaveForProfile} />,
        onCancel: putAside,
      })
    }, SHEET_DELAY_MS)
    return () => {
      clearTimeout(timer)
      sheetGone.current = close(sheetId)
    }
  }, [readingId, open, close, putAside, t])

  const showReport = useEffectEvent(({ profileId, id }: Measurement) => {
    const undisturbed = place === 'measure' && !measuring && !readingId
    if (undisturbed) stack.navigate('Report', { profileId, measurementId: id })
  })
  useEffect(() => {
    if (!lastSaved?.opensReport) return
    void sheetGone.current.then(() => showReport(lastSaved.measurement))
  }, [lastSaved])

  return listening && hasScale && <KeepAwake />
}
