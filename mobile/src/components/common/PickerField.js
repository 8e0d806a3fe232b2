import { useState } from 'react'
import { Keyboard } from 'react-native'
import { useAdapters } from '@/src/adapters/context'
import { colors, spacing } from '@/src/config/theme'
import { formatDate, formatTimeOfDay } from '@/src/utils/formatDates'
import { Field, getInputFrameStyle } from './Field'
import { Icon } from './Icon'
import { layoutStyles } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A date or a time, chosen with the phone's own picker. `children` are shortcuts below it. */
export function PickerField({ mode, label, value, range, error, hint, onChange, children }) {
  const { DateTimePicker } = useAdapters()
  const [isOpen, setIsOpen] = useState(false)
  const text = mode === 'date' ? formatDate(value, 'fullDate') : formatTimeOfDay(value)

  function openPicker() {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  function confirmValue(pickedValue) {
    setIsOpen(false)
    onChange(pickedValue)
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={openPicker}
        style={[getInputFrameStyle({ error }), { paddingVertical: spacing.sm }]}
      >
        <Icon
          name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
          color={colors.textMuted}
        />
        <Text variant="strong" style={layoutStyles.flexible}>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.textMuted} />
      </Touchable>
      {children}
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={value}
          range={range}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  )
}
