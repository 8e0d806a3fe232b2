import { StyleSheet, View } from 'react-native'
import { colors, radii, spacing, tones } from '@/src/config/theme'
import { Icon } from './Icon'
import { layoutStyles } from './Layout'
import { Text } from './Text'

const MAX_SHOWN_COUNT = 99

/** @param {{ label: string, tone?: keyof typeof tones, icon?: string }} props */
export function Badge({ label, tone = 'neutral', icon }) {
  const { color, backgroundColor } = tones[tone]
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="badge" color={color} style={layoutStyles.shrinkable}>
        {label}
      </Text>
    </View>
  )
}

export function CountBadge({ count, style }) {
  if (!count) return null
  return (
    <View style={[styles.count, style]}>
      <Text variant="badge" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
})
