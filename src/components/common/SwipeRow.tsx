import { type ReactNode, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@/components/ui/Icon'
import { useColors } from '@/hooks/useColors'

import { RecordRow, type RecordRowProps } from './RecordRow'

const ACTION_WIDTH = 96

interface Props extends RecordRowProps {
  /** The record in this row. The list recycles rows, and a swipe must not pass to the next one. */
  id: string
  onDelete: () => void
}

/** A row that a swipe deletes. The swipe is a shortcut: the sheet behind each row has a Delete button. */
export function SwipeRow({ id, onDelete, onPress, ...row }: Props): ReactNode {
  const { alarm, panel } = useColors()
  const swipeable = useRef<SwipeableMethods>(null)
  const swiped = useRef(false)

  useLayoutEffect(() => {
    if (swiped.current) swipeable.current?.reset()
    swiped.current = false
  }, [id])

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.75}
      childrenContainerStyle={{ backgroundColor: panel }}
      onSwipeableOpenStartDrag={() => (swiped.current = true)}
      onSwipeableClose={() => (swiped.current = false)}
      onSwipeableWillOpen={() => {
        onDelete()
        swipeable.current?.close()
      }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: alarm }]}>
          <Icon name="trash" color="onBrand" />
        </View>
      )}
    >
      {/* In a browser, a drag ends in a click. */}
      <RecordRow {...row} onPress={() => !swiped.current && onPress()} />
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
