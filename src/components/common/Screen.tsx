import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/Button'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { Size, Space } from '@/constants/Tokens'
import { useStack } from '@/hooks/useStack'

import { Frame, useScrollProps } from './Frame'

interface BodyProps {
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

export function ScrollBody({ scrollRef, children }: BodyProps): ReactNode {
  return (
    <ScrollView ref={scrollRef} {...useScrollProps()}>
      <Column>{children}</Column>
    </ScrollView>
  )
}

interface Props extends BodyProps {
  /** Stays put above the scrolling content. */
  header: ReactNode
  /** Pinned to the bottom, and kept above the keyboard. */
  footer?: ReactNode
}

export function Screen({ header, footer, ...body }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets()
  return (
    <Frame header={header}>
      <ScrollBody {...body} />
      {footer && (
        <Column
          gap="tight"
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottom, Space.gap) },
          ]}
        >
          {footer}
        </Column>
      )}
    </Frame>
  )
}

interface BackHeaderProps {
  title: string
  subtitle?: string
  action?: ReactNode
}

export function BackHeader({
  title,
  subtitle,
  action,
}: BackHeaderProps): ReactNode {
  const { t } = useTranslation()
  const stack = useStack()
  return (
    <Row>
      <View style={styles.corner}>
        {stack.canGoBack() && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={stack.goBack}
          />
        )}
      </View>
      <Column gap="none" fill centered>
        <Text variant="strong" level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
      </Column>
      <View style={styles.corner}>{action}</View>
    </Row>
  )
}

interface TabHeaderProps {
  title: string
  children?: ReactNode
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <Row>
      <Text variant="title" level={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Row gap="small" fill style={styles.actions}>
        {children}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: Space.gutter, paddingTop: Space.small },
  corner: { width: Size.touch, height: Size.touch },
  actions: { justifyContent: 'flex-end', minHeight: Size.touch },
})
