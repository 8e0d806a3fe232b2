import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { colors, MAX_FONT_SCALE, sizes, spacing, typography } from '@/src/config/theme'
import { formatNumber, parseWholeNumber } from '@/src/utils/formatNumbers'
import { countCharacters } from '@/src/utils/validation'
import { Field, getInputFrameStyle } from './Field'
import { Icon } from './Icon'
import { MutedText } from './Text'

/**
 * `characterLimit` only shows a counter. Cutting or rewriting the text while the user types
 * would break Hangul composition, so the form validates the length instead.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  characterLimit,
  variant = 'body',
  value,
  onChange,
  onFocusChange,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false)
  const { fontFamily, fontSize } = typography[variant]
  const counter = characterLimit && `${countCharacters(value)} / ${formatNumber(characterLimit)}`

  function changeFocus(hasFocus) {
    setIsFocused(hasFocus)
    onFocusChange?.(hasFocus)
  }

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} counter={counter}>
      <View style={getInputFrameStyle({ isFocused, error })}>
        {icon && <Icon name={icon} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, { fontFamily, fontSize }, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  )
}

/** `value` is a whole number, or null while the field is empty. */
export function NumberField({ value, onChange, unit, ...props }) {
  return (
    <TextField
      inputMode="numeric"
      value={value === null ? '' : String(value)}
      onChange={(text) => onChange(parseWholeNumber(text))}
      trailing={unit && <MutedText>{unit}</MutedText>}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
})
