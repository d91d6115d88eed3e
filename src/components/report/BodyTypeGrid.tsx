import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import { BANDS } from '@/lib/bodyComposition/healthyRanges'
import { BODY_TYPES, type BodyType } from '@/lib/validators'

const ROWS = BANDS.map((fat, row) => ({
  fat,
  types: BODY_TYPES.slice(row * BANDS.length, (row + 1) * BANDS.length),
})).reverse()

interface Props {
  lit: BodyType
  /** Names every cell and both axes. */
  labelled?: boolean
}

/** Fat rises upwards and muscle to the right. */
export function BodyTypeGrid({ lit, labelled }: Props): ReactNode {
  const { t } = useTranslation()
  const { brand, well } = useColors()
  const place = BODY_TYPES.indexOf(lit)
  const description = t('report.grid.label', {
    fat: t(
      `report.grid.fat.${BANDS[Math.floor(place / BANDS.length)] ?? 'healthy'}`,
    ),
    muscle: t(`report.grid.muscle.${BANDS[place % BANDS.length] ?? 'healthy'}`),
  })
  const caption = { variant: 'caption', maxFontSizeMultiplier: 1.1 } as const

  return (
    <Column accessible role="img" aria-label={description} gap="tight">
      {ROWS.map(({ fat, types }) => (
        <Row key={fat} gap="tight">
          {labelled && (
            <Text {...caption} style={styles.axis}>
              {t(`report.grid.fat.${fat}`)}
            </Text>
          )}
          {types.map((type) => (
            <View
              key={type}
              style={[
                styles.cell,
                labelled ? styles.wide : styles.square,
                { backgroundColor: type === lit ? brand : well },
              ]}
            >
              {labelled && (
                <Text
                  {...caption}
                  variant="tag"
                  color={type === lit ? 'onBrand' : 'inkSoft'}
                  centered
                >
                  {t(`metrics.bodyTypes.${type}`)}
                </Text>
              )}
            </View>
          ))}
        </Row>
      ))}
      {labelled && (
        <Row gap="tight">
          <View style={styles.axis} />
          {BANDS.map((muscle) => (
            <Text key={muscle} {...caption} centered fill>
              {t(`report.grid.muscle.${muscle}`)}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  axis: { width: 46, flexShrink: 0 },
  cell: { justifyContent: 'center', borderRadius: Space.small },
  square: { width: 29, height: 29 },
  wide: { flex: 1, minHeight: 44 },
})
