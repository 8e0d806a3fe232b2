import { useTranslation } from 'react-i18next'
import limits from '@/src/config/limits.json'
import { validateLength, validateRequiredText } from '@/src/utils/validation'
import { ChoiceChips, WrappingChips } from './Chip'
import { Field } from './Field'
import { TextField } from './TextField'

export function validateReason(reason, isRequired) {
  const validate = isRequired ? validateRequiredText : validateLength
  return validate(reason, limits.MAX_NOTE_LENGTH)
}

/** Free text, with `suggestions` that fill it in one tap. */
export function ReasonField({ label, suggestions, value, error, onChange }) {
  const { t } = useTranslation()
  return (
    <Field label={label}>
      <WrappingChips>
        <ChoiceChips options={suggestions} getLabel={String} value={value} onChange={onChange} />
      </WrappingChips>
      <TextField
        label={label}
        isLabelHidden
        placeholder={t('common.typeOwnReason')}
        value={value}
        error={error}
        onChange={onChange}
      />
    </Field>
  )
}
