import { StyleSheet, View } from 'react-native'
import { colors, spacing } from '@/src/config/theme'

/** `gap` names a step of the spacing scale. `isFlexible` takes the remaining space. */
export function Column({ gap, isFlexible, isCentered, style, ...props }) {
  const layout = [isFlexible && styles.flexible, isCentered && styles.centered]
  return <View style={[{ gap: spacing[gap] }, layout, style]} {...props} />
}

export function Row({ gap = 'sm', isFlexible, isSpread, wraps, style, ...props }) {
  const layout = [isFlexible && styles.flexible, isSpread && styles.spread, wraps && styles.wraps]
  return <View style={[styles.row, { gap: spacing[gap] }, layout, style]} {...props} />
}

export function Divider() {
  return <View style={styles.divider} />
}

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  topAligned: { alignItems: 'flex-start' },
  rightAligned: { alignItems: 'flex-end' },
  screenContent: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wraps: { flexWrap: 'wrap', maxWidth: '100%' },
  divider: { height: 1, backgroundColor: colors.border },
})
