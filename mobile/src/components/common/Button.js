import { ActivityIndicator, StyleSheet } from 'react-native'
import { colors, radii, sizes, spacing } from '@/src/config/theme'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { Icon } from './Icon'
import { layoutStyles } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: colors.text },
  dark: { backgroundColor: colors.header, color: colors.textOnHeader },
  danger: { backgroundColor: colors.danger, color: colors.textOnHeader },
  outline: { backgroundColor: colors.surface, color: colors.text, borderColor: colors.inputBorder },
}
const DISABLED_VARIANT = { backgroundColor: colors.border, color: colors.textMuted }

/** `isWrite` disables the button while the phone is offline. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isWrite,
  isLoading,
  isDisabled,
  onPress,
  style,
  ...props
}) {
  const isOnline = useIsOnline()
  const isUnavailable = isDisabled || (isWrite && !isOnline)
  const { color, ...surface } = isUnavailable ? DISABLED_VARIANT : VARIANTS[variant]
  return (
    <Touchable
      disabled={isUnavailable || isLoading}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, surface, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'strong' : 'heading'}
        color={color}
        isCentered
        style={layoutStyles.shrinkable}
      >
        {label}
      </Text>
    </Touchable>
  )
}

export function TextButton({ label, color = colors.text, isDisabled, onPress }) {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.touchTarget}>
      <Text variant="label" color={isDisabled ? colors.textMuted : color} style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  )
}

export function IconButton({ icon, label, size = 26, color, onPress, children, ...props }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.touchTarget} {...props}>
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  compact: { minHeight: sizes.touchTarget },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
})
