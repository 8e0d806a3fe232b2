import { useTranslation } from 'react-i18next'
import { TextField } from '@/src/components/common/TextField'
import limits from '@/src/config/limits.json'
import { validateRequiredText } from '@/src/utils/validation'

export function validateDisplayName(displayName) {
  return validateRequiredText(displayName, limits.MAX_DISPLAY_NAME_LENGTH)
}

export function DisplayNameField(props) {
  const { t } = useTranslation()
  return (
    <TextField
      label={t('account.name')}
      placeholder={t('account.namePlaceholder')}
      hint={t('account.nameHint')}
      autoComplete="name"
      characterLimit={limits.MAX_DISPLAY_NAME_LENGTH}
      {...props}
    />
  )
}
