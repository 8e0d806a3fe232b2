import { StyleSheet, View } from 'react-native'
import { colors, radii, sizes, spacing } from '@/src/config/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function SegmentedControl({ options, getLabel, value, onChange }) {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Touchable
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
        </Touchable>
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
