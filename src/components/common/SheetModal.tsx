import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import Modal from 'react-native-modal'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { DraftContext, useAskToDiscard } from '@/components/forms/draft'
import { IconButton } from '@/components/ui/Button'
import { Column, Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { Duration, Radius, Size, Space } from '@/constants/Tokens'
import { useWholeState } from '@/hooks/useApp'
import { useColors } from '@/hooks/useColors'
import { useReducedMotion } from '@/hooks/useMotion'
import { sheetStore } from '@/stores/SheetStore'

import { CrashGuard } from './CrashGuard'

/** The app's one modal, showing the top sheet. */
export function SheetModal(): ReactNode {
  const { t } = useTranslation()
  const { sheets, visible, close, markHidden } = useWholeState(sheetStore)
  const { panel, outline, scrim } = useColors()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const reduced = useReducedMotion()
  const askToDiscard = useAskToDiscard()
  const top = sheets.at(-1)

  // A sheet that closed before it could show would never be reported hidden.
  const showed = useRef(visible)
  useEffect(() => {
    if (!showed.current) markHidden()
  }, [markHidden])

  // A keyboard that is already up would cover the sheet.
  useEffect(() => Keyboard.dismiss(), [top?.id])

  async function cancel(): Promise<void> {
    // Android's Back still arrives while the sheet slides away.
    if (!visible || !top) return
    if (!(await askToDiscard(top.draft))) return
    top.onCancel?.()
    if (top.kind !== 'prompt') await close()
  }

  return (
    <Modal
      isVisible={visible}
      aria-label={top?.title}
      role="group"
      style={styles.modal}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      animationIn={reduced ? 'fadeIn' : 'slideInUp'}
      animationOut={reduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={Duration.sheet}
      animationOutTiming={Duration.slide}
      backdropTransitionOutTiming={Duration.slide}
      backdropOpacity={top?.kind === 'prompt' ? 0.25 : 0.5}
      customBackdrop={
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={top?.kind === 'menu' ? cancel : undefined}
          style={[styles.backdrop, { backgroundColor: scrim }]}
        />
      }
      onBackButtonPress={cancel}
      // On iOS only `onDismiss` waits for the native modal to be gone.
      {...{ [Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide']: markHidden }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.lift, { paddingTop: insets.top + Space.section }]}
      >
        <View
          style={[
            styles.sheet,
            { backgroundColor: panel },
            !visible && styles.leaving,
          ]}
        >
          <View style={[styles.grabber, { backgroundColor: outline }]} />
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            {sheets.map((sheet) => (
              <Column
                key={sheet.id}
                style={[
                  styles.content,
                  { paddingBottom: Math.max(insets.bottom, Space.gutter) },
                  sheet !== top && styles.covered,
                ]}
              >
                {sheet.kind !== 'prompt' && (
                  <Row>
                    <Text variant="heading" level={2} fill>
                      {sheet.title}
                    </Text>
                    <IconButton
                      icon="close"
                      label={t('common.close')}
                      onPress={cancel}
                    />
                  </Row>
                )}
                <DraftContext value={sheet.draft}>
                  <CrashGuard>{sheet.content}</CrashGuard>
                </DraftContext>
              </Column>
            ))}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
  lift: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: Size.column,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
  },
  // A second tap on Save must not land while the sheet slides away.
  leaving: { pointerEvents: 'none' },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: Space.small,
    borderRadius: Radius.pill,
  },
  content: { paddingHorizontal: Space.gutter, paddingTop: Space.tight },
  covered: { display: 'none' },
})
