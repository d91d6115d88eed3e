import { FlashList } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { Divider } from '@/components/ui/ListRow'
import { Text } from '@/components/ui/Text'
import type { ColorToken } from '@/constants/Palette'
import { Radius, Space } from '@/constants/Tokens'
import { useColors } from '@/hooks/useColors'
import type { RecordRowView } from '@/types/display'

import { useScrollProps } from './Frame'
import { SwipeRow } from './SwipeRow'

// Left on, a row added at the top would land above the visible area.
const FREE_POSITION = { disabled: true }

const idOf = ({ id }: { id: string }): string => id

interface Props<T> {
  /** Oldest first, as stored. The list shows the newest first. */
  records: readonly T[]
  header: ReactElement
  /** Neighbours in the same group share a card. */
  groupOf: (record: T) => string
  nameGroup: (group: string) => string
  present: (record: T, previous: T | undefined) => RecordRowView
  color: ColorToken
  onOpen: (record: T) => void
  onDelete: (record: T) => void
  onEndReached: () => void
}

/** A screen's scrolling body: a header, then dated records in cards, each with swipe to delete. */
export function RecordList<T extends { id: string }>({
  records,
  header,
  groupOf,
  nameGroup,
  present,
  color,
  onOpen,
  onDelete,
  onEndReached,
}: Props<T>): ReactNode {
  const { panel, hairline } = useColors()
  const scrollProps = useScrollProps()
  const newestFirst = useMemo(() => records.toReversed(), [records])

  const renderItem = useCallback(
    ({ item, index }: { item: T; index: number }) => {
      const group = groupOf(item)
      const [newer, older] = [newestFirst[index - 1], newestFirst[index + 1]]
      const opens = !newer || groupOf(newer) !== group
      const closes = !older || groupOf(older) !== group
      return (
        <>
          {opens && (
            <Text variant="overline" level={2} style={styles.group}>
              {nameGroup(group)}
            </Text>
          )}
          <View
            style={[
              styles.cell,
              { backgroundColor: panel, borderColor: hairline },
              opens && styles.opens,
              closes && styles.closes,
            ]}
          >
            {!opens && <Divider />}
            <SwipeRow
              {...present(item, older)}
              id={item.id}
              color={color}
              onPress={() => onOpen(item)}
              onDelete={() => onDelete(item)}
            />
          </View>
        </>
      )
    },
    [
      newestFirst,
      groupOf,
      nameGroup,
      present,
      color,
      onOpen,
      onDelete,
      panel,
      hairline,
    ],
  )

  return (
    <GestureHandlerRootView>
      <FlashList
        {...scrollProps}
        data={newestFirst}
        keyExtractor={idOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={FREE_POSITION}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
      />
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  group: { paddingTop: Space.gutter, paddingBottom: Space.small },
  cell: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1 },
  opens: {
    borderTopWidth: 1,
    borderTopLeftRadius: Radius.card,
    borderTopRightRadius: Radius.card,
  },
  closes: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
  },
})
