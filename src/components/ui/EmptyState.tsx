import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Space } from '@/constants/Tokens'
import type { IconName } from '@/types/display'

import { IconBadge } from './Icon'
import { Column } from './Layout'
import { Text } from './Text'

interface Props {
  icon: IconName
  title: string
  message?: string
  /** The next action. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactNode {
  return (
    <Column gap="card" style={styles.empty}>
      <Column gap="small" centered>
        <IconBadge name={icon} size={52} />
        <Text variant="heading" level={2} centered>
          {title}
        </Text>
        {message && (
          <Text color="inkSoft" centered>
            {message}
          </Text>
        )}
      </Column>
      {children && <Column gap="small">{children}</Column>}
    </Column>
  )
}

const styles = StyleSheet.create({ empty: { paddingVertical: Space.card } })
