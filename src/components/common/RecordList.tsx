import { FlashList } from '@shopify/flash-list'
import { memo, type ReactElement, type ReactNode, useMemo } from 'react'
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

interface Identified {
  id: string
}

const idOf = ({ id }: Identified): string => id

/** While these stay the same, a row is drawn again only when its record changes. */
interface Rules<T> {
  /** Neighbours in the same group share a card. */
  groupOf: (record: T) => string
  nameGroup: (group: string) => string
  present: (record: T, previous: T | undefined) => RecordRowView
  color: ColorToken
  onOpen: (record: T) => void
  onDelete: (record: T) => void
}

interface CellProps<T> extends Rules<T> {
  record: T
  newer: T | undefined
  older: T | undefined
}

function PlainCell<T extends Identified>(props: CellProps<T>): ReactNode {
  const {
    record,
    newer,
    older,
    groupOf,
    nameGroup,
    present,
    color,
    onOpen,
    onDelete,
  } = props
  const { panel, hairline } = useColors()
  const group = groupOf(record)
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
          {...present(record, older)}
          id={record.id}
          color={color}
          onPress={() => onOpen(record)}
          onDelete={() => onDelete(record)}
        />
      </View>
    </>
  )
}

const Cell = memo(PlainCell) as typeof PlainCell

interface Props<T> extends Rules<T> {
  /** Oldest first, as stored. The list shows the newest first. */
  records: readonly T[]
  header: ReactElement
  onEndReached: () => void
}

/** A screen's scrolling body: a header, then dated records in cards, each with swipe to delete. */
export function RecordList<T extends Identified>({
  records,
  header,
  onEndReached,
  ...rules
}: Props<T>): ReactNode {
  const scrollProps = useScrollProps()
  const newestFirst = useMemo(() => records.toReversed(), [records])
  return (
    <GestureHandlerRootView>
      <FlashList
        {...scrollProps}
        data={newestFirst}
        keyExtractor={idOf}
        renderItem={({ item, index }) => (
          <Cell
            {...rules}
            record={item}
            newer={newestFirst[index - 1]}
            older={newestFirst[index + 1]}
          />
        )}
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
