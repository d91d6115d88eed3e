import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Radius } from '@/constants/Tokens'
import type { Profile } from '@/lib/validators'

interface Props {
  profile: Pick<Profile, 'name' | 'avatarColor'>
  size: number
}

export function Monogram({ profile, size }: Props): ReactNode {
  // Destructuring takes a whole code point, so an emoji is not cut in half.
  const [initial] = profile.name.trim()
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: profile.avatarColor },
      ]}
    >
      {initial ? (
        <Text
          variant="strong"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color="onAvatar" />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
  },
})
