import type { ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'

import { Space } from '@/constants/Tokens'

import { Column } from './Layout'
import { Text } from './Text'

interface Props extends Pick<ViewProps, 'children' | 'onLayout'> {
  title: string
}

export function Section({ title, children, onLayout }: Props): ReactNode {
  return (
    <Column style={styles.section} onLayout={onLayout}>
      <Text variant="overline" level={2}>
        {title}
      </Text>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({ section: { paddingTop: Space.small } })
