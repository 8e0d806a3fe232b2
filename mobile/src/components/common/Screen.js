import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, sizes, spacing } from '@/src/config/theme'
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh'
import { ConnectionBar } from './ConnectionBar'
import { Column, layoutStyles } from './Layout'
import { RevealFieldContext, useErrorScroller } from './useErrorScrolling'

const FOOTER_HEIGHT = sizes.button + 2 * spacing.md

/**
 * A header, a body and an optional footer for the main action. `query` is the screen's data,
 * whose age the connection bar shows. A tab leaves the bottom inset to the tab bar.
 */
export function Screen({ header, query, footer, isTab, children }) {
  const insets = useSafeAreaInsets()
  return (
    <View style={styles.screen}>
      {header}
      <ConnectionBar query={query} />
      <View style={layoutStyles.flexible}>{children}</View>
      {footer ? (
        // The keyboard covers the bottom inset, so the footer rises by that much less.
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : (
        !isTab && <View style={{ height: insets.bottom }} />
      )}
    </View>
  )
}

/** A scrolling body, with pull to refresh when it has `onRefresh`. */
export function ScrollBody({ onRefresh, children }) {
  const refreshProps = usePullToRefresh(onRefresh)
  return (
    <ScrollView
      contentContainerStyle={layoutStyles.screenContent}
      // A sheet with an input is a React child of this view, and must receive its taps.
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  )
}

/** A scrolling body that keeps the focused input `clearance` above the footer and the keyboard. */
export function FormBody({ clearance = spacing.xxl, children }) {
  const { setScrollView, setContentView, revealField } = useErrorScroller()
  return (
    <KeyboardAwareScrollView
      ref={setScrollView}
      bottomOffset={FOOTER_HEIGHT + clearance}
      keyboardShouldPersistTaps="handled"
    >
      <View
        ref={setContentView}
        collapsable={false}
        style={[layoutStyles.screenContent, styles.form]}
      >
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </KeyboardAwareScrollView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  form: { gap: spacing.xl },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
})
