import { useTranslation } from 'react-i18next'
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radii, spacing } from '@/src/config/theme'
import { IconButton } from './Button'
import { Column, layoutStyles, Row } from './Layout'
import { Heading } from './Text'
import { RevealFieldContext, useErrorScroller } from './useErrorScrolling'

const ENTRY_OFFSET = 320
const DISMISS_DISTANCE = 96

/**
 * A modal sheet. Its close button and Android's back close it. So do the backdrop and a drag down,
 * which are easy to hit by accident, unless it `hasChanges`.
 */
export function BottomSheet({ title, isVisible = true, onClose, footer, hasChanges, children }) {
  const { t } = useTranslation()
  const { setScrollView, setContentView, revealField } = useErrorScroller()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(ENTRY_OFFSET)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE && !hasChanges) onClose()
      offset.set(withTiming(0))
    })

  // A number pad has no dismiss key, so a tap outside is often meant for the keyboard alone.
  function handleOutsidePress() {
    if (KeyboardController.isVisible()) KeyboardController.dismiss()
    else if (!hasChanges) onClose()
  }

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => offset.set(withTiming(0, { duration: 220 }))}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={layoutStyles.flexible}
        >
          <Pressable
            aria-hidden
            focusable={false}
            onPress={handleOutsidePress}
            style={[styles.outside, { minHeight: insets.top + spacing.lg }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row style={styles.titleBar}>
                  <Heading variant="title" style={layoutStyles.flexible}>
                    {title}
                  </Heading>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            <ScrollView ref={setScrollView} keyboardShouldPersistTaps="handled">
              <View ref={setContentView} collapsable={false} style={styles.content}>
                <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
              </View>
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  titleBar: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
})
