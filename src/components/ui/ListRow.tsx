import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { ColorToken } from '@/constants/Palette'
import { Size, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { IconName } from '@/types/display'

import { Card } from './Card'
import { Icon, IconBadge } from './Icon'
import { Column } from './Layout'
import { Spinner } from './Spinner'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string
  detail?: string
  icon?: IconName
  color?: ColorToken
  leading?: ReactNode
  /** A row that can be tapped has a chevron here, unless given something else. */
  trailing?: ReactNode
  busy?: boolean
  /** Shows a padlock in place of the chevron. */
  locked?: boolean
}

export function ListRow({
  title,
  detail,
  icon,
  color,
  leading = icon && <IconBadge name={icon} color={color} />,
  onPress,
  locked,
  trailing = onPress && (
    <Icon
      name={locked ? 'lock-closed' : 'chevron-forward'}
      size={18}
      color="inkSoft"
    />
  ),
  busy,
  style,
  ...rest
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Column gap="none" fill>
        <Text variant="strong" color={color === 'alarm' ? color : 'ink'}>
          {title}
        </Text>
        {detail && <Text variant="small">{detail}</Text>}
      </Column>
      {busy ? <Spinner /> : trailing}
    </>
  )
  return onPress ? (
    <Touchable
      disabled={busy}
      {...rest}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  )
}

/** A message or a button that belongs to the row above it. */
export function RowNote({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.note}>{children}</View>
}

export function Divider(): ReactNode {
  const { hairline } = useColors()
  return <View style={[styles.divider, { backgroundColor: hairline }]} />
}

/** Rows in one card, with a hairline between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children)
  return (
    <Card style={styles.group}>
      {Children.map(rows, (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.gap,
    minHeight: Size.row,
    paddingHorizontal: Space.card,
    paddingVertical: 11,
  },
  note: { paddingHorizontal: Space.card, paddingBottom: Space.card },
  divider: { height: 1, marginHorizontal: Space.card },
  group: { gap: 0, padding: 0 },
})
