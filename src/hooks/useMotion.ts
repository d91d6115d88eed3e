import { useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native'
import { create } from 'zustand'

// These small motions use React Native's own driver, which keeps Reanimated out of start-up.
export const NATIVE_DRIVER = Platform.OS !== 'web'

export const useReducedMotion = create<boolean>((set) => {
  const update = (reduced: boolean): void => set(reduced, true)
  void AccessibilityInfo.isReduceMotionEnabled().then(update)
  AccessibilityInfo.addEventListener('reduceMotionChanged', update)
  return false
})

interface Tween {
  duration: number
  from?: number
  delay?: number
  /** False for anything but opacity and transforms. */
  native?: boolean
}

/** A value that eases to `target`, or jumps there when motion is reduced. */
export function useTween(
  target: number,
  { duration, from = target, delay = 0, native = true }: Tween,
): Animated.Value {
  const reduced = useReducedMotion()
  const [value] = useState(() => new Animated.Value(reduced ? target : from))

  useEffect(() => {
    if (reduced) return value.setValue(target)
    const animation = Animated.timing(value, {
      toValue: target,
      duration,
      delay,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: native && NATIVE_DRIVER,
    })
    animation.start()
    return () => animation.stop()
  }, [value, target, duration, delay, native, reduced])

  return value
}
