import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, spacing } from '@/src/config/theme'
import { Tappable } from './Tappable'
import { Text } from './Text'

export function SegmentedControl({ options, getLabel, value, onChange }) {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant="strong"
            color={option === value ? colors.text : colors.textMuted}
            isCentered
          >
            {getLabel(option)}
          </Text>
        </Tappable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.card - spacing.xs,
  },
  selected: { backgroundColor: colors.surface },
})
