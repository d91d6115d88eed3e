import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/ui/Text'
import { Radius } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'

/** Takes the room of a real banner. */
export function PlaceholderBanner(): ReactNode {
  const { well } = useColors()
  return (
    <View style={[styles.banner, { backgroundColor: well }]}>
      <Text variant="caption" centered>
        Advertisement
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    height: 50,
    borderRadius: Radius.control,
  },
})
