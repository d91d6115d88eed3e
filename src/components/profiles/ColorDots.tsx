import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/Layout'
import { Touchable } from '@/components/ui/Touchable'
import { AVATAR_COLORS } from '@/constants/Palette'
import { Radius, Space } from '@/constants/Tokens'

const NAMES = Object.keys(AVATAR_COLORS) as (keyof typeof AVATAR_COLORS)[]
// In two halves, so that a narrow phone gets two even rows.
const HALVES = [NAMES.slice(0, 4), NAMES.slice(4)]

interface Props {
  value: string
  onChange: (color: string) => void
}

export function ColorDots({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Row
      role="radiogroup"
      aria-label={t('profiles.color')}
      gap="none"
      wrap
      centered
      style={styles.dots}
    >
      {HALVES.map((half) => (
        <Row key={half[0]} gap="none">
          {half.map((name) => {
            const backgroundColor = AVATAR_COLORS[name]
            const checked = backgroundColor === value
            return (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`profiles.colors.${name}`)}
                aria-checked={checked}
                onPress={() => onChange(backgroundColor)}
              >
                <View style={[styles.dot, { backgroundColor }]}>
                  {checked && (
                    <Icon name="checkmark" size={18} color="onAvatar" />
                  )}
                </View>
              </Touchable>
            )
          })}
        </Row>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  dots: { marginHorizontal: -Space.gutter },
  dot: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: Radius.pill,
  },
})
