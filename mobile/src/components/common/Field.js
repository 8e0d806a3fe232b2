import { StyleSheet } from 'react-native'
import { colors, radii, sizes, spacing } from '@/src/config/theme'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { Column, layoutStyles, Row } from './Layout'
import { MutedText, Text } from './Text'
import { useRevealOnError } from './useErrorScrolling'

/** A label above an input, and its error or hint below. */
export function Field({ label, error, hint, counter, children }) {
  useAnnouncement(error)
  const fieldRef = useRevealOnError(Boolean(error))
  return (
    <Column ref={fieldRef} collapsable={false} gap="sm">
      {label && <Text variant="strong">{label}</Text>}
      {children}
      {Boolean(error || hint || counter) && (
        <Row style={layoutStyles.topAligned}>
          {error ? (
            <Text role="alert" variant="label" color={colors.danger} style={layoutStyles.flexible}>
              {error}
            </Text>
          ) : (
            <MutedText style={layoutStyles.flexible}>{hint}</MutedText>
          )}
          {counter && <MutedText variant="caption">{counter}</MutedText>}
        </Row>
      )}
    </Column>
  )
}

export function getInputFrameStyle({ isFocused, error }) {
  return [styles.frame, isFocused && styles.focused, error && styles.invalid]
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
})
