import { useTranslation } from 'react-i18next'
import { Text } from '@/src/components/common/Text'
import { colors } from '@/src/config/theme'

/** Names the invalid fields above the button, since they may be scrolled out of view. */
export function FormErrorSummary({ errors }) {
  const { t } = useTranslation()
  const names = Object.keys(errors).filter((name) => errors[name])
  if (names.length === 0) return null
  return (
    <Text variant="label" color={colors.danger} isCentered>
      {t('post.checkFields', { fields: names.map((name) => t(`post.fields.${name}`)).join(', ') })}
    </Text>
  )
}
