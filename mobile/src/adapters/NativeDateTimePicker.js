import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { format } from 'date-fns'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Sheet } from '@/src/components/common/Sheet'
import { colors } from '@/src/config/theme'
import { DATE_PATTERN, parseDate, parseTimeOfDay, TIME_PATTERN } from '@/src/utils/koreanTime'

const PATTERNS = { date: DATE_PATTERN, time: TIME_PATTERN }

// The pickers show the device's zone. Reading and writing wall-clock values in that same zone
// keeps a Korean date or time unchanged wherever the device is.
function toPickerDate(value, mode) {
  return mode === 'date' ? parseDate(value) : parseTimeOfDay(value)
}

function clampToRange(value, range) {
  if (range && value < range.minimum) return range.minimum
  if (range && value > range.maximum) return range.maximum
  return value
}

function getPickerProps({ mode, value, range }) {
  return {
    mode,
    value: toPickerDate(value, mode),
    minimumDate: range && toPickerDate(range.minimum, mode),
    maximumDate: range && toPickerDate(range.maximum, mode),
  }
}

/** Android shows a system dialog with its own buttons. */
function AndroidPicker(props) {
  const { mode, onConfirm, onDismiss } = props
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getPickerProps(props),
      onValueChange: (_event, date) => onConfirm(format(date, PATTERNS[mode])),
      onDismiss,
      // The field opens a picker again only after this one has reported its end.
      onError: onDismiss,
    }),
  )
  useEffect(() => {
    openDialog()
  }, [])
  return null
}

/** iOS draws the picker inline and reports every change, so it needs a sheet and a button. */
function IosPicker({ mode, title, value, range, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation()
  // The picker shows the nearest allowed date for one outside its range, and reports no change.
  const [selectedValue, setSelectedValue] = useState(clampToRange(value, range))
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.confirm')} onPress={() => onConfirm(selectedValue)} />}
    >
      <DateTimePicker
        {...getPickerProps({ mode, value: selectedValue, range })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.warning}
        style={styles.picker}
        onValueChange={(_event, date) => setSelectedValue(format(date, PATTERNS[mode]))}
      />
    </Sheet>
  )
}

/** @type {import('react').ComponentType<import('./context').PickerProps>} */
export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
})
