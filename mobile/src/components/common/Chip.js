import { ScrollView, StyleSheet } from 'react-native'
import { colors, radii, sizes, spacing } from '@/src/config/theme'
import { toggleItem } from '@/src/utils/collections'
import { Icon } from './Icon'
import { Row } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function Chip({ label, icon, role = 'button', isSelected, isDisabled, onPress }) {
  const color = isSelected ? colors.textOnHeader : colors.text
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  )
}

/** Chips for one of `options`. With `isOptional`, pressing the chosen chip sets null. */
export function ChoiceChips({ options, getLabel, value, onChange, isOptional }) {
  return options.map((option) => (
    <Chip
      key={option}
      role="radio"
      label={getLabel(option)}
      isSelected={option === value}
      onPress={() => onChange(isOptional && option === value ? null : option)}
    />
  ))
}

export function MultipleChoiceChips({ options, getLabel, value, onChange, maxCount }) {
  return options.map((option) => (
    <Chip
      key={option}
      role="checkbox"
      label={getLabel(option)}
      isSelected={value.includes(option)}
      isDisabled={!value.includes(option) && value.length >= maxCount}
      onPress={() => onChange(toggleItem(value, option))}
    />
  ))
}

export function WrappingChips({ children }) {
  return <Row wraps>{children}</Row>
}

/** One line of chips that scrolls to the screen's edges. Its parent has the screen padding. */
export function ScrollingChips({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.header, borderColor: colors.header },
  disabled: { opacity: 0.45 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
})
