import { useIsFocused } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Dial } from '@/components/ui/Dial'
import { Column } from '@/components/ui/Layout'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { Duration, Space } from '@/constants/Tokens'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useSelect } from '@/hooks/useApp'
import { useQuantities } from '@/hooks/useHousehold'
import { useTween } from '@/hooks/useMotion'
import {
  type AmountPart,
  amountParts,
  formatAmount,
  joinParts,
} from '@/lib/units/format'
import { weighInStore } from '@/stores/WeighInStore'

const DIAL_SIZE = 300

const LOCK_PULSE = { inputRange: [0, 0.6, 1], outputRange: [1, 1.04, 1] }

const PHASES = {
  stepOn: { icon: 'footsteps', tone: 'neutral' },
  measuring: { icon: 'pulse', tone: 'brand' },
  locked: { icon: 'lock-closed', tone: 'healthy' },
} as const

/** Screen readers hear each change of state and the locked weight, never the moving figure. */
const PhasePill = memo(function PhasePill(): ReactNode {
  const { t } = useTranslation()
  const { weight } = useQuantities()
  const phase = useSelect(weighInStore, (state) => state.phase)
  const lockedKg = useSelect(
    weighInStore,
    (state) => state.phase === 'locked' && state.live.weightKg,
  )
  const label = t(`measure.phases.${phase}`)
  const locked = lockedKg ? formatAmount(lockedKg, weight) : ''
  useAnnouncement(`${label} ${locked}`)
  return (
    <View accessible role="status" style={styles.phase}>
      <Pill {...PHASES[phase]} label={label} />
      <Text style={styles.spokenOnly}>{locked}</Text>
    </View>
  )
})

function Figure({
  parts,
  soft,
}: {
  parts: AmountPart[]
  soft: boolean
}): ReactNode {
  const [main, ...rest] = parts
  const color = soft ? 'inkSoft' : 'ink'
  const inStone = rest.length > 0
  return (
    <Column aria-hidden gap="none" centered>
      <Text variant="figure" color={color} allowFontScaling={false}>
        {main?.value}
        {inStone && (
          <Text
            variant="title"
            within="figure"
            color="inkSoft"
            allowFontScaling={false}
          >{` ${main?.unit}`}</Text>
        )}
      </Text>
      <Text
        variant={inStone ? 'title' : 'heading'}
        color={inStone ? color : 'inkSoft'}
        allowFontScaling={false}
      >
        {inStone ? joinParts(rest) : main?.unit}
      </Text>
    </Column>
  )
}

/** The only component that a live reading re-renders. */
export function LiveDial(): ReactNode {
  const { weightKg, steadiness } = useSelect(
    weighInStore,
    (state) => state.live,
  )
  const phase = useSelect(weighInStore, (state) => state.phase)
  const { weight } = useQuantities()
  const { width } = useWindowDimensions()
  const focused = useIsFocused()
  const locked = phase === 'locked'
  const scale = useTween(locked ? 1 : 0, {
    duration: locked ? Duration.line : 0,
  }).interpolate(LOCK_PULSE)
  return (
    <Dial
      size={Math.min(DIAL_SIZE, width - 2 * Space.gutter)}
      fraction={locked ? 1 : steadiness}
      color={locked ? 'healthy' : 'brand'}
      breathing={phase === 'stepOn' && focused}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Figure
          parts={amountParts(weightKg, weight)}
          soft={phase === 'stepOn'}
        />
      </Animated.View>
      <PhasePill />
    </Dial>
  )
}

const styles = StyleSheet.create({
  phase: { position: 'absolute', bottom: Space.tight },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
})
