import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { TONES } from '@/constants/Palette'
import { Radius, Space } from '@/constants/Tokens'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useColors } from '@/hooks/useColors'
import type { IconName, Tone } from '@/types/display'

import { Icon } from './Icon'
import { Column, Row } from './Layout'
import { Text } from './Text'

const ICONS: Partial<Record<Tone, IconName>> = {
  healthy: 'checkmark-circle',
  high: 'warning',
  alarm: 'alert-circle',
}

interface Props {
  message: string
  title?: string
  tone?: Tone
  /** Buttons that lead on from the message. */
  children?: ReactNode
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  children,
}: Props): ReactNode {
  const colors = useColors()
  const { ink, wash } = TONES[tone]
  useAnnouncement(tone === 'alarm' && message)

  return (
    <Column
      role={tone === 'alarm' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[wash] }]}
    >
      <Row gap="small" style={styles.top}>
        <Icon name={ICONS[tone] ?? 'information-circle'} color={ink} />
        <Column gap="tight" fill>
          {title && (
            <Text variant="strong" color={tone === 'neutral' ? 'ink' : ink}>
              {title}
            </Text>
          )}
          <Text variant="small" color="ink">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  )
}

export function Failure({ message }: { message?: string | null }): ReactNode {
  return message ? <Notice tone="alarm" message={message} /> : null
}

const styles = StyleSheet.create({
  notice: { padding: Space.card, borderRadius: Radius.card },
  top: { alignItems: 'flex-start' },
})
