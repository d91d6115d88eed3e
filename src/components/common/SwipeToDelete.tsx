import { type ReactNode, useLayoutEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@/components/ui/Icon'
import { useColors } from '@/hooks/useColors'

const ACTION_WIDTH = 96

interface Props {
  /** The record in this row. The list recycles rows, and a swipe must not pass to the next one. */
  id: string
  onDelete: () => void
  children: ReactNode
}

/** A shortcut only: the sheet behind each row has a Delete button. */
export function SwipeToDelete({ id, onDelete, children }: Props): ReactNode {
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
      {children}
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
