import { type ReactElement, type ReactNode, Suspense } from 'react'
import { StyleSheet, View } from 'react-native'

import { Spinner } from '@/components/ui/Spinner'
import { Space } from '@/constants/Tokens'

import { CrashGuard } from './CrashGuard'

export function Loading(): ReactElement {
  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  )
}

/** For content whose code loads on first use, and may fail to. */
export function WhenLoaded({
  children,
}: {
  children: ReactNode
}): ReactElement {
  return (
    <CrashGuard>
      <Suspense fallback={<Loading />}>{children}</Suspense>
    </CrashGuard>
  )
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: Space.section },
})
