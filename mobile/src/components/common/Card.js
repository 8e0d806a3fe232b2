import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, spacing } from '@/src/config/theme'
import { Icon } from './Icon'
import { Column } from './Layout'
import { Touchable } from './Touchable'

const OPTION_PADDING = 10

/** `isFlush` removes the padding, for rows or a picture that reach the card's edges. */
export function Card({ isFlush, onPress, style, ...props }) {
  const cardStyle = [styles.card, !isFlush && styles.padded, style]
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  return <View style={cardStyle} {...props} />
}

/** One of several large choices. */
export function OptionCard({ isSelected, onPress, leading, children }) {
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {leading}
      <Column isFlexible>{children}</Column>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? colors.text : colors.steel}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: OPTION_PADDING,
  },
  selected: {
    backgroundColor: colors.selected,
    borderColor: colors.text,
    borderWidth: 2,
    // The thicker border must not move the content.
    paddingVertical: OPTION_PADDING - 1,
    paddingHorizontal: spacing.lg - 1,
  },
})
