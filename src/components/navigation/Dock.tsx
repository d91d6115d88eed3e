import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDockLift } from '@/components/common/Frame'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { Radius, Size, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { TabRoutes } from '@/types/navigation'

const ICONS = {
  Measure: 'scale',
  Trends: 'analytics',
  Tools: 'grid',
  Profile: 'people',
} as const

export function Dock({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const { panel, hairline, brandWash, shadow } = useColors()
  const look = {
    bottom: useDockLift(),
    backgroundColor: panel,
    borderColor: hairline,
    boxShadow: `0 8px 24px ${shadow}`,
  }

  return (
    <View
      role="tablist"
      aria-label={t('common.sections')}
      style={[styles.dock, look]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes
        const active = index === state.index
        const color = active ? 'brand' : 'inkSoft'
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.icon, active && { backgroundColor: brandWash }]}
            >
              <Icon
                name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                color={color}
              />
            </View>
            <Text variant="tag" color={color} maxFontSizeMultiplier={1.3}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: Space.card,
    right: Space.card,
    flexDirection: 'row',
    height: Size.dock,
    borderWidth: 1,
    borderRadius: Radius.sheet,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  icon: {
    overflow: 'hidden',
    paddingHorizontal: Space.card,
    paddingVertical: 5,
    borderRadius: Radius.pill,
  },
})
