import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Appear } from '@/components/ui/Appear'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { Radius, Size, Space } from '@/constants/Tokens'
import { useSelect } from '@/hooks/useApp'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useColors } from '@/hooks/useColors'
import { type Toast, toastStore } from '@/stores/ToastStore'

import { useDockLift } from './Frame'

const MOST_SHOWN = 3

function ToastBar({ message, action }: Toast): ReactNode {
  const { ink } = useColors()
  useAnnouncement(message)

  return (
    <Appear>
      <Row style={[styles.toast, { backgroundColor: ink }]}>
        <Text variant="small" color="canvas" fill style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.run}>
            <Text variant="strong" color="brandWash">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Appear>
  )
}

export function Toasts(): ReactNode {
  const toasts = useSelect(toastStore, (state) => state.toasts)
  const bottom = useDockLift() + Size.dock + Space.small
  return (
    <Column
      role="status"

      gap="small"
      style={[styles.stack, { bottom }]}
    >
      {toasts.slice(-MOST_SHOWN).map((toast) => (
        <ToastBar key={toast.id} {...toast} />
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', left: Space.card, right: Space.card },
  toast: { paddingHorizontal: Space.card, borderRadius: Radius.control },
  message: { paddingVertical: 14 },
})
