import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native'

import { Duration, Radius, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import { useTween } from '@/hooks/useMotion'

import type { ChoiceProps } from './choices'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const INSET = 3
const LETTER_WIDTH = 8
const MOST_TEXT_SCALE = 1.3

function Thumb({ index, width }: { index: number; width: number }): ReactNode {
  const { brand } = useColors()
  const position = useTween(index, { duration: Duration.slide })
  const transform = [{ translateX: Animated.multiply(position, width) }]
  return (
    <Animated.View
      style={[
        styles.thumb,
        { width: width - 2 * INSET, backgroundColor: brand, transform },
      ]}
    />
  )
}

export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation()
  const { well } = useColors()
  const [width, setWidth] = useState(0)
  const index = choices.findIndex((choice) => choice.value === value)
  const letterWidth =
    LETTER_WIDTH * Math.min(useWindowDimensions().fontScale, MOST_TEXT_SCALE)
  const tight =
    width > 0 &&
    choices.some(
      (choice) => choice.label.length * letterWidth > width / choices.length,
    )

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: well }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {index >= 0 && width > 0 && (
        <Thumb index={index} width={width / choices.length} />
      )}
      {choices.map((choice) => (
        <Touchable
          key={choice.value}
          role="radio"
          aria-checked={choice.value === value}
          aria-label={
            choice.locked
              ? t('common.locked', { label: choice.label })
              : undefined
          }
          onPress={() => onChange(choice.value)}
          style={styles.segment}
        >
          <Text
            variant={tight ? 'tag' : 'label'}
            color={choice.value === value ? 'onBrand' : 'inkSoft'}
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            centered
          >
            {choice.label}
          </Text>
          {choice.locked && (
            <Icon name="lock-closed" size={12} color="inkSoft" />
          )}
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: Radius.control },
  thumb: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: INSET,
    borderRadius: Radius.control - INSET,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.tight,
  },
})
