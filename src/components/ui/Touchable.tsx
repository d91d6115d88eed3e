import { type ReactNode, useState } from 'react'
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

import { Duration, Size } from '@/constants/Tokens'
import { NATIVE_DRIVER, useReducedMotion } from '@/hooks/useMotion'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** Everything tappable: it has a role, fits a thumb, and dips when pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  const reduced = useReducedMotion()
  const [dip] = useState(() => new Animated.Value(1))
  const dipTo = (toValue: number): void =>
    Animated.timing(dip, {
      toValue,
      duration: Duration.press,
      useNativeDriver: NATIVE_DRIVER,
    }).start()

  return (
    <AnimatedPressable
      role="button"
      {...rest}
      onPressIn={() => dipTo(reduced ? 0.6 : 0.97)}
      onPressOut={() => dipTo(1)}
      style={[
        styles.target,
        reduced ? { opacity: dip } : { transform: [{ scale: dip }] },
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: {
    minWidth: Size.touch,
    minHeight: Size.touch,
    justifyContent: 'center',
  },
})
