import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Stat } from '@/types/display'

import { Row } from './Layout'
import { Text } from './Text'

const MOST_IN_A_LINE = 4

/** Small labelled figures side by side. They wrap when the units or the text are large. */
export function Stats({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Row wrap>
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={stats.length > MOST_IN_A_LINE ? styles.third : styles.stat}
        >
          <Text variant="strong">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  third: { minWidth: '30%' },
})
