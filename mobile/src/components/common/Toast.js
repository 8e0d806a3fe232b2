import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, radii, spacing } from '@/src/config/theme'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { hideToast, useToastStore } from '@/src/stores/toastStore'
import { Icon } from './Icon'
import { layoutStyles } from './Layout'
import { Text } from './Text'

const DURATIONS_MS = { success: 2_500, error: 4_500 }
// Clears a tab bar or a footer button.
const BOTTOM_CLEARANCE = 96

export function Toast() {
  const toast = useToastStore((state) => state.toast)
  const insets = useSafeAreaInsets()
  useAnnouncement(toast?.message)

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.kind])
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const isError = toast.kind === 'error'
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.position, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
    >
      <Animated.View role="alert" entering={FadeIn} style={[styles.toast, isError && styles.error]}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? colors.textOnHeader : colors.accent}
        />
        <Text variant="strong" color={colors.textOnHeader} style={layoutStyles.flexible}>
          {toast.message}
        </Text>
      </Animated.View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
  error: { backgroundColor: colors.danger },
})
