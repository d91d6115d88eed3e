import { type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Spinner } from '@/components/ui/Spinner'
import { Space } from '@/constants/Tokens'

export function Loading(): ReactElement {
  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  )
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: Space.section },
})
