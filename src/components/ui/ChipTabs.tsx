import { type ReactNode, useRef } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { Size, Space } from '@/constants/Tokens'
import { useReducedMotion } from '@/hooks/useMotion'

import { Chip } from './Chip'
import type { ChoiceProps } from './choices'

// Leaves the end of the previous chip in view, as a sign that the row scrolls.
const LEAD_IN = Size.touch + Space.gutter

/** A scrolling row of tabs that runs to the screen's edges. */
export function ChipTabs<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null)
  const offsets = useRef(new Map<Value, number>())
  const animated = !useReducedMotion()

  function choose(next: Value): void {
    const x = Math.max(0, (offsets.current.get(next) ?? 0) - LEAD_IN)
    scroller.current?.scrollTo({ x, animated })
    onChange(next)
  }

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="tab"
          label={choice.label}
          selected={choice.value === value}
          aria-selected={choice.value === value}
          onPress={() => choose(choice.value)}
          onLayout={({ nativeEvent }) =>
            offsets.current.set(choice.value, nativeEvent.layout.x)
          }
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -Space.gutter },
  chips: { gap: Space.small, paddingHorizontal: Space.gutter },
})
