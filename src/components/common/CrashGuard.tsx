import { Component, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { Column } from '@/components/ui/Layout'
import { Space } from '@/constants/Tokens'
import { t } from '@/lib/i18n'

interface TroubleProps {
  title: string
  message: string
  children: ReactNode
}

/** Fills the place of something that could not be shown. */
export function Trouble(props: TroubleProps): ReactNode {
  return (
    <Column role="alert" fill style={styles.trouble}>
      <EmptyState icon="alert-circle-outline" {...props} />
    </Column>
  )
}

interface Props {
  /** Replaces the full-size message, for a small part of a screen. */
  fallback?: ReactNode
  children: ReactNode
}

interface State {
  crashed: boolean
}

/** The error boundary. */
export class CrashGuard extends Component<Props, State> {
  state: State = { crashed: false }

  static getDerivedStateFromError(): State {
    return { crashed: true }
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children
    return (
      this.props.fallback ?? (
        <Trouble
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button
            label={t('common.tryAgain')}
            onPress={() => this.setState({ crashed: false })}
          />
        </Trouble>
      )
    )
  }
}

/** For a navigator: one screen's failure leaves the others, and the dock, working. */
export function guardScreen({ children }: Props): ReactElement {
  return <CrashGuard>{children}</CrashGuard>
}

const styles = StyleSheet.create({
  trouble: { justifyContent: 'center', padding: Space.gutter },
})
