import { Button } from '@/src/components/common/Button'
import { Sheet } from '@/src/components/common/Sheet'
import { colors, fonts, radii, spacing } from '@/src/config/theme'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

const INPUT_STYLE = {
  padding: spacing.lg,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.button,
  fontFamily: fonts.semiBold,
  fontSize: 20,
}

/** The browser's own date and time inputs use the same value formats as the adapter. */
export function BrowserDateTimePicker({ mode, title, value, range, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const [selectedValue, setSelectedValue] = useState(value)
  const button = (
    <Button
      label={t('common.confirm')}
      isDisabled={selectedValue === ''}
      onPress={() => onConfirm(selectedValue)}
    />
  )
  return (
    <Sheet title={title} footer={button} onClose={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        value={selectedValue}
        min={range?.minimum}
        max={range?.maximum}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  )
}
